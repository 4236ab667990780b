import type { FieldResult } from "./result";
import { normalizeDisplayText, normalizeTechnicalText } from "./text";

export const MAX_NAME_LENGTH = 40;

function toComparisonKey(name: string): string {
  return normalizeTechnicalText(name).replace(/\s/g, "").toLowerCase();
}

function isNameTaken(name: string, siblingNames: readonly string[]): boolean {
  return siblingNames.some((siblingName) => toComparisonKey(siblingName) === toComparisonKey(name));
}

/** A name has 1 to 40 characters and differs from each sibling by more than letter case, width and spaces. */
export function parseName(text: string, siblingNames: readonly string[]): FieldResult<string> {
  const name = normalizeDisplayText(text);
  if (name === "") return { error: "validation.nameRequired" };
  if ([...name].length > MAX_NAME_LENGTH) return { error: "validation.nameTooLong" };
  if (isNameTaken(name, siblingNames)) return { error: "validation.nameTaken" };
  return { value: name };
}

/** Returns `name`, or "name 2", "name 3" and so on, shortened to the length limit. */
export function createUniqueName(name: string, siblingNames: readonly string[]): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? "" : ` ${copyNumber}`;
    const prefix = [...name].slice(0, MAX_NAME_LENGTH - suffix.length).join("");
    const candidate = prefix.trimEnd() + suffix;
    if (!isNameTaken(candidate, siblingNames)) return candidate;
  }
}
