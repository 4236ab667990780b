import type { OutputCounters, OutputSample } from "./types";

export const HISTORY_DURATION_MS = 5 * 60_000;
const BUCKET_DURATION_MS = 5000;
export const BUCKET_COUNT = HISTORY_DURATION_MS / BUCKET_DURATION_MS;

const WARNING_DROPPED_PERCENT = 1;
const DANGER_DROPPED_PERCENT = 5;

export type DropSeverity = "healthy" | "warning" | "danger";

export interface SampleSummary {
  bitsPerSecond: number;
  droppedPercent: number;
}

/** Rounds down to one decimal, so that the figure shown never crosses a threshold before its colour does. */
export function computeDroppedPercent(skippedFrames: number, totalFrames: number): number {
  if (totalFrames <= 0) return 0;
  return Math.min(100, Math.floor((skippedFrames * 1000) / totalFrames) / 10);
}

export function getDropSeverity(droppedPercent: number): DropSeverity {
  if (droppedPercent >= DANGER_DROPPED_PERCENT) return "danger";
  return droppedPercent >= WARNING_DROPPED_PERCENT ? "warning" : "healthy";
}

/** Counters restart from zero when a stream reconnects, so a decrease counts as no growth. */
export function subtractCounters(current: OutputCounters, previous: OutputCounters): OutputCounters {
  return {
    bytes: Math.max(0, current.bytes - previous.bytes),
    skippedFrames: Math.max(0, current.skippedFrames - previous.skippedFrames),
    totalFrames: Math.max(0, current.totalFrames - previous.totalFrames),
  };
}

export function filterSamplesAfter(samples: readonly OutputSample[], timeMs: number): OutputSample[] {
  return samples.filter((sample) => sample.timeMs > timeMs);
}

/** Returns null when `samples` cover no time. */
export function summarizeSamples(samples: readonly OutputSample[]): SampleSummary | null {
  const sumField = (field: keyof OutputSample): number =>
    samples.reduce((sum, sample) => sum + sample[field], 0);
  const durationMs = sumField("intervalMs");
  if (durationMs <= 0) return null;
  return {
    bitsPerSecond: (sumField("bytes") * 8 * 1000) / durationMs,
    droppedPercent: computeDroppedPercent(sumField("skippedFrames"), sumField("totalFrames")),
  };
}

/** `BUCKET_COUNT` summaries that end at `nowMs`, oldest first. A bucket without samples is null. */
export function summarizeBuckets(samples: readonly OutputSample[], nowMs: number): (SampleSummary | null)[] {
  const firstBucketNumber = Math.floor(nowMs / BUCKET_DURATION_MS) - BUCKET_COUNT + 1;
  const buckets = Array.from({ length: BUCKET_COUNT }, (): OutputSample[] => []);
  for (const sample of samples) {
    buckets[Math.floor(sample.timeMs / BUCKET_DURATION_MS) - firstBucketNumber]?.push(sample);
  }
  return buckets.map(summarizeSamples);
}
