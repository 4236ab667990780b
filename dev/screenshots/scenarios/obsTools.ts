import type { Scenario, ScenarioContext } from "../scenario";

const LONG_NAME = "Baptism testimony video with subtitles, final version";

async function openTool({ t, press }: ScenarioContext, title: string): Promise<void> {
  await press(t("obsTools.tools"));
  await press(title);
}

export const captureSources: Scenario = async (context) => {
  const { t, venue, openVenue, press, capture } = context;
  await venue.obs.execute("CreateScene", { sceneName: LONG_NAME });
  await openVenue();
  await press(t("obsTools.tools"));
  await capture("menu");
  await press(t("obsTools.sources.title"));
  await capture("sources");
  await press(t("obsTools.sources.picker.program", { sceneName: "Sermon" }));
  await capture("scene-picker");
  await press(LONG_NAME);
  await capture("sources-empty");
};

export const captureTransitions: Scenario = async ({ t, venue, openVenue, press, capture }) => {
  await openVenue();
  await press(t("scenes.studioMode"), "switch");
  await capture("transition-bar");
  await press(t("obsTools.transition.change", { name: "Fade" }));
  await capture("transition");
  await press("Cut", "radio");
  await capture("transition-fixed");
  await venue.obs.stop();
  await capture("disconnected");
};

export const captureMedia: Scenario = async (context) => {
  const { t, venue, page, openVenue, capture } = context;
  await venue.obs.execute("CreateInput", {
    sceneName: "Sermon",
    inputName: LONG_NAME,
    inputKind: "ffmpeg_source",
  });
  const mediaAction = "OBS_WEBSOCKET_MEDIA_INPUT_ACTION_PLAY";
  await venue.obs.execute("TriggerMediaInputAction", { inputName: LONG_NAME, mediaAction });
  await venue.obs.execute("SetMediaInputCursor", { inputName: LONG_NAME, mediaCursor: 47_000 });
  await openVenue();
  await openTool(context, t("obsTools.media.title"));
  await capture("media");
  for (const inputName of [LONG_NAME, "Playback"]) await venue.obs.execute("RemoveInput", { inputName });
  await page.getByText(t("obsTools.media.emptyTitle")).waitFor();
  await capture("media-empty");
};

export const captureOutputs: Scenario = async ({ t, venue, openVenue, find, press, capture }) => {
  await openVenue(t("tabs.Output"));
  await find(t("obsTools.outputs.title")).scrollIntoViewIfNeeded();
  await capture("output-row");
  await press(t("obsTools.outputs.title"));
  await capture("outputs");
  venue.obs.outputs.virtualCamera.conditions.isAvailable = false;
  await press(t("obsTools.outputs.replayBuffer.title"), "switch");
  await press(t("obsTools.outputs.saveReplay"));
  await capture("replay-saved");
};

export const captureCollections: Scenario = async (context) => {
  const { t, venue, page, openVenue, press, capture } = context;
  venue.obs.collections.timing.switchDurationMs = 2500;
  await openVenue();
  await openTool(context, t("obsTools.menu.collections"));
  await press("Wedding", "radio");
  await capture("collection-confirm");
  await press(t("obsTools.collections.confirm"));
  await capture("collection-switching");
  await page.getByText(t("obsTools.collections.switched", { name: "Wedding" })).waitFor();
  await venue.obs.execute("StartRecord");
  await page.getByText(t("obsTools.collections.switched", { name: "Wedding" })).waitFor({ state: "hidden" });
  await capture("collection-live");
};

export const captureHiddenScenes: Scenario = async (context) => {
  const { t, openVenue, press, capture } = context;
  await openVenue();
  await openTool(context, t("obsTools.menu.visibility"));
  for (const sceneName of ["Lyrics", "Notices"]) await press(sceneName, "checkbox");
  await capture("hide-scenes");
  for (const sceneName of ["Welcome", "Wide", "Sermon", "Worship"]) await press(sceneName, "checkbox");
  await press(t("common.done"));
  await capture("all-hidden");
};
