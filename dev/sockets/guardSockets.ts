import type { Endpoint, Sockets } from "../../src/platform/sockets";

export function isLoopbackHost(host: string): boolean {
  return host === "localhost" || /^127(\.(25[0-5]|2[0-4]\d|1?\d?\d)){3}$/.test(host);
}

export interface SocketGuard {
  /** While false, new connections fail and open ones carry nothing, as when Wi-Fi is off. */
  isLinkUp?(): boolean;
  /** Called for every connection, datagram and HTTP request, including refused ones. */
  onDestination?(destination: Endpoint): void;
}

function parseEndpoint(url: string): Endpoint {
  const { hostname, port } = new URL(url);
  return { host: hostname, port: Number(port || 80) };
}

function refuseConnection(reportClose: () => void): { send(): void; write(): void; close(): void } {
  const timer = setTimeout(reportClose, 0);
  return { send() {}, write() {}, close: () => clearTimeout(timer) };
}

/** Reports every destination outside loopback as unreachable, without contacting it. */
export function guardSockets(
  sockets: Sockets,
  { isLinkUp = () => true, onDestination }: SocketGuard = {},
): Sockets {
  function isReachable(destination: Endpoint): boolean {
    onDestination?.(destination);
    return isLoopbackHost(destination.host) && isLinkUp();
  }

  function dropWhileDown<Arguments extends unknown[]>(deliver: (...values: Arguments) => void) {
    return (...values: Arguments): void => {
      if (isLinkUp()) deliver(...values);
    };
  }

  return {
    openWebSocket(url, handlers) {
      if (!isReachable(parseEndpoint(url))) return refuseConnection(() => handlers.onClose(1006));
      const socket = sockets.openWebSocket(url, {
        ...handlers,
        onMessage: dropWhileDown(handlers.onMessage),
      });
      return { ...socket, send: dropWhileDown(socket.send) };
    },
    connectTcp(destination, handlers) {
      if (!isReachable(destination)) return refuseConnection(() => handlers.onClose());
      const socket = sockets.connectTcp(destination, { ...handlers, onData: dropWhileDown(handlers.onData) });
      return { ...socket, write: dropWhileDown(socket.write) };
    },
    async bindUdp(localPort, handlers) {
      const socket = await sockets.bindUdp(localPort, { onMessage: dropWhileDown(handlers.onMessage) });
      return {
        ...socket,
        async send(bytes, destination) {
          if (!isReachable(destination)) throw new Error(`Host ${destination.host} is unreachable`);
          await socket.send(bytes, destination);
        },
      };
    },
    async sendHttpRequest(request) {
      if (!isReachable(parseEndpoint(request.url))) throw new Error(`${request.url} is unreachable`);
      return sockets.sendHttpRequest(request);
    },
  };
}
