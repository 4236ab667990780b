/** Resolves after `durationMs`, or as soon as `signal` aborts, in which case no timer is left behind. */
export function delay(durationMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();
  return new Promise((resolve) => {
    const timer = setTimeout(finishDelay, durationMs);
    function finishDelay(): void {
      clearTimeout(timer);
      signal?.removeEventListener("abort", finishDelay);
      resolve();
    }
    signal?.addEventListener("abort", finishDelay);
  });
}

/** For background reads whose failure needs no report, because a later read or a reconnect replaces them. */
export function ignoreFailure(promise: Promise<unknown>): void {
  promise.catch(() => {});
}

export interface Deferred<Value> {
  promise: Promise<Value>;
  resolve(value: Value): void;
  reject(error: unknown): void;
}

export function createDeferred<Value = void>(): Deferred<Value> {
  let resolve!: Deferred<Value>["resolve"];
  let reject!: Deferred<Value>["reject"];
  const promise = new Promise<Value>((onResolve, onReject) => {
    resolve = onResolve;
    reject = onReject;
  });
  return { promise, resolve, reject };
}

/** Runs `poll` at once, then every `intervalMs`; a turn is skipped while the previous one still runs. */
export function startPolling(poll: () => Promise<unknown>, intervalMs: number): () => void {
  let isRunning = false;
  function runPoll(): void {
    if (isRunning) return;
    isRunning = true;
    ignoreFailure(poll().finally(() => (isRunning = false)));
  }
  runPoll();
  const timer = setInterval(runPoll, intervalMs);
  return () => clearInterval(timer);
}
