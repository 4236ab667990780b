import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 10;

/** Repeats `assertion` until it stops throwing, and returns its result. It uses real time. */
export async function waitUntil<Result>(assertion: () => Result | Promise<Result>, timeoutMs = 15_000) {
  for (let elapsedMs = 0; ; elapsedMs += POLL_INTERVAL_MS) {
    try {
      return await assertion();
    } catch (error) {
      if (elapsedMs >= timeoutMs) throw error;
      await delay(POLL_INTERVAL_MS);
    }
  }
}
