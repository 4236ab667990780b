import { IDLE_STATUS } from "../../src/features/output/snapshot";
import { applySnapshot, INITIAL_OUTPUT_STATE } from "../../src/features/output/state";

export function buildLiveStatus(overrides = {}) {
  return { ...IDLE_STATUS, phase: "live", ...overrides };
}

export function buildOutputSnapshot({
  stream = IDLE_STATUS,
  record = IDLE_STATUS,
  freeDiskSpaceMb = 100_000,
} = {}) {
  return { stream, record, stats: { cpuPercent: 10, framesPerSecond: 30, renderTimeMs: 1, freeDiskSpaceMb } };
}

/** The state after reading one snapshot a second, each built from its overrides. */
export function buildOutputState(...snapshotOverrides) {
  return snapshotOverrides.reduce(
    (state, overrides, index) => applySnapshot(state, buildOutputSnapshot(overrides), index * 1000),
    INITIAL_OUTPUT_STATE,
  );
}
