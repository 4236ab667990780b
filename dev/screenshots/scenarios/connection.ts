import { DEMO_VENUE_NAME } from "../../demo/seedDemoVenue";
import type { Scenario } from "../scenario";

export const captureOverlay: Scenario = async ({ t, page, venue, openApp, press, fill, capture }) => {
  venue.obs.faults.isSilent = true;
  await openApp();
  await press(DEMO_VENUE_NAME);
  await capture("connecting");
  await page.getByText(t("connection.failure.unsupportedVersion")).waitFor();
  await capture("unsupported");
  venue.obs.faults.isSilent = false;
  await press(t("connection.editProfile"));
  await fill(t("common.password"), "incorrect");
  await press(t("common.save"));
  await press(DEMO_VENUE_NAME);
  await capture("wrong-password");
  await venue.obs.stop();
  await press(t("common.retry"));
  await capture("unreachable");
  await press(t("connection.continueWithoutObs"));
  await capture("without-obs");
};

export const captureDrop: Scenario = async ({ page, openVenue, capture }) => {
  await openVenue();
  await page.waitForTimeout(500);
  await page.evaluate(() => window.device.setWifi(false));
  await capture("no-wifi");
};

export const captureDeniedPermission: Scenario = async ({ page, openApp, press, capture }) => {
  await openApp();
  await page.evaluate(() => window.device.setLocalNetworkPermission(false));
  await press(DEMO_VENUE_NAME);
  await capture("permission");
};

export const captureLoading: Scenario = async ({ t, venue, openVenue, press, capture }) => {
  for (const requestType of ["GetSceneList", "GetInputList", "GetStreamStatus"]) {
    venue.obs.faults.ignoredRequestTypes.add(requestType);
  }
  await openVenue();
  await capture("loading-scenes");
  await press(t("tabs.Audio"), "tab");
  await capture("loading-audio");
  await press(t("tabs.Output"), "tab");
  await capture("loading-output");
};
