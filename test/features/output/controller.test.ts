import { expect, it, vi } from "vitest";
import { createOutputController } from "../../../src/features/output/controller";
import { registerCleanup } from "../../support/cleanup";
import { createScriptedConnection } from "../../support/scriptedObs";

const IDLE = { outputActive: false };
const LIVE = { outputActive: true, outputTimecode: "01:02:03.500", outputDuration: 3_723_500 };

async function loadOutput(streamStatus = IDLE) {
  const { obs, socket, deviceStatus } = createScriptedConnection();
  const haptics = [];
  const services = { platform: { playHaptic: (kind) => haptics.push(kind) } };
  const output = createOutputController({ obs, services, onDispose: registerCleanup });
  const answerRead = (status) =>
    socket.respondToBatch(socket.findRequests("GetStats").at(-1), [status, IDLE, {}]);
  await socket.accept();
  await answerRead(streamStatus);
  return { output, obs, socket, deviceStatus, haptics, answerRead, getState: output.store.getState };
}

it("knows a running stream two round trips after the socket opens", async () => {
  const { socket, getState } = await loadOutput(LIVE);

  expect(socket.sent).toHaveLength(2);
  expect(getState().stream).toMatchObject({ phase: "live", status: { timecode: "01:02:03" } });
});

it("never counts the timer on the device", async () => {
  const { getState } = await loadOutput(LIVE);

  await vi.advanceTimersByTimeAsync(2500);

  expect(getState().stream.status.timecode).toBe("01:02:03");
});

it("reads once a second", async () => {
  const { socket, answerRead } = await loadOutput(LIVE);

  for (let second = 0; second < 10; second += 1) {
    await vi.advanceTimersByTimeAsync(1000);
    await answerRead(LIVE);
  }

  expect(socket.findRequests("GetStats")).toHaveLength(11);
});

it("sends nothing in the background, even after an event", async () => {
  const { socket, deviceStatus } = await loadOutput(LIVE);
  deviceStatus.setState({ lifecycle: "background" });

  await socket.emit("RecordStateChanged", { outputState: "OBS_WEBSOCKET_OUTPUT_STARTED" });
  await vi.advanceTimersByTimeAsync(60_000);

  expect(socket.sent).toHaveLength(2);
});

it("shows starting at once and sends one request for a double start", async () => {
  const { output, socket, getState } = await loadOutput();

  void Promise.allSettled([output.startOutput("stream"), output.startOutput("stream")]);

  expect(getState().stream.phase).toBe("starting");
  expect(socket.findRequests("StartStream")).toHaveLength(1);
});

it("reverts to live and rejects when OBS refuses a stop", async () => {
  const { output, socket, getState } = await loadOutput(LIVE);
  const result = output.stopOutput("stream").catch((error) => error);

  await socket.respond(socket.findRequests("StopStream")[0], undefined, 702);

  expect(await result).toMatchObject({ code: 702 });
  expect(getState().stream.phase).toBe("live");
});

it("reports a recording that OBS accepted but has not started after 10 s", async () => {
  const { output, socket, answerRead, getState } = await loadOutput();
  void output.startOutput("record");
  await socket.respond(socket.findRequests("StartRecord")[0]);

  for (let second = 0; second < 10; second += 1) {
    await vi.advanceTimersByTimeAsync(1000);
    await answerRead(IDLE);
  }

  expect(getState().record).toMatchObject({ phase: "idle", incident: "startFailed" });
});

it("plays one haptic when a stream ends unasked", async () => {
  const { socket, haptics, answerRead } = await loadOutput(LIVE);

  await socket.emit("StreamStateChanged", { outputState: "OBS_WEBSOCKET_OUTPUT_STOPPED" });
  await answerRead(IDLE);

  expect(haptics).toEqual(["failure"]);
});

it.each([[{}], [{ ...LIVE, outputTimecode: "soon" }], [{ ...LIVE, outputDuration: null }]])(
  "marks the state as stale after the malformed status %j",
  async (status) => {
    const { answerRead, getState } = await loadOutput(LIVE);

    await vi.advanceTimersByTimeAsync(1000);
    await answerRead(status);

    expect(getState()).toMatchObject({ isCurrent: false, stream: { phase: "live" } });
  },
);

it("leaves no timer after the connection is disposed", async () => {
  const { obs } = await loadOutput(LIVE);

  obs.dispose();

  expect(vi.getTimerCount()).toBe(0);
});
