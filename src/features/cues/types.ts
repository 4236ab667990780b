import type { ShotKind } from "../cameras/types";

export const CUE_ICONS = ["play", "sun", "music", "book", "microphone", "people", "video", "moon"] as const;
export const SLIDE_ACTIONS = ["next", "blank", "show"] as const;
export const PROJECTOR_ACTIONS = ["powerOn", "powerOff", "mute", "unmute"] as const;

export type CueIcon = (typeof CUE_ICONS)[number];
export type SlideAction = (typeof SLIDE_ACTIONS)[number];
export type ProjectorAction = (typeof PROJECTOR_ACTIONS)[number];

/** No step starts or stops a stream or a recording. */
export type CueStep =
  | { type: "scene"; sceneName: string }
  | { type: "mute"; inputName: string; isMuted: boolean }
  | { type: "volume"; inputName: string; volumeDb: number }
  | { type: "camera"; cameraId: string; shotKind: ShotKind; slot: number }
  | { type: "slides"; action: SlideAction }
  | { type: "projector"; projectorId: string; action: ProjectorAction }
  | { type: "wait"; durationMs: number };

export type StepType = CueStep["type"];
export type StepOfType<Type extends StepType> = Extract<CueStep, { type: Type }>;

export interface CueInput {
  name: string;
  icon: CueIcon;
  steps: CueStep[];
}

export interface Cue extends CueInput {
  /** Unique within a venue only. */
  id: string;
}
