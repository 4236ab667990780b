/** OBS accepted the request, but its state did not follow. It reports such failures only on the computer. */
export class ChangeIgnoredError extends Error {
  constructor(controlId: string, timeoutMs: number) {
    super(`OBS did not apply the change of ${controlId} within ${timeoutMs} ms`);
  }
}

export class OutputActiveError extends Error {
  constructor() {
    super("The scene collection cannot be switched while OBS is streaming or recording");
  }
}
