import { startLiveService } from "../liveService";
import type { Scenario, ScenarioContext } from "../scenario";

async function openLiveService(context: ScenarioContext): Promise<void> {
  const { t, page, venue, openVenue } = context;
  await startLiveService(context);
  venue.obs.outputs.stream.dropFrames(2283);
  await openVenue(t("tabs.Output"));
  await page.getByText("Mb/s").first().waitFor();
}

export const captureStart: Scenario = async ({ t, venue, openVenue, press, capture }) => {
  await openVenue(t("tabs.Output"));
  await capture("idle");
  venue.obs.outputs.stream.setServerReachable(false);
  await press(t("output.stream.start.button"));
  await capture("confirm-start");
  await press(t("output.stream.start.confirm"));
  await capture("start-failed");
  await press(t("output.stream.dismiss"));
  venue.obs.emit("StreamStateChanged", { outputState: "OBS_WEBSOCKET_OUTPUT_STARTING" });
  await capture("starting");
};

export const captureLiveService: Scenario = async (context) => {
  const { t, page, venue, press, capture } = context;
  await openLiveService(context);
  await capture("live");
  await press(t("output.stream.stop.button"));
  await capture("confirm-stop");
  await press(t("common.cancel"));
  venue.obs.outputs.record.setPausable(false);
  await press(t("output.pause"));
  await page.getByText(t("output.pauseIgnored")).waitFor();
  await capture("pause-ignored");
  await page.getByText(t("output.pauseIgnored")).waitFor({ state: "hidden" });
  venue.obs.outputs.record.setPausable(true);
  await press(t("output.pause"));
  venue.obs.outputs.stream.dropFrames(40);
  await page.getByText(t("output.hint.dropping")).waitFor();
  await page.getByText(t("output.history.title")).evaluate((title) => title.scrollIntoView());
  await capture("paused-and-dropping");
};

export const captureFailures: Scenario = async (context) => {
  const { t, page, venue, press, capture } = context;
  const { stream, stats } = venue.obs.outputs;
  const sceneName = "Baptism camera with lower third and announcements";
  await venue.obs.execute("SetSceneName", { sceneName: "Sermon", newSceneName: sceneName });
  stats.availableDiskSpace = 3200;
  await openLiveService(context);
  await capture("low-disk");
  stream.setServerReachable(false);
  await capture("reconnecting");
  stream.setServerReachable(false, 0);
  await page.getByText(t("output.stream.endedUnexpectedly.title")).waitFor();
  await capture("ended");
  await press(t("tabs.Control"), "tab");
  await capture("bar-warning");
  await press(t("tabs.Output"), "tab");
  await page.evaluate(() => window.device.setWifi(false));
  await capture("disconnected");
};
