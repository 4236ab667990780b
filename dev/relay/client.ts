import type { Sockets, WebSocketConnection } from "../../src/platform/sockets";
import type { RelayMessage } from "./messages";

/** TCP and UDP for a browser, through the relay at `relayUrl`. */
export function createRelaySockets(
  openWebSocket: Sockets["openWebSocket"],
  relayUrl: string,
): Pick<Sockets, "connectTcp" | "bindUdp"> {
  function openChannel(
    path: string,
    onMessage: (message: RelayMessage) => void,
    onClose: () => void,
  ): WebSocketConnection {
    return openWebSocket(relayUrl + path, {
      onOpen() {},
      onMessage: (text) => onMessage(JSON.parse(String(text))),
      onClose,
    });
  }

  function send(channel: WebSocketConnection, message: RelayMessage): void {
    channel.send(JSON.stringify(message));
  }

  return {
    connectTcp({ host, port }, handlers) {
      const channel = openChannel(
        `/tcp?${new URLSearchParams({ host, port: String(port) })}`,
        (message) =>
          message.type === "ready" ? handlers.onConnect() : handlers.onData(Uint8Array.from(message.bytes)),
        handlers.onClose,
      );
      return { write: (bytes) => send(channel, { type: "data", bytes: [...bytes] }), close: channel.close };
    },
    bindUdp: (localPort, handlers) =>
      new Promise((resolve, reject) => {
        const channel = openChannel(
          `/udp?port=${localPort}`,
          (message) => {
            if (message.type === "ready") {
              resolve({
                send: async (bytes, peer) => send(channel, { type: "data", bytes: [...bytes], peer }),
                close: channel.close,
              });
            } else if (message.peer) {
              handlers.onMessage(Uint8Array.from(message.bytes), message.peer);
            }
          },
          () => reject(new Error(`The relay cannot bind UDP port ${localPort}`)),
        );
      }),
  };
}
