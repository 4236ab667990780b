import { createServer } from "node:net";
import { expect, it } from "vitest";
import WebSocket from "ws";
import { listen } from "../../dev/fakes/listen";
import { createRelaySockets } from "../../dev/relay/client";
import { startRelay } from "../../dev/relay/server";
import { bindNodeUdp } from "../../dev/sockets/nodeSockets";
import { openWebSocket } from "../../src/platform/native/webSocket";
import { registerCleanup } from "../support/cleanup";
import { waitUntil } from "../support/waitUntil";

const PREVIEW_ORIGIN = "http://localhost:8081";

async function connectThroughRelay(origin = PREVIEW_ORIGIN) {
  const relay = await startRelay(0, [PREVIEW_ORIGIN]);
  registerCleanup(relay.stop);
  class PageWebSocket extends WebSocket {
    constructor(url) {
      super(url, { origin });
    }
  }
  return createRelaySockets(
    (url, handlers) => openWebSocket(PageWebSocket, url, handlers),
    `ws://127.0.0.1:${relay.port}`,
  );
}

it("relays TCP in both directions", async () => {
  const echoServer = createServer((socket) => socket.on("error", () => {}).pipe(socket));
  const port = await listen(echoServer, {});
  registerCleanup(() => echoServer.close());
  const sockets = await connectThroughRelay();

  const reply = await new Promise((onData) => {
    const connection = sockets.connectTcp(
      { host: "127.0.0.1", port },
      { onConnect: () => connection.write(Uint8Array.of(1, 255)), onData, onClose() {} },
    );
  });

  expect([...reply]).toEqual([1, 255]);
});

it("relays UDP in both directions", async () => {
  const echoSocket = await bindNodeUdp(0, { onMessage: (bytes, sender) => echoSocket.send(bytes, sender) });
  registerCleanup(echoSocket.close);
  const peer = { host: "127.0.0.1", port: echoSocket.localPort };
  const replies = [];
  const socket = await (
    await connectThroughRelay()
  ).bindUdp(0, { onMessage: (bytes, sender) => replies.push([[...bytes], sender]) });

  await socket.send(Uint8Array.of(0x81, 0xff), peer);

  await waitUntil(() => expect(replies).toEqual([[[0x81, 0xff], peer]]));
});

it("refuses a page from another origin", async () => {
  const sockets = await connectThroughRelay("http://localhost:3000");
  await expect(sockets.bindUdp(0, { onMessage() {} })).rejects.toThrow("cannot bind");
});
