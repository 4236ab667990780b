import { DEMO_VENUE_NAME } from "../../demo/seedDemoVenue";
import type { Scenario, ScenarioContext } from "../scenario";

const LONG_VENUE_NAME = "North Campus Youth and Family Auditorium";

async function typeDigits({ page }: ScenarioContext, digits: string): Promise<void> {
  for (const digit of digits) await page.getByRole("button", { name: digit, exact: true }).last().click();
}

export const captureSettingsLock: Scenario = async (context) => {
  const { t, openVenue, press, fill, capture } = context;
  await openVenue(t("tabs.Settings"));
  await press(t("lock.setPin"));
  await typeDigits(context, "24");
  await capture("choose");
  await typeDigits(context, "68");
  await capture("repeat");
  await typeDigits(context, "2468");
  await capture("saved");
  await context.page.getByText(t("lock.pinSaved")).waitFor({ state: "hidden" });
  await press(t("lock.removePin"));
  await capture("remove");
  await press(t("common.cancel"));
  await press(t("tabs.Control"), "tab");
  await press(t("tabs.Settings"), "tab");
  await typeDigits(context, "1111");
  await capture("tab-wrong-pin");
  await press(t("lock.forgot"));
  await fill(t("lock.obsPassword"), "guess");
  await press(t("lock.continue"));
  await capture("reset");
  await press(t("profiles.title"));
  await context.longPress(DEMO_VENUE_NAME);
  await press(t("common.edit"));
  for (const pin of ["2222", "3333", "4444"]) {
    await context.page.getByLabel(t("lock.progress", { filledCount: 0, total: 4 })).waitFor();
    await typeDigits(context, pin);
  }
  await capture("lockout");
};

export const captureActionPrompt: Scenario = async ({ t, openApp, press, longPress, fill, capture }) => {
  await openApp("?empty");
  await press(t("profiles.addFirst"));
  await fill(t("common.name"), LONG_VENUE_NAME);
  await fill(t("profiles.host"), "127.0.0.1");
  await fill(t("profiles.lockPin"), "2468");
  await fill(t("profiles.lockPinConfirmation"), "2468");
  await press(t("common.save"));
  await longPress(LONG_VENUE_NAME);
  await press(t("profiles.duplicate"));
  await capture("prompt");
  await press(t("lock.forgot"));
  await capture("no-reset");
};
