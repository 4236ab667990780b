import type { Endpoint } from "../../src/platform/sockets";

/**
 * Browsers have no TCP or UDP, so the preview opens one WebSocket to the relay for each socket:
 * `/tcp?host=H&port=P` connects, and `/udp?port=P` binds. Closing the WebSocket closes the socket.
 */
export type RelayMessage =
  | { type: "ready" }
  /** `peer` is the destination or the sender of a datagram; TCP omits it. */
  | { type: "data"; bytes: number[]; peer?: Endpoint };
