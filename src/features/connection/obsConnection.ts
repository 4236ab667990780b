import mitt from "mitt";
import type { Unsubscribe } from "../../platform/types";
import type { ObsClient, ObsPlatform } from "../../protocols/obs/client";
import { ObsUnavailableError } from "../../protocols/obs/errors";
import type { EventData, EventType, ObsRequester, RequestArguments } from "../../protocols/obs/types";
import { createDemand } from "../../shared/demand";
import type { DeviceStatusStore } from "../../shared/deviceStatus";
import { createReconnectingClient, type ReconnectingClient } from "./reconnectingClient";
import { selectIsReady } from "./state";

export const LOAD_RETRY_DELAY_MS = 1000;

/** What a feature uses to talk to OBS. It outlives sockets; requests are never queued across them. */
export interface ObsConnection
  extends ObsRequester, Pick<ObsClient, "switchCollection">, Omit<ReconnectingClient, "getClient"> {
  /** A listener that throws, for example on a malformed event, causes a reconnect. */
  onEvent<Type extends EventType>(eventType: Type, listener: (data: EventData<Type>) => void): Unsubscribe;
  /**
   * Runs `start` each time OBS becomes ready with the app in the foreground: after Identify, after a scene
   * collection switch and after a resume. Its cleanup runs when that ends.
   */
  runWhileReady(start: () => Unsubscribe): Unsubscribe;
  /** Runs `load` at the same moments as `runWhileReady`, and again each second until it succeeds. */
  loadWhenReady(load: () => Promise<unknown>): Unsubscribe;
  /** OBS sends `InputVolumeMeters` while at least one caller is subscribed. */
  subscribeToMeters(): Unsubscribe;
}

export function createObsConnection(platform: ObsPlatform, deviceStatus: DeviceStatusStore): ObsConnection {
  const events = mitt<Record<string, unknown>>();
  const activityStops = new Set<Unsubscribe>();
  const { getClient, store, connect, retry, dispose } = createReconnectingClient(
    platform,
    deviceStatus,
    events.emit,
  );

  function requireClient(): ObsClient {
    const client = getClient();
    if (!client) throw new ObsUnavailableError("not connected");
    return client;
  }

  function runWhileReady(start: () => Unsubscribe): Unsubscribe {
    let stop: Unsubscribe | null = null;
    function update(): void {
      if (selectIsReady(store.getState()) && deviceStatus.getState().lifecycle !== "background") {
        stop ??= start();
      } else {
        stop?.();
        stop = null;
      }
    }
    const subscriptions = [store.subscribe(update), deviceStatus.subscribe(update)];
    function stopActivity(): void {
      activityStops.delete(stopActivity);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      stop?.();
      stop = null;
    }
    activityStops.add(stopActivity);
    update();
    return stopActivity;
  }

  function loadWhenReady(load: () => Promise<unknown>): Unsubscribe {
    return runWhileReady(() => {
      let isCancelled = false;
      let retryTimer: ReturnType<typeof setTimeout> | undefined;
      function attemptLoad(): void {
        load().catch(() => {
          if (!isCancelled) retryTimer = setTimeout(attemptLoad, LOAD_RETRY_DELAY_MS);
        });
      }
      attemptLoad();
      return () => {
        isCancelled = true;
        clearTimeout(retryTimer);
      };
    });
  }

  return {
    store,
    connect,
    retry,
    request: async <const Arguments extends RequestArguments>(...request: Arguments) =>
      requireClient().request<Arguments>(...request),
    requestBatch: async (requests) => requireClient().requestBatch(requests),
    switchCollection: async (sceneCollectionName) => requireClient().switchCollection(sceneCollectionName),
    onEvent(eventType, listener) {
      const handler = listener as (data: unknown) => void;
      events.on(eventType, handler);
      return () => events.off(eventType, handler);
    },
    runWhileReady,
    loadWhenReady,
    subscribeToMeters: createDemand(() =>
      runWhileReady(() => {
        getClient()?.setMetersSubscribed(true);
        return () => getClient()?.setMetersSubscribed(false);
      }),
    ),
    dispose() {
      dispose();
      activityStops.forEach((stopActivity) => stopActivity());
      events.all.clear();
    },
  };
}
