import type { StoreApi } from "zustand";
import type { CoreServices } from "../../app/services";
import type { VenueSession } from "../../app/venueSession";
import type { CheckResult, CheckRow, CheckState } from "./state";

/** What each part of one run of the check works with. */
export interface CheckContext {
  services: CoreServices;
  session: VenueSession;
  store: StoreApi<CheckState>;
  /** Aborts at the run's timeout, and when the run is cancelled. */
  signal: AbortSignal;
  /** Settles like `promise`, or resolves to null as soon as `signal` aborts. */
  raceWithAbort<Value>(promise: Promise<Value>): Promise<Value | null>;
  /** Shows `row` as running, and returns the function that sets its result. */
  startRow(row: Omit<CheckRow, keyof CheckResult>): (result: CheckResult) => void;
}
