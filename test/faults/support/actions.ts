import { COLLECTIONS } from "./memoryVenue";
import { getPhoneView, readObsView } from "./views";

/** Few names, so that a name is often reused after a rename or a removal. */
const SCENE_NAMES = ["Welcome", "Wide", "Sermon", "Aisle", "Choir"];
const INPUT_NAMES = ["Pulpit", "Clip", "Organ", "Lectern"];
const FILTER_NAMES = ["Gain", "Gate", "Limiter"];

function pickValues(view, { pickItem, pickInteger, pickBoolean }) {
  const input = pickItem(view.inputs);
  return {
    sceneName: pickItem(view.sceneNames),
    inputName: input?.name,
    filterName: pickItem(input?.filters ?? [])?.[0],
    volumeDb: pickInteger(-60, 0) || 0,
    isOn: pickBoolean(),
    sceneCollectionName: pickItem(Object.keys(COLLECTIONS)),
  };
}

/** A tap on an enabled control, and the one request that it may cause. Undefined when every control is disabled. */
export function pickTap({ session }, random) {
  const { scenes, audio, output, obsTools } = session;
  const view = getPhoneView(session);
  const { sceneName, inputName, filterName, volumeDb, isOn, sceneCollectionName } = pickValues(view, random);
  const taps = [];
  const addTap = (run, requestType, requestData = undefined) =>
    taps.push({ run, request: [requestType, requestData] });

  if (view.isEnabled.scenes && sceneName) {
    const requestType = view.isStudioMode ? "SetCurrentPreviewScene" : "SetCurrentProgramScene";
    addTap(() => scenes.selectScene(sceneName), requestType, { sceneName });
    addTap(() => scenes.setProgramScene(sceneName), "SetCurrentProgramScene", { sceneName });
    addTap(() => scenes.setStudioMode(isOn), "SetStudioModeEnabled", { studioModeEnabled: isOn });
    if (view.isStudioMode) addTap(scenes.triggerTransition, "TriggerStudioModeTransition");
    addTap(() => obsTools.collections.switchCollection(sceneCollectionName), "SetCurrentSceneCollection", {
      sceneCollectionName,
    });
  }
  if (view.isEnabled.audio && inputName) {
    addTap(() => audio.setMuted(inputName, isOn), "SetInputMute", { inputName, inputMuted: isOn });
    addTap(() => audio.setVolume(inputName, volumeDb), "SetInputVolume", {
      inputName,
      inputVolumeDb: volumeDb,
    });
  }
  if (view.isEnabled.audio && filterName) {
    const requestData = { sourceName: inputName, filterName, filterEnabled: isOn };
    addTap(() => audio.setFilterEnabled(inputName, filterName, isOn), "SetSourceFilterEnabled", requestData);
  }
  if (view.isEnabled.output) {
    const [kind, outputName] = random.pickItem([
      ["stream", "Stream"],
      ["record", "Record"],
    ]);
    if (view[kind] === "idle") addTap(() => output.startOutput(kind), `Start${outputName}`);
    else addTap(() => output.stopOutput(kind), `Stop${outputName}`);
    if (view.record !== "idle")
      addTap(() => output.setRecordPaused(isOn), isOn ? "PauseRecord" : "ResumeRecord");
  }
  return random.pickItem(taps);
}

/** The request of a change at the computer. OBS may refuse it. */
export async function pickComputerRequest(obs, random) {
  const view = await readObsView(obs);
  const { sceneName, inputName, filterName, volumeDb, isOn, sceneCollectionName } = pickValues(view, random);
  const newSceneName = random.pickItem(SCENE_NAMES);
  const newInputName = random.pickItem(INPUT_NAMES);
  const newFilterName = random.pickItem(FILTER_NAMES);
  const filter = { sourceName: inputName, filterName };
  return random.pickItem([
    ["SetCurrentProgramScene", { sceneName }],
    ["SetCurrentPreviewScene", { sceneName }],
    ["SetStudioModeEnabled", { studioModeEnabled: isOn }],
    ["TriggerStudioModeTransition"],
    ["CreateScene", { sceneName: newSceneName }],
    ["RemoveScene", { sceneName }],
    ["SetSceneName", { sceneName, newSceneName }],
    ["SetInputMute", { inputName, inputMuted: isOn }],
    ["SetInputVolume", { inputName, inputVolumeDb: volumeDb }],
    ["CreateInput", { sceneName, inputName: newInputName, inputKind: "ffmpeg_source" }],
    ["RemoveInput", { inputName }],
    ["SetInputName", { inputName, newInputName }],
    ["CreateSourceFilter", { ...filter, filterName: newFilterName, filterKind: "gain_filter" }],
    ["RemoveSourceFilter", filter],
    ["SetSourceFilterName", { ...filter, newFilterName }],
    ["SetSourceFilterEnabled", { ...filter, filterEnabled: isOn }],
    ["SetSourceFilterIndex", { ...filter, filterIndex: 0 }],
    [isOn ? "StartStream" : "StopStream"],
    [isOn ? "StartRecord" : "StopRecord"],
    [isOn ? "PauseRecord" : "ResumeRecord"],
    ["SetCurrentSceneCollection", { sceneCollectionName }],
  ]);
}

/** Each fault ends by itself. */
export const FAULTS = {
  cutSocket: ({ phone }) => phone.link.cutSockets(),
  silenceSocket: ({ phone }) => phone.link.silenceSockets(),
  stallLink: ({ phone, durationMs }) => (phone.link.stalledUntilMs = Date.now() + durationMs),
  changeLatency: ({ phone, durationMs }) => (phone.link.latencyMs = Math.ceil(durationMs / 20)),
  loseWifi({ phone, durationMs }) {
    phone.setWifi(false);
    setTimeout(() => phone.setWifi(true), durationMs);
  },
  enterBackground({ phone, durationMs }) {
    phone.setLifecycle("background");
    setTimeout(() => phone.setLifecycle("active"), durationMs);
  },
  ignoreReads({ computer: { obs }, durationMs }) {
    obs.faults.ignoredRequestTypes = new Set(["GetSceneList", "GetInputMute", "GetSourceFilterList"]);
    setTimeout(() => obs.faults.ignoredRequestTypes.clear(), durationMs);
  },
  loseStreamServer({ computer: { obs }, durationMs }) {
    obs.outputs.stream.setServerReachable(false, 4);
    setTimeout(() => obs.outputs.stream.setServerReachable(true), durationMs);
  },
  changeSwitchDuration: ({ computer, durationMs }) =>
    (computer.obs.collections.timing.switchDurationMs = durationMs),
  crashObs({ computer, durationMs }) {
    void computer.obs.stop();
    setTimeout(computer.relaunchObs, durationMs);
  },
  exitObs({ computer, durationMs }) {
    void computer.obs.exit();
    setTimeout(computer.relaunchObs, durationMs);
  },
  async restartObsSlowly({ computer, durationMs }) {
    await computer.relaunchObs();
    const { faults } = computer.obs;
    faults.isNotReady = true;
    setTimeout(() => (faults.isNotReady = false), durationMs);
  },
};
