import { MAX_HTTP_BODY_BYTE_COUNT, OversizedResponseError } from "../sockets";
import type { HttpRequest, HttpResponse } from "../sockets";

/** Decodes a UTF-8 body, and rejects at the first chunk beyond the size limit. */
async function readBodyText(response: Response, signal: AbortSignal): Promise<string> {
  if (Number(response.headers.get("Content-Length")) > MAX_HTTP_BODY_BYTE_COUNT) {
    throw new OversizedResponseError();
  }
  if (!response.body) return "";
  const reader = response.body.getReader();
  // Expo's stream never settles when the connection failed before the first read.
  signal.addEventListener("abort", () => void reader.cancel().catch(() => {}));
  const decoder = new TextDecoder();
  let byteCount = 0;
  let text = "";
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.byteLength;
    if (byteCount > MAX_HTTP_BODY_BYTE_COUNT) throw new OversizedResponseError();
    text += decoder.decode(chunk.value, { stream: true });
  }
  if (signal.aborted) throw new Error("The request was aborted before the end of the response body");
  return text + decoder.decode();
}

export async function sendHttpRequest(
  fetchResource: typeof fetch,
  { url, signal, ...options }: HttpRequest,
): Promise<HttpResponse> {
  const download = new AbortController();
  const abortDownload = (): void => download.abort();
  if (signal.aborted) abortDownload();
  signal.addEventListener("abort", abortDownload);
  try {
    // A redirect could lead away from the venue's network.
    const response = await fetchResource(url, { ...options, signal: download.signal, redirect: "error" });
    return { status: response.status, text: await readBodyText(response, download.signal) };
  } catch (error) {
    // Only an abort ends the native download; cancelling the stream does not.
    abortDownload();
    throw error;
  } finally {
    signal.removeEventListener("abort", abortDownload);
  }
}
