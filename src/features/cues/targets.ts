import { findShot } from "../cameras/slots";
import type { Camera } from "../cameras/types";
import type { Projector } from "../projectors/types";
import type { CueStep } from "./types";

/** What steps can refer to. A list is null while it is unknown, for example while OBS is disconnected. */
export interface CueTargets {
  sceneNames: readonly string[] | null;
  inputNames: readonly string[] | null;
  cameras: readonly Camera[] | null;
  projectors: readonly Projector[] | null;
  hasSlideServer: boolean;
}

export type MissingTarget = "scene" | "input" | "camera" | "position" | "slides" | "projector";

/** Null when the target exists, and also while that cannot be known. */
export function findMissingTarget(step: CueStep, targets: CueTargets): MissingTarget | null {
  const { sceneNames, inputNames, cameras, projectors } = targets;
  switch (step.type) {
    case "scene":
      return sceneNames && !sceneNames.includes(step.sceneName) ? "scene" : null;
    case "mute":
    case "volume":
      return inputNames && !inputNames.includes(step.inputName) ? "input" : null;
    case "camera": {
      if (!cameras) return null;
      const camera = cameras.find(({ id }) => id === step.cameraId);
      if (!camera) return "camera";
      // A preset lives in the camera, which may have one that this app never stored.
      return step.shotKind === "position" && !findShot(camera, "position", step.slot) ? "position" : null;
    }
    case "slides":
      return targets.hasSlideServer ? null : "slides";
    case "projector":
      return projectors && !projectors.some(({ id }) => id === step.projectorId) ? "projector" : null;
    case "wait":
      return null;
  }
}

export function countMissingTargets(steps: readonly CueStep[], targets: CueTargets): number {
  return steps.filter((step) => findMissingTarget(step, targets) !== null).length;
}
