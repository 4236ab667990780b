const SECOND_MS = 1000;
/** The latency jitter that a read tolerates before it shows a repeated or skipped second. */
const BOUNDARY_MARGIN_MS = 200;

/**
 * The interval from one status request to the next, given the durations that the live outputs reported.
 * It is one second, shifted as little as needed to read both timecodes well inside a second.
 */
export function computePollIntervalMs(durationsMs: readonly number[]): number {
  if (durationsMs.length === 0) return SECOND_MS;
  const fractionsMs = durationsMs.map((durationMs) => durationMs % SECOND_MS);
  let earliestMs = Math.min(...fractionsMs);
  let latestMs = Math.max(...fractionsMs);
  // Fractions too far apart to fit between the margins are close together across the boundary.
  if (latestMs - earliestMs > SECOND_MS - 2 * BOUNDARY_MARGIN_MS) {
    [earliestMs, latestMs] = [latestMs, earliestMs + SECOND_MS];
  }
  const minShiftMs = BOUNDARY_MARGIN_MS - earliestMs;
  const maxShiftMs = SECOND_MS - BOUNDARY_MARGIN_MS - latestMs;
  return SECOND_MS + Math.min(Math.max(0, minShiftMs), maxShiftMs);
}

/** Runs `poll` at once and then repeatedly. `getIntervalMs` is measured from the start of each run. */
export function startAdaptivePolling(poll: () => Promise<unknown>, getIntervalMs: () => number): () => void {
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function runPoll(): Promise<void> {
    const startedAtMs = Date.now();
    await poll().catch(() => {});
    if (isStopped) return;
    // The device clock can be set back during a run.
    const elapsedMs = Math.max(0, Date.now() - startedAtMs);
    timer = setTimeout(() => void runPoll(), Math.max(0, getIntervalMs() - elapsedMs));
  }

  void runPoll();
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}
