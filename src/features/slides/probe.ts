import type { Sockets } from "../../platform/sockets";
import { getSlideFailure, type SlideFailure } from "../../protocols/slides/errors";
import { createSlideHttp } from "../../protocols/slides/http";
import { identifySlideServer } from "../../protocols/slides/identify";
import type { LoginStatus, SlideProgram, SlideServer } from "../../protocols/slides/types";

export type SlideProbeResult =
  { failure: null; program: SlideProgram; login: LoginStatus } | { failure: SlideFailure };

/** Identifies the server and tests its login, changing nothing on it. Never rejects; `signal` ends its requests. */
export async function probeSlideServer(
  sockets: Sockets,
  server: SlideServer | null,
  signal?: AbortSignal,
): Promise<SlideProbeResult> {
  if (!server) return { failure: "notConfigured" };
  const http = createSlideHttp(sockets, server);
  if (signal?.aborted) http.close();
  signal?.addEventListener("abort", http.close);
  try {
    const client = await identifySlideServer(http, sockets, server);
    return { failure: null, program: client.program, login: await client.checkLogin() };
  } catch (error) {
    return { failure: getSlideFailure(error) };
  }
}
