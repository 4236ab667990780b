import type { OBSEventTypes, OBSRequestTypes, OBSResponseTypes } from "obs-websocket-js";

export type RequestType = keyof OBSRequestTypes;
export type EventType = keyof OBSEventTypes;
export type EventData<Type extends EventType> = OBSEventTypes[Type];
export type ResponseData<Type extends RequestType> = OBSResponseTypes[Type];

/** `[requestType]` for a request without fields, `[requestType, requestData]` otherwise. */
export type RequestArguments<Type extends RequestType = RequestType> = Type extends unknown
  ? [OBSRequestTypes[Type]] extends [never]
    ? [requestType: Type]
    : object extends OBSRequestTypes[Type]
      ? [requestType: Type, requestData?: OBSRequestTypes[Type]]
      : [requestType: Type, requestData: OBSRequestTypes[Type]]
  : never;

/** `data` is an empty object when the request failed or has no response fields. */
export interface RequestResult<Data = Record<string, unknown>> {
  isSuccess: boolean;
  code: number;
  data: Data;
}

export type BatchResults<Requests extends readonly RequestArguments[]> = {
  -readonly [Index in keyof Requests]: RequestResult<ResponseData<Requests[Index][0]>>;
};

/** Response fields have their documented types but are unchecked; check those that reach the state. */
export interface ObsRequester {
  /** Rejects with `ObsRequestError` when OBS refuses the request. */
  request<const Arguments extends RequestArguments>(
    ...request: Arguments
  ): Promise<ResponseData<Arguments[0]>>;
  /** One round trip. OBS runs the requests in order and continues after a failed one. */
  requestBatch<const Requests extends readonly RequestArguments[]>(
    requests: Requests,
  ): Promise<BatchResults<Requests>>;
}
