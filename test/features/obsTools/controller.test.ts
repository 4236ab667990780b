import { expect, it, vi } from "vitest";
import { createAuxiliaryOutputs } from "../../../src/features/obsTools/auxiliaryOutputs";
import { createCollections } from "../../../src/features/obsTools/collections";
import { ChangeIgnoredError, OutputActiveError } from "../../../src/features/obsTools/errors";
import { createMedia } from "../../../src/features/obsTools/media";
import { createTransitions } from "../../../src/features/obsTools/transitions";
import { ObsUnavailableError } from "../../../src/protocols/obs/errors";
import { createScriptedConnection } from "../../support/scriptedObs";

const FADE_RESPONSES = [
  { transitions: [{ transitionName: "Cut" }, { transitionName: "Fade" }] },
  { transitionName: "Fade", transitionFixed: false, transitionDuration: 300 },
];

async function connect() {
  const connection = createScriptedConnection();
  await connection.socket.accept();
  return connection;
}

async function watchTransitions(responses = FADE_RESPONSES) {
  const { obs, socket } = await connect();
  const transitions = createTransitions(obs);
  transitions.watch();
  await socket.respondToBatch(socket.findRequests("GetSceneTransitionList")[0], responses);
  return { transitions, socket };
}

async function watchMedia() {
  const connection = await connect();
  const unwatch = createMedia(connection.obs).watch();
  await connection.socket.respond(connection.socket.findRequests("GetInputList")[0], { inputs: [] });
  return { ...connection, unwatch };
}

it("stops polling and ignores events once it is no longer watched", async () => {
  const { socket, unwatch } = await watchMedia();

  unwatch();
  await socket.emit("MediaInputPlaybackEnded");
  await vi.advanceTimersByTimeAsync(3000);

  expect(socket.findRequests("GetInputList")).toHaveLength(1);
});

it("sends nothing in the background", async () => {
  const { socket, deviceStatus } = await watchMedia();

  deviceStatus.setState({ lifecycle: "background" });
  await socket.emit("MediaInputPlaybackEnded");
  await vi.advanceTimersByTimeAsync(3000);

  expect(socket.findRequests("GetInputList")).toHaveLength(1);
});

it("reports a malformed response as a failure and reads again", async () => {
  const { transitions, socket } = await watchTransitions([{ transitions: 7 }, {}]);
  expect(transitions.store.getState()).toEqual({ snapshot: null, status: "failed" });

  await vi.advanceTimersByTimeAsync(1000);
  await socket.respondToBatch(socket.findRequests("GetSceneTransitionList")[1], FADE_RESPONSES);

  expect(transitions.store.getState().status).toBe("current");
});

it("keeps showing a change while OBS still reports the old value", async () => {
  const { transitions, socket } = await watchTransitions();

  transitions.selectTransition("Cut").catch(() => {});
  await socket.respond(socket.findRequests("SetCurrentSceneTransition")[0]);
  await socket.respondToBatch(socket.findRequests("GetSceneTransitionList")[1], FADE_RESPONSES);

  expect(transitions.store.getState().snapshot.currentName).toBe("Cut");
});

it.each(["stream", "record"])(
  "reads the outputs before a switch, and refuses it during a %s",
  async (kind) => {
    const { obs, socket } = await connect();
    const buildStatus = (outputActive) => ({
      outputActive,
      outputTimecode: "00:00:01.000",
      outputDuration: 1000,
    });

    const outcome = createCollections(obs)
      .switchCollection("Wedding")
      .catch((error) => error);
    await socket.respondToBatch(socket.findRequests("GetStreamStatus")[0], [
      buildStatus(kind === "stream"),
      buildStatus(kind === "record"),
      {},
    ]);

    expect(await outcome).toBeInstanceOf(OutputActiveError);
    expect(socket.findRequests("SetCurrentSceneCollection")).toHaveLength(0);
  },
);

it("fails a replay that OBS never reports as saved", async () => {
  const { obs, socket } = await connect();
  const outcome = createAuxiliaryOutputs(obs)
    .saveReplay()
    .catch((error) => error);
  await socket.respond(socket.findRequests("SaveReplayBuffer")[0]);

  for (let second = 0; second < 30; second += 1) {
    await vi.advanceTimersByTimeAsync(1000);
    await socket.respond(socket.findRequests("GetStudioModeEnabled").at(-1));
  }

  expect(await outcome).toBeInstanceOf(ChangeIgnoredError);
});

it("leaves no timer when the venue is left during a save", async () => {
  const { obs, socket } = await connect();
  const outcome = createAuxiliaryOutputs(obs)
    .saveReplay()
    .catch((error) => error);
  await socket.respond(socket.findRequests("SaveReplayBuffer")[0]);

  obs.dispose();

  expect(await outcome).toBeInstanceOf(ObsUnavailableError);
  expect(vi.getTimerCount()).toBe(0);
});
