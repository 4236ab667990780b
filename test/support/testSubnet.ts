import { createTestDevice } from "./testDevice";

/**
 * A device on 127.0.0.0/24 whose port 4455 is simulated, so that a scan needs no fixed port. `portsByHost` maps a
 * host to the ephemeral port on 127.0.0.1 that serves it. Other hosts refuse, or stay silent if `isSilent`.
 */
export async function createSubnetDevice(portsByHost: Record<string, number>, { isSilent = false } = {}) {
  const device = await createTestDevice();
  const { openWebSocket } = device.platform.sockets;
  const subnet = { urls: [], sentMessages: [], openSockets: new Set() };

  function openAbsentHost(handlers) {
    const timer = isSilent ? undefined : setTimeout(() => handlers.onClose(1006), 0);
    return { send() {}, close: () => clearTimeout(timer) };
  }

  device.platform.sockets.openWebSocket = (url, handlers) => {
    const port = portsByHost[new URL(url).hostname];
    const socket = port ? openWebSocket(`ws://127.0.0.1:${port}`, handlers) : openAbsentHost(handlers);
    subnet.urls.push(url);
    subnet.openSockets.add(socket);
    return {
      send(text) {
        subnet.sentMessages.push(text);
        socket.send(text);
      },
      close() {
        subnet.openSockets.delete(socket);
        socket.close();
      },
    };
  };
  return { ...device, subnet };
}
