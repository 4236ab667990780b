import { PjlinkError, type PjlinkFailure } from "./errors";

export const DEFAULT_PJLINK_PORT = 4352;
export const QUERY_PARAMETER = "?";

export type CommandName = "POWR" | "AVMT" | "LAMP" | "ERST";

/** In the order of the POWR values 0 to 3. */
const POWER_STATES = ["off", "on", "cooling", "warming"] as const;
/** In the order of the ERST digits. */
const FAULT_PARTS = ["fan", "lamp", "temperature", "cover", "filter", "other"] as const;

const ERROR_REASONS: Record<string, PjlinkFailure> = {
  ERR1: "unsupported",
  ERR2: "unsupported",
  ERR3: "unavailable",
  ERR4: "fault",
};

export type PowerState = (typeof POWER_STATES)[number];

export interface Fault {
  part: (typeof FAULT_PARTS)[number];
  severity: "warning" | "error";
}

function createMalformedError(subject: string, value: string): PjlinkError {
  return new PjlinkError("malformed", `Unexpected ${subject}: ${JSON.stringify(value)}`);
}

export function formatCommand(name: CommandName, parameter: string): string {
  return `%1${name} ${parameter}`;
}

/** Returns the MD5 nonce exactly as received, or null when the projector requires no authentication. */
export function parseGreeting(line: string): string | null {
  if (/^PJLINK 0$/i.test(line)) return null;
  const nonce = /^PJLINK 1 (\S{8})$/i.exec(line)?.[1];
  if (nonce === undefined) throw createMalformedError("greeting", line);
  return nonce;
}

/** Returns the upper-case value, or null when `line` does not answer `name`. Throws for an error response. */
export function parseResponse(line: string, name: CommandName, parameter: string): string | null {
  const text = line.toUpperCase();
  if (text === "PJLINK ERRA") throw new PjlinkError("authentication", "The projector rejected the digest");
  if (!text.startsWith(`%1${name}=`)) return null;
  const value = text.slice(text.indexOf("=") + 1).trim();
  const isQuery = parameter === QUERY_PARAMETER;
  // Some projectors answer a query with OK while they are busy.
  const reason = isQuery && value === "OK" ? "unavailable" : ERROR_REASONS[value];
  if (reason) throw new PjlinkError(reason, `${formatCommand(name, parameter)} was answered with ${value}`);
  // A value that arrives during a set command is an unsolicited status line.
  return isQuery || value === "OK" ? value : null;
}

export function parsePower(value: string): PowerState {
  const power = /^\d$/.test(value) ? POWER_STATES[Number(value)] : undefined;
  if (!power) throw createMalformedError("POWR value", value);
  return power;
}

/** True when the picture is muted; 21 mutes the sound only. */
export function parseMute(value: string): boolean {
  if (!/^[123][01]$/.test(value)) throw createMalformedError("AVMT value", value);
  return value === "31" || value === "11";
}

/** Returns the hours of each lamp. */
export function parseLampHours(value: string): number[] {
  if (!/^\d{1,5} [01]( \d{1,5} [01]){0,7}$/.test(value)) throw createMalformedError("LAMP value", value);
  return value
    .split(" ")
    .filter((_field, index) => index % 2 === 0)
    .map(Number);
}

export function parseFaults(value: string): Fault[] {
  if (!/^[012]{6}$/.test(value)) throw createMalformedError("ERST value", value);
  return FAULT_PARTS.flatMap((part, index): Fault[] =>
    value[index] === "0" ? [] : [{ part, severity: value[index] === "1" ? "warning" : "error" }],
  );
}
