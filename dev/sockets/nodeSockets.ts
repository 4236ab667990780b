import { createSocket } from "node:dgram";
import { once } from "node:events";
import { request as createHttpRequest, type IncomingMessage } from "node:http";
import { connect } from "node:net";
import NodeWebSocket from "ws";
import { openWebSocket } from "../../src/platform/native/webSocket";
import type {
  Endpoint,
  HttpRequest,
  HttpResponse,
  Sockets,
  TcpConnection,
  TcpHandlers,
  UdpHandlers,
  UdpSocket,
} from "../../src/platform/sockets";
import { MAX_HTTP_BODY_BYTE_COUNT, OversizedResponseError } from "../../src/platform/sockets";
import { LOOPBACK_HOST } from "../fakes/listen";

function connectTcp(destination: Endpoint, handlers: TcpHandlers): TcpConnection {
  const socket = connect({ ...destination, family: 4, noDelay: true }, () => handlers.onConnect());
  const reportClose = (): void => handlers.onClose();
  socket.on("data", (bytes) => handlers.onData(new Uint8Array(bytes)));
  socket.on("close", reportClose);
  // Node follows every error with a close event.
  socket.on("error", () => {});
  return {
    write(bytes) {
      if (socket.readyState === "open") socket.write(bytes);
    },
    close() {
      socket.off("close", reportClose);
      socket.destroy();
    },
  };
}

export async function bindNodeUdp(
  localPort: number,
  handlers: UdpHandlers,
): Promise<UdpSocket & { localPort: number }> {
  const socket = createSocket("udp4");
  socket.on("message", (bytes, { address, port }) =>
    handlers.onMessage(new Uint8Array(bytes), { host: address, port }),
  );
  socket.bind(localPort, LOOPBACK_HOST);
  await once(socket, "listening").catch((error: unknown) => {
    socket.close();
    throw error;
  });
  let lastSend: Promise<unknown> = Promise.resolve();
  let closing: Promise<unknown> | null = null;
  return {
    localPort: socket.address().port,
    send(bytes, { host, port }) {
      const sending = new Promise<void>((resolve, reject) => {
        socket.send(bytes, port, host, (error) => (error ? reject(error) : resolve()));
      });
      lastSend = sending.catch(() => {});
      return sending;
    },
    close() {
      closing ??= lastSend.then(() => socket.close());
    },
  };
}

async function readBodyText(response: IncomingMessage): Promise<string> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  const enforceLimit = (count: number): void => {
    if (count > MAX_HTTP_BODY_BYTE_COUNT) response.destroy(new OversizedResponseError());
  };
  response.on("data", (chunk: Buffer) => {
    chunks.push(chunk);
    byteCount += chunk.length;
    enforceLimit(byteCount);
  });
  enforceLimit(Number(response.headers["content-length"]));
  await once(response, "end");
  return Buffer.concat(chunks).toString();
}

// Jest's React Native environment replaces the global fetch with a stub.
async function sendHttpRequest({ url, body, ...options }: HttpRequest): Promise<HttpResponse> {
  const request = createHttpRequest(url, { ...options, agent: false }).end(body);
  const [response] = (await once(request, "response")) as [IncomingMessage];
  request.on("error", (error) => response.destroy(error));
  return { status: response.statusCode ?? 0, text: await readBodyText(response) };
}

/** The platform's sockets on Node, for the relay and tests. Wrap them in `guardSockets`. */
export const nodeSockets: Sockets = {
  openWebSocket: (url, handlers) =>
    openWebSocket(NodeWebSocket as unknown as typeof WebSocket, url, handlers),
  connectTcp,
  bindUdp: bindNodeUdp,
  sendHttpRequest,
};
