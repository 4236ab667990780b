/** Checks for values that a device or a link supplied. Each returns its value typed, or throws. */

export class UnexpectedValueError extends Error {
  constructor(fieldName: string, expectedType: string) {
    super(`Expected ${fieldName} to be ${expectedType}`);
  }
}

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function requireRecord(value: unknown, fieldName: string): Record<string, unknown> {
  if (!isRecord(value)) throw new UnexpectedValueError(fieldName, "an object");
  return value;
}

export function requireArray(value: unknown, fieldName: string): unknown[] {
  if (!Array.isArray(value)) throw new UnexpectedValueError(fieldName, "an array");
  return value;
}

export function requireString(value: unknown, fieldName: string): string {
  if (typeof value !== "string") throw new UnexpectedValueError(fieldName, "a string");
  return value;
}

export function requireNumber(value: unknown, fieldName: string): number {
  if (typeof value !== "number" || !Number.isFinite(value)) {
    throw new UnexpectedValueError(fieldName, "a finite number");
  }
  return value;
}

export function requireBoolean(value: unknown, fieldName: string): boolean {
  if (typeof value !== "boolean") throw new UnexpectedValueError(fieldName, "a boolean");
  return value;
}
