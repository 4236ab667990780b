import { DEMO_VENUE_NAME } from "../../demo/seedDemoVenue";
import type { Scenario } from "../scenario";

export const captureFirstVenue: Scenario = async ({ t, openApp, press, fill, capture }) => {
  await openApp("?empty");
  await capture("empty");
  await press(t("profiles.addFirst"));
  await capture("editor");
  await fill(t("profiles.host"), "999.1.1.1");
  await fill(t("common.port"), "0");
  await press(t("common.save"));
  await capture("editor-errors");
  await press(t("common.cancel"));
  await capture("editor-discard");
};

export const captureVenueList: Scenario = async ({ t, openApp, press, longPress, fill, capture, page }) => {
  await openApp();
  await press(t("profiles.add"));
  await fill(t("common.name"), "North Campus Youth and Family Auditorium");
  await fill(t("profiles.host"), "production-computer-north-campus.local:4456");
  await fill(t("profiles.lockPin"), "2468");
  await fill(t("profiles.lockPinConfirmation"), "2468");
  await press(t("common.save"));
  await capture("list");
  await page.evaluate(() => window.device.setWifi(false));
  await capture("no-wifi");
  await longPress(DEMO_VENUE_NAME);
  await capture("menu");
  await press(t("common.delete"));
  await capture("delete");
};
