import sharp from "sharp";
import { describe, expect, it } from "vitest";
import { startContractObs } from "../support/contractPeer";
import { connectOperator } from "../support/obsOperator";
import { waitUntil } from "../support/waitUntil";

function getEventTypes(obs) {
  return obs.events.map((event) => event.eventType);
}

describe("OBS connection", () => {
  it("closes with 4009 on a wrong password", async () => {
    const { port } = await startContractObs();
    await expect(connectOperator(port, { password: "incorrect" })).rejects.toMatchObject({ code: 4009 });
  });

  it("closes with 4010 on an unsupported RPC version", async () => {
    const { port } = await startContractObs();
    await expect(connectOperator(port, { rpcVersion: 2 })).rejects.toMatchObject({ code: 4010 });
  });

  it("continues a batch after a failed request", async () => {
    const { client } = await startContractObs();
    const results = await client.callBatch([
      { requestType: "NoSuchRequest" },
      { requestType: "GetStudioModeEnabled" },
    ]);
    expect(results.map((result) => result.requestStatus.code)).toEqual([204, 100]);
  });
});

describe("OBS scenes", () => {
  it("lists scenes bottom first, with no preview outside studio mode", async () => {
    const obs = await startContractObs();
    expect(await obs.execute("GetSceneList")).toMatchObject({
      scenes: [{ sceneName: "Sermon" }, { sceneName: "Wide" }, { sceneName: "Welcome" }],
      currentProgramSceneName: "Welcome",
      currentPreviewSceneName: null,
    });
  });

  it("refuses an unknown scene with 600", async () => {
    const obs = await startContractObs();
    await expect(obs.execute("SetCurrentProgramScene", { sceneName: "Missing" })).rejects.toMatchObject({
      code: 600,
    });
  });

  it("refuses a transition outside studio mode with 506", async () => {
    const obs = await startContractObs();
    await expect(obs.execute("TriggerStudioModeTransition")).rejects.toMatchObject({ code: 506 });
  });

  it("lists the destination as program before the fade's program event", async () => {
    const obs = await startContractObs();
    await obs.execute("SetCurrentSceneTransitionDuration", { transitionDuration: 20_000 });
    await obs.execute("SetCurrentProgramScene", { sceneName: "Sermon" });
    await waitUntil(() => expect(getEventTypes(obs)).toContain("SceneTransitionStarted"));

    expect((await obs.execute("GetSceneList")).currentProgramSceneName).toBe("Sermon");
    expect(obs.events).not.toContainEqual({ eventType: "CurrentProgramSceneChanged", sceneName: "Sermon" });
  });

  it("swaps program and preview in a studio mode transition", async () => {
    const obs = await startContractObs();
    await obs.execute("SetStudioModeEnabled", { studioModeEnabled: true });
    await obs.execute("SetCurrentPreviewScene", { sceneName: "Wide" });
    await obs.execute("TriggerStudioModeTransition");

    await waitUntil(async () =>
      expect(await obs.execute("GetSceneList")).toMatchObject({
        currentProgramSceneName: "Wide",
        currentPreviewSceneName: "Welcome",
      }),
    );
  });

  it("reports a rename with both names", async () => {
    const obs = await startContractObs();
    await obs.execute("SetSceneName", { sceneName: "Wide", newSceneName: "Room" });
    await waitUntil(() =>
      expect(obs.events).toContainEqual({
        eventType: "SceneNameChanged",
        oldSceneName: "Wide",
        sceneName: "Room",
      }),
    );
  });

  it("reports a removal with SceneListChanged", async () => {
    const obs = await startContractObs();
    await obs.execute("RemoveScene", { sceneName: "Wide" });
    await waitUntil(() =>
      expect(obs.events).toContainEqual({
        eventType: "SceneListChanged",
        scenes: [
          { sceneName: "Sermon", sceneIndex: 0 },
          { sceneName: "Welcome", sceneIndex: 1 },
        ],
      }),
    );
  });

  it("captures a scene outside program as a JPEG that keeps the aspect ratio", async () => {
    const obs = await startContractObs();
    const { imageData } = await obs.execute("GetSourceScreenshot", {
      sourceName: "Wide",
      imageFormat: "jpeg",
      imageWidth: 320,
    });
    const [prefix, base64] = imageData.split(",");

    expect(prefix).toBe("data:image/jpeg;base64");
    expect(await sharp(Buffer.from(base64, "base64")).metadata()).toMatchObject({ width: 320, height: 180 });
  });
});
