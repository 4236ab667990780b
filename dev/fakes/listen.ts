import { once } from "node:events";
import type { AddressInfo, Server } from "node:net";

export const LOOPBACK_HOST = "127.0.0.1";

export interface ListenOptions {
  /** Defaults to loopback. */
  host?: string;
  /** Defaults to an ephemeral port. */
  port?: number;
}

/** Resolves to the bound port. Rejects with Node's EADDRINUSE error when the port is busy. */
export async function listen(
  server: Server,
  { host = LOOPBACK_HOST, port = 0 }: ListenOptions,
): Promise<number> {
  server.listen(port, host);
  await once(server, "listening");
  return (server.address() as AddressInfo).port;
}
