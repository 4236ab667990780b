import { once } from "node:events";
import WebSocket from "ws";
import { nodeSockets } from "../../dev/sockets/nodeSockets";

/** Calls OpenLP's API without the app's client: a GET, or a POST when there is a `body`. */
export async function callOpenLp(port: number, route: string, body = undefined, token = "") {
  const { status, text } = await nodeSockets.sendHttpRequest({
    method: body ? "POST" : "GET",
    url: `http://127.0.0.1:${port}/api/v2/${route}`,
    headers: { "Content-Type": "application/json", Authorization: token },
    body: JSON.stringify(body),
    signal: undefined,
  });
  return { status, json: status === 200 ? JSON.parse(text) : undefined };
}

/** The state that OpenLP sends to a new WebSocket. */
export async function readPushState(port: number) {
  const { json: system } = await callOpenLp(port, "core/system");
  const socket = new WebSocket(`ws://127.0.0.1:${system.websocket_port}`);
  const [frame] = await once(socket, "message");
  socket.close();
  await once(socket, "close");
  return JSON.parse(String(frame)).results;
}
