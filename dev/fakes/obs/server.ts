import { createServer } from "node:http";
import { WebSocketServer } from "ws";
import { listen, type ListenOptions } from "../listen";
import type { ObsProtocol } from "./protocol";

export interface ObsServer {
  port: number;
  getClientCount(): number;
  /** Sends a close frame with `code`, or cuts the connections when it is omitted. */
  disconnectClients(code?: number): void;
  stop(): Promise<void>;
}

/** The WebSocket transport of the stand-in. */
export async function startObsServer(
  options: ListenOptions,
  acceptClient: ObsProtocol["acceptClient"],
): Promise<ObsServer> {
  const httpServer = createServer();
  const port = await listen(httpServer, options);
  const server = new WebSocketServer({ server: httpServer });

  server.on("connection", (socket) => {
    const { onMessage, onClose } = acceptClient(socket);
    socket.on("message", (data) => onMessage(String(data)));
    socket.on("close", onClose);
    socket.on("error", () => socket.terminate());
  });

  function disconnectClients(code?: number): void {
    for (const socket of server.clients) {
      if (code === undefined) socket.terminate();
      else socket.close(code);
    }
  }

  return {
    port,
    getClientCount: () => server.clients.size,
    disconnectClients,
    stop() {
      disconnectClients();
      server.close();
      return new Promise((resolve) => httpServer.close(() => resolve()));
    },
  };
}
