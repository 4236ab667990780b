import type { Unsubscribe } from "../platform/types";

/** Returns a function that registers one consumer. `start` runs for the first; its cleanup after the last. */
export function createDemand(start: () => Unsubscribe): () => Unsubscribe {
  const consumers = new Set<symbol>();
  let stop: Unsubscribe | null = null;

  return () => {
    const consumer = Symbol();
    consumers.add(consumer);
    stop ??= start();
    return () => {
      consumers.delete(consumer);
      if (consumers.size > 0) return;
      stop?.();
      stop = null;
    };
  };
}
