import { Mutex } from "async-mutex";
import dgram from "react-native-udp";
import type { Endpoint, UdpHandlers, UdpSocket } from "../sockets";

/** When a send fails, as to a host that is switched off, iOS closes the socket and never calls back. */
const SEND_TIMEOUT_MS = 300;

type NativeSocket = ReturnType<typeof dgram.createSocket>;

function bindNativeSocket(localPort: number, handlers: UdpHandlers): Promise<NativeSocket> {
  // `reusePort` is omitted: iOS treats every value of it as true.
  const socket = dgram.createSocket({ type: "udp4" });
  socket.on("message", (bytes: Uint8Array, sender: { address: string; port: number }) => {
    handlers.onMessage(new Uint8Array(bytes), { host: sender.address, port: sender.port });
  });

  return new Promise((resolve, reject) => {
    let isBinding = true;
    socket.on("error", (error: unknown) => {
      if (!isBinding) return;
      isBinding = false;
      socket.close();
      reject(new Error(`Cannot bind UDP port ${localPort}`, { cause: error }));
    });
    socket.once("listening", () => {
      isBinding = false;
      resolve(socket);
    });
    socket.bind(localPort);
  });
}

/** Resolves to false when the socket has not called back in time. */
function sendDatagram(socket: NativeSocket, bytes: Uint8Array, { host, port }: Endpoint): Promise<boolean> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(false), SEND_TIMEOUT_MS);
    socket.send(bytes, undefined, undefined, port, host, (error) => {
      clearTimeout(timer);
      if (error) reject(error);
      else resolve(true);
    });
  });
}

export async function bindUdp(localPort: number, handlers: UdpHandlers): Promise<UdpSocket> {
  let socket: NativeSocket | null = await bindNativeSocket(localPort, handlers);
  let isClosed = false;
  // Android sends on two threads; without this lock a stop could overtake the drive command before it.
  const sendLock = new Mutex();
  const timeoutCountByHost = new Map<string, number>();

  function getTimeoutCount({ host }: Endpoint): number {
    return timeoutCountByHost.get(host) ?? 0;
  }

  function closeNativeSocket(): void {
    socket?.close();
    socket = null;
  }

  async function send(bytes: Uint8Array, destination: Endpoint): Promise<void> {
    if (isClosed) throw new Error(`The UDP socket on port ${localPort} is closed`);
    const timeoutCount = getTimeoutCount(destination);
    await sendLock.runExclusive(async () => {
      // What was queued for a host before it timed out fails at once, so it cannot delay other cameras.
      if (getTimeoutCount(destination) === timeoutCount) {
        socket ??= await bindNativeSocket(localPort, handlers);
        if (await sendDatagram(socket, bytes, destination)) return;
        timeoutCountByHost.set(destination.host, timeoutCount + 1);
        closeNativeSocket();
      }
      throw new Error(`Sending to ${destination.host} timed out after ${SEND_TIMEOUT_MS} ms`);
    });
  }

  return {
    send,
    close() {
      isClosed = true;
      // Queued datagrams, such as a final stop, leave before the socket closes.
      void sendLock.runExclusive(closeNativeSocket);
    },
  };
}
