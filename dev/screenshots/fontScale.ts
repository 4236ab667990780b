import type { Page } from "playwright-core";

/** The part of a React fiber that holds the props which react-native-web does not pass to the DOM. */
interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page, so it can use nothing outside its own body. */
function observeAndScaleText(fontScale: number): void {
  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>("[dir=auto]:not([data-scaled])")) {
      element.dataset.scaled = "";
      const elementFiber: Fiber = Object.entries(element).find(([key]) =>
        key.startsWith("__reactFiber"),
      )?.[1];
      let scale = fontScale;
      // The <Text> or <TextInput> is one of the components between this element and its parent element.
      for (
        let fiber = elementFiber.return;
        fiber && !(fiber.stateNode instanceof Element);
        fiber = fiber.return
      ) {
        const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } = fiber.memoizedProps ?? {};
        scale = Math.min(scale, allowFontScaling ? maxFontSizeMultiplier : 1);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== "normal") element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/**
 * Approximates the system's text size for review. react-native-web has no setting for it: it ignores
 * `maxFontSizeMultiplier` and reports a constant `fontScale` of 1. `adjustsFontSizeToFit` is not emulated.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.addInitScript(observeAndScaleText, fontScale);
  await page.route("**/index-*.js", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll("fontScale:1,", `fontScale:${fontScale},`);
    await route.fulfill({ response, body });
  });
}
