import { expect } from "vitest";
import * as audio from "../../../src/features/audio/state";
import * as scenes from "../../../src/features/scenes/state";

const sortByName = (items) => items.sort((first, second) => first.name.localeCompare(second.name));

/** Subscribes to what each tab's components subscribe to. Each returns its unsubscribe functions. */
export const TAB_SUBSCRIPTIONS = {
  control(session) {
    const sourceName = scenes.selectProgramScene(session.scenes.store.getState()) ?? "Welcome";
    return [
      session.scenes.watchOrder(),
      session.pictures.watch({ sourceName, width: 640, intervalMs: 1000 }),
    ];
  },
  audio: (session) => [session.audio.subscribeToLevels(() => {})],
  tools: ({ obsTools }) =>
    [obsTools.transitions, obsTools.media, obsTools.auxiliaryOutputs, obsTools.collections].map(({ watch }) =>
      watch(),
    ),
  settings: () => [],
};

/** What the phone shows, through the selectors that its components use. */
export function getPhoneView(session) {
  const sceneState = session.scenes.store.getState();
  const audioState = session.audio.store.getState();
  const outputState = session.output.store.getState();
  const inputs = audio.selectInputNames(audioState).map((name) => ({
    name,
    isMuted: audio.selectIsMuted(audioState, name),
    volumeDb: audio.selectVolumeDb(audioState, name),
    filters: audio
      .selectFilters(audioState, name)
      .map((filter) => [filter.name, audio.selectIsFilterEnabled(audioState, name, filter.name)]),
  }));
  return {
    isEnabled: { scenes: sceneState.isCurrent, audio: audioState.isCurrent, output: outputState.isCurrent },
    sceneNames: scenes.selectSceneNames(sceneState),
    programScene: scenes.selectProgramScene(sceneState),
    previewScene: scenes.selectPreviewScene(sceneState),
    isStudioMode: scenes.selectIsStudioMode(sceneState),
    inputs: sortByName(inputs),
    stream: outputState.stream.phase,
    record: outputState.record.phase,
  };
}

async function readInput(obs, name: string) {
  const { filters } = await obs.execute("GetSourceFilterList", { sourceName: name });
  return {
    name,
    isMuted: (await obs.execute("GetInputMute", { inputName: name })).inputMuted,
    volumeDb: (await obs.execute("GetInputVolume", { inputName: name })).inputVolumeDb,
    filters: filters.map(({ filterName, filterEnabled }) => [filterName, filterEnabled]),
  };
}

function getPhase({ outputActive, outputReconnecting, outputPaused }) {
  if (!outputActive) return "idle";
  if (outputReconnecting) return "reconnecting";
  return outputPaused ? "paused" : "live";
}

/** What a phone should show, read from OBS without any of the app's code. */
export async function readObsView(obs) {
  const sceneList = await obs.execute("GetSceneList");
  const { inputs } = await obs.execute("GetInputList");
  const audioInputs = inputs.filter(({ inputKind }) => inputKind !== "color_source");
  return {
    isEnabled: { scenes: true, audio: true, output: true },
    sceneNames: sceneList.scenes.map(({ sceneName }) => sceneName).reverse(),
    programScene: sceneList.currentProgramSceneName,
    previewScene: sceneList.currentPreviewSceneName,
    isStudioMode: (await obs.execute("GetStudioModeEnabled")).studioModeEnabled,
    inputs: sortByName(await Promise.all(audioInputs.map(({ inputName }) => readInput(obs, inputName)))),
    stream: getPhase(await obs.execute("GetStreamStatus")),
    record: getPhase(await obs.execute("GetRecordStatus")),
  };
}

export async function expectPhoneToMatchObs({ session }, { obs }) {
  expect(getPhoneView(session)).toEqual(await readObsView(obs));
}
