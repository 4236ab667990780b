import { createDeferred } from "../../shared/async";
import { REPLY_TIMEOUT_MS, type Channel, type Exchange } from "./channel";
import { STOPS } from "./commands";
import { ViscaTimeoutError } from "./errors";
import type { Axis } from "./types";

const REPEAT_DELAYS_MS = [300, 600];

export interface RepeatedStop {
  /** Settles when no repeat remains. Rejects when the camera accepted no attempt. */
  completion: Promise<void>;
  /** Ends the repeats, which would otherwise halt a new move, and resolves `completion`. */
  cancel(): void;
  /** Sends the remaining repeats now. */
  flush(): void;
}

/**
 * Sends a stop at once, and up to twice more until it is acknowledged. Stop is the only message that is
 * repeated: it is idempotent, and a camera that misses it moves until it reaches its limit.
 */
export function startRepeatedStop(channel: Channel, axis: Axis): RepeatedStop {
  const completion = createDeferred();
  const attempts: Exchange[] = [];
  let failure: unknown = new ViscaTimeoutError();
  let isAccepted = false;
  let isEnded = false;
  const timers = [
    ...REPEAT_DELAYS_MS.map((delayMs) => setTimeout(sendAttempt, delayMs)),
    // Created before the first attempt's own timeout, so that it runs first.
    setTimeout(finish, REPLY_TIMEOUT_MS),
  ];

  function cancel(): void {
    isEnded = true;
    timers.forEach(clearTimeout);
    attempts.forEach((attempt) => attempt.cancel());
    completion.resolve();
  }

  function finish(): void {
    if (!isAccepted) completion.reject(failure);
    cancel();
  }

  function isAcknowledged(): boolean {
    return isAccepted && channel.isAttributionCertain(attempts.length);
  }

  function sendAttempt(): void {
    if (isAcknowledged()) return finish();
    if (isEnded || attempts.length > REPEAT_DELAYS_MS.length) return;
    const attempt = channel.send(STOPS[axis]);
    attempts.push(attempt);
    attempt.reply.then(
      () => {
        isAccepted = true;
        if (isAcknowledged()) finish();
      },
      (error: unknown) => (failure = error),
    );
  }

  sendAttempt();
  return { completion: completion.promise, cancel, flush: () => REPEAT_DELAYS_MS.forEach(sendAttempt) };
}
