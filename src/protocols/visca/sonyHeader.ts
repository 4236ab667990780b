const HEADER_LENGTH = 8;

export const PAYLOAD_TYPES = {
  command: 0x0100,
  inquiry: 0x0110,
  reply: 0x0111,
  control: 0x0200,
  controlReply: 0x0201,
} as const;

export interface SonyPacket {
  payloadType: number;
  sequenceNumber: number;
  payload: Uint8Array;
}

/** Sets the camera's sequence counter to 0. */
export const RESET_PACKET: SonyPacket = {
  payloadType: PAYLOAD_TYPES.control,
  sequenceNumber: 0,
  payload: Uint8Array.of(0x01),
};

export function encodeSonyPacket({ payloadType, sequenceNumber, payload }: SonyPacket): Uint8Array {
  const bytes = new Uint8Array(HEADER_LENGTH + payload.length);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, payloadType);
  header.setUint16(2, payload.length);
  header.setUint32(4, sequenceNumber);
  bytes.set(payload, HEADER_LENGTH);
  return bytes;
}

/** Returns null when `bytes` is shorter than its header states. */
export function decodeSonyPacket(bytes: Uint8Array): SonyPacket | null {
  if (bytes.length < HEADER_LENGTH) return null;
  const header = new DataView(bytes.buffer, bytes.byteOffset, HEADER_LENGTH);
  if (bytes.length < HEADER_LENGTH + header.getUint16(2)) return null;
  return {
    payloadType: header.getUint16(0),
    sequenceNumber: header.getUint32(4),
    payload: bytes.subarray(HEADER_LENGTH),
  };
}

/** A bad sequence number or message type. Cameras report it under either control type. */
export function isHeaderError({ payloadType, payload }: SonyPacket): boolean {
  const isControl = payloadType === PAYLOAD_TYPES.control || payloadType === PAYLOAD_TYPES.controlReply;
  return isControl && payload[0] === 0x0f;
}
