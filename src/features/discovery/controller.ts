import { createStore, type StoreApi } from "zustand";
import type { CoreServices } from "../../app/services";
import { DEFAULT_OBS_PORT } from "../../protocols/obs/constants";
import { probeObs, type ObsHost, type Probe } from "./probe";
import { listSubnetHosts } from "./subnet";

/** Android's HTTP client runs 64 calls at a time and queues the rest, where a probe would time out unsent. */
const MAX_CONCURRENT_PROBES = 48;

export interface DiscoveryState {
  status: "scanning" | "finished" | "cancelled" | "permissionDenied" | "noNetwork";
  probedCount: number;
  totalCount: number;
  /** In the order in which they answered, so that no row moves under a finger. */
  obsHosts: ObsHost[];
}

export interface Discovery {
  store: StoreApi<DiscoveryState>;
  /** Replaces a running scan. The background or a change of address cancels the scan. */
  scan(): Promise<void>;
  /** Keeps the hosts found so far. */
  cancel(): void;
}

const INITIAL_STATE: DiscoveryState = { status: "scanning", probedCount: 0, totalCount: 0, obsHosts: [] };

export function createDiscovery({
  platform,
  deviceStatus,
}: Pick<CoreServices, "platform" | "deviceStatus">): Discovery {
  const store = createStore(() => INITIAL_STATE);
  const probes = new Set<Probe>();
  let abortController: AbortController | undefined;

  function cancel(): void {
    abortController?.abort();
    probes.forEach((probe) => probe.cancel());
    if (store.getState().status === "scanning") store.setState({ status: "cancelled" });
  }

  async function drainQueue(queue: string[], signal: AbortSignal): Promise<void> {
    for (let host = queue.shift(); host !== undefined; host = queue.shift()) {
      const probe = probeObs(platform.sockets, { host, port: DEFAULT_OBS_PORT });
      probes.add(probe);
      const obsHost = await probe.result;
      probes.delete(probe);
      if (signal.aborted) return;
      store.setState(({ probedCount, obsHosts }) => ({
        probedCount: probedCount + 1,
        obsHosts: obsHost ? [...obsHosts, obsHost] : obsHosts,
      }));
    }
  }

  async function scan(): Promise<void> {
    cancel();
    abortController = new AbortController();
    const { signal } = abortController;
    store.setState(INITIAL_STATE);

    const isGranted = await platform.localNetworkPermission.request();
    if (signal.aborted) return;
    if (!isGranted) return store.setState({ status: "permissionDenied" });

    const { ipAddress } = deviceStatus.getState();
    const queue = listSubnetHosts(ipAddress);
    if (queue.length === 0) return store.setState({ status: "noNetwork" });
    store.setState({ totalCount: queue.length });

    const unsubscribe = deviceStatus.subscribe((status) => {
      if (status.lifecycle === "background" || status.ipAddress !== ipAddress) cancel();
    });
    await Promise.all(Array.from({ length: MAX_CONCURRENT_PROBES }, () => drainQueue(queue, signal)));
    unsubscribe();
    if (!signal.aborted) store.setState({ status: "finished" });
  }

  return { store, scan, cancel };
}
