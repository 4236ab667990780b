import { vi } from "vitest";
import { createFirmware, type FirmwareOptions } from "../../dev/fakes/camera/firmware";
import { createViscaClient } from "../../src/protocols/visca/client";
import { createViscaNetwork } from "../../src/protocols/visca/network";
import { registerCleanup } from "./cleanup";

/** Sockets that exist only in memory and lead to one stand-in camera. They need fake timers. */
export function createMemoryCamera(options: FirmwareOptions & { port?: number } = {}) {
  vi.useFakeTimers();
  registerCleanup(() => vi.useRealTimers());
  const { transport = "sonyUdp", address = 1, port = 52381 } = options;
  const target = { host: "127.0.0.1", port, transport, address };
  const camera = createFirmware(options);
  const wire = {
    replyDelayMs: 5,
    connectDelayMs: 5,
    connectCount: 0,
    openSocketCount: 0,
    isLost: (_bytes) => false,
  };

  function deliver(bytes, onReply) {
    if (!wire.isLost(bytes)) camera.receive(bytes, (reply) => setTimeout(onReply, wire.replyDelayMs, reply));
  }

  const sockets = {
    async bindUdp(_localPort, { onMessage }) {
      wire.openSocketCount += 1;
      return {
        async send(bytes, destination) {
          if (transport === "rawTcp" || destination.port !== port) return;
          deliver(bytes, (reply) => onMessage(reply, { host: target.host, port }));
        },
        close: () => (wire.openSocketCount -= 1),
      };
    },
    connectTcp(destination, { onConnect, onData, onClose }) {
      const isListening = transport === "rawTcp" && destination.port === port;
      const timer = setTimeout(isListening ? onConnect : onClose, wire.connectDelayMs);
      wire.connectCount += 1;
      return { write: (bytes) => deliver(bytes, onData), close: () => clearTimeout(timer) };
    },
  };
  return { camera, target, wire, sockets, network: createViscaNetwork(sockets) };
}

/** A client whose socket is already open. `failures` collects what a gesture would report. */
export async function openMemoryClient(options: FirmwareOptions = {}) {
  const memory = createMemoryCamera(options);
  const failures = [];
  const client = createViscaClient(memory.target, memory.network.createLink, (error) => failures.push(error));
  client.open();
  await vi.advanceTimersByTimeAsync(20);
  return { ...memory, client, failures };
}

/** Runs every timer, then settles like `promise`. */
export async function settleTimers<Value>(promise: Promise<Value>) {
  promise.catch(() => {});
  await vi.runAllTimersAsync();
  return promise;
}
