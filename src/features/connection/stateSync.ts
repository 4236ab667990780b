import { ObsUnavailableError } from "../../protocols/obs/errors";
import { ignoreFailure } from "../../shared/async";
import { createRefresher } from "../../shared/refresher";
import { LOAD_RETRY_DELAY_MS, type ObsConnection } from "./obsConnection";

interface StateSyncOptions<Value> {
  read(): Promise<Value>;
  apply(value: Value): void;
  /** Called when a read fails and when OBS stops being ready. The next `apply` ends that condition. */
  markStale(): void;
}

export interface StateSync {
  /** Settles when a read that began after this call has been applied or has failed. */
  refresh(): Promise<void>;
  /** Resolves when the read in flight, if any, has been applied or has failed. */
  waitForRead(): Promise<void>;
}

/**
 * Reads a part of OBS's state each time OBS becomes ready, and repeats a failed read until one succeeds. While
 * OBS is not ready nothing is sent and a late reply is discarded: during a collection switch it holds partial lists.
 */
export function startStateSync<Value>(
  obs: ObsConnection,
  { read, apply, markStale }: StateSyncOptions<Value>,
): StateSync {
  let isReady = false;
  let latestRead = Promise.resolve();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const readLatest = createRefresher(
    () => (isReady ? read() : Promise.reject(new ObsUnavailableError("not connected"))),
    (value) => {
      if (isReady) apply(value);
    },
  );

  async function refresh(): Promise<void> {
    clearTimeout(retryTimer);
    latestRead = readLatest();
    try {
      await latestRead;
    } catch (error) {
      if (isReady) scheduleRetry();
      throw error;
    }
  }

  function scheduleRetry(): void {
    markStale();
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => ignoreFailure(refresh()), LOAD_RETRY_DELAY_MS);
  }

  obs.runWhileReady(() => {
    isReady = true;
    ignoreFailure(refresh());
    return () => {
      isReady = false;
      clearTimeout(retryTimer);
      markStale();
    };
  });

  return { refresh, waitForRead: () => latestRead.catch(() => {}) };
}
