import type { Endpoint, Sockets } from "../../platform/sockets";
import { OpCode } from "../../protocols/obs/constants";
import { parseMessage } from "../../protocols/obs/messages";
import { createDeferred } from "../../shared/async";
import { isRecord } from "../../shared/json";
import { formatAddress } from "../../shared/validation/address";

/**
 * Longer than the 3 s in which Android reports an absent host. Android cannot abandon a connect, so after a
 * shorter timeout the abandoned connects would delay the next probes.
 */
const PROBE_TIMEOUT_MS = 4000;

export interface ObsHost extends Endpoint {
  isPasswordRequired: boolean;
}

export interface Probe {
  /** Null for anything but an OBS Hello, and after `cancel`. */
  result: Promise<ObsHost | null>;
  cancel(): void;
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

/** Reads the first message of `endpoint` and sends nothing. */
export function probeObs(sockets: Pick<Sockets, "openWebSocket">, endpoint: Endpoint): Probe {
  const { promise, resolve } = createDeferred<ObsHost | null>();
  const socket = sockets.openWebSocket(`ws://${formatAddress(endpoint)}`, {
    onOpen() {},
    onMessage(data) {
      const hello = parseHello(data);
      finishProbe(hello && { ...endpoint, ...hello });
    },
    onClose: cancel,
  });
  const timer = setTimeout(cancel, PROBE_TIMEOUT_MS);

  function finishProbe(result: ObsHost | null): void {
    clearTimeout(timer);
    socket.close();
    resolve(result);
  }

  function cancel(): void {
    finishProbe(null);
  }

  return { result: promise, cancel };
}
