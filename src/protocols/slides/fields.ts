import { requireArray, UnexpectedValueError } from "../../shared/json";

export const MAX_LIST_LENGTH = 2000;
const MAX_TEXT_LENGTH = 4000;
const MAX_IDENTIFIER_LENGTH = 256;

/** An optional display text, with LF line breaks and at most MAX_TEXT_LENGTH characters. */
export function parseText(value: unknown): string {
  if (typeof value !== "string" && typeof value !== "number") return "";
  return String(value).slice(0, MAX_TEXT_LENGTH).replace(/\r\n?/g, "\n").trim();
}

/** An id or token. It is sent back in a URL, a header or a body, so it must be printable ASCII. */
export function requireIdentifier(value: unknown, fieldName: string): string {
  if (typeof value !== "string" || value.length > MAX_IDENTIFIER_LENGTH || /[^ -~]/.test(value)) {
    throw new UnexpectedValueError(fieldName, `at most ${MAX_IDENTIFIER_LENGTH} printable ASCII characters`);
  }
  return value;
}

export function requireList(value: unknown, fieldName: string): unknown[] {
  const list = requireArray(value, fieldName);
  if (list.length > MAX_LIST_LENGTH) {
    throw new UnexpectedValueError(fieldName, `at most ${MAX_LIST_LENGTH} elements`);
  }
  return list;
}

export function requireIndex(value: unknown, fieldName: string): number {
  if (typeof value !== "number" || !Number.isInteger(value) || value < 0) {
    throw new UnexpectedValueError(fieldName, "a non-negative integer");
  }
  return value;
}
