import { createViscaClient } from "./client";
import { DEFAULT_PORTS, TRANSPORTS, type LinkFactory, type ViscaTarget } from "./types";

/** Resolves to the first of `candidates` that answers, or to null. */
async function findAnsweringTarget(
  candidates: ViscaTarget[],
  createLink: LinkFactory,
): Promise<ViscaTarget | null> {
  const probes = candidates.map((target) => ({ target, client: createViscaClient(target, createLink) }));
  const detectedTarget = await new Promise<ViscaTarget | null>((resolve) => {
    const pings = probes.map(({ target, client }) => client.ping().then(() => resolve(target)));
    void Promise.allSettled(pings).then(() => resolve(null));
  });
  probes.forEach(({ client }) => client.close());
  return detectedTarget;
}

/**
 * Tries `target` as given, then the other transports on its port, then each transport on its usual port.
 * Only the power inquiry is sent, so the camera does not move.
 */
export async function detectTransport(
  target: ViscaTarget,
  createLink: LinkFactory,
  signal?: AbortSignal,
): Promise<ViscaTarget | null> {
  const onSamePort = TRANSPORTS.map((transport) => ({ ...target, transport }));
  const onDefaultPorts = onSamePort.map((other) => ({ ...other, port: DEFAULT_PORTS[other.transport] }));
  const rounds = [
    [target],
    onSamePort.filter(({ transport }) => transport !== target.transport),
    onDefaultPorts.filter(({ port }) => port !== target.port),
  ];
  // This idle link keeps the shared UDP socket bound between rounds; rebinding at once could fail.
  const idleLink = createLink({ ...target, transport: "rawUdp" }, () => {});
  try {
    for (const candidates of rounds) {
      const detectedTarget = await findAnsweringTarget(candidates, createLink);
      if (detectedTarget || signal?.aborted) return detectedTarget;
    }
    return null;
  } finally {
    idleLink.close();
  }
}
