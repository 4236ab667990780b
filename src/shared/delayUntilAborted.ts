/** Resolves after `durationMs`, or as soon as `signal` aborts, in which case no timer is left behind. */
export function delayUntilAborted(durationMs: number, signal: AbortSignal): Promise<void> {
  if (signal.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishDelay, durationMs);
    function finishDelay(): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", finishDelay);
      resolve();
    }
    signal.addEventListener("abort", finishDelay);
  });
}
