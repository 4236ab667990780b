import { startLiveService } from "../liveService";
import type { Scenario } from "../scenario";

/** The seven tabs during a live service. The README's pictures come from here. */
export const captureTabs: Scenario = async (context) => {
  const { t, page, venue, openVenue, press, capture } = context;
  await startLiveService(context);
  await venue.obs.execute("SetInputMute", { inputName: "Band Mix", inputMuted: false });
  venue.slides.openLp.update({ slideIndex: 1 });
  await openVenue();
  await press(t("scenes.studioMode"), "switch");
  await press(t("scenes.tile.idle", { name: "Wide" }));
  await capture("control");
  await press(t("tabs.Audio"), "tab");
  await capture("audio");
  await press(t("tabs.Output"), "tab");
  await page.getByText("Mb/s").first().waitFor();
  await capture("output");
  await press(t("tabs.Cameras"), "tab");
  await press(t("cameras.preset.title", { slot: 3 }));
  await capture("cameras");
  await press(t("tabs.Slides"), "tab");
  await capture("slides");
  await press(t("tabs.Projectors"), "tab");
  await capture("projectors");
  await press(t("tabs.Settings"), "tab");
  await capture("settings");
};
