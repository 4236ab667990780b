import { createStore, type StoreApi } from "zustand";
import {
  openObsClient,
  type ObsClient,
  type ObsPlatform,
  type ObsTarget,
  CloseReason,
  ObsClientHandlers,
} from "../../protocols/obs/client";
import type { DeviceStatus, DeviceStatusStore } from "../../shared/deviceStatus";
import {
  INITIAL_CONNECTION_STATE,
  isFinalFailure,
  RECONNECT_DELAYS_MS,
  toConnectionFailure,
  type ConnectionState,
} from "./state";

/** A socket that died while the app was suspended reports its close within this time of the resume. */
const RESUME_WINDOW_MS = 6000;

export interface ReconnectingClient {
  store: StoreApi<ConnectionState>;
  /** The client of the current attempt or connection; null between attempts. */
  getClient(): ObsClient | null;
  /** Drops the current connection, if any, and connects to `target`. */
  connect(target: ObsTarget): void;
  retry(): void;
  dispose(): void;
}

/** Decides when to open a socket: the reconnect schedule, and the reactions to Wi-Fi and the app lifecycle. */
export function createReconnectingClient(
  platform: ObsPlatform,
  deviceStatus: DeviceStatusStore,
  onEvent: ObsClientHandlers["onEvent"],
): ReconnectingClient {
  const store = createStore<ConnectionState>(() => INITIAL_CONNECTION_STATE);
  let target: ObsTarget | null = null;
  let client: ObsClient | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let hasConnected = false;
  let scheduledCount = 0;
  let failureCount = 0;
  let resumedAt = -Infinity;

  function disconnect(): void {
    clearTimeout(retryTimer);
    client?.close();
    client = null;
  }

  function openClient(isCounted: boolean): void {
    if (!target) return;
    disconnect();
    store.setState({ ...INITIAL_CONNECTION_STATE, status: hasConnected ? "reconnecting" : "connecting" });
    client = openObsClient(platform, target, {
      onStage(stage) {
        store.setState(stage === "authenticating" && !hasConnected ? { stage, status: stage } : { stage });
      },
      onIdentified() {
        hasConnected = true;
        scheduledCount = 0;
        failureCount = 0;
        store.setState({ status: "connected" });
      },
      onEvent,
      onCollectionSwitch(isSwitching) {
        // Entering first makes a lone "Changed" event reload the state too.
        store.setState({ isSwitchingCollection: true });
        store.setState({ isSwitchingCollection: isSwitching });
      },
      onClose: (reason) => handleClose(reason, isCounted),
    });
    client.setHeartbeatPaused(deviceStatus.getState().lifecycle === "background");
  }

  function handleClose(reason: CloseReason, isCounted: boolean): void {
    client = null;
    const failure = toConnectionFailure(reason, hasConnected);
    const wasConnected = reason === "connectionLost";
    if (!wasConnected && isCounted && deviceStatus.getState().isOnLocalNetwork) failureCount += 1;

    if (!hasConnected || isFinalFailure(failure) || failureCount >= RECONNECT_DELAYS_MS.length) {
      store.setState({ status: "failed", failure, isSwitchingCollection: false });
    } else if (wasConnected && Date.now() - resumedAt < RESUME_WINDOW_MS) {
      resumedAt = -Infinity;
      retry();
    } else {
      scheduleAttempt();
    }
  }

  function scheduleAttempt(): void {
    disconnect();
    store.setState({ status: "reconnecting", isSwitchingCollection: false });
    // In the background nothing is sent; returning to the foreground tries at once.
    if (deviceStatus.getState().lifecycle === "background") return;
    const delayMs = RECONNECT_DELAYS_MS[Math.min(scheduledCount, RECONNECT_DELAYS_MS.length - 1)];
    scheduledCount += 1;
    retryTimer = setTimeout(() => openClient(deviceStatus.getState().isOnLocalNetwork), delayMs);
  }

  function retry(): void {
    scheduledCount = 0;
    failureCount = 0;
    openClient(false);
  }

  function handleDeviceStatus(current: DeviceStatus, previous: DeviceStatus): void {
    const { status, failure } = store.getState();
    if (current.lifecycle !== previous.lifecycle) {
      client?.setHeartbeatPaused(current.lifecycle === "background");
      if (previous.lifecycle === "background") resumedAt = Date.now();
    }
    if (status === "connected") {
      if (previous.isOnLocalNetwork && !current.isOnLocalNetwork) scheduleAttempt();
      return;
    }
    const hasResumed = current.lifecycle === "active" && previous.lifecycle !== "active";
    const hasNetworkChanged = !previous.isOnLocalNetwork || current.ipAddress !== previous.ipAddress;
    const hasJoinedNetwork =
      current.isOnLocalNetwork && hasNetworkChanged && current.lifecycle !== "background";
    if ((hasResumed || hasJoinedNetwork) && !isFinalFailure(failure)) retry();
  }

  const unsubscribe = deviceStatus.subscribe(handleDeviceStatus);

  return {
    store,
    getClient: () => client,
    connect(nextTarget) {
      target = nextTarget;
      hasConnected = false;
      retry();
    },
    retry,
    dispose() {
      unsubscribe();
      disconnect();
      target = null;
      store.setState(INITIAL_CONNECTION_STATE);
    },
  };
}
