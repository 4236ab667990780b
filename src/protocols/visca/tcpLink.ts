import type { Endpoint, Sockets, TcpConnection } from "../../platform/sockets";
import type { Link } from "./types";

/** Connects on demand, also after the camera has closed the connection. */
export function createTcpLink(
  sockets: Pick<Sockets, "connectTcp">,
  { host, port }: Endpoint,
  onData: (bytes: Uint8Array) => void,
): Link {
  let connection: TcpConnection | null = null;
  let isConnected = false;
  let backlog: Parameters<Link["send"]>[] = [];

  function close(): void {
    connection?.close();
    connection = null;
    isConnected = false;
    backlog = [];
  }

  function flushBacklog(): void {
    isConnected = true;
    for (const [bytes, isObsolete] of backlog.splice(0)) if (!isObsolete()) connection?.write(bytes);
  }

  function open(): void {
    connection ??= sockets.connectTcp({ host, port }, { onConnect: flushBacklog, onData, onClose: close });
  }

  return {
    open,
    close,
    send(bytes, isObsolete) {
      open();
      if (isConnected) connection?.write(bytes);
      else backlog.push([bytes, isObsolete]);
    },
    reset() {
      // A connect in progress continues, because a stop may be waiting for it.
      if (isConnected) close();
    },
  };
}
