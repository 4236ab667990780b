import {
  encodeLensDrive,
  encodePanTiltDrive,
  MAX_LENS_SPEED,
  MAX_PAN_SPEED,
} from "../../protocols/visca/commands";
import type { MessageBody } from "../../protocols/visca/types";
import type { CameraInput } from "./types";

/** The fraction of the joystick's travel, on each axis, that causes no movement. */
const DEAD_ZONE = 0.15;
const FOCUS_SPEED = 2;

export type Movement =
  /** The joystick's deflection, -1 to 1. Positive is right and up. */
  | { axis: "panTilt"; x: number; y: number }
  /** 1 zooms in or focuses far. */
  | { axis: "zoom" | "focus"; direction: 1 | -1 };

function toVelocity(deflection: number, maxSpeed: number): number {
  const fraction = (Math.min(1, Math.abs(deflection)) - DEAD_ZONE) / (1 - DEAD_ZONE);
  return fraction > 0 ? Math.sign(deflection) * Math.ceil(fraction * maxSpeed) : 0;
}

/** Returns null inside the dead zone. */
export function encodeMovement(
  { panSpeed, isPanInverted, isTiltInverted }: CameraInput,
  movement: Movement,
): MessageBody | null {
  if (movement.axis !== "panTilt") {
    const zoomSpeed = Math.round((panSpeed / MAX_PAN_SPEED) * MAX_LENS_SPEED);
    return encodeLensDrive(
      movement.axis,
      movement.direction,
      movement.axis === "zoom" ? zoomSpeed : FOCUS_SPEED,
    );
  }
  const panVelocity = toVelocity(isPanInverted ? -movement.x : movement.x, panSpeed);
  const tiltVelocity = toVelocity(isTiltInverted ? -movement.y : movement.y, panSpeed);
  return panVelocity === 0 && tiltVelocity === 0 ? null : encodePanTiltDrive(panVelocity, tiltVelocity);
}
