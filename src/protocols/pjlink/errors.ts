export type PjlinkFailure =
  /** The connection could not be opened, or it closed before the response. */
  | "disconnected"
  | "timeout"
  | "malformed"
  | "authentication"
  /** ERR1 or ERR2. */
  | "unsupported"
  /** ERR3: standby, warming or cooling. */
  | "unavailable"
  /** ERR4. */
  | "fault";

export class PjlinkError extends Error {
  constructor(
    readonly reason: PjlinkFailure,
    message: string,
  ) {
    super(message);
  }
}

export function hasPjlinkReason(error: unknown, ...reasons: PjlinkFailure[]): boolean {
  return error instanceof PjlinkError && reasons.includes(error.reason);
}
