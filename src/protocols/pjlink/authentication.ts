import type { Cryptography } from "../../platform/types";
import { PjlinkError } from "./errors";

const NONCE_BYTE_COUNT = 16;

export const SHA256_REQUEST = "PJLINK 2";

function formatHex(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
}

/** Returns the text that precedes the first command of a connection. */
export function createMd5Prefix(crypto: Cryptography, nonce: string, password: string): Promise<string> {
  return crypto.computeDigest("MD5", nonce + password, "hex");
}

/** The same for PJLink 2.10. `challengeLine` is the projector's answer to `SHA256_REQUEST`. */
export async function createSha256Prefix(
  crypto: Cryptography,
  challengeLine: string,
  password: string,
): Promise<string> {
  const projectorNonce = /^PJLINK 2 ([0-9a-f]{32})$/i.exec(challengeLine)?.[1];
  if (!projectorNonce) throw new PjlinkError("authentication", "The projector sent no SHA-256 nonce");
  const controllerNonce = crypto.getRandomBytes(NONCE_BYTE_COUNT);
  const combinedNonce = controllerNonce.map(
    (byte, index) => byte ^ parseInt(projectorNonce.slice(2 * index, 2 * index + 2), 16),
  );
  const digest = await crypto.computeDigest("SHA-256", formatHex(combinedNonce) + password, "hex");
  return formatHex(controllerNonce) + digest;
}
