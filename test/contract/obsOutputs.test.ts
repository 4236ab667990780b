import { describe, expect, it } from "vitest";
import { isRealPeer } from "../support/contractPeer";
import { connectOperator } from "../support/obsOperator";
import { startFakeStreamingObs, startOutputAtComputer, startRealStreamingObs } from "../support/streamingObs";
import { waitUntil } from "../support/waitUntil";

const STATE_PREFIX = "OBS_WEBSOCKET_OUTPUT_";
const STATE_TIMEOUT_MS = 30_000;

async function startPeer(options = {}) {
  const { port, streamServer } = await (isRealPeer() ? startRealStreamingObs : startFakeStreamingObs)(
    options,
  );
  return { streamServer, ...(await connectOperator(port)) };
}

async function startLivePeer() {
  const obs = await startPeer();
  await obs.streamServer.start();
  await obs.execute("StartStream");
  await waitForState(obs, "STARTED");
  return obs;
}

/** The distinct output states so far, in order of first arrival. */
function getStates(obs) {
  const states = obs.events.flatMap(({ outputState }) => outputState?.replace(STATE_PREFIX, "") ?? []);
  return [...new Set(states)];
}

async function waitForState(obs, state) {
  await waitUntil(() => expect(getStates(obs)).toContain(state), STATE_TIMEOUT_MS);
  return obs.events.find(({ outputState }) => outputState === STATE_PREFIX + state);
}

function waitForDuration(obs, requestType, minDurationMs) {
  return waitUntil(async () => {
    const status = await obs.execute(requestType);
    expect(status.outputDuration).toBeGreaterThan(minDurationMs);
    return status;
  });
}

describe("idle OBS", () => {
  it("refuses to stop either output with 501", async () => {
    const obs = await startPeer();
    await expect(obs.execute("StopStream")).rejects.toMatchObject({ code: 501 });
    await expect(obs.execute("StopRecord")).rejects.toMatchObject({ code: 501 });
  });

  it("reports disk space, frame rate and frame counts in GetStats", async () => {
    const obs = await startPeer();
    expect(await obs.execute("GetStats")).toMatchObject({
      availableDiskSpace: expect.any(Number),
      activeFps: expect.any(Number),
      averageFrameRenderTime: expect.any(Number),
      outputSkippedFrames: 0,
      outputTotalFrames: 0,
    });
  });
});

describe("OBS stream", () => {
  it("announces a requested stop with STOPPING", async () => {
    const obs = await startLivePeer();
    await obs.execute("StopStream");
    await waitForState(obs, "STOPPED");
    expect(getStates(obs)).toEqual(["STARTING", "STARTED", "STOPPING", "STOPPED"]);
  });

  it("reports a timecode and counters while live", async () => {
    const status = await waitForDuration(await startLivePeer(), "GetStreamStatus", 1000);
    expect(status).toMatchObject({ outputActive: true, outputReconnecting: false, outputSkippedFrames: 0 });
    expect(status.outputTimecode).toMatch(/^00:00:\d\d\.\d{3}$/);
    expect(status.outputBytes).toBeGreaterThan(0);
    expect(status.outputTotalFrames).toBeGreaterThan(0);
  });

  it("accepts a start without a server, then goes from STARTING to STOPPED", async () => {
    const obs = await startPeer();
    await obs.execute("StartStream");
    await waitForState(obs, "STOPPED");
    expect(getStates(obs)).toEqual(["STARTING", "STOPPED"]);
  });

  it("is inactive in the RECONNECTING event but active in the status", async () => {
    const obs = await startLivePeer();
    await obs.streamServer.kill();
    expect(await waitForState(obs, "RECONNECTING")).toMatchObject({ outputActive: false });
    expect(await obs.execute("GetStreamStatus")).toMatchObject({
      outputActive: true,
      outputReconnecting: true,
    });
  });

  it("stops without STOPPING when the server stays away", async () => {
    const obs = await startLivePeer();
    await obs.streamServer.kill();
    await waitForState(obs, "STOPPED");
    expect(getStates(obs)).toEqual(["STARTING", "STARTED", "RECONNECTING", "STOPPED"]);
  });

  it("restarts its timer after reconnecting", async () => {
    const obs = await startLivePeer();
    await waitForDuration(obs, "GetStreamStatus", 2000);
    await obs.streamServer.kill();
    await obs.streamServer.start();
    await waitForState(obs, "RECONNECTED");
    expect((await obs.execute("GetStreamStatus")).outputDuration).toBeLessThan(2000);
  });
});

describe("OBS recording", () => {
  it("has frame counts in GetStats only", async () => {
    const obs = await startPeer();
    await startOutputAtComputer(obs, "Record");
    expect(await waitForDuration(obs, "GetRecordStatus", 500)).not.toHaveProperty("outputTotalFrames");
    expect((await obs.execute("GetStats")).outputTotalFrames).toBeGreaterThan(0);
  });

  it("is inactive in the PAUSED event but active in the status", async () => {
    const obs = await startPeer();
    await startOutputAtComputer(obs, "Record");
    await waitForDuration(obs, "GetRecordStatus", 500);
    await obs.execute("PauseRecord");
    expect(await waitForState(obs, "PAUSED")).toMatchObject({ outputActive: false });
    expect(await obs.execute("GetRecordStatus")).toMatchObject({ outputActive: true, outputPaused: true });
  });

  it("accepts and ignores a pause when it shares the stream's encoder", async () => {
    const obs = await startPeer({ isPausable: false });
    await startOutputAtComputer(obs, "Record");
    await obs.execute("PauseRecord");
    expect(await waitForDuration(obs, "GetRecordStatus", 1000)).toMatchObject({ outputPaused: false });
  });
});
