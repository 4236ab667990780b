/** OBS's whole range, with finer steps among the short durations that are used most. */
const DURATION_STEPS_MS = [50, 100, 200, 300, 400, 500, 750, 1000, 1500, 2000, 3000, 5000, 10_000, 20_000];
const LAST_STEP_INDEX = DURATION_STEPS_MS.length - 1;

/** Returns the next step above (1) or below (-1) `durationMs`, or `durationMs` at the end of the range. */
export function stepDuration(durationMs: number, direction: 1 | -1): number {
  const candidates = DURATION_STEPS_MS.filter((stepMs) => Math.sign(stepMs - durationMs) === direction);
  return candidates.at(direction === 1 ? 0 : -1) ?? durationMs;
}

export function convertDurationToPosition(durationMs: number): number {
  const shorterStepCount = DURATION_STEPS_MS.filter((stepMs) => stepMs < durationMs).length;
  return Math.min(1, shorterStepCount / LAST_STEP_INDEX);
}

/** `position` is from 0 to 1. */
export function convertPositionToDuration(position: number): number {
  const durationMs = DURATION_STEPS_MS[Math.round(position * LAST_STEP_INDEX)];
  if (durationMs === undefined) throw new RangeError(`position ${position} is outside 0 to 1`);
  return durationMs;
}
