export const ERROR_CODES = { syntax: 0x02, cancelled: 0x04, noSocket: 0x05, notExecutable: 0x41 } as const;

export class ViscaError extends Error {}

export class ViscaTimeoutError extends ViscaError {
  constructor() {
    super("The camera sent no reply before the timeout");
  }
}

/** The camera is reachable but did not execute the message. `code` is null for a Sony header error. */
export class ViscaRefusedError extends ViscaError {
  constructor(readonly code: number | null) {
    super(`The camera refused the message with error code ${code}`);
  }
}

export class ViscaReplyError extends ViscaError {
  constructor(inquiryName: string) {
    super(`The reply to the ${inquiryName} inquiry is malformed`);
  }
}
