/** Every read, command and event of obs-websocket that the app uses. */

const isStale = (name: string) => (parts) => parts[name].store.getState().isCurrent === false;
const hasNoSnapshot = (name: string) => (parts) => {
  const { snapshot, status } = parts[name].store.getState();
  return snapshot === null && status !== "current";
};
const getClip = ({ media }) => media.store.getState().snapshot?.[0];

/** By request type: whether the part of the state that depends on it claims no knowledge. */
export const READ_FALLBACKS = {
  GetSceneList: isStale("scenes"),
  GetStudioModeEnabled: isStale("scenes"),
  GetInputList: isStale("audio"),
  GetInputMute: isStale("audio"),
  GetInputVolume: isStale("audio"),
  GetSourceFilterList: isStale("audio"),
  GetStreamStatus: isStale("output"),
  GetRecordStatus: isStale("output"),
  GetStats: ({ output }) =>
    Object.values(output.store.getState().stats ?? {}).every((value) => value === null),
  GetSourceScreenshot: ({ pictures }) => pictures.store.getState().uris.size === 0,
  GetSceneTransitionList: hasNoSnapshot("transitions"),
  GetCurrentSceneTransition: hasNoSnapshot("transitions"),
  GetMediaInputStatus: (parts) => (getClip(parts)?.playback ?? "stopped") === "stopped",
  GetSourceActive: (parts) => !getClip(parts)?.isOnProgram,
  GetVirtualCamStatus: hasNoSnapshot("auxiliaryOutputs"),
  GetReplayBufferStatus: hasNoSnapshot("auxiliaryOutputs"),
  GetSceneCollectionList: hasNoSnapshot("collections"),
  GetSceneItemList: hasNoSnapshot("sceneSources"),
  GetGroupSceneItemList: hasNoSnapshot("sceneSources"),
};

const ENABLE_STUDIO_MODE = ["SetStudioModeEnabled", { studioModeEnabled: true }];
const SHOW_WIDE = ["SetCurrentProgramScene", { sceneName: "Wide" }];
const SWITCH_COLLECTION = ["SetCurrentSceneCollection", { sceneCollectionName: "Wedding" }];
const GATE = { sourceName: "Pulpit", filterName: "Gate" };

/** By request type: the command that sends it, then the requests that OBS needs first. */
export const COMMANDS = {
  SetCurrentProgramScene: [({ scenes }) => scenes.selectScene("Wide")],
  SetCurrentPreviewScene: [({ scenes }) => scenes.selectScene("Wide"), ENABLE_STUDIO_MODE],
  SetStudioModeEnabled: [({ scenes }) => scenes.setStudioMode(true)],
  TriggerStudioModeTransition: [({ scenes }) => scenes.triggerTransition(), ENABLE_STUDIO_MODE],
  SetInputMute: [({ audio }) => audio.setMuted("Pulpit", true)],
  SetInputVolume: [({ audio }) => audio.setVolume("Pulpit", -9)],
  SetSourceFilterEnabled: [({ audio }) => audio.setFilterEnabled("Pulpit", "Gate", true)],
  StartStream: [({ output }) => output.startOutput("stream")],
  StopStream: [({ output }) => output.stopOutput("stream"), ["StartStream"]],
  StartRecord: [({ output }) => output.startOutput("record")],
  StopRecord: [({ output }) => output.stopOutput("record"), ["StartRecord"]],
  PauseRecord: [({ output }) => output.setRecordPaused(true), ["StartRecord"]],
  ResumeRecord: [({ output }) => output.setRecordPaused(false), ["StartRecord"]],
  SetCurrentSceneTransition: [({ transitions }) => transitions.selectTransition("Cut")],
  SetCurrentSceneTransitionDuration: [({ transitions }) => transitions.setDuration(900)],
  TriggerMediaInputAction: [({ media }) => media.triggerAction("Clip", "pause")],
  SetSceneItemEnabled: [({ sceneSources }) => sceneSources.setEnabled({ itemId: 1, groupName: null }, false)],
  StartVirtualCam: [({ auxiliaryOutputs }) => auxiliaryOutputs.setActive("virtualCamera", true)],
  StopVirtualCam: [
    ({ auxiliaryOutputs }) => auxiliaryOutputs.setActive("virtualCamera", false),
    ["StartVirtualCam"],
  ],
  StartReplayBuffer: [({ auxiliaryOutputs }) => auxiliaryOutputs.setActive("replayBuffer", true)],
  StopReplayBuffer: [
    ({ auxiliaryOutputs }) => auxiliaryOutputs.setActive("replayBuffer", false),
    ["StartReplayBuffer"],
  ],
  SaveReplayBuffer: [({ auxiliaryOutputs }) => auxiliaryOutputs.saveReplay(), ["StartReplayBuffer"]],
  SetCurrentSceneCollection: [({ collections }) => collections.switchCollection("Wedding")],
};

/** By event type: the requests that make the stand-in emit it. Without any, the test emits the event itself. */
export const EVENT_CAUSES = {
  SceneTransitionStarted: [SHOW_WIDE],
  CurrentProgramSceneChanged: [SHOW_WIDE],
  CurrentPreviewSceneChanged: [ENABLE_STUDIO_MODE, ["SetCurrentPreviewScene", { sceneName: "Wide" }]],
  StudioModeStateChanged: [ENABLE_STUDIO_MODE],
  SceneListChanged: [["CreateScene", { sceneName: "Choir" }]],
  SceneRemoved: [["RemoveScene", { sceneName: "Wide" }]],
  SceneNameChanged: [["SetSceneName", { sceneName: "Wide", newSceneName: "Choir" }]],
  InputCreated: [["CreateInput", { sceneName: "Wide", inputName: "Choir", inputKind: "ffmpeg_source" }]],
  InputRemoved: [["RemoveInput", { inputName: "Pulpit" }]],
  InputNameChanged: [["SetInputName", { inputName: "Pulpit", newInputName: "Lectern" }]],
  InputMuteStateChanged: [["SetInputMute", { inputName: "Pulpit", inputMuted: true }]],
  InputVolumeChanged: [["SetInputVolume", { inputName: "Pulpit", inputVolumeDb: -9 }]],
  SourceFilterCreated: [["CreateSourceFilter", { ...GATE, filterName: "Trim", filterKind: "gain_filter" }]],
  SourceFilterRemoved: [["RemoveSourceFilter", GATE]],
  SourceFilterNameChanged: [["SetSourceFilterName", { ...GATE, newFilterName: "Trim" }]],
  SourceFilterEnableStateChanged: [["SetSourceFilterEnabled", { ...GATE, filterEnabled: true }]],
  SourceFilterListReindexed: [["SetSourceFilterIndex", { ...GATE, filterIndex: 0 }]],
  StreamStateChanged: [["StartStream"]],
  RecordStateChanged: [["StartRecord"]],
  CurrentSceneTransitionChanged: [["SetCurrentSceneTransition", { transitionName: "Cut" }]],
  CurrentSceneTransitionDurationChanged: [["SetCurrentSceneTransitionDuration", { transitionDuration: 900 }]],
  MediaInputActionTriggered: [
    ["TriggerMediaInputAction", { inputName: "Clip", mediaAction: "OBS_WEBSOCKET_MEDIA_INPUT_ACTION_PAUSE" }],
  ],
  SceneItemEnableStateChanged: [
    ["SetSceneItemEnabled", { sceneName: "Welcome", sceneItemId: 1, sceneItemEnabled: false }],
  ],
  VirtualcamStateChanged: [["StartVirtualCam"]],
  ReplayBufferStateChanged: [["StartReplayBuffer"]],
  ReplayBufferSaved: [["StartReplayBuffer"], ["SaveReplayBuffer"]],
  CurrentSceneCollectionChanging: [SWITCH_COLLECTION],
  CurrentSceneCollectionChanged: [SWITCH_COLLECTION],
  InputVolumeMeters: [],
  MediaInputPlaybackEnded: [],
  SceneCollectionListChanged: [],
  SceneItemCreated: [],
  SceneItemRemoved: [],
  SceneItemListReindexed: [],
};
