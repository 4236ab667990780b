import TcpSocket from "react-native-tcp-socket";
import { TCP_CONNECT_TIMEOUT_MS, type Endpoint, type TcpConnection, type TcpHandlers } from "../sockets";

export function connectTcp({ host, port }: Endpoint, handlers: TcpHandlers): TcpConnection {
  let state: "connecting" | "open" | "closed" = "connecting";
  let pendingWriteCount = 0;
  // Android queues connects on two threads, so the native timeout may start late.
  const connectTimer = setTimeout(reportClose, TCP_CONNECT_TIMEOUT_MS);

  // The `interface` option is omitted: on Android it binds the whole process to one network for good.
  const socket = TcpSocket.createConnection({ host, port, connectTimeout: TCP_CONNECT_TIMEOUT_MS }, () => {
    if (state === "closed") {
      socket.destroy();
      return;
    }
    clearTimeout(connectTimer);
    state = "open";
    // Nagle's algorithm would hold a camera's stop until the command before it is acknowledged.
    socket.setNoDelay(true);
    handlers.onConnect();
  });

  function close(): void {
    // A socket that is connecting or writing is destroyed by that operation's callback.
    if (state === "open" && pendingWriteCount === 0) socket.destroy();
    state = "closed";
    clearTimeout(connectTimer);
  }

  function reportClose(): void {
    if (state === "closed") return;
    close();
    handlers.onClose();
  }

  socket.on("data", (data) => {
    if (state === "open" && typeof data !== "string") handlers.onData(new Uint8Array(data));
  });
  // A failed connect emits only "error" on Android, and a write after any of these throws in native code.
  for (const eventName of ["error", "end", "close"] as const) socket.on(eventName, reportClose);

  return {
    write(bytes) {
      if (state !== "open") return;
      pendingWriteCount += 1;
      socket.write(bytes, undefined, () => {
        pendingWriteCount -= 1;
        if (state === "closed" && pendingWriteCount === 0) socket.destroy();
      });
    },
    close,
  };
}
