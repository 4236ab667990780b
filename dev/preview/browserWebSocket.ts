import { openWebSocket } from "../../src/platform/native/webSocket";
import type { WebSocketConnection, WebSocketHandlers } from "../../src/platform/sockets";
import { DEMO_HOST } from "../demo/addresses";

const REFUSAL_TIMEOUT_MS = 1000;

async function isRefused(host: string): Promise<boolean> {
  const signal = AbortSignal.timeout(REFUSAL_TIMEOUT_MS);
  try {
    await fetch(`http://${host}`, { method: "HEAD", mode: "no-cors", signal });
    return false;
  } catch {
    return !signal.aborted;
  }
}

/**
 * After many failed WebSockets, Chromium delays every new one by 1 to 5 s. A subnet scan would cause that, so
 * a host other than the demo's is first tried with an HTTP request, whose failure has no such effect.
 */
export function openBrowserWebSocket(url: string, handlers: WebSocketHandlers): WebSocketConnection {
  const { host, hostname } = new URL(url);
  if (hostname === DEMO_HOST || hostname === "localhost") return openWebSocket(WebSocket, url, handlers);

  let socket: WebSocketConnection | undefined;
  let isClosed = false;
  void isRefused(host).then((wasRefused) => {
    if (isClosed) return;
    if (wasRefused) handlers.onClose(1006);
    else socket = openWebSocket(WebSocket, url, handlers);
  });
  return {
    send: (text) => socket?.send(text),
    close() {
      isClosed = true;
      socket?.close();
    },
  };
}
