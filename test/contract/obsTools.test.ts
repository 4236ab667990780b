import { describe, expect, it } from "vitest";
import { isRealPeer } from "../support/contractPeer";
import { connectOperator } from "../support/obsOperator";
import { getItemStates, startFakeToolsObs, startRealToolsObs, triggerMediaAction } from "../support/toolsObs";
import { waitUntil } from "../support/waitUntil";

async function startObs(options = {}) {
  const { port, addClip } = await (isRealPeer() ? startRealToolsObs(options) : startFakeToolsObs(options));
  return { addClip, ...(await connectOperator(port)) };
}

function waitForEvent(obs, expectedEvent) {
  return waitUntil(() => expect(obs.events).toContainEqual(expect.objectContaining(expectedEvent)));
}

function waitForMediaStatus(obs, expectedStatus) {
  return waitUntil(async () =>
    expect(await obs.execute("GetMediaInputStatus", { inputName: "Clip" })).toMatchObject(expectedStatus),
  );
}

describe("OBS scene items", () => {
  it("lists items bottom first, and a group without its members", async () => {
    const obs = await startObs();
    expect((await obs.execute("GetSceneItemList", { sceneName: "Welcome" })).sceneItems).toMatchObject([
      { sourceName: "Camera", isGroup: null, sourceType: "OBS_SOURCE_TYPE_INPUT" },
      { sourceName: "Lower third", isGroup: true, sourceType: "OBS_SOURCE_TYPE_SCENE" },
      { sourceName: "Logo", isGroup: null, sceneItemEnabled: true },
    ]);
  });

  it("refuses GetSceneItemList for a group with 602", async () => {
    const obs = await startObs();
    await expect(getItemStates(obs, "Lower third")).rejects.toMatchObject({ code: 602 });
  });

  it("addresses a group's member by the group's name, in the request and in the event", async () => {
    const obs = await startObs();
    const change = { sceneName: "Lower third", sceneItemId: 1, sceneItemEnabled: true };

    await obs.execute("SetSceneItemEnabled", change);

    await waitForEvent(obs, { eventType: "SceneItemEnableStateChanged", ...change });
    expect(await getItemStates(obs, "Lower third", "GetGroupSceneItemList")).toEqual({
      Plate: true,
      Speaker: true,
    });
  });
});

describe("OBS transitions", () => {
  it("reports no duration for a cut", async () => {
    const obs = await startObs();

    await obs.execute("SetCurrentSceneTransition", { transitionName: "Cut" });

    await waitForEvent(obs, { eventType: "CurrentSceneTransitionChanged", transitionName: "Cut" });
    expect(await obs.execute("GetCurrentSceneTransition")).toMatchObject({
      transitionFixed: true,
      transitionDuration: null,
    });
  });

  it("refuses a duration outside 50 to 20,000 ms with 402", async () => {
    const obs = await startObs();
    for (const transitionDuration of [49, 20_001]) {
      await expect(
        obs.execute("SetCurrentSceneTransitionDuration", { transitionDuration }),
      ).rejects.toMatchObject({ code: 402 });
    }
  });
});

describe("OBS media", () => {
  it("keeps the duration while paused, and reports no times once stopped", async () => {
    const obs = await startObs();
    await obs.addClip("Clip");
    await waitForMediaStatus(obs, { mediaState: "OBS_MEDIA_STATE_PLAYING" });

    await triggerMediaAction(obs, "Clip", "PAUSE");
    await waitForMediaStatus(obs, { mediaState: "OBS_MEDIA_STATE_PAUSED", mediaDuration: 120_000 });

    await triggerMediaAction(obs, "Clip", "STOP");
    await waitForMediaStatus(obs, {
      mediaState: "OBS_MEDIA_STATE_ENDED",
      mediaCursor: null,
      mediaDuration: null,
    });
  });

  it("answers a status request for an input that is not media", async () => {
    const obs = await startObs();
    expect(await obs.execute("GetMediaInputStatus", { inputName: "Camera" })).toMatchObject({
      mediaState: "OBS_MEDIA_STATE_NONE",
    });
  });
});

describe("OBS virtual camera and replay buffer", () => {
  it("answers 604 for an output that is not available", async () => {
    const obs = await startObs({ hasReplayBuffer: false });
    await expect(obs.execute("GetVirtualCamStatus")).rejects.toMatchObject({ code: 604 });
    await expect(obs.execute("GetReplayBufferStatus")).rejects.toMatchObject({ code: 604 });
  });

  it("refuses to save an inactive replay buffer with 501", async () => {
    const obs = await startObs();
    await expect(obs.execute("SaveReplayBuffer")).rejects.toMatchObject({ code: 501 });
  });

  it("reports a saved replay in an event", async () => {
    const obs = await startObs();
    await obs.execute("StartReplayBuffer");
    await waitForEvent(obs, { eventType: "ReplayBufferStateChanged", outputActive: true });

    await obs.execute("SaveReplayBuffer");

    await waitForEvent(obs, { eventType: "ReplayBufferSaved", savedReplayPath: expect.any(String) });
  });
});

describe("OBS scene collections", () => {
  it("announces a switch with the old name and ends it with the new one", async () => {
    const obs = await startObs();

    await obs.execute("SetCurrentSceneCollection", { sceneCollectionName: "Wedding" });

    await waitForEvent(obs, { eventType: "CurrentSceneCollectionChanging", sceneCollectionName: "Sunday" });
    await waitForEvent(obs, { eventType: "CurrentSceneCollectionChanged", sceneCollectionName: "Wedding" });
  });

  it("accepts a switch to the current collection without announcing it", async () => {
    const obs = await startObs();
    await obs.execute("SetCurrentSceneCollection", { sceneCollectionName: "Sunday" });
    expect(obs.events.map(({ eventType }) => eventType)).not.toContain("CurrentSceneCollectionChanging");
  });

  it("refuses an unknown collection with 600", async () => {
    const obs = await startObs();
    await expect(
      obs.execute("SetCurrentSceneCollection", { sceneCollectionName: "Concert" }),
    ).rejects.toMatchObject({ code: 600 });
  });
});
