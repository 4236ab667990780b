import { requireRecord } from "../../shared/json";
import { SlideError } from "../slides/errors";
import { requireIdentifier } from "../slides/fields";
import { parseJsonResponse, requireSuccess, type SlideHttp } from "../slides/http";
import type { LoginStatus, SlideServer } from "../slides/types";

const DEFAULT_USERNAME = "openlp";
const LOGIN_PATH = "/api/v2/core/login";
const UNAUTHORIZED = 401;

export interface Login {
  logIn(): Promise<LoginStatus>;
  /** Posts a command with the token. */
  sendCommand(route: string, body: object): Promise<void>;
}

export function createLogin(http: SlideHttp, { username, password }: SlideServer): Login {
  let token: string | null = null;

  async function logIn(): Promise<LoginStatus> {
    if (username === null && password === null) return "missing";
    const response = await http.send(LOGIN_PATH, {
      body: { username: username ?? DEFAULT_USERNAME, password: password ?? "" },
    });
    if (response.status === UNAUTHORIZED) return "rejected";
    token = requireIdentifier(requireRecord(parseJsonResponse(response, LOGIN_PATH), "login").token, "token");
    return "accepted";
  }

  async function sendCommand(route: string, body: object): Promise<void> {
    const path = `/api/v2/${route}`;
    const post = () => http.send(path, { body, headers: token === null ? {} : { Authorization: token } });
    let response = await post();
    // The token changes at each start of OpenLP. A refused command was not executed, so resending is safe.
    if (response.status === UNAUTHORIZED) {
      const status = await logIn();
      if (status === "missing") throw new SlideError("loginMissing", `${path} requires a login`);
      if (status === "rejected") throw new SlideError("loginRejected", `${path} requires another login`);
      response = await post();
    }
    requireSuccess(response, path);
  }

  return { logIn, sendCommand };
}
