import type { Camera, CameraPreset, ShotKind, UserPosition } from "./types";

export const SLOT_COUNTS: Record<ShotKind, number> = { preset: 12, position: 5 };

export function listSlots(kind: ShotKind): number[] {
  return Array.from({ length: SLOT_COUNTS[kind] }, (_, index) => index + 1);
}

export function isValidSlot(kind: ShotKind, slot: number): boolean {
  return Number.isInteger(slot) && slot >= 1 && slot <= SLOT_COUNTS[kind];
}

export function assertValidSlot(kind: ShotKind, slot: number): void {
  if (!isValidSlot(kind, slot)) {
    throw new RangeError(`Expected a ${kind} slot from 1 to ${SLOT_COUNTS[kind]}, received ${slot}`);
  }
}

export function findShot(
  camera: Camera,
  kind: ShotKind,
  slot: number,
): CameraPreset | UserPosition | undefined {
  return (kind === "preset" ? camera.presets : camera.positions).find((shot) => shot.slot === slot);
}

export function toPresetNumber(camera: Camera, slot: number): number {
  return slot - 1 + camera.firstPresetNumber;
}
