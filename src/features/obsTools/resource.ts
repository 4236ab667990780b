import { createStore, type StoreApi } from "zustand";
import type { Unsubscribe } from "../../platform/types";
import { ObsUnavailableError } from "../../protocols/obs/errors";
import type { EventType } from "../../protocols/obs/types";
import { delay, startPolling } from "../../shared/async";
import { createDemand } from "../../shared/demand";
import { createKeyedPool } from "../../shared/keyedPool";
import { createLatestValueQueue, type LatestValueQueue } from "../../shared/latestValueQueue";
import { createRefresher } from "../../shared/refresher";
import type { ObsConnection } from "../connection/obsConnection";
import { ChangeIgnoredError } from "./errors";

const DEFAULT_APPLY_TIMEOUT_MS = 2000;
const APPLY_CHECK_INTERVAL_MS = 250;

export interface ResourceState<Snapshot> {
  /** The latest read with the pending changes applied. Null until the first read. */
  snapshot: Snapshot | null;
  /** "stale" while the resource is not watched or OBS is not ready, and until the next read. */
  status: "stale" | "current" | "failed";
}

/** A part of OBS's state that is read only while it is watched. */
export interface Resource<Snapshot> {
  store: StoreApi<ResourceState<Snapshot>>;
  watch(): Unsubscribe;
}

export interface Change<Snapshot> {
  /** Changes with the same id are sent one at a time, and a newer one replaces one that is still waiting. */
  controlId: string;
  send(): Promise<unknown>;
  /** Returns what to show until OBS has applied the change. */
  predict(snapshot: Snapshot): Snapshot;
  isApplied(snapshot: Snapshot): boolean;
  timeoutMs?: number;
}

interface WritableResource<Snapshot> extends Resource<Snapshot> {
  /** Shows the change synchronously. Reverts it and rejects when OBS refuses or ignores it. */
  submitChange(change: Change<Snapshot>): Promise<void>;
}

interface ResourceOptions<Snapshot> {
  read(): Promise<Snapshot>;
  /** Each of these events prompts a read. */
  eventTypes: readonly EventType[];
  pollIntervalMs?: number;
}

export function createResource<Snapshot>(
  obs: ObsConnection,
  { read, eventTypes, pollIntervalMs }: ResourceOptions<Snapshot>,
): WritableResource<Snapshot> {
  const store = createStore<ResourceState<Snapshot>>(() => ({ snapshot: null, status: "stale" }));
  const pendingChanges = new Map<string, Change<Snapshot>>();
  const runOnQueue = createKeyedPool<LatestValueQueue<Change<Snapshot>>>();
  let confirmed: Snapshot | null = null;
  let isActive = false;

  function predictSnapshot(): Snapshot | null {
    if (confirmed === null) return null;
    return [...pendingChanges.values()].reduce<Snapshot>(
      (snapshot, change) => change.predict(snapshot),
      confirmed,
    );
  }

  const readLatest = createRefresher(
    () => (isActive ? read() : Promise.reject(new ObsUnavailableError("not connected"))),
    (snapshot) => {
      // A reply that arrives during a scene collection switch holds partial lists.
      if (!isActive) return;
      confirmed = snapshot;
      store.setState({ snapshot: predictSnapshot(), status: "current" });
    },
  );

  async function refresh(): Promise<void> {
    try {
      await readLatest();
    } catch (error) {
      if (isActive) store.setState({ status: "failed" });
      throw error;
    }
  }

  function activate(): Unsubscribe {
    isActive = true;
    // Restarting the load, unlike a single read, retries after a failure.
    const startLoad = (): Unsubscribe =>
      pollIntervalMs ? startPolling(refresh, pollIntervalMs) : obs.loadWhenReady(refresh);
    let stopLoad = startLoad();
    const subscriptions = eventTypes.map((eventType) =>
      obs.onEvent(eventType, () => {
        stopLoad();
        stopLoad = startLoad();
      }),
    );
    return () => {
      isActive = false;
      stopLoad();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      store.setState({ status: "stale" });
    };
  }

  // OBS responds to many requests before its UI thread has applied them.
  async function sendAndVerify(change: Change<Snapshot>): Promise<void> {
    const { controlId, timeoutMs = DEFAULT_APPLY_TIMEOUT_MS } = change;
    await change.send();
    for (let elapsedMs = 0; elapsedMs < timeoutMs; elapsedMs += APPLY_CHECK_INTERVAL_MS) {
      try {
        await readLatest();
      } catch {
        // The write has succeeded; a failed read must not report it as failed.
        return;
      }
      if (confirmed !== null && change.isApplied(confirmed)) return;
      await delay(APPLY_CHECK_INTERVAL_MS);
    }
    throw new ChangeIgnoredError(controlId, timeoutMs);
  }

  return {
    store,
    watch: createDemand(() => obs.runWhileReady(activate)),
    async submitChange(change) {
      const { controlId } = change;
      pendingChanges.set(controlId, change);
      store.setState({ snapshot: predictSnapshot() });
      try {
        await runOnQueue(
          controlId,
          () => createLatestValueQueue(sendAndVerify),
          (queue) => queue.push(change),
        );
      } finally {
        if (pendingChanges.get(controlId) === change) pendingChanges.delete(controlId);
        store.setState({ snapshot: predictSnapshot() });
      }
    },
  };
}
