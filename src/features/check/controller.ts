import { createStore } from "zustand";
import type { CoreServices } from "../../app/services";
import type { VenueSession } from "../../app/venueSession";
import type { Unsubscribe } from "../../platform/types";
import { checkCameras, checkProjectors, checkSlides } from "./deviceChecks";
import { checkObs } from "./obsChecks";
import { applyRow, INITIAL_CHECK_STATE, type CheckState } from "./state";
import type { CheckContext } from "./types";

/** Just above the 5 s after which the OBS and projector clients report a timeout themselves. */
const CHECK_TIMEOUT_MS = 5500;

/**
 * Tests every device of the venue in parallel, with queries only, and calls `listener` on each change.
 * The returned function cancels the run; `listener` is not called after it.
 */
export function startVenueCheck(
  services: CoreServices,
  session: VenueSession,
  listener: (state: CheckState) => void,
): Unsubscribe {
  const store = createStore<CheckState>(() => INITIAL_CHECK_STATE);
  const unsubscribe = store.subscribe((state) => listener(state));
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), CHECK_TIMEOUT_MS);
  const abortResult = new Promise<null>((resolve) =>
    abortController.signal.addEventListener("abort", () => resolve(null)),
  );
  const context: CheckContext = {
    services,
    session,
    store,
    signal: abortController.signal,
    raceWithAbort: (promise) => Promise.race([promise, abortResult]),
    startRow(row) {
      store.setState((state) => applyRow(state, { ...row, status: "running" }));
      return (result) => store.setState((state) => applyRow(state, { ...row, ...result }));
    },
  };

  const checks = [checkObs, checkCameras, checkSlides, checkProjectors].map((check) => check(context));
  void Promise.all(checks).then(() => {
    clearTimeout(timer);
    store.setState({ isFinished: true });
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
    abortController.abort();
  };
}
