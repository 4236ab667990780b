export type SlideFailure =
  | "notConfigured"
  | "unreachable"
  /** A command that timed out may still have been executed. */
  | "timeout"
  /** The server is neither program, or its response is malformed or too large. */
  | "unrecognized"
  /** OpenLP answers HTTP, but not on its WebSocket port. */
  | "updatesBlocked"
  | "loginMissing"
  | "loginRejected"
  | "refused"
  | "restoreFailed";

export class SlideError extends Error {
  constructor(
    readonly failure: SlideFailure,
    detail: string,
  ) {
    super(`Slide server failure "${failure}": ${detail}`);
  }
}

/** An error that is not a SlideError comes from parsing a response. */
export function getSlideFailure(error: unknown): SlideFailure {
  return error instanceof SlideError ? error.failure : "unrecognized";
}
