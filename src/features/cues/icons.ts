import type { IconName } from "../../components/Icon";
import type { CueIcon, CueStep, StepType } from "./types";

export const CUE_ICON_NAMES: Record<CueIcon, IconName> = {
  play: "play",
  sun: "sunny",
  music: "musical-notes",
  book: "book",
  microphone: "mic",
  people: "people",
  video: "videocam",
  moon: "moon",
};

export const STEP_ICON_NAMES: Record<StepType, IconName> = {
  scene: "grid-outline",
  mute: "mic-off-outline",
  volume: "volume-medium-outline",
  camera: "videocam-outline",
  slides: "albums-outline",
  projector: "tv-outline",
  wait: "timer-outline",
};

export function getStepIconName(step: CueStep): IconName {
  return step.type === "mute" && !step.isMuted ? "mic-outline" : STEP_ICON_NAMES[step.type];
}
