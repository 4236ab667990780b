import type { FormResult } from "../../shared/validation/result";
import {
  parseProfileFields,
  toProfileFields,
  validateCredential,
  type ProfileFields,
} from "../profiles/form";
import type { ImportInput, SharedVenue } from "./types";

type ProjectorFieldName = `projectorPassword${number}`;

export type ImportFields = ProfileFields & Record<ProjectorFieldName, string>;

export function getProjectorFieldName(projectorIndex: number): ProjectorFieldName {
  return `projectorPassword${projectorIndex}`;
}

export function toImportFields(venue: SharedVenue, name: string): ImportFields {
  const passwordEntries = venue.projectors.map((_, index) => [getProjectorFieldName(index), ""]);
  return { ...toProfileFields({ ...venue, name }), ...Object.fromEntries(passwordEntries) };
}

export function parseImportFields(
  fields: ImportFields,
  venue: SharedVenue,
  siblingNames: readonly string[],
): FormResult<ImportFields, ImportInput> {
  const profile = parseProfileFields(fields, siblingNames);
  const passwords = venue.projectors.map((_, index) => fields[getProjectorFieldName(index)] ?? "");
  const passwordErrors = Object.fromEntries(
    passwords.map((password, index) => [getProjectorFieldName(index), validateCredential(password)]),
  );
  if (profile.errors || Object.values(passwordErrors).some(Boolean)) {
    return { errors: { ...profile.errors, ...passwordErrors } };
  }
  const { name, password, slidePassword, lockPin } = profile.value;
  return {
    value: {
      name,
      password,
      slidePassword,
      lockPin,
      projectorPasswords: passwords.map((text) => text || null),
    },
  };
}
