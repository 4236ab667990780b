import type { Scenario } from "../scenario";

export const captureSettingsTab: Scenario = async ({ t, openVenue, find, press, capture }) => {
  await openVenue(t("tabs.Settings"));
  await capture("tab");
  await find(t("settings.languages.es"), "radio").scrollIntoViewIfNeeded();
  await capture("tab-preferences");
  await find(t("settings.deleteAll")).scrollIntoViewIfNeeded();
  await capture("tab-about");
  await press(t("settings.deleteAll"));
  await capture("delete-all");
  await press(t("common.cancel"));
  await press(t("tabs.Slides"));
  await capture("slides-section");
};

export const captureAppSettings: Scenario = async ({ t, openApp, press, capture }) => {
  await openApp();
  await capture("venues");
  await press(t("tabs.Settings"));
  await capture("from-venues");
};
