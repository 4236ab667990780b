import { describe, expect, it } from "vitest";
import {
  computeDroppedPercent,
  getDropSeverity,
  summarizeBuckets,
} from "../../../src/features/output/samples";
import {
  selectBitsPerSecond,
  selectIsDroppingFrames,
  selectIsStreamingOrRecording,
} from "../../../src/features/output/selectors";
import { applyInterruption, applyOutputEvent, applySnapshot } from "../../../src/features/output/state";
import { buildLiveStatus, buildOutputSnapshot, buildOutputState } from "../../support/outputState";

function buildStreamState(...statusOverrides) {
  return buildOutputState(...statusOverrides.map((overrides) => ({ stream: buildLiveStatus(overrides) })));
}

function applyStreamEvents(state, ...outputStates) {
  const eventStates = outputStates.map((outputState) => `OBS_WEBSOCKET_OUTPUT_${outputState}`);
  return { ...state, stream: eventStates.reduce(applyOutputEvent, state.stream) };
}

describe("dropped frames", () => {
  it.each([
    [0, 0, 0, "healthy"],
    [99, 10_000, 0.9, "healthy"],
    [10, 1000, 1, "warning"],
    [499, 10_000, 4.9, "warning"],
    [50, 1000, 5, "danger"],
  ])("%i of %i is %d percent and %s", (skippedFrames, totalFrames, expectedPercent, expectedSeverity) => {
    const percent = computeDroppedPercent(skippedFrames, totalFrames);
    expect([percent, getDropSeverity(percent)]).toEqual([expectedPercent, expectedSeverity]);
  });

  it("warns of current drops although the total percentage is low", () => {
    const state = buildStreamState({ totalFrames: 100_000 }, { skippedFrames: 10, totalFrames: 100_030 });
    expect(selectIsDroppingFrames(state, "stream")).toBe(true);
  });

  it("stops warning five seconds after the last drop", () => {
    const statuses = [1, 2, 3, 4, 5, 6].map((second) => ({ skippedFrames: 10, totalFrames: second * 30 }));
    expect(selectIsDroppingFrames(buildStreamState({}, ...statuses), "stream")).toBe(false);
  });

  it("does not count drops from before the app opened as current", () => {
    const state = buildStreamState({ skippedFrames: 500, totalFrames: 1000 });
    expect(selectIsDroppingFrames(state, "stream")).toBe(false);
  });
});

describe("bitrate", () => {
  it("is the growth of the byte count per second", () => {
    expect(selectBitsPerSecond(buildStreamState({ bytes: 1_000_000 }, { bytes: 1_500_000 }))).toBe(4_000_000);
  });

  it("is not negative when a reconnection resets the counters", () => {
    expect(selectBitsPerSecond(buildStreamState({ bytes: 9_000_000 }, { bytes: 100 }))).toBe(0);
  });

  it("keeps five minutes of samples", () => {
    expect(buildStreamState(...Array(400).fill({})).stream.samples).toHaveLength(300);
  });

  it("plots the newest samples last and leaves the time before them empty", () => {
    const { stream, readAtMs } = buildStreamState({}, { bytes: 1000, skippedFrames: 3, totalFrames: 30 });
    expect(summarizeBuckets(stream.samples, readAtMs).slice(-2)).toEqual([
      null,
      { bitsPerSecond: 8000, droppedPercent: 10 },
    ]);
  });
});

describe("phases", () => {
  it("stays starting although the status looks idle", () => {
    const state = applyStreamEvents(buildOutputState({}), "STARTING");
    expect(applySnapshot(state, buildOutputSnapshot(), 1000).stream.phase).toBe("starting");
  });

  it("raises no incident when STOPPED overtakes STOPPING", () => {
    const state = applyStreamEvents(buildStreamState({}), "STOPPED", "STOPPING");
    expect(applySnapshot(state, buildOutputSnapshot(), 1000).stream).toMatchObject({
      phase: "idle",
      incident: null,
    });
  });

  it("does not return to live when the status lags behind STOPPED", () => {
    const state = applyStreamEvents(buildStreamState({}), "STOPPING", "STOPPED");
    const laggingSnapshot = buildOutputSnapshot({ stream: buildLiveStatus() });
    expect(applySnapshot(state, laggingSnapshot, 1000).stream.phase).toBe("stopping");
  });

  it("reports a stream that ended during an interruption", () => {
    const state = applyInterruption(buildStreamState({}));
    expect(applySnapshot(state, buildOutputSnapshot(), 1000).stream.incident).toBe("endedUnobserved");
  });

  it("counts a paused recording as streaming or recording", () => {
    expect(selectIsStreamingOrRecording(buildOutputState({}))).toBe(false);
    expect(
      selectIsStreamingOrRecording(buildOutputState({ record: buildLiveStatus({ phase: "paused" }) })),
    ).toBe(true);
  });
});
