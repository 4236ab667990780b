import { execFileSync } from "node:child_process";
import path from "node:path";
import { startRealObs } from "./realObs";
import { startTestObs } from "./testObs";

const SUNDAY = {
  sceneNames: ["Welcome", "Wide", "Sermon"],
  sceneItems: {
    Welcome: [
      { sourceName: "Logo" },
      {
        sourceName: "Lower third",
        members: [{ sourceName: "Speaker" }, { sourceName: "Plate", isHidden: true }],
      },
      { sourceName: "Camera" },
    ],
    Wide: [{ sourceName: "Sermon" }, { sourceName: "Camera" }],
  },
};
const WEDDING = { sceneNames: ["Aisle", "Vows"], sceneItems: {} };

/** A scene collection in OBS's own file format, since no request can create a group. */
function buildCollectionFile(name: string, { sceneNames, sceneItems }) {
  const buildContainer = (id: string, containerName: string, items = []) => ({
    id,
    name: containerName,
    settings: {
      id_counter: items.length,
      items: [...items].reverse().map(({ sourceName, isHidden }, index) => ({
        name: sourceName,
        id: index + 1,
        visible: !isHidden,
        scale: { x: 1, y: 1 },
      })),
    },
  });
  const items = Object.values(sceneItems)
    .flat()
    .flatMap((item) => [item, ...(item.members ?? [])]);
  const inputNames = items
    .filter(({ sourceName, members }) => !members && !sceneNames.includes(sourceName))
    .map(({ sourceName }) => sourceName);
  return {
    name,
    current_scene: sceneNames[0],
    current_program_scene: sceneNames[0],
    current_transition: "Fade",
    scene_order: sceneNames.map((sceneName) => ({ name: sceneName })),
    sources: [
      ...[...new Set(inputNames)].map((inputName) => ({ id: "color_source", name: inputName })),
      ...sceneNames.map((sceneName) => buildContainer("scene", sceneName, sceneItems[sceneName])),
    ],
    groups: items
      .filter(({ members }) => members)
      .map((group) => buildContainer("group", group.sourceName, group.members)),
  };
}

/** Real OBS on the collection Sunday, with a second collection, Wedding. `addClip` adds a playing 2 min clip. */
export async function startRealToolsObs({ hasReplayBuffer = true } = {}) {
  const obs = await startRealObs({
    output: { RecRB: hasReplayBuffer },
    collectionFiles: [buildCollectionFile("Sunday", SUNDAY), buildCollectionFile("Wedding", WEDDING)],
  });
  await obs.execute("SetCurrentSceneCollection", { sceneCollectionName: "Sunday" });

  async function addClip(inputName: string) {
    const filePath = path.join(obs.homeDirectory, "clip.wav");
    execFileSync("ffmpeg", ["-v", "quiet", "-f", "lavfi", "-i", "sine=d=120:r=8000", filePath]);
    const inputSettings = { local_file: filePath };
    await obs.execute("CreateInput", {
      sceneName: "Welcome",
      inputName,
      inputKind: "ffmpeg_source",
      inputSettings,
    });
  }

  return { ...obs, addClip };
}

/** The stand-in, with the interface of `startRealToolsObs`. Like OBS in a container, it has no virtual camera. */
export async function startFakeToolsObs({ hasReplayBuffer = true, hasVirtualCamera = false } = {}) {
  const obs = await startTestObs({
    ...SUNDAY,
    inputs: [{ inputName: "Camera", inputKind: "color_source", sceneName: "Welcome" }],
    collectionName: "Sunday",
    otherCollections: { Wedding: WEDDING },
  });
  obs.outputs.replayBuffer.conditions.isAvailable = hasReplayBuffer;
  obs.outputs.virtualCamera.conditions.isAvailable = hasVirtualCamera;

  async function addClip(inputName: string) {
    await obs.execute("CreateInput", { sceneName: "Welcome", inputName, inputKind: "ffmpeg_source" });
    await triggerMediaAction(obs, inputName, "RESTART");
  }

  return { ...obs, addClip };
}

export function triggerMediaAction(obs, inputName: string, action: "PLAY" | "PAUSE" | "RESTART" | "STOP") {
  const mediaAction = `OBS_WEBSOCKET_MEDIA_INPUT_ACTION_${action}`;
  return obs.execute("TriggerMediaInputAction", { inputName, mediaAction });
}

/** Whether each item of a scene or a group is enabled, by source name. */
export async function getItemStates(obs, sceneName: string, requestType = "GetSceneItemList") {
  const { sceneItems } = await obs.execute(requestType, { sceneName });
  return Object.fromEntries(sceneItems.map((item) => [item.sourceName, item.sceneItemEnabled]));
}
