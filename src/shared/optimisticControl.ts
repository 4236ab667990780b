import { createLatestValueQueue } from "./latestValueQueue";

export interface OptimisticControlOptions<Value> {
  /** Shows `value` in place of the device's own; null reveals the device's value again. */
  showPending(value: Value | null): void;
  send(value: Value): Promise<unknown>;
  /** Reads the device's value into the state, after the last write of a burst. */
  readBack(expectedValue: Value): Promise<unknown>;
}

export interface OptimisticControl<Value> {
  /** Shows `value` synchronously and sends it. A failed write reverts the control and rejects. */
  set(value: Value): Promise<void>;
  /** Settles when the device has answered every write so far. */
  waitUntilSent(): Promise<void>;
}

/** A control that answers in the next frame and always ends on the value that the device reports. */
export function createOptimisticControl<Value>({
  showPending,
  send,
  readBack,
}: OptimisticControlOptions<Value>): OptimisticControl<Value> {
  const queue = createLatestValueQueue(send);
  let latestWriteId = 0;

  return {
    async set(value) {
      const writeId = ++latestWriteId;
      showPending(value);
      try {
        await queue.push(value);
        // The write has succeeded; a failed read must not report it as failed.
        if (writeId === latestWriteId) await readBack(value).catch(() => {});
      } finally {
        if (writeId === latestWriteId) showPending(null);
      }
    },
    waitUntilSent: queue.waitUntilDrained,
  };
}
