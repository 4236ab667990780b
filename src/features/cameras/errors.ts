import type { ParseKeys } from "i18next";
import { ViscaError, ViscaTimeoutError } from "../../protocols/visca/errors";

/** The camera has been deleted, or the position slot is empty. */
export class CameraTargetMissingError extends Error {}

/** The translation key of the toast for a failed camera command. */
export function getCameraFailureKey(error: unknown): ParseKeys {
  if (error instanceof ViscaTimeoutError) return "cameras.notResponding";
  if (error instanceof ViscaError) return "cameras.refused";
  if (error instanceof CameraTargetMissingError) return "cameras.missing";
  return "common.saveFailed";
}
