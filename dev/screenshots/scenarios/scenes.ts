import type { Scenario } from "../scenario";

export const captureControl: Scenario = async ({ t, page, venue, openVenue, press, capture }) => {
  await openVenue();
  await capture("control");
  await press(t("scenes.picture.program", { name: "Sermon" }));
  await capture("full-screen");
  await press(t("common.close"));
  await press(t("scenes.studioMode"), "switch");
  await press(t("scenes.tile.idle", { name: "Wide" }));
  await capture("studio-mode");
  await venue.obs.execute("CreateScene", { sceneName: "Baptism camera with lower third and announcements" });
  venue.obs.faults.ignoredRequestTypes.add("SetCurrentPreviewScene");
  await press(t("scenes.tile.idle", { name: "Lyrics" }));
  await page.getByText(t("connection.commandTimeout")).waitFor();
  await capture("timeout");
};
