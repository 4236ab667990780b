import type { Cryptography } from "../../platform/types";
import { isRecord, requireNumber, requireRecord, requireString } from "../../shared/json";
import type { RequestResult } from "./types";

/** Longer messages close the connection. The largest expected one, a 1280 px JPEG, is under 500,000. */
export const MAX_MESSAGE_LENGTH = 4_000_000;

export interface Message {
  opCode: number;
  payload: Record<string, unknown>;
}

/** Throws when `data` is not an obs-websocket 5 JSON message. */
export function parseMessage(data: string | ArrayBuffer): Message {
  const text = requireString(data, "message");
  if (text.length > MAX_MESSAGE_LENGTH) {
    throw new Error(`Message length ${text.length} exceeds ${MAX_MESSAGE_LENGTH}`);
  }
  const message = requireRecord(JSON.parse(text), "message");
  return { opCode: requireNumber(message.op, "op"), payload: requireRecord(message.d, "d") };
}

export function parseRequestResult(value: unknown): RequestResult {
  const { requestStatus, responseData } = requireRecord(value, "result");
  const status = requireRecord(requestStatus, "requestStatus");
  return {
    isSuccess: status.result === true,
    code: requireNumber(status.code, "requestStatus.code"),
    data: isRecord(responseData) ? responseData : {},
  };
}

/** Answers the `authentication` object of a Hello message. */
export async function computeAuthentication(
  crypto: Pick<Cryptography, "computeDigest">,
  password: string,
  helloAuthentication: unknown,
): Promise<string> {
  const { salt, challenge } = requireRecord(helloAuthentication, "authentication");
  const secret = await crypto.computeDigest("SHA-256", password + requireString(salt, "salt"), "base64");
  return crypto.computeDigest("SHA-256", secret + requireString(challenge, "challenge"), "base64");
}
