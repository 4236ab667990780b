import { once } from "node:events";
import { createServer, type IncomingHttpHeaders } from "node:http";
import { text as readText } from "node:stream/consumers";
import { listen, type ListenOptions } from "./listen";

export interface FakeRequest {
  method: string;
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface FakeResponse {
  status: number;
  /** A Buffer is sent as a JPEG, a string as it is, and anything else as JSON. */
  body?: unknown;
  /** Declares this length whatever the body's, and closes the connection after the body. */
  contentLength?: number;
}

export interface FakeHttpServer {
  port: number;
  requests: FakeRequest[];
  faults: {
    /** A request whose path matches is executed but never answered. */
    unansweredPaths: RegExp | null;
    /** Replaces the handling of these paths. */
    responses: Map<string, FakeResponse>;
  };
  stop(): Promise<void>;
}

const CORS_HEADERS = {
  "Access-Control-Allow-Origin": "*",
  "Access-Control-Allow-Headers": "Authorization, Cache-Control, Content-Type",
  "Access-Control-Max-Age": "600",
};

/** The HTTP side of both stand-in slide programs. */
export async function startHttpServer(
  options: ListenOptions,
  handleRequest: (request: FakeRequest) => FakeResponse,
): Promise<FakeHttpServer> {
  const requests: FakeRequest[] = [];
  const faults: FakeHttpServer["faults"] = { unansweredPaths: null, responses: new Map() };

  const server = createServer(async (incoming, outgoing) => {
    const { method = "", url = "", headers } = incoming;
    if (method === "OPTIONS") return void outgoing.writeHead(204, CORS_HEADERS).end();
    const request = {
      method,
      path: url.replace(/\?.*/, ""),
      headers,
      body: await readText(incoming).catch(() => ""),
    };
    requests.push(request);
    const { status, body = "", contentLength } = faults.responses.get(request.path) ?? handleRequest(request);
    if (faults.unansweredPaths?.test(request.path)) return;
    const isPicture = Buffer.isBuffer(body);
    outgoing.writeHead(status, {
      ...CORS_HEADERS,
      "Content-Type": isPicture ? "image/jpeg" : "application/json",
      ...(contentLength !== undefined && { "Content-Length": contentLength, Connection: "close" }),
    });
    outgoing.end(isPicture || typeof body === "string" ? body : JSON.stringify(body));
  });

  return {
    port: await listen(server, options),
    requests,
    faults,
    async stop() {
      if (!server.listening) return;
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
