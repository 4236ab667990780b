import { createDeferred, type Deferred } from "./async";

export interface LatestValueQueue<Value> {
  /**
   * Sends `value` now, or after the send in flight. A newer value replaces one that is still waiting.
   * Settles when the queue has drained. A failed send rejects and discards the waiting value.
   */
  push(value: Value): Promise<void>;
  /** Discards the waiting value. The send in flight is unaffected. */
  clear(): void;
  /** Settles like the promise of the last `push`; resolves at once when the queue is idle. */
  waitUntilDrained(): Promise<void>;
}

/** Keeps one send in flight, for a control whose intermediate values do not matter. */
export function createLatestValueQueue<Value>(
  send: (value: Value) => Promise<unknown>,
): LatestValueQueue<Value> {
  let waiting: { value: Value } | null = null;
  let drained: Deferred<void> | null = null;

  async function drain(completion: Deferred<void>): Promise<void> {
    try {
      while (waiting) {
        const { value } = waiting;
        waiting = null;
        await send(value);
      }
      completion.resolve();
    } catch (error) {
      waiting = null;
      completion.reject(error);
    } finally {
      drained = null;
    }
  }

  return {
    push(value) {
      waiting = { value };
      if (drained) return drained.promise;
      const completion = createDeferred();
      drained = completion;
      void drain(completion);
      return completion.promise;
    },
    clear() {
      waiting = null;
    },
    waitUntilDrained: () => drained?.promise ?? Promise.resolve(),
  };
}
