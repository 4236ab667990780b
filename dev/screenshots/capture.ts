import { mkdir, readdir } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";
import type { Browser } from "playwright-core";
import { startPreviewBrowser } from "../browser/previewBrowser";
import { DEMO_HOST } from "../demo/addresses";
import { startDemoVenue } from "../demo/startDemoVenue";
import { exportPreview, PROJECT_DIRECTORY } from "../expoCli";
import { runCommand } from "../runCommand";
import { writeContactSheet } from "./contactSheet";
import { getScreenshotPath, OUTPUT_DIRECTORY } from "./paths";
import { writeReadmePictures } from "./readmePictures";
import { createScenarioContext, type Scenario } from "./scenario";
import { VARIANTS, type Variant } from "./variants";

const SCENARIO_DIRECTORY = path.join(__dirname, "scenarios");
const ACTION_TIMEOUT_MS = 20_000;

/**
 * Returns the paths of the screenshots that the scenario took. A failure is logged, adds a screenshot of the
 * page at that moment and sets the exit code, so that the remaining scenarios still run.
 */
async function runScenario(
  browser: Browser,
  scenario: Scenario,
  variant: Variant,
  prefix: string,
): Promise<string[]> {
  const { viewport, colorScheme, language, insets } = variant;
  const venue = await startDemoVenue(DEMO_HOST);
  // The preview's database allows one page per browser context.
  const context = await browser.newContext({ viewport, colorScheme, locale: language, deviceScaleFactor: 2 });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  const screenshotPaths: string[] = [];

  async function saveScreenshot(stateName: string): Promise<void> {
    const screenshotPath = getScreenshotPath(variant.name, `${prefix}-${stateName}`);
    await page.screenshot({ path: screenshotPath });
    screenshotPaths.push(screenshotPath);
  }

  try {
    page.on("pageerror", (error) => console.error(error));
    await (await context.newCDPSession(page)).send("Emulation.setSafeAreaInsetsOverride", { insets });
    await scenario(createScenarioContext(page, venue, language, saveScreenshot));
  } catch (error) {
    console.error(`FAILED: ${prefix}.${scenario.name} in ${variant.name}:`, error);
    process.exitCode = 1;
    await saveScreenshot(`${scenario.name}-failure`);
  } finally {
    await context.close();
    await venue.stop();
  }
  return screenshotPaths;
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      only: { type: "string", multiple: true },
      variant: { type: "string", multiple: true },
      "skip-build": { type: "boolean" },
      "update-readme": { type: "boolean" },
    },
  });
  const variants = VARIANTS.filter(({ name }) => values.variant?.includes(name) ?? true);
  const featureNames =
    values.only ?? (await readdir(SCENARIO_DIRECTORY)).map((fileName) => path.parse(fileName).name);

  if (!values["skip-build"]) await exportPreview();
  await mkdir(path.join(OUTPUT_DIRECTORY, "sheets"), { recursive: true });
  const { browser, stop } = await startPreviewBrowser();
  try {
    for (const featureName of featureNames) {
      const moduleUrl = pathToFileURL(path.join(SCENARIO_DIRECTORY, `${featureName}.ts`));
      const scenarios = Object.values(await import(moduleUrl.href)).filter(
        (value) => typeof value === "function",
      );
      for (const variant of variants) {
        const screenshotPaths: string[] = [];
        for (const scenario of scenarios as Scenario[]) {
          screenshotPaths.push(...(await runScenario(browser, scenario, variant, featureName)));
        }
        const sheetPath = path.join(OUTPUT_DIRECTORY, "sheets", `${featureName}-${variant.name}.png`);
        await writeContactSheet(screenshotPaths, variant.viewport, sheetPath);
        console.log(`${screenshotPaths.length} screenshots: ${path.relative(PROJECT_DIRECTORY, sheetPath)}`);
      }
    }
  } finally {
    await stop();
  }
  if (values["update-readme"] && !process.exitCode) await writeReadmePictures();
});
