import { MAX_VOLUME_DB, MIN_VOLUME_DB } from "../../protocols/obs/audio";
import {
  requireArray,
  requireBoolean,
  requireNumber,
  requireRecord,
  requireString,
  UnexpectedValueError,
} from "../../shared/json";
import { MAX_NAME_LENGTH, parseName } from "../../shared/validation/name";
import { isValidSlot, SLOT_COUNTS } from "../cameras/slots";
import { CUE_ICONS, PROJECTOR_ACTIONS, SLIDE_ACTIONS, type CueInput, type CueStep } from "./types";

export const MAX_STEP_COUNT = 30;
export const MIN_WAIT_MS = 100;
export const MAX_WAIT_MS = 120_000;
/** Applies to OBS names and device ids. */
export const MAX_REFERENCE_LENGTH = 1024;

function requireOption<Option extends string>(
  value: unknown,
  options: readonly Option[],
  fieldName: string,
): Option {
  const option = options.find((candidate) => candidate === value);
  if (!option) throw new UnexpectedValueError(fieldName, `one of ${options.join(", ")}`);
  return option;
}

function requireNumberInRange(value: unknown, minimum: number, maximum: number, fieldName: string): number {
  const number = requireNumber(value, fieldName);
  if (number < minimum || number > maximum)
    throw new UnexpectedValueError(fieldName, `from ${minimum} to ${maximum}`);
  return number;
}

function requireReference(value: unknown, fieldName: string): string {
  const reference = requireString(value, fieldName);
  requireNumberInRange(reference.length, 1, MAX_REFERENCE_LENGTH, `${fieldName}.length`);
  return reference;
}

function parseCameraStep(step: Record<string, unknown>): CueStep {
  const shotKind = requireOption(step.shotKind, ["preset", "position"], "shotKind");
  const slot = requireNumber(step.slot, "slot");
  if (!isValidSlot(shotKind, slot))
    throw new UnexpectedValueError("slot", `an integer from 1 to ${SLOT_COUNTS[shotKind]}`);
  return { type: "camera", cameraId: requireReference(step.cameraId, "cameraId"), shotKind, slot };
}

function parseStep(value: unknown): CueStep {
  const step = requireRecord(value, "step");
  const { type } = step;
  switch (type) {
    case "scene":
      return { type, sceneName: requireReference(step.sceneName, "sceneName") };
    case "mute":
      return {
        type,
        inputName: requireReference(step.inputName, "inputName"),
        isMuted: requireBoolean(step.isMuted, "isMuted"),
      };
    case "volume":
      return {
        type,
        inputName: requireReference(step.inputName, "inputName"),
        volumeDb: requireNumberInRange(step.volumeDb, MIN_VOLUME_DB, MAX_VOLUME_DB, "volumeDb"),
      };
    case "camera":
      return parseCameraStep(step);
    case "slides":
      return { type, action: requireOption(step.action, SLIDE_ACTIONS, "action") };
    case "projector":
      return {
        type,
        projectorId: requireReference(step.projectorId, "projectorId"),
        action: requireOption(step.action, PROJECTOR_ACTIONS, "action"),
      };
    case "wait":
      return {
        type,
        durationMs: requireNumberInRange(step.durationMs, MIN_WAIT_MS, MAX_WAIT_MS, "durationMs"),
      };
    default:
      throw new UnexpectedValueError("type", "a step type");
  }
}

/**
 * Returns only the known fields of an untrusted cue, or throws `UnexpectedValueError`. A cue has 1 to 30 steps,
 * waits of 0.1 to 120 s and volumes of -100 to 26 dB. Its targets need not exist, and its name is not compared
 * with those of other cues.
 */
export function parseCue(value: unknown): CueInput {
  const cue = requireRecord(value, "cue");
  const name = parseName(requireString(cue.name, "name"), []);
  if (name.error) throw new UnexpectedValueError("name", `1 to ${MAX_NAME_LENGTH} characters long`);
  const steps = requireArray(cue.steps, "steps");
  requireNumberInRange(steps.length, 1, MAX_STEP_COUNT, "steps.length");
  return { name: name.value, icon: requireOption(cue.icon, CUE_ICONS, "icon"), steps: steps.map(parseStep) };
}
