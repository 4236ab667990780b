import { createDeferred, type Deferred } from "./async";

// Two, so that an event that arrives during a poll does not wait for that poll's round trip.
const MAX_READS_IN_FLIGHT = 2;

/**
 * Returns a function that re-reads remote state. Only a read that began after the latest call is applied,
 * so a slow reply never overwrites newer state, and a burst of calls costs a bounded number of reads.
 * The returned promise settles when that read has been applied or has failed.
 */
export function createRefresher<Value>(
  read: () => Promise<Value>,
  apply: (value: Value) => void,
): () => Promise<void> {
  let latestCallId = 0;
  let latestReadCallId = 0;
  let readCount = 0;
  let completion: Deferred<void> | null = null;

  async function runRead(pending: Deferred<void>): Promise<void> {
    const callId = latestCallId;
    latestReadCallId = callId;
    readCount += 1;
    try {
      const value = await read();
      if (callId !== latestCallId) return;
      completion = null;
      apply(value);
      pending.resolve();
    } catch (error) {
      if (callId !== latestCallId) return;
      completion = null;
      pending.reject(error);
    } finally {
      readCount -= 1;
      if (completion && latestReadCallId !== latestCallId) void runRead(completion);
    }
  }

  return () => {
    latestCallId += 1;
    const pending = (completion ??= createDeferred());
    if (readCount < MAX_READS_IN_FLIGHT) void runRead(pending);
    return pending.promise;
  };
}
