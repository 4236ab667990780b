import { expect, it, vi } from "vitest";
import { createSceneController } from "../../../src/features/scenes/controller";
import { selectProgramScene } from "../../../src/features/scenes/state";
import { createScriptedConnection } from "../../support/scriptedObs";

function buildSceneResponses({ program = "Welcome", preview = null } = {}) {
  const scenes = ["Sermon", "Wide", "Welcome"].map((sceneName) => ({ sceneName }));
  return [
    { scenes, currentProgramSceneName: program, currentPreviewSceneName: preview },
    { studioModeEnabled: preview !== null },
  ];
}

async function loadScenes(options = {}) {
  const { obs, socket } = createScriptedConnection();
  const scenes = createSceneController(obs);
  await socket.accept();
  await socket.respondToBatch(socket.findRequests("GetSceneList")[0], buildSceneResponses(options));
  return { scenes, socket };
}

it("has the list and the studio flag after two round trips, Identify included", async () => {
  const { scenes, socket } = await loadScenes({ preview: "Wide" });

  expect(socket.sent).toHaveLength(2);
  expect(scenes.store.getState().confirmed).toEqual({
    sceneNames: ["Welcome", "Wide", "Sermon"],
    programScene: "Welcome",
    previewScene: "Wide",
    isStudioMode: true,
  });
});

it("shows the destination one round trip after a fade starts", async () => {
  const { scenes, socket } = await loadScenes();

  await socket.emit("SceneTransitionStarted");
  await socket.respondToBatch(
    socket.findRequests("GetSceneList")[1],
    buildSceneResponses({ program: "Sermon" }),
  );

  expect(selectProgramScene(scenes.store.getState())).toBe("Sermon");
});

it("sends only the first and the last of three quick taps", async () => {
  const { scenes, socket } = await loadScenes();

  for (const sceneName of ["Wide", "Welcome", "Sermon"]) scenes.selectScene(sceneName).catch(() => {});
  await socket.respond(socket.findRequests("SetCurrentProgramScene")[0]);

  const sentNames = socket
    .findRequests("SetCurrentProgramScene")
    .map(({ requestData }) => requestData.sceneName);
  expect(sentNames).toEqual(["Wide", "Sermon"]);
});

it("does not transition when setting the preview failed", async () => {
  const { scenes, socket } = await loadScenes({ preview: "Welcome" });
  const results = Promise.allSettled([scenes.selectScene("Wide"), scenes.triggerTransition()]);
  await vi.advanceTimersByTimeAsync(0);

  await socket.respond(socket.findRequests("SetCurrentPreviewScene")[0], undefined, 600);

  expect((await results).map(({ status }) => status)).toEqual(["rejected", "rejected"]);
  expect(socket.findRequests("TriggerStudioModeTransition")).toEqual([]);
});

it("triggers one transition for a double tap", async () => {
  const { scenes, socket } = await loadScenes({ preview: "Wide" });

  void Promise.allSettled([scenes.triggerTransition(), scenes.triggerTransition()]);
  await vi.advanceTimersByTimeAsync(0);
  await socket.respond(socket.findRequests("TriggerStudioModeTransition")[0]);

  expect(socket.findRequests("TriggerStudioModeTransition")).toHaveLength(1);
});
