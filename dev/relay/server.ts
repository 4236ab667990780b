import { createServer } from "node:http";
import { WebSocketServer, type WebSocket } from "ws";
import type { Endpoint } from "../../src/platform/sockets";
import { listen } from "../fakes/listen";
import { guardSockets } from "../sockets/guardSockets";
import { nodeSockets } from "../sockets/nodeSockets";
import type { RelayMessage } from "./messages";

const sockets = guardSockets(nodeSockets);

function send(client: WebSocket, message: RelayMessage): void {
  client.send(JSON.stringify(message));
}

function onData(client: WebSocket, listener: (bytes: Uint8Array, peer?: Endpoint) => void): void {
  client.on("message", (text) => {
    const message = JSON.parse(String(text)) as RelayMessage;
    if (message.type === "data") listener(Uint8Array.from(message.bytes), message.peer);
  });
}

function relayTcp(client: WebSocket, destination: Endpoint): void {
  const connection = sockets.connectTcp(destination, {
    onConnect: () => send(client, { type: "ready" }),
    onData: (bytes) => send(client, { type: "data", bytes: [...bytes] }),
    onClose: () => client.close(),
  });
  onData(client, connection.write);
  client.on("close", connection.close);
}

async function relayUdp(client: WebSocket, localPort: number): Promise<void> {
  const socket = await sockets.bindUdp(localPort, {
    onMessage: (bytes, peer) => send(client, { type: "data", bytes: [...bytes], peer }),
  });
  // A refused datagram is lost, as it would be on a network.
  onData(client, (bytes, peer) => void (peer && socket.send(bytes, peer).catch(() => {})));
  client.on("close", socket.close);
  if (client.readyState === client.OPEN) send(client, { type: "ready" });
  else socket.close();
}

/** Binds loopback, serves only pages from `allowedOrigins`, and reaches only loopback. */
export async function startRelay(
  port: number,
  allowedOrigins: string[],
): Promise<{ port: number; stop(): Promise<void> }> {
  const httpServer = createServer();
  const boundPort = await listen(httpServer, { port });
  const server = new WebSocketServer({
    server: httpServer,
    verifyClient: ({ origin }: { origin: string }) => allowedOrigins.includes(origin),
  });

  server.on("connection", (client, request) => {
    const { pathname, searchParams } = new URL(request.url ?? "", "ws://localhost");
    const endpoint = { host: searchParams.get("host") ?? "", port: Number(searchParams.get("port")) };
    client.on("error", () => client.terminate());
    if (pathname === "/tcp") relayTcp(client, endpoint);
    else relayUdp(client, endpoint.port).catch(() => client.close());
  });

  return {
    port: boundPort,
    stop() {
      server.clients.forEach((client) => client.terminate());
      return new Promise((resolve) => httpServer.close(() => resolve()));
    },
  };
}
