import type { StoreApi } from "zustand";
import { createDeferred } from "../../shared/async";

/** Settles like `promise`, or resolves to null as soon as `signal` aborts. */
export function raceWithAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value | null> {
  return new Promise((resolve, reject) => {
    const handleAbort = (): void => resolve(null);
    if (signal.aborted) handleAbort();
    signal.addEventListener("abort", handleAbort);
    promise.then(resolve, reject).finally(() => signal.removeEventListener("abort", handleAbort));
  });
}

/** Resolves to true when `predicate` holds for the state of `store`, or to false when `signal` aborts first. */
export async function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  signal: AbortSignal,
): Promise<boolean> {
  if (predicate(store.getState())) return true;
  const match = createDeferred<true>();
  const unsubscribe = store.subscribe((state) => {
    if (predicate(state)) match.resolve(true);
  });
  const isMatch = await raceWithAbort(match.promise, signal);
  unsubscribe();
  return isMatch ?? false;
}
