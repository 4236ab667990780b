import type { Endpoint } from "../../platform/sockets";
import type { FieldResult, FormResult } from "./result";

const MAX_ADDRESS_TEXT_LENGTH = 2048;
const MAX_HOSTNAME_LENGTH = 253;
const HOSTNAME_LABEL = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;
const ADDRESS = /^(?:([a-z][a-z0-9+]*):\/\/)?([^/:?#]*)(?::([^/:?#]*))?([/?#].*)?$/is;
const ENCRYPTED_SCHEMES = ["wss", "https", "obswss"];

export interface AddressFields {
  host: string;
  port: string;
}

export interface AddressParts extends AddressFields {
  /** The password in the path of an obsws:// link; empty otherwise. */
  password: string;
}

function parseIpv4(labels: string[]): FieldResult<string> {
  const isValid =
    labels.length === 4 && labels.every((label) => /^\d{1,3}$/.test(label) && Number(label) <= 255);
  // Leading zeros are dropped: some resolvers would read them as octal.
  return isValid ? { value: labels.map(Number).join(".") } : { error: "validation.ipInvalid" };
}

function parseHost(text: string): FieldResult<string> {
  const labels = text
    .trim()
    .toLowerCase()
    .replace(/\.$/, "")
    .split(".")
    .map((label) => label.trim());
  const host = labels.join(".");
  if (host === "") return { error: "validation.hostRequired" };
  if (/^\d+$/.test(labels.at(-1) ?? "")) return parseIpv4(labels);
  const isValid = host.length <= MAX_HOSTNAME_LENGTH && labels.every((label) => HOSTNAME_LABEL.test(label));
  return isValid ? { value: host } : { error: "validation.hostInvalid" };
}

function parsePort(text: string, defaultPort: number): FieldResult<number> {
  const digits = text.trim();
  if (digits === "") return { value: defaultPort };
  const port = Number(digits);
  return /^\d+$/.test(digits) && port >= 1 && port <= 65535
    ? { value: port }
    : { error: "validation.portInvalid" };
}

function decodeLinkPassword(path: string): FieldResult<string> {
  try {
    return { value: decodeURIComponent(path.slice(1)) };
  } catch {
    return { error: "validation.linkDamaged" };
  }
}

/** Splits what was typed or pasted into a host field: a host, `host:port`, or a whole link. */
export function splitAddress(text: string): FieldResult<AddressParts> {
  const match = text.length <= MAX_ADDRESS_TEXT_LENGTH ? ADDRESS.exec(text.trim()) : null;
  if (!match) return { error: "validation.hostInvalid" };
  const [, schemeText = "", hostText = "", portText = "", path = ""] = match;
  const scheme = schemeText.toLowerCase();
  if (ENCRYPTED_SCHEMES.includes(scheme)) return { error: "validation.encryptedLink" };

  const host = parseHost(hostText);
  if (host.error) return { error: host.error };
  if (parsePort(portText, 1).error) return { error: "validation.portInvalid" };
  const password = decodeLinkPassword(scheme === "obsws" ? path : "");
  if (password.error) return { error: password.error };
  return { value: { host: host.value, port: portText.trim(), password: password.value } };
}

/** A port inside the host field takes precedence over the port field. A blank port is `defaultPort`. */
export function parseAddress(
  fields: AddressFields,
  defaultPort: number,
): FormResult<AddressFields, Endpoint> {
  const parts = splitAddress(fields.host);
  const port = parsePort(parts.value?.port || fields.port, defaultPort);
  if (parts.error || port.error) return { errors: { host: parts.error, port: port.error } };
  return { value: { host: parts.value.host, port: port.value } };
}

/** Omits the port when it equals `defaultPort`. */
export function formatAddress({ host, port }: Endpoint, defaultPort?: number): string {
  return port === defaultPort ? host : `${host}:${port}`;
}
