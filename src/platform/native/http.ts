import type { HttpRequest, HttpResponse } from "../sockets";

export async function sendHttpRequest(
  fetchResource: typeof fetch,
  { url, ...options }: HttpRequest,
): Promise<HttpResponse> {
  // A redirect could lead away from the venue's network.
  const response = await fetchResource(url, { ...options, redirect: "error" });
  return { status: response.status, text: await response.text() };
}
