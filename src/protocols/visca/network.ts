import type { Endpoint, Sockets, UdpSocket } from "../../platform/sockets";
import { ignoreFailure } from "../../shared/async";
import { createTcpLink } from "./tcpLink";
import { DEFAULT_PORTS, type Link, type LinkFactory } from "./types";

/** Sony cameras reply to this port, whatever the source port of the request. */
const REPLY_PORT = DEFAULT_PORTS.sonyUdp;

interface Route extends Endpoint {
  onData(bytes: Uint8Array): void;
}

export interface ViscaNetwork {
  createLink: LinkFactory;
  /** True while another app holds the reply port. Sony cameras then move but appear silent. */
  isReplyPortBusy(): boolean;
}

export function isHostname(host: string): boolean {
  return !/^[\d.]+$/.test(host);
}

function findRoutes(routes: Route[], sender: Endpoint): Route[] {
  const candidateLists = [
    routes.filter(({ host, port }) => host === sender.host && port === sender.port),
    // The platform has no resolver, so the address behind a hostname is unknown.
    routes.filter(({ host, port }) => isHostname(host) && port === sender.port),
    // Some cameras reply from another port than the one they listen on.
    routes.filter(({ host }) => host === sender.host),
  ];
  return candidateLists.find((candidates) => candidates.length > 0) ?? [];
}

/** All UDP links share one socket, which is bound while at least one of them exists. */
export function createViscaNetwork(sockets: Pick<Sockets, "bindUdp" | "connectTcp">): ViscaNetwork {
  const routes = new Set<Route>();
  let socket: UdpSocket | null = null;
  let isBinding = false;
  let isReplyPortBusy = false;
  const backlog: (() => void)[] = [];

  function onMessage(bytes: Uint8Array, sender: Endpoint): void {
    for (const route of findRoutes([...routes], sender)) route.onData(bytes);
  }

  function closeUnusedSocket(): void {
    if (routes.size > 0) return;
    socket?.close();
    socket = null;
  }

  async function bindSocket(): Promise<void> {
    if (socket || isBinding) return;
    isBinding = true;
    isReplyPortBusy = false;
    try {
      socket = await sockets.bindUdp(REPLY_PORT, { onMessage }).catch(() => {
        isReplyPortBusy = true;
        return sockets.bindUdp(0, { onMessage });
      });
    } finally {
      isBinding = false;
      backlog.splice(0).forEach((sendDatagram) => sendDatagram());
      closeUnusedSocket();
    }
  }

  // A failed bind or send surfaces as the timeout of the request.
  function createUdpLink({ host, port }: Endpoint, onData: Route["onData"]): Link {
    const route = { host, port, onData };
    routes.add(route);
    return {
      open: () => ignoreFailure(bindSocket()),
      send(bytes, isObsolete) {
        function sendDatagram(): void {
          if (socket && !isObsolete()) ignoreFailure(socket.send(bytes, { host, port }));
        }
        if (socket) return sendDatagram();
        backlog.push(sendDatagram);
        ignoreFailure(bindSocket());
      },
      reset() {},
      close() {
        routes.delete(route);
        closeUnusedSocket();
      },
    };
  }

  return {
    createLink: (target, onData) =>
      target.transport === "rawTcp" ? createTcpLink(sockets, target, onData) : createUdpLink(target, onData),
    isReplyPortBusy: () => isReplyPortBusy,
  };
}
