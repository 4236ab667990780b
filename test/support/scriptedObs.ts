import { vi } from "vitest";
import { createObsConnection } from "../../src/features/connection/obsConnection";
import { createDeviceStatusStore } from "../../src/shared/deviceStatus";
import { registerCleanup } from "./cleanup";
import { nodeCryptography } from "./testDevice";

function createScriptedSocket(handlers) {
  const receive = async (op, d) => {
    handlers.onMessage(JSON.stringify({ op, d }));
    await vi.advanceTimersByTimeAsync(0);
  };
  const toResult = (responseData, code = 100) => ({
    requestStatus: { result: code === 100, code },
    responseData,
  });
  const socket = {
    handlers,
    openedAt: Date.now(),
    isClosed: false,
    /** Every message that the app sent, as { op, d }. */
    sent: [],
    receive,
    /** The sent requests and batches that contain `requestType`. */
    findRequests: (requestType) =>
      socket.sent
        .map(({ d }) => d)
        .filter((d) => (d.requests ?? [d]).some((item) => item.requestType === requestType)),
    async sendHello(hello = {}) {
      handlers.onOpen();
      await receive(0, { rpcVersion: 1, ...hello });
    },
    async accept() {
      await socket.sendHello();
      await receive(2, { negotiatedRpcVersion: 1 });
    },
    respond: ({ requestId }, responseData = undefined, code = 100) =>
      receive(7, { requestId, ...toResult(responseData, code) }),
    respondToBatch: ({ requestId }, responses) =>
      receive(9, { requestId, results: responses.map((data) => toResult(data)) }),
    emit: (eventType, eventData = undefined) => receive(5, { eventType, eventData }),
    async drop(code = 1006) {
      handlers.onClose(code);
      await vi.advanceTimersByTimeAsync(0);
    },
  };
  return socket;
}

/** An ObsConnection on fake timers whose sockets the test answers by hand, to count messages and delays. */
export function createScriptedConnection(password = "") {
  vi.useFakeTimers();
  const sockets = [];
  const deviceStatus = createDeviceStatusStore();
  function openWebSocket(url, handlers) {
    const socket = createScriptedSocket(handlers);
    sockets.push(socket);
    return { send: (text) => socket.sent.push(JSON.parse(text)), close: () => (socket.isClosed = true) };
  }
  const obs = createObsConnection({ sockets: { openWebSocket }, crypto: nodeCryptography }, deviceStatus);
  registerCleanup(obs.dispose);
  obs.connect({ host: "127.0.0.1", port: 4455, password });
  return { obs, sockets, deviceStatus, socket: sockets[0] };
}
