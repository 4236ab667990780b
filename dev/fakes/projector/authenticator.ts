import { createHash, randomBytes } from "node:crypto";

export interface AuthenticationOptions {
  /** Without it, the projector requires no authentication. */
  password?: string;
  /** The only method that the projector accepts. Defaults to MD5. */
  method?: "md5" | "sha256";
}

export interface Authenticator {
  greeting: string;
  /** Returns either the command that `line` carries or a handshake reply; null rejects the client. */
  receiveLine(line: string): { command: string } | { reply: string } | null;
}

function computeHash(algorithm: string, text: string): string {
  return createHash(algorithm).update(text).digest("hex");
}

/** The authentication state of one connection. */
export function createAuthenticator({ password, method = "md5" }: AuthenticationOptions): Authenticator {
  const md5Nonce = randomBytes(4).toString("hex");
  const sha256Nonce = randomBytes(16).toString("hex");
  let isAuthenticated = password === undefined;

  function getExpectedPrefix(line: string): string | null {
    if (method === "md5") return computeHash("md5", md5Nonce + password);
    if (!/^[0-9a-f]{96}/.test(line)) return null;
    const clientNonce = line.slice(0, 32);
    const combinedNonce = (BigInt(`0x${clientNonce}`) ^ BigInt(`0x${sha256Nonce}`))
      .toString(16)
      .padStart(32, "0");
    return clientNonce + computeHash("sha256", combinedNonce + password);
  }

  return {
    greeting: isAuthenticated ? "PJLINK 0" : `PJLINK 1 ${md5Nonce}`,
    receiveLine(line) {
      if (isAuthenticated) return { command: line };
      if (method === "sha256" && line === "PJLINK 2") return { reply: `PJLINK 2 ${sha256Nonce}` };
      const prefix = getExpectedPrefix(line);
      if (prefix === null || !line.startsWith(prefix)) return null;
      isAuthenticated = true;
      return { command: line.slice(prefix.length) };
    },
  };
}
