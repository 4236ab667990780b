export const DEFAULT_OBS_PORT = 4455;
export const RPC_VERSION = 1;

export const OpCode = {
  hello: 0,
  identify: 1,
  identified: 2,
  reidentify: 3,
  event: 5,
  request: 6,
  requestResponse: 7,
  requestBatch: 8,
  requestBatchResponse: 9,
} as const;

export const CloseCode = {
  abnormal: 1006,
  authenticationFailed: 4009,
  unsupportedRpcVersion: 4010,
  sessionInvalidated: 4011,
} as const;

export const RequestStatus = {
  notReady: 207,
  outputRunning: 500,
  outputNotRunning: 501,
  resourceNotFound: 600,
  invalidResourceState: 604,
} as const;

export const EventSubscription = {
  /** Every low-volume category of protocol 5.0, from General to Ui, except Vendors. */
  standard: 0b101_1111_1111,
  inputVolumeMeters: 1 << 16,
} as const;
