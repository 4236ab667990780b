import type { TFunction } from "i18next";
import { ObsRequestError, ObsTimeoutError } from "../../protocols/obs/errors";
import { getSlideFailure } from "../../protocols/slides/errors";
import { formatVolumeDb } from "../audio/faderLaw";
import { getCameraFailureKey } from "../cameras/errors";
import { findShot } from "../cameras/slots";
import type { Camera, ShotKind } from "../cameras/types";
import { describeFailure } from "../projectors/descriptions";
import { getFailureReason } from "../projectors/state";
import { getCurrentStepIndex, listFailedSteps, type CueRun } from "./state";
import { findMissingTarget, type CueTargets } from "./targets";
import type { CueStep } from "./types";

type DeviceLists = Pick<CueTargets, "cameras" | "projectors">;

const OBS_RESOURCE_NOT_FOUND = 600;

export function describeVolume(t: TFunction, volumeDb: number): string {
  return t("audio.decibels", { value: formatVolumeDb(volumeDb, t("audio.decimalSeparator")) });
}

export function describeDuration(t: TFunction, durationMs: number): string {
  const seconds = String(Math.round(durationMs / 100) / 10);
  return t("cues.seconds", { value: seconds.replace(".", t("audio.decimalSeparator")) });
}

/** For example "Preset 3 (Pulpit)". */
export function describeShot(t: TFunction, camera: Camera | undefined, kind: ShotKind, slot: number): string {
  const title = t(`cameras.${kind}.title`, { slot });
  const label = camera && findShot(camera, kind, slot)?.label;
  return label ? `${title} (${label})` : title;
}

function getProjectorName(t: TFunction, projectorId: string, { projectors }: DeviceLists): string {
  return projectors?.find(({ id }) => id === projectorId)?.name ?? t("cues.stepType.projector");
}

export function describeStep(t: TFunction, step: CueStep, devices: DeviceLists): string {
  switch (step.type) {
    case "scene":
      return t("cues.step.scene", { name: step.sceneName });
    case "mute":
      return t(step.isMuted ? "cues.step.mute" : "cues.step.unmute", { name: step.inputName });
    case "volume":
      return t("cues.step.volume", { name: step.inputName, volume: describeVolume(t, step.volumeDb) });
    case "camera": {
      const camera = devices.cameras?.find(({ id }) => id === step.cameraId);
      return `${camera?.name ?? t("cues.stepType.camera")}: ${describeShot(t, camera, step.shotKind, step.slot)}`;
    }
    case "slides":
      return t(`cues.slideAction.${step.action}`);
    case "projector":
      return `${getProjectorName(t, step.projectorId, devices)}: ${t(`cues.projectorAction.${step.action}`)}`;
    case "wait":
      return t("cues.step.wait", { duration: describeDuration(t, step.durationMs) });
  }
}

/** Undefined unless the step's target is known to be gone. */
export function describeMissingTarget(t: TFunction, step: CueStep, targets: CueTargets): string | undefined {
  const missingTarget = findMissingTarget(step, targets);
  return missingTarget ? t(`cues.missing.${missingTarget}`) : undefined;
}

export function describeStepError(t: TFunction, step: CueStep, error: unknown, devices: DeviceLists): string {
  if (step.type === "camera") return t(getCameraFailureKey(error));
  if (step.type === "slides") return t(`slides.toast.${getSlideFailure(error)}`);
  if (step.type === "projector")
    return describeFailure(t, getProjectorName(t, step.projectorId, devices), getFailureReason(error));
  if (error instanceof ObsTimeoutError) return t("connection.commandTimeout");
  if (!(error instanceof ObsRequestError)) return t("cues.obsUnavailable");
  if (error.code !== OBS_RESOURCE_NOT_FOUND) return t("connection.commandRefused");
  return t(step.type === "scene" ? "cues.missing.scene" : "cues.missing.input");
}

/** For example "Step 2 of 6", "Done" or "1 step failed". */
export function describeRunStatus(t: TFunction, run: CueRun): string {
  if (run.status === "running")
    return t("cues.run.progress", { number: getCurrentStepIndex(run) + 1, total: run.steps.length });
  if (run.status === "cancelled") return t("cues.run.cancelled");
  const count = listFailedSteps(run).length;
  return count > 0 ? t("cues.run.failed", { count }) : t("cues.run.done");
}
