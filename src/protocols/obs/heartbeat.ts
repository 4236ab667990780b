const HEARTBEAT_INTERVAL_MS = 1000;

export interface Heartbeat {
  /** Starts sending. `onSilence` is called when no message arrives for `silenceTimeoutMs`. */
  start(silenceTimeoutMs: number): void;
  recordMessage(): void;
  stop(): void;
}

/** OBS sends no pings and a sleeping computer sends no close, so only a request can detect a dead link. */
export function createHeartbeat(sendRequest: () => void, onSilence: () => void): Heartbeat {
  let requestTimer: ReturnType<typeof setInterval> | undefined;
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let activeTimeoutMs: number | null = null;

  function recordMessage(): void {
    clearTimeout(silenceTimer);
    if (activeTimeoutMs !== null) silenceTimer = setTimeout(onSilence, activeTimeoutMs);
  }

  function stop(): void {
    activeTimeoutMs = null;
    clearInterval(requestTimer);
    clearTimeout(silenceTimer);
  }

  function start(silenceTimeoutMs: number): void {
    stop();
    activeTimeoutMs = silenceTimeoutMs;
    requestTimer = setInterval(sendRequest, HEARTBEAT_INTERVAL_MS);
    recordMessage();
  }

  return { start, recordMessage, stop };
}
