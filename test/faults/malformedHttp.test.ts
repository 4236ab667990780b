import { createServer, type ServerResponse } from "node:http";
import { describe, expect, it } from "vitest";
import { listen } from "../../dev/fakes/listen";
import { nodeSockets } from "../../dev/sockets/nodeSockets";
import { sendHttpRequest } from "../../src/platform/native/http";
import { MAX_HTTP_BODY_BYTE_COUNT, OversizedResponseError } from "../../src/platform/sockets";
import { registerCleanup } from "../support/cleanup";
import { waitUntil } from "../support/waitUntil";

/** `responses` holds each response that `respond` has received. */
async function startServer(respond: (response: ServerResponse) => void) {
  const responses: ServerResponse[] = [];
  const server = createServer((_request, response) => {
    responses.push(response);
    respond(response);
  });
  const port = await listen(server, {});
  registerCleanup(() => server.close().closeAllConnections());
  const abortController = new AbortController();
  const request = {
    method: "GET",
    url: `http://127.0.0.1:${port}/`,
    signal: abortController.signal,
  } as const;
  return { request, responses, abortController };
}

function writeEndlessBody(response: ServerResponse) {
  const chunk = Buffer.alloc(1024 * 1024, "a");
  response.on("drain", () => response.write(chunk)).write(chunk);
}

describe.each([
  ["the phone's adapter on Node's fetch", (request) => sendHttpRequest(fetch, request)],
  ["the Node adapter", nodeSockets.sendHttpRequest],
])("%s", (_name, sendRequest) => {
  it("refuses a declared oversize before the body arrives, and closes the connection", async () => {
    const { request, responses } = await startServer((response) =>
      response.writeHead(200, { "Content-Length": MAX_HTTP_BODY_BYTE_COUNT + 1 }).flushHeaders(),
    );

    await expect(sendRequest(request)).rejects.toThrow(OversizedResponseError);
    await waitUntil(() => expect(responses[0].destroyed).toBe(true));
  });

  it("refuses an endless body without a declared length, and closes the connection", async () => {
    const { request, responses } = await startServer(writeEndlessBody);

    await expect(sendRequest(request)).rejects.toThrow(OversizedResponseError);
    await waitUntil(() => expect(responses[0].destroyed).toBe(true));
  });

  it("reads a body of exactly the limit, with characters that span chunks", async () => {
    const body = "会".repeat(100_000).padEnd(MAX_HTTP_BODY_BYTE_COUNT - 200_000, "a");
    const { request } = await startServer((response) => response.end(body));

    expect((await sendRequest(request)).text === body).toBe(true);
  });

  it("reads a response without a body", async () => {
    const { request } = await startServer((response) => response.writeHead(204).end());

    expect(await sendRequest(request)).toEqual({ status: 204, text: "" });
  });

  it("rejects a body that ends before its declared length", async () => {
    const { request } = await startServer((response) =>
      response.writeHead(200, { "Content-Length": 100, Connection: "close" }).end("{}"),
    );

    await expect(sendRequest(request)).rejects.toThrow();
  });

  it("rejects a stalled body when the request is aborted", async () => {
    const { request, abortController } = await startServer((response) =>
      response.write("{", () => setImmediate(() => abortController.abort())),
    );

    await expect(sendRequest(request)).rejects.toThrow(/abort/i);
  });
});

it("rejects at the abort when the body stream ignores the signal, as Expo's can", async () => {
  const abortController = new AbortController();
  const body = new ReadableStream({ pull: () => abortController.abort() }, { highWaterMark: 0 });
  const request = { method: "GET", url: "http://127.0.0.1/", signal: abortController.signal } as const;

  await expect(sendHttpRequest(async () => new Response(body), request)).rejects.toThrow(/aborted/);
});
