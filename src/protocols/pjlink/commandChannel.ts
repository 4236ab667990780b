import type { Endpoint } from "../../platform/sockets";
import type { DevicePlatform } from "../../platform/types";
import { delay } from "../../shared/async";
import { createMd5Prefix, createSha256Prefix, SHA256_REQUEST } from "./authentication";
import { hasPjlinkReason, PjlinkError } from "./errors";
import { openLineConnection, type LineConnection } from "./lineConnection";
import { formatCommand, parseGreeting, parseResponse, QUERY_PARAMETER, type CommandName } from "./messages";

/** A connection that fails sooner than this was refused, rather than sent to an absent host. */
const MAX_REFUSAL_DURATION_MS = 1000;
const RECONNECT_DELAY_MS = 250;

type AuthenticationMethod = "md5" | "sha256";

export type PjlinkPlatform = Pick<DevicePlatform, "sockets" | "crypto">;

export interface PjlinkTarget extends Endpoint {
  password: string | null;
}

export interface CommandChannel {
  /** Connects and authenticates as needed, and resolves to the response's value. Calls must not overlap. */
  sendCommand(name: CommandName, parameter: string): Promise<string>;
  disconnect(): void;
}

/** After `signal` aborts, the channel opens no connection. */
export function createCommandChannel(
  { sockets, crypto }: PjlinkPlatform,
  target: PjlinkTarget,
  signal: AbortSignal,
): CommandChannel {
  let connection: LineConnection | null = null;
  let acceptedMethod: AuthenticationMethod | null = null;

  function disconnect(): void {
    connection?.close();
    connection = null;
  }

  function requireConnection(): LineConnection {
    if (!connection) throw new PjlinkError("disconnected", "The connection was closed locally");
    return connection;
  }

  function exchangeLine<Value>(line: string, parse: (line: string) => Value | null): Promise<Value> {
    requireConnection().writeLine(line);
    return requireConnection().readLine(parse);
  }

  function exchangeCommand(name: CommandName, parameter: string, prefix = ""): Promise<string> {
    return exchangeLine(prefix + formatCommand(name, parameter), (line) =>
      parseResponse(line, name, parameter),
    );
  }

  function openConnection(): Promise<string> {
    disconnect();
    if (!signal.aborted) connection = openLineConnection(sockets, target);
    return requireConnection().readLine((line) => line);
  }

  // Many projectors accept one connection, and refuse another until the previous one is fully closed.
  async function readGreeting(): Promise<string> {
    const startedAt = Date.now();
    try {
      return await openConnection();
    } catch (error) {
      const wasRefused =
        hasPjlinkReason(error, "disconnected") && Date.now() - startedAt < MAX_REFUSAL_DURATION_MS;
      if (!wasRefused) throw error;
      await delay(RECONNECT_DELAY_MS, signal);
      return openConnection();
    }
  }

  /** Opens a new connection and returns the prefix of its first command. */
  async function connect(method: AuthenticationMethod): Promise<string> {
    const nonce = parseGreeting(await readGreeting());
    if (nonce === null) return "";
    if (target.password === null)
      throw new PjlinkError("authentication", "The projector requires a password");
    if (method === "md5") return createMd5Prefix(crypto, nonce, target.password);
    return createSha256Prefix(crypto, await exchangeLine(SHA256_REQUEST, (line) => line), target.password);
  }

  // MD5 goes first, because a SHA-256 request can block an older projector for 30 s. A rejected command was not
  // executed, so it is safe to resend. An accepted method is repeated: another controller can invalidate a nonce.
  async function sendOnNewConnection(name: CommandName, parameter: string): Promise<string> {
    async function sendFirstCommand(method: AuthenticationMethod, prefix: string): Promise<string> {
      const value = await exchangeCommand(name, parameter, prefix);
      if (prefix !== "") acceptedMethod = method;
      return value;
    }

    const firstMethod = acceptedMethod ?? "md5";
    const firstPrefix = await connect(firstMethod);
    try {
      return await sendFirstCommand(firstMethod, firstPrefix);
    } catch (error) {
      if (!hasPjlinkReason(error, "authentication")) throw error;
      const secondMethod = acceptedMethod ?? "sha256";
      // An older projector answers a SHA-256 request with anything, or nothing; the first rejection then stands.
      const secondPrefix = await connect(secondMethod).catch(() => Promise.reject(error));
      return sendFirstCommand(secondMethod, secondPrefix);
    }
  }

  // Some projectors close after one command. A query can then be repeated. A set command cannot, since its outcome
  // would be unknown, so it is always the first of its connection.
  async function sendOnAnyConnection(name: CommandName, parameter: string): Promise<string> {
    if (connection && parameter === QUERY_PARAMETER) {
      try {
        return await exchangeCommand(name, parameter);
      } catch (error) {
        if (!hasPjlinkReason(error, "disconnected", "authentication")) throw error;
      }
    }
    return sendOnNewConnection(name, parameter);
  }

  return {
    disconnect,
    async sendCommand(name, parameter) {
      try {
        return await sendOnAnyConnection(name, parameter);
      } catch (error) {
        if (!hasPjlinkReason(error, "unsupported", "unavailable", "fault")) disconnect();
        throw error;
      }
    },
  };
}
