import { Mutex } from "async-mutex";
import dgram from "react-native-udp";
import type { Endpoint, UdpHandlers, UdpSocket } from "../sockets";

export function bindUdp(localPort: number, handlers: UdpHandlers): Promise<UdpSocket> {
  // `reusePort` is omitted: iOS treats every value of it as true.
  const socket = dgram.createSocket({ type: "udp4" });
  // Android sends on two threads; without this lock a stop could overtake the drive command before it.
  const sendLock = new Mutex();

  function sendDatagram(bytes: Uint8Array, { host, port }: Endpoint): Promise<void> {
    return new Promise((resolve, reject) => {
      socket.send(bytes, undefined, undefined, port, host, (error) => (error ? reject(error) : resolve()));
    });
  }

  socket.on("message", (bytes: Uint8Array, sender: { address: string; port: number }) => {
    handlers.onMessage(new Uint8Array(bytes), { host: sender.address, port: sender.port });
  });

  return new Promise((resolve, reject) => {
    let isBound = false;
    socket.on("error", (error: unknown) => {
      if (isBound) return;
      socket.close();
      reject(new Error(`Cannot bind UDP port ${localPort}`, { cause: error }));
    });
    socket.once("listening", () => {
      isBound = true;
      resolve({
        send: (bytes, destination) => sendLock.runExclusive(() => sendDatagram(bytes, destination)),
        // Queued datagrams, such as a final stop, leave before the socket closes.
        close: () => void sendLock.runExclusive(() => socket.close()),
      });
    });
    socket.bind(localPort);
  });
}
