import type { Endpoint } from "../../platform/sockets";
import type { FieldResult, FormResult } from "./result";
import { normalizeTechnicalText, removeInvisibleCharacters } from "./text";

const MAX_ADDRESS_TEXT_LENGTH = 2048;
const MAX_HOSTNAME_LENGTH = 253;
const HOSTNAME_LABEL = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;
/** Captures the scheme. It includes `user:password@`, and accepts "://" with one character missing. */
const URL_PREFIX = /^([a-z][a-z0-9+]*)(?::\/\/?|\/\/)(?:[^/?#]*@)?/;
const HOST_AND_PORT = /^([^/:?#]*)(?::([^/:?#]*))?(?:[/?#]|$)/;
const IPV6_ADDRESS = /^\[?[\da-f]*:[\da-f]*:/;
const ENCLOSED_TEXT = /^[<("'“‘«](.*)[>)"'”’»]$/s;
const OBS_LINK_PASSWORD = /^obsws:\/\/[^/]*\/(.*)$/is;
/** Optionally with a leading colon, a thousands separator, or the punctuation of a sentence. */
const PORT = /^:? ?(\d+|\d{1,2}[., ]\d{3})[.,;]?$/;
const ENCRYPTED_SCHEMES = ["wss", "https", "obswss"];
/** The port of such a link carries a camera's picture, not its commands. */
const VIDEO_SCHEMES = ["rtsp", "rtmp", "srt"];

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
  // A number pad with a decimal comma has no point.
  const labels = text
    .trim()
    .replace(/[.,;]$/, "")
    .split(/[.,]/)
    .map((label) => label.trim());
  const host = labels.join(".");
  if (host === "") return { error: "validation.hostRequired" };
  // Three leading numbers also mean an IP address, so that "192.168.1.2o" is not taken for a hostname.
  if (/(^|\.)\d+$|^(\d+\.){3}[^.]*$/.test(host)) return parseIpv4(labels);
  if (host.length > MAX_HOSTNAME_LENGTH) return { error: "validation.addressTooLong" };
  if (/[^ -~]/.test(host)) return { error: "validation.hostNotAscii" };
  const isValid = labels.every((label) => HOSTNAME_LABEL.test(label));
  return isValid ? { value: host } : { error: "validation.hostInvalid" };
}

/** A blank port is null. */
function parsePort(text: string): FieldResult<number | null> {
  const portText = normalizeTechnicalText(text);
  if (portText === "") return { value: null };
  const port = Number(portText.replace(/\D/g, ""));
  return PORT.test(portText) && port >= 1 && port <= 65535
    ? { value: port }
    : { error: "validation.portInvalid" };
}

function decodeLinkPassword(link: string): FieldResult<string> {
  try {
    return { value: decodeURIComponent(OBS_LINK_PASSWORD.exec(link)?.[1] ?? "") };
  } catch {
    return { error: "validation.linkDamaged" };
  }
}

/** Splits what was typed or pasted into a host field: a host, `host:port`, or a whole link. */
export function splitAddress(text: string): FieldResult<AddressParts> {
  const link = removeInvisibleCharacters(text).trim().replace(ENCLOSED_TEXT, "$1");
  const address = normalizeTechnicalText(link).toLowerCase();
  if (address.startsWith("boothless:/")) return { error: "validation.venueLinkAsHost" };
  if (address.length > MAX_ADDRESS_TEXT_LENGTH) return { error: "validation.addressTooLong" };
  const [prefix = "", scheme = ""] = URL_PREFIX.exec(address) ?? [];
  if (ENCRYPTED_SCHEMES.includes(scheme)) return { error: "validation.encryptedLink" };
  const authority = address.slice(prefix.length);
  if (IPV6_ADDRESS.test(authority)) return { error: "validation.ipv6Unsupported" };
  const match = HOST_AND_PORT.exec(authority);
  if (!match) return { error: "validation.hostInvalid" };
  const [, hostText = "", portText = ""] = match;

  const host = parseHost(hostText);
  if (host.error) return { error: host.error };
  const port = parsePort(VIDEO_SCHEMES.includes(scheme) ? "" : portText);
  if (port.error) return { error: port.error };
  const password = decodeLinkPassword(link);
  if (password.error) return { error: password.error };
  return { value: { host: host.value, port: String(port.value ?? ""), password: password.value } };
}

/** A port inside the host field takes precedence over the port field. A blank port is `defaultPort`. */
export function parseAddress(
  fields: AddressFields,
  defaultPort: number,
): FormResult<AddressFields, Endpoint> {
  const parts = splitAddress(fields.host);
  const port = parsePort(parts.value?.port || fields.port);
  if (parts.error || port.error) return { errors: { host: parts.error, port: port.error } };
  return { value: { host: parts.value.host, port: port.value ?? defaultPort } };
}

/** Omits the port when it equals `defaultPort`. */
export function formatAddress({ host, port }: Endpoint, defaultPort?: number): string {
  return port === defaultPort ? host : `${host}:${port}`;
}
