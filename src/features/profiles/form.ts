import { DEFAULT_OBS_PORT } from "../../protocols/obs/constants";
import { parseAddress, splitAddress } from "../../shared/validation/address";
import { parseName } from "../../shared/validation/name";
import type { FieldError, FieldErrors, FormResult } from "../../shared/validation/result";
import { normalizeTechnicalText, removeInvisibleCharacters } from "../../shared/validation/text";
import type { ProfileInput } from "./types";

/** OpenLP's default. ProPresenter has none. */
export const DEFAULT_SLIDE_PORT = 4316;
export const LOCK_PIN_LENGTH = 4;
/** Keeps a secret under the 2,048 bytes that some secret stores accept. */
const MAX_CREDENTIAL_LENGTH = 500;

export type ProfileFields = Record<keyof ProfileInput | "lockPinConfirmation", string>;

export function toProfileFields(profile: Partial<ProfileInput> = {}): ProfileFields {
  return {
    name: profile.name ?? "",
    host: profile.host ?? "",
    port: profile.port?.toString() ?? "",
    password: profile.password ?? "",
    slideHost: profile.slideHost ?? "",
    slidePort: profile.slidePort?.toString() ?? "",
    slideUsername: profile.slideUsername ?? "",
    slidePassword: profile.slidePassword ?? "",
    lockPin: profile.lockPin ?? "",
    lockPinConfirmation: profile.lockPin ?? "",
  };
}

/** A password is never altered, so one with an invisible character or a line break is refused. */
export function validateCredential(text: string): FieldError | undefined {
  if (text.length > MAX_CREDENTIAL_LENGTH) return "validation.credentialTooLong";
  const hasInvisibleCharacter = removeInvisibleCharacters(text) !== text || /[\t\r\n]/.test(text);
  return hasInvisibleCharacter ? "validation.credentialInvisible" : undefined;
}

function validateLockPin(lockPin: string, lockPinConfirmation: string): FieldErrors<ProfileFields> {
  if (lockPin === "") return {};
  if (lockPin.length !== LOCK_PIN_LENGTH || !/^\d+$/.test(lockPin))
    return { lockPin: "validation.pinInvalid" };
  return lockPin === lockPinConfirmation ? {} : { lockPinConfirmation: "validation.pinMismatch" };
}

export function parseProfileFields(
  fields: ProfileFields,
  siblingNames: readonly string[],
): FormResult<ProfileFields, ProfileInput> {
  const name = parseName(fields.name, siblingNames);
  const obsAddress = parseAddress(fields, DEFAULT_OBS_PORT);
  const password = splitAddress(fields.host).value?.password || fields.password;
  const hasSlideServer = normalizeTechnicalText(fields.slideHost) !== "";
  const slideAddress = hasSlideServer
    ? parseAddress({ host: fields.slideHost, port: fields.slidePort }, DEFAULT_SLIDE_PORT)
    : null;
  const slideUsername = removeInvisibleCharacters(fields.slideUsername).trim();
  const lockPin = normalizeTechnicalText(fields.lockPin);

  const errors: FieldErrors<ProfileFields> = {
    name: name.error,
    ...obsAddress.errors,
    password: validateCredential(password),
    slideHost: slideAddress?.errors?.host,
    slidePort: slideAddress?.errors?.port,
    slideUsername: validateCredential(slideUsername),
    slidePassword: validateCredential(fields.slidePassword),
    ...validateLockPin(lockPin, normalizeTechnicalText(fields.lockPinConfirmation)),
  };
  if (name.error || obsAddress.errors || Object.values(errors).some(Boolean)) return { errors };

  return {
    value: {
      name: name.value,
      ...obsAddress.value,
      password: password || null,
      slideHost: slideAddress?.value?.host ?? null,
      slidePort: slideAddress?.value?.port ?? null,
      slideUsername: slideUsername || null,
      slidePassword: fields.slidePassword || null,
      lockPin: lockPin || null,
    },
  };
}
