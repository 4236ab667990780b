import type { WebSocketConnection, WebSocketHandlers } from "../sockets";

export function openWebSocket(
  WebSocketClass: typeof WebSocket,
  url: string,
  handlers: WebSocketHandlers,
): WebSocketConnection {
  const socket = new WebSocketClass(url);
  socket.binaryType = "arraybuffer";
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = (event) => handlers.onMessage(event.data);
  socket.onclose = (event) => handlers.onClose(event.code);
  // An error event carries no detail and is always followed by a close event.
  socket.onerror = () => {};

  return {
    send(text) {
      if (socket.readyState === WebSocketClass.OPEN) socket.send(text);
    },
    close() {
      // Android ignores close() while connecting, so the socket may still open later.
      socket.onopen = () => socket.close();
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
}
