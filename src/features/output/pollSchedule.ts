const SECOND_MS = 1000;
/** The latency jitter that a read tolerates before it shows a repeated or skipped second. */
const BOUNDARY_MARGIN_MS = 200;
const SHIFT_STEP_MS = 50;

function isClearOfBoundary(durationMs: number): boolean {
  const fractionMs = durationMs % SECOND_MS;
  return fractionMs >= BOUNDARY_MARGIN_MS && fractionMs <= SECOND_MS - BOUNDARY_MARGIN_MS;
}

/**
 * The interval from one status request to the next, given the durations that the running outputs reported.
 * It is one second, shifted as little as needed to read every timecode well inside a second.
 */
export function computePollIntervalMs(durationsMs: readonly number[]): number {
  for (let shiftMs = 0; shiftMs <= SECOND_MS / 2; shiftMs += SHIFT_STEP_MS) {
    const intervalMs = [SECOND_MS - shiftMs, SECOND_MS + shiftMs].find((candidateMs) =>
      durationsMs.every((durationMs) => isClearOfBoundary(durationMs + candidateMs)),
    );
    if (intervalMs !== undefined) return intervalMs;
  }
  return SECOND_MS;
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
