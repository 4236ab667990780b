import type { Endpoint, Sockets } from "../../platform/sockets";
import { createDeferred } from "../../shared/async";
import { SlideError } from "../slides/errors";
import { REQUEST_TIMEOUT_MS } from "../slides/http";
import { parsePushState, type PushState } from "./messages";

export interface PushSocket {
  /** The latest state; waits for the first. Rejects once the socket has failed or closed. */
  getState(): Promise<PushState>;
  close(): void;
}

/** `onChange` is called for each state after the first, and when an established socket fails. */
export function openPushSocket(sockets: Sockets, { host, port }: Endpoint, onChange: () => void): PushSocket {
  const firstEvent = createDeferred();
  let latest: PushState | SlideError = new SlideError("updatesBlocked", `no state from port ${port}`);

  function publish(value: PushState | SlideError): void {
    const wasEstablished = !(latest instanceof SlideError);
    latest = value;
    clearTimeout(timer);
    firstEvent.resolve();
    if (wasEstablished) onChange();
  }

  function close(): void {
    socket.close();
    clearTimeout(timer);
    firstEvent.resolve();
  }

  const timer = setTimeout(close, REQUEST_TIMEOUT_MS);
  const socket = sockets.openWebSocket(`ws://${host}:${port}/`, {
    onOpen() {},
    onMessage(frame) {
      try {
        publish(parsePushState(frame));
      } catch {
        close();
        publish(new SlideError("unrecognized", "malformed WebSocket frame"));
      }
    },
    onClose(code) {
      if (latest instanceof SlideError) close();
      else publish(new SlideError("unreachable", `WebSocket closed with code ${code}`));
    },
  });

  return {
    async getState() {
      await firstEvent.promise;
      if (latest instanceof SlideError) throw latest;
      return latest;
    },
    close,
  };
}
