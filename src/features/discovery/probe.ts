import type { Endpoint, Sockets } from "../../platform/sockets";
import { OpCode } from "../../protocols/obs/constants";
import { parseMessage } from "../../protocols/obs/messages";
import { isRecord } from "../../shared/json";
import { formatAddress } from "../../shared/validation/address";

/**
 * Longer than the 3 s in which Android reports an absent host. Android cannot abandon a connect, so after a
 * shorter timeout the abandoned connects would delay the next probes.
 */
export const PROBE_TIMEOUT_MS = 4000;

export interface ObsHost extends Endpoint {
  isPasswordRequired: boolean;
}

/** Returns null unless `data` is an obs-websocket 5 Hello. */
function parseHello(data: string | ArrayBuffer): Pick<ObsHost, "isPasswordRequired"> | null {
  try {
    const { opCode, payload } = parseMessage(data);
    const isHello =
      opCode === OpCode.hello &&
      typeof payload.obsWebSocketVersion === "string" &&
      typeof payload.rpcVersion === "number";
    return isHello ? { isPasswordRequired: isRecord(payload.authentication) } : null;
  } catch {
    return null;
  }
}

/** Reads the first message of `endpoint` and sends nothing. Resolves to null for anything but an OBS Hello. */
export function probeObs(
  sockets: Pick<Sockets, "openWebSocket">,
  endpoint: Endpoint,
  signal: AbortSignal,
): Promise<ObsHost | null> {
  return new Promise((resolve) => {
    const socket = sockets.openWebSocket(`ws://${formatAddress(endpoint)}`, {
      onOpen() {},
      onMessage(data) {
        const hello = parseHello(data);
        finishProbe(hello && { ...endpoint, ...hello });
      },
      onClose: abandonProbe,
    });
    const timer = setTimeout(abandonProbe, PROBE_TIMEOUT_MS);
    signal.addEventListener("abort", abandonProbe);

    function abandonProbe(): void {
      finishProbe(null);
    }

    function finishProbe(result: ObsHost | null): void {
      clearTimeout(timer);
      signal.removeEventListener("abort", abandonProbe);
      socket.close();
      resolve(result);
    }
  });
}
