import { createSocket } from "node:dgram";
import { once } from "node:events";
import { createServer, type Socket } from "node:net";
import { listen, LOOPBACK_HOST, type ListenOptions } from "../listen";
import { createFirmware, type Firmware, type FirmwareOptions } from "./firmware";

export interface FakeCameraOptions extends FirmwareOptions, ListenOptions {
  /** Returns the port for UDP replies, which a Sony fixes at 52381. Defaults to the request's source port. */
  getReplyPort?(): number;
  /** Returns the bytes to send instead of `reply`. */
  alterReply?(reply: Uint8Array): Uint8Array;
}

interface CameraServer {
  port: number;
  stop(): Promise<void>;
}

export type FakeCamera = Firmware & CameraServer;

async function serveUdp(firmware: Firmware, options: FakeCameraOptions): Promise<CameraServer> {
  const socket = createSocket("udp4");
  socket.on("message", (packet, sender) =>
    firmware.receive(packet, (reply) =>
      socket.send(
        options.alterReply?.(reply) ?? reply,
        options.getReplyPort?.() ?? sender.port,
        sender.address,
      ),
    ),
  );
  socket.bind(options.port ?? 0, options.host ?? LOOPBACK_HOST);
  await once(socket, "listening");
  return { port: socket.address().port, stop: () => new Promise((resolve) => socket.close(resolve)) };
}

async function serveTcp(firmware: Firmware, options: FakeCameraOptions): Promise<CameraServer> {
  const connections = new Set<Socket>();
  const server = createServer({ noDelay: true }, (connection) => {
    let buffered = Buffer.alloc(0);
    connections.add(connection);
    connection.on("close", () => connections.delete(connection));
    connection.on("error", () => connection.destroy());
    connection.on("data", (chunk) => {
      buffered = Buffer.concat([buffered, chunk]);
      for (let end = buffered.indexOf(0xff); end >= 0; end = buffered.indexOf(0xff)) {
        firmware.receive(buffered.subarray(0, end + 1), (reply) =>
          connection.write(options.alterReply?.(reply) ?? reply),
        );
        buffered = buffered.subarray(end + 1);
      }
    });
    // Some cameras announce a network change on each new connection.
    connection.write(Buffer.from("8038FF", "hex"));
  });
  return {
    port: await listen(server, options),
    stop() {
      connections.forEach((connection) => connection.destroy());
      return new Promise((resolve) => server.close(() => resolve()));
    },
  };
}

/** A stand-in PTZ camera on a real socket. */
export async function startFakeCamera(options: FakeCameraOptions = {}): Promise<FakeCamera> {
  const firmware = createFirmware(options);
  const server = await (options.transport === "rawTcp" ? serveTcp : serveUdp)(firmware, options);
  return {
    ...firmware,
    port: server.port,
    stop() {
      firmware.cancelCompletions();
      return server.stop();
    },
  };
}
