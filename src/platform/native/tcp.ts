import TcpSocket from "react-native-tcp-socket";
import { TCP_CONNECT_TIMEOUT_MS, type Endpoint, type TcpConnection, type TcpHandlers } from "../sockets";

export function connectTcp({ host, port }: Endpoint, handlers: TcpHandlers): TcpConnection {
  let state: "connecting" | "open" | "closed" = "connecting";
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
    handlers.onConnect();
  });

  function close(): void {
    // Destroying a socket that is still connecting throws on Android; the connect callback destroys it.
    if (state === "open") socket.destroy();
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
  // A failed connect emits only "error" on Android.
  socket.on("error", reportClose);
  socket.on("close", reportClose);

  return {
    write(bytes) {
      if (state === "open") socket.write(bytes);
    },
    close,
  };
}
