import { ViscaReplyError } from "./errors";
import { POSITION_ENCODINGS, type FocusMode, type Position, type PositionEncoding } from "./types";

const TERMINATOR = 0xff;
/** Longer messages are discarded. */
const MAX_MESSAGE_LENGTH = 16;

export type Reply =
  | { kind: "ack" }
  | { kind: "completion" }
  | { kind: "data"; data: number[] }
  | { kind: "error"; code: number };

/** `message` has no terminator. Returns null for noise and for unsolicited messages. */
function parseReply(message: number[]): Reply | null {
  const [addressByte = 0, typeByte = 0, ...data] = message;
  if ((addressByte & 0x8f) !== 0x80 || message.length >= MAX_MESSAGE_LENGTH) return null;
  const type = typeByte >> 4;
  if (type === 4 && data.length === 0) return { kind: "ack" };
  if (type === 5) return data.length === 0 ? { kind: "completion" } : { kind: "data", data };
  if (type === 6 && data[0] !== undefined) return { kind: "error", code: data[0] };
  return null;
}

/** Returns a parser for a byte stream, in which a chunk can hold several replies or part of one. */
export function createReplyParser(): (chunk: Uint8Array) => Reply[] {
  let message: number[] = [];
  return (chunk) => {
    const replies: Reply[] = [];
    for (const byte of chunk) {
      if (byte === TERMINATOR) {
        const reply = parseReply(message);
        if (reply) replies.push(reply);
        message = [];
      } else if (message.length < MAX_MESSAGE_LENGTH) {
        message.push(byte);
      }
    }
    return replies;
  };
}

function decodeUnsigned(nibbles: number[]): number {
  return nibbles.reduce((value, nibble) => value * 16 + nibble, 0);
}

function decodeSigned(nibbles: number[]): number {
  const unusedBitCount = 32 - 4 * nibbles.length;
  return (decodeUnsigned(nibbles) << unusedBitCount) >> unusedBitCount;
}

/** The length of `panTiltData` identifies the encoding. */
export function decodePosition(panTiltData: number[], zoomData: number[]): Position {
  const encoding = (Object.keys(POSITION_ENCODINGS) as PositionEncoding[]).find(
    (name) => POSITION_ENCODINGS[name][0] + POSITION_ENCODINGS[name][1] === panTiltData.length,
  );
  const hasOnlyNibbles = [...panTiltData, ...zoomData].every((byte) => byte <= 0x0f);
  if (!encoding || zoomData.length !== 4 || !hasOnlyNibbles) throw new ViscaReplyError("position");
  const [panNibbleCount] = POSITION_ENCODINGS[encoding];
  return {
    pan: decodeSigned(panTiltData.slice(0, panNibbleCount)),
    tilt: decodeSigned(panTiltData.slice(panNibbleCount)),
    zoom: decodeUnsigned(zoomData),
    encoding,
  };
}

export function decodeFocusMode([mode]: number[]): FocusMode {
  if (mode !== 0x02 && mode !== 0x03) throw new ViscaReplyError("focus mode");
  return mode === 0x02 ? "auto" : "manual";
}
