import type { CloseReason, ConnectStage } from "../../protocols/obs/client";

/** One entry per reconnect attempt. Without Wi-Fi the last delay repeats. */
export const RECONNECT_DELAYS_MS = [1000, 2000, 4000, 8000, 8000] as const;

export type ConnectionStatus =
  "idle" | "connecting" | "authenticating" | "connected" | "reconnecting" | "failed";

export type ConnectionFailure = "unreachable" | "unsupportedVersion" | "wrongPassword" | "kicked";

export interface ConnectionState {
  status: ConnectionStatus;
  /** The stage that the latest attempt reached. */
  stage: ConnectStage;
  /** Set only while `status` is "failed". */
  failure: ConnectionFailure | null;
  isSwitchingCollection: boolean;
}

export const INITIAL_CONNECTION_STATE: ConnectionState = {
  status: "idle",
  stage: "socket",
  failure: null,
  isSwitchingCollection: false,
};

/** `hasConnected` means that this password was accepted before, so an unexplained close is not a rejection. */
export function toConnectionFailure(reason: CloseReason, hasConnected: boolean): ConnectionFailure {
  if (reason === "closedDuringAuthentication") return hasConnected ? "unreachable" : "wrongPassword";
  return reason === "connectionLost" ? "unreachable" : reason;
}

/** Only the user restarts a connection after these failures. */
export function isFinalFailure(failure: ConnectionFailure | null): boolean {
  return failure === "wrongPassword" || failure === "kicked";
}

export function selectIsReady(state: ConnectionState): boolean {
  return state.status === "connected" && !state.isSwitchingCollection;
}
