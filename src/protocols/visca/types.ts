import type { Endpoint } from "../../platform/sockets";

export const TRANSPORTS = ["sonyUdp", "rawUdp", "rawTcp"] as const;
export type Transport = (typeof TRANSPORTS)[number];

export const DEFAULT_PORTS: Record<Transport, number> = { sonyUdp: 52381, rawUdp: 1259, rawTcp: 5678 };

export interface ViscaTarget extends Endpoint {
  transport: Transport;
  /** 1 to 7. */
  address: number;
}

/** Each axis keeps moving after a drive command, and has its own stop command. */
export type Axis = "panTilt" | "zoom" | "focus";

/** The nibble counts of pan and tilt. */
export const POSITION_ENCODINGS = { "4+4": [4, 4], "5+4": [5, 4], "5+5": [5, 5] } as const;
export type PositionEncoding = keyof typeof POSITION_ENCODINGS;

/** Raw values, whose units and signs differ between models. */
export interface Position {
  pan: number;
  tilt: number;
  zoom: number;
  encoding: PositionEncoding;
}

export type FocusMode = "auto" | "manual";

/** The bytes of a VISCA message between its address byte and its terminator. */
export type MessageBody = readonly number[];

/** The byte path to one camera. */
export interface Link {
  /** Opens the socket ahead of the first `send`. */
  open(): void;
  /** Synchronous on an open socket. Otherwise `bytes` wait for it, and are dropped if `isObsolete` by then. */
  send(bytes: Uint8Array, isObsolete: () => boolean): void;
  /** Discards a connection that may be dead; the next `send` opens another. */
  reset(): void;
  close(): void;
}

export type LinkFactory = (target: ViscaTarget, onData: (bytes: Uint8Array) => void) => Link;
