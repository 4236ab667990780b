import { createDeferred, type Deferred } from "../../shared/async";
import { requireArray } from "../../shared/json";
import { OpCode, RequestStatus } from "./constants";
import { ObsRequestError, ObsTimeoutError } from "./errors";
import { parseRequestResult, type Message } from "./messages";
import type { ObsRequester, RequestArguments, RequestResult } from "./types";

export const REQUEST_TIMEOUT_MS = 5000;
const NOT_READY_RETRY_DELAY_MS = 250;

interface PendingRequest {
  completion: Deferred<RequestResult[]>;
  expectedResultCount: number;
  transmit(): void;
  retryTimer?: ReturnType<typeof setTimeout>;
}

export interface RequestChannel extends ObsRequester {
  /** Like `request`, for one that OBS answers only after long work. */
  requestWithTimeout(timeoutMs: number, ...request: RequestArguments): Promise<unknown>;
  /** Resolves when every request that is pending now has been answered or has failed. */
  waitForPendingRequests(): Promise<unknown>;
  /** Throws when the response is malformed. A response to an expired request is ignored. */
  handleResponse(message: Message): void;
  rejectAll(error: Error): void;
}

/** Matches responses to requests on one socket. `sendMessage` throws when nothing may be sent. */
export function createRequestChannel(sendMessage: (message: Message) => void): RequestChannel {
  const pendingRequests = new Map<unknown, PendingRequest>();
  let requestCount = 0;

  async function exchange(
    { opCode, payload }: Message,
    expectedResultCount: number,
    timeoutMs = REQUEST_TIMEOUT_MS,
  ): Promise<RequestResult[]> {
    const requestId = String(++requestCount);
    const completion = createDeferred<RequestResult[]>();
    function transmit(): void {
      try {
        sendMessage({ opCode, payload: { ...payload, requestId } });
      } catch (error) {
        completion.reject(error);
      }
    }
    const pending: PendingRequest = { completion, expectedResultCount, transmit };
    const timeoutTimer = setTimeout(() => completion.reject(new ObsTimeoutError(timeoutMs)), timeoutMs);
    pendingRequests.set(requestId, pending);
    transmit();
    try {
      return await completion.promise;
    } finally {
      pendingRequests.delete(requestId);
      clearTimeout(timeoutTimer);
      clearTimeout(pending.retryTimer);
    }
  }

  async function requestWithTimeout(
    timeoutMs: number,
    ...[requestType, requestData]: RequestArguments
  ): Promise<unknown> {
    const results = await exchange(
      { opCode: OpCode.request, payload: { requestType, requestData } },
      1,
      timeoutMs,
    );
    const [result] = results as [RequestResult];
    if (!result.isSuccess) throw new ObsRequestError(requestType, result.code);
    return result.data;
  }

  async function requestBatch(batch: readonly RequestArguments[]): Promise<unknown> {
    if (batch.length === 0) return [];
    // The default, serial execution is required: a parallel batch attaches results to the wrong requests.
    const requests = batch.map(([requestType, requestData]) => ({ requestType, requestData }));
    return exchange({ opCode: OpCode.requestBatch, payload: { requests } }, batch.length);
  }

  return {
    request: ((...request) => requestWithTimeout(REQUEST_TIMEOUT_MS, ...request)) as ObsRequester["request"],
    requestWithTimeout,
    waitForPendingRequests: () =>
      Promise.allSettled([...pendingRequests.values()].map(({ completion }) => completion.promise)),
    requestBatch: requestBatch as ObsRequester["requestBatch"],
    handleResponse({ opCode, payload }) {
      const pending = pendingRequests.get(payload.requestId);
      if (!pending) return;
      const rawResults =
        opCode === OpCode.requestResponse ? [payload] : requireArray(payload.results, "results");
      const results = rawResults.map(parseRequestResult);
      if (results.length !== pending.expectedResultCount) {
        throw new Error(`Expected ${pending.expectedResultCount} results, received ${results.length}`);
      }
      // OBS 30 and later answer 207 while starting. Nothing was executed, so sending again is safe.
      if (results.every((result) => result.code === RequestStatus.notReady)) {
        pending.retryTimer = setTimeout(pending.transmit, NOT_READY_RETRY_DELAY_MS);
      } else {
        pending.completion.resolve(results);
      }
    },
    rejectAll(error) {
      for (const pending of pendingRequests.values()) pending.completion.reject(error);
    },
  };
}
