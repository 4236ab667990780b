import { POSITION_ENCODINGS, type Axis, type FocusMode, type MessageBody, type Position } from "./types";

export const MAX_PAN_SPEED = 24;
/** The lowest limit among common models. */
const MAX_TILT_SPEED = 20;
export const MAX_LENS_SPEED = 7;
const ZOOM_NIBBLE_COUNT = 4;
const NO_DIRECTION = 0x03;

export const HOME: MessageBody = [0x01, 0x06, 0x04];

export const INQUIRIES = {
  power: [0x09, 0x04, 0x00],
  zoom: [0x09, 0x04, 0x47],
  focusMode: [0x09, 0x04, 0x38],
  panTilt: [0x09, 0x06, 0x12],
} as const satisfies Record<string, MessageBody>;

export const STOPS: Record<Axis, MessageBody> = {
  panTilt: encodePanTiltDrive(0, 0),
  zoom: [0x01, 0x04, 0x07, 0x00],
  focus: [0x01, 0x04, 0x08, 0x00],
};

export function isInquiry(body: MessageBody): boolean {
  return body[0] === 0x09;
}

export function encodeMessage(address: number, body: MessageBody): Uint8Array {
  return Uint8Array.from([0x80 + address, ...body, 0xff]);
}

/** A BRC-300 rejects a whole command for a speed of 0, even on the idle axis. */
function clampSpeed(velocity: number, maxSpeed: number): number {
  return Math.min(maxSpeed, Math.max(1, Math.abs(velocity)));
}

/** Positive `panVelocity` is right and positive `tiltVelocity` is up. */
export function encodePanTiltDrive(panVelocity: number, tiltVelocity: number): MessageBody {
  const speeds = [clampSpeed(panVelocity, MAX_PAN_SPEED), clampSpeed(tiltVelocity, MAX_TILT_SPEED)];
  const panDirection = panVelocity < 0 ? 0x01 : 0x02;
  const tiltDirection = tiltVelocity > 0 ? 0x01 : 0x02;
  const directions = [panVelocity ? panDirection : NO_DIRECTION, tiltVelocity ? tiltDirection : NO_DIRECTION];
  return [0x01, 0x06, 0x01, ...speeds, ...directions];
}

/** `direction` 1 zooms in or focuses far. `speed` is 0 (slowest, still moving) to 7. */
export function encodeLensDrive(axis: "zoom" | "focus", direction: 1 | -1, speed: number): MessageBody {
  return [0x01, 0x04, axis === "zoom" ? 0x07 : 0x08, (direction === 1 ? 0x20 : 0x30) + speed];
}

export function encodePreset(action: "store" | "recall", presetNumber: number): MessageBody {
  return [0x01, 0x04, 0x3f, action === "store" ? 0x01 : 0x02, presetNumber];
}

export function encodeFocusMode(mode: FocusMode): MessageBody {
  return [0x01, 0x04, 0x38, mode === "auto" ? 0x02 : 0x03];
}

/** One nibble per byte, most significant first, in two's complement. */
function encodeNibbles(value: number, nibbleCount: number): number[] {
  return Array.from({ length: nibbleCount }, (_, index) => (value >> (4 * (nibbleCount - 1 - index))) & 0x0f);
}

/** Without `hasTiltSpeed` the tilt speed byte is 0, which most Sony models require. */
export function encodeAbsoluteMove(position: Position, speed: number, hasTiltSpeed: boolean): MessageBody {
  const [panNibbleCount, tiltNibbleCount] = POSITION_ENCODINGS[position.encoding];
  const speeds = [clampSpeed(speed, MAX_PAN_SPEED), hasTiltSpeed ? clampSpeed(speed, MAX_TILT_SPEED) : 0];
  const pan = encodeNibbles(position.pan, panNibbleCount);
  return [0x01, 0x06, 0x02, ...speeds, ...pan, ...encodeNibbles(position.tilt, tiltNibbleCount)];
}

export function encodeZoomDirect(zoom: number): MessageBody {
  return [0x01, 0x04, 0x47, ...encodeNibbles(zoom, ZOOM_NIBBLE_COUNT)];
}
