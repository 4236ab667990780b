import type { Position, ViscaTarget } from "../../protocols/visca/types";

/** A preset is stored in the camera; a position is stored on this device. */
export type ShotKind = "preset" | "position";

export interface CameraInput extends ViscaTarget {
  name: string;
  /** The number that the camera uses for slot 1. */
  firstPresetNumber: 0 | 1;
  isPanInverted: boolean;
  isTiltInverted: boolean;
  /** The OBS input or scene that shows this camera. */
  sourceName: string | null;
  /** The joystick's top speed, 1 to 24. */
  panSpeed: number;
}

export interface CameraPreset {
  slot: number;
  label: string | null;
  storedAt: string | null;
}

export interface UserPosition extends Position {
  slot: number;
  label: string | null;
  savedAt: string | null;
}

export interface Camera extends CameraInput {
  id: string;
  /** Only the slots that have been named or stored from this app. */
  presets: CameraPreset[];
  positions: UserPosition[];
}

/** Ids are unique only within a profile. */
export interface CameraKey {
  profileId: string;
  cameraId: string;
}
