import {
  OversizedResponseError,
  type Endpoint,
  type HttpResponse,
  type Sockets,
} from "../../platform/sockets";
import { SlideError } from "./errors";

export const REQUEST_TIMEOUT_MS = 3000;
/** OpenLP inlines every picture of an item in one response. */
export const SLIDE_LIST_TIMEOUT_MS = 10_000;

export interface RequestOptions {
  /** Sent as JSON with POST. Without it the method is GET. */
  body?: object;
  headers?: Record<string, string>;
  timeoutMs?: number;
}

export interface SlideHttp {
  origin: string;
  /** Sends one request, once. Resolves for every HTTP status. */
  send(path: string, options?: RequestOptions): Promise<HttpResponse>;
  /** Resolves to the parsed body of a 200 response. */
  readJson(path: string, options?: RequestOptions): Promise<unknown>;
  /** Rejects the requests in flight and every later one. */
  close(): void;
}

export function parseJsonResponse({ status, text }: HttpResponse, path: string): unknown {
  if (status !== 200) throw new SlideError("unrecognized", `${path} returned status ${status}`);
  try {
    return JSON.parse(text);
  } catch {
    throw new SlideError("unrecognized", `${path} did not return JSON`);
  }
}

export function requireSuccess({ status }: HttpResponse, path: string): void {
  if (status < 200 || status > 299) throw new SlideError("refused", `${path} returned status ${status}`);
}

export function createSlideHttp(sockets: Sockets, { host, port }: Endpoint): SlideHttp {
  const origin = `http://${host}:${port}`;
  const requestsInFlight = new Set<AbortController>();
  let isClosed = false;

  async function send(path: string, options: RequestOptions = {}): Promise<HttpResponse> {
    if (isClosed) throw new SlideError("unreachable", `${path} was requested after close`);
    const { body, headers, timeoutMs = REQUEST_TIMEOUT_MS } = options;
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    requestsInFlight.add(abortController);
    try {
      return await sockets.sendHttpRequest({
        method: body ? "POST" : "GET",
        url: origin + path,
        headers: body ? { ...headers, "Content-Type": "application/json" } : headers,
        body: body && JSON.stringify(body),
        signal: abortController.signal,
      });
    } catch (error) {
      if (error instanceof OversizedResponseError)
        throw new SlideError("unrecognized", `${path} is too large`);
      const hasTimedOut = abortController.signal.aborted && !isClosed;
      throw new SlideError(hasTimedOut ? "timeout" : "unreachable", `no response to ${path}`);
    } finally {
      clearTimeout(timer);
      requestsInFlight.delete(abortController);
    }
  }

  return {
    origin,
    send,
    readJson: async (path, options) => parseJsonResponse(await send(path, options), path),
    close() {
      isClosed = true;
      requestsInFlight.forEach((request) => request.abort());
    },
  };
}
