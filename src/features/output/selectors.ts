import { filterSamplesAfter, getDropSeverity, summarizeSamples, type SampleSummary } from "./samples";
import { OUTPUT_KINDS, type OutputKind, type OutputState } from "./types";

/** About two hours of recording at 6 Mb/s. */
export const LOW_DISK_SPACE_MB = 5 * 1024;
const RECENT_DURATION_MS = 5000;

function summarizeRecentSamples(state: OutputState, kind: OutputKind): SampleSummary | null {
  if (!state.isCurrent || state[kind].phase !== "live") return null;
  return summarizeSamples(filterSamplesAfter(state[kind].samples, state.readAtMs - RECENT_DURATION_MS));
}

/** True in every phase but idle. While `isCurrent` is false, this is the last known value. */
export function selectIsStreamingOrRecording(state: OutputState): boolean {
  return OUTPUT_KINDS.some((kind) => state[kind].phase !== "idle");
}

/** Null while unknown. */
export function selectFreeDiskSpaceMb(state: OutputState): number | null {
  return state.stats?.freeDiskSpaceMb ?? null;
}

export function selectIsDiskSpaceLow(state: OutputState): boolean {
  return (selectFreeDiskSpaceMb(state) ?? Infinity) < LOW_DISK_SPACE_MB;
}

/** The stream's mean over the last five seconds; null unless it is live. */
export function selectBitsPerSecond(state: OutputState): number | null {
  return summarizeRecentSamples(state, "stream")?.bitsPerSecond ?? null;
}

/** Judges the last five seconds alone, which a long run's total would hide. */
export function selectIsDroppingFrames(state: OutputState, kind: OutputKind): boolean {
  return getDropSeverity(summarizeRecentSamples(state, kind)?.droppedPercent ?? 0) !== "healthy";
}
