import { OBSWebSocket } from "obs-websocket-js/json";
import { registerCleanup } from "./cleanup";
import { OBS_PASSWORD } from "./testObs";

/** An independent client that plays the person at the computer, and records every event that OBS sends. */
export async function connectOperator(port: number, { password = OBS_PASSWORD, ...identification } = {}) {
  const client = new OBSWebSocket();
  const events = [];
  await client.connect(`ws://127.0.0.1:${port}`, password, identification);
  client.socket.addEventListener("message", ({ data }) => {
    const { op, d } = JSON.parse(data);
    if (op === 5) events.push({ eventType: d.eventType, ...d.eventData });
  });
  registerCleanup(() => client.socket?.terminate());
  return {
    client,
    events,
    execute: (requestType, requestData = undefined) => client.call(requestType, requestData),
  };
}
