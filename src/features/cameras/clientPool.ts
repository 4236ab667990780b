import { createViscaClient, type ViscaClient } from "../../protocols/visca/client";
import type { Axis, LinkFactory, ViscaTarget } from "../../protocols/visca/types";

export interface ClientPool {
  /** Cameras with the same target share a client, and so a sequence counter. */
  getClient(target: ViscaTarget): ViscaClient;
  stopAll(): void;
  flushStops(): void;
  /** Stops every camera and releases every socket. A later `getClient` starts afresh. */
  closeAll(): void;
  /** Sends again each stop that was never acknowledged, for when the network has returned. */
  resendFailedStops(): void;
}

export function createClientPool(
  createLink: LinkFactory,
  onMotionFailure: (error: unknown) => void,
): ClientPool {
  const clients = new Map<string, ViscaClient>();
  const failedStops = new Map<string, { target: ViscaTarget; axis: Axis }>();

  function getClient(target: ViscaTarget): ViscaClient {
    const key = [target.transport, target.host, target.port, target.address].join(" ");
    const client =
      clients.get(key) ??
      createViscaClient(target, createLink, (error, axis) => {
        if (axis) failedStops.set(`${key} ${axis}`, { target, axis });
        onMotionFailure(error);
      });
    clients.set(key, client);
    return client;
  }

  return {
    getClient,
    stopAll: () => clients.forEach((client) => client.stopAll()),
    flushStops: () => clients.forEach((client) => client.flushStops()),
    closeAll() {
      clients.forEach((client) => client.close());
      clients.clear();
    },
    resendFailedStops() {
      failedStops.forEach(({ target, axis }) => getClient(target).forceStop(axis));
      failedStops.clear();
    },
  };
}
