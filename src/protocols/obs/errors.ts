export class ObsRequestError extends Error {
  constructor(
    requestType: string,
    readonly code: number,
  ) {
    super(`OBS refused ${requestType} with status ${code}`);
  }
}

export class ObsTimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`OBS sent no response within ${timeoutMs} ms`);
  }
}

/** The request was not sent, or the socket closed before its response. */
export class ObsUnavailableError extends Error {
  constructor(reason: "not connected" | "switching scene collection") {
    super(`OBS is unavailable: ${reason}`);
  }
}
