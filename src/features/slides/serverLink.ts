import type { Sockets } from "../../platform/sockets";
import { createSlideHttp } from "../../protocols/slides/http";
import { identifySlideServer } from "../../protocols/slides/identify";
import type { SlideClient, SlideServer } from "../../protocols/slides/types";

export interface ServerLink {
  /** Identifies the program on first use, and again after that has failed or after `forgetClient`. */
  getClient(): Promise<SlideClient>;
  forgetClient(): void;
  /** Rejects the client's requests in flight and every later one. */
  close(): void;
}

export function createServerLink(sockets: Sockets, server: SlideServer): ServerLink {
  const http = createSlideHttp(sockets, server);
  let client: Promise<SlideClient> | null = null;

  function forgetClient(): void {
    client = null;
  }

  return {
    getClient() {
      client ??= identifySlideServer(http, sockets, server).catch((error: unknown) => {
        forgetClient();
        throw error;
      });
      return client;
    },
    forgetClient,
    close: http.close,
  };
}
