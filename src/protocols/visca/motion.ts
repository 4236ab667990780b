import type { Channel, Exchange } from "./channel";
import { startRepeatedStop, type RepeatedStop } from "./repeatedStop";
import type { Axis, MessageBody } from "./types";

const DRIVE_INTERVAL_MS = 100;

/** Continuous movement. A failure goes to `onFailure`, since no caller waits for a gesture. */
export interface Motion {
  /**
   * The first drive of a gesture is sent synchronously; later ones only on change, and throttled.
   * A null `body` stops the axis without ending the gesture.
   */
  drive(axis: Axis, body: MessageBody | null): void;
  /** Ends the gesture. The stop is sent synchronously if the axis is moving. */
  stop(axis: Axis): void;
  stopAll(): void;
  /** Sends the remaining repeats of every stop now, for when timers are about to be suspended. */
  flushStops(): void;
  /** Sends a stop although no gesture is moving the axis, for when an earlier stop may have been lost. */
  forceStop(axis: Axis): void;
  /** Call before a move to a target. Returns the axes whose stops were still being repeated. */
  cancelStops(axes: readonly Axis[]): Axis[];
  /** The completions of the stops that are still being repeated. They never reject. */
  getPendingStops(): Promise<void>[];
}

interface Gesture {
  /** Null while the axis is stopped. */
  sentBody: MessageBody | null;
  exchanges: Set<Exchange>;
}

export function createMotion(
  channel: Channel,
  onFailure: (error: unknown, unstoppedAxis?: Axis) => void,
): Motion {
  const gestures = new Map<Axis, Gesture>();
  const queuedDrives = new Map<Axis, () => void>();
  const stops = new Map<Axis, RepeatedStop>();
  let throttleTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelStop(axis: Axis): boolean {
    stops.get(axis)?.cancel();
    return stops.delete(axis);
  }

  function sendStop(axis: Axis): void {
    cancelStop(axis);
    const stop = startRepeatedStop(channel, axis);
    const completion: Promise<void> = stop.completion
      .catch((error: unknown) => onFailure(error, axis))
      .finally(() => stops.get(axis)?.completion === completion && stops.delete(axis));
    stops.set(axis, { ...stop, completion });
  }

  function clearThrottle(): void {
    clearTimeout(throttleTimer);
    throttleTimer = undefined;
  }

  function sendQueuedDrive(): void {
    clearThrottle();
    const [sendOldest] = queuedDrives.values();
    sendOldest?.();
  }

  function sendDrive(axis: Axis, gesture: Gesture, body: MessageBody): void {
    queuedDrives.delete(axis);
    cancelStop(axis);
    const exchange = channel.send(body);
    gesture.sentBody = body;
    gesture.exchanges.add(exchange);
    void exchange.reply.catch(onFailure).finally(() => gesture.exchanges.delete(exchange));
    clearThrottle();
    throttleTimer = setTimeout(sendQueuedDrive, DRIVE_INTERVAL_MS);
  }

  function haltAxis(axis: Axis): void {
    queuedDrives.delete(axis);
    const gesture = gestures.get(axis);
    if (!gesture?.sentBody) return;
    gesture.sentBody = null;
    gesture.exchanges.forEach((exchange) => exchange.cancel());
    gesture.exchanges.clear();
    sendStop(axis);
  }

  function stop(axis: Axis): void {
    haltAxis(axis);
    gestures.delete(axis);
    if (gestures.size === 0) clearThrottle();
  }

  return {
    drive(axis, body) {
      if (body === null) return haltAxis(axis);
      const isFirst = !gestures.has(axis);
      const gesture = gestures.get(axis) ?? { sentBody: null, exchanges: new Set() };
      gestures.set(axis, gesture);
      if (body.join() === gesture.sentBody?.join()) queuedDrives.delete(axis);
      else if (isFirst || throttleTimer === undefined) sendDrive(axis, gesture, body);
      else queuedDrives.set(axis, () => sendDrive(axis, gesture, body));
    },
    stop,
    forceStop(axis) {
      if (!gestures.has(axis)) sendStop(axis);
    },
    stopAll: () => [...gestures.keys()].forEach(stop),
    flushStops: () => stops.forEach((repeatedStop) => repeatedStop.flush()),
    cancelStops: (axes) => axes.filter(cancelStop),
    getPendingStops: () => [...stops.values()].map(({ completion }) => completion),
  };
}
