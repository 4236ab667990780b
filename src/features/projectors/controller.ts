import { createStore, type StoreApi } from "zustand";
import type { SessionScope } from "../../app/venueSession";
import type { Unsubscribe } from "../../platform/types";
import type { PjlinkHealth } from "../../protocols/pjlink/client";
import type { PjlinkTarget } from "../../protocols/pjlink/commandChannel";
import { ignoreFailure, startPolling } from "../../shared/async";
import { createDemand } from "../../shared/demand";
import { createProjectorDevice, POLL_INTERVAL_MS, type ProjectorDevice } from "./device";
import { getDeviceKey, getListKey } from "./queries";
import {
  getFailureReason,
  isControllable,
  NO_PENDING_COMMANDS,
  orderForPolling,
  ProjectorError,
  type PendingCommands,
  type ProjectorStatus,
} from "./state";
import { listProjectorsWithPasswords } from "./storage";
import type { ProjectorWithPassword } from "./types";

export type ProjectorReport = ProjectorStatus & PjlinkHealth;

/** Every method works without `watch`, and rejects with `ProjectorError`. */
export interface ProjectorController {
  /** By projector id. */
  pendingStore: StoreApi<Record<string, PendingCommands>>;
  /** Polls every projector, at once and then every 10 s while the app is in the foreground. */
  watch(): Unsubscribe;
  /** Refused without being sent while the projector is warming or cooling. Resolves after the read-back. */
  setPower(projectorId: string, isOn: boolean): Promise<void>;
  /** Refused and resolved like `setPower`. */
  setMute(projectorId: string, isMuted: boolean): Promise<void>;
  /** Reads the projector now, also after a rejected password. One that fails resolves with `failure` set. */
  readStatus(projectorId: string): Promise<ProjectorReport>;
  /** Await this after any write to the venue's projectors. */
  reloadProjectors(): Promise<void>;
}

const EMPTY_HEALTH: PjlinkHealth = { lampHours: [], faults: [] };

function isSameTarget(first: PjlinkTarget, second: PjlinkTarget): boolean {
  return first.host === second.host && first.port === second.port && first.password === second.password;
}

export function createProjectorController(scope: SessionScope): ProjectorController {
  const { profileId } = scope;
  const { database, queryClient, deviceStatus } = scope.services;
  const pendingStore = createStore<Record<string, PendingCommands>>(() => ({}));
  const devices = new Map<string, ProjectorDevice>();
  let loading: Promise<void> | null = null;
  let stopPolling: Unsubscribe | null = null;
  let isWatched = false;
  let isDisposed = false;
  let pollIndex = 0;

  function createDevice(projector: ProjectorWithPassword): ProjectorDevice {
    return createProjectorDevice(scope, projector, (pending) =>
      pendingStore.setState((state) => ({
        [projector.id]: { ...NO_PENDING_COMMANDS, ...state[projector.id], ...pending },
      })),
    );
  }

  /** A device whose address and password are unchanged keeps its status and its connection. */
  function replaceDevices(projectors: ProjectorWithPassword[]): void {
    for (const [id, device] of devices) {
      if (projectors.some((projector) => projector.id === id && isSameTarget(projector, device.target)))
        continue;
      device.dispose();
      devices.delete(id);
    }
    for (const projector of projectors) {
      if (!devices.has(projector.id)) devices.set(projector.id, createDevice(projector));
    }
  }

  function loadDevices(): Promise<void> {
    loading ??= listProjectorsWithPasswords(database, profileId).then(
      (projectors) => replaceDevices(isDisposed ? [] : projectors),
      (error: unknown) => {
        loading = null;
        throw error;
      },
    );
    return loading;
  }

  async function runOnDevice<Result>(
    projectorId: string,
    operation: (device: ProjectorDevice) => Promise<Result>,
  ): Promise<Result> {
    try {
      await loadDevices();
      const device = devices.get(projectorId);
      if (!device) throw new ProjectorError("notFound");
      return await operation(device);
    } catch (error) {
      throw new ProjectorError(getFailureReason(error));
    }
  }

  // The polls are not awaited, so that a projector that times out cannot hold up the next turn of the others.
  async function pollDevices(): Promise<void> {
    await loadDevices();
    if (!stopPolling) return;
    for (const device of orderForPolling([...devices.values()], pollIndex++)) ignoreFailure(device.poll());
  }

  function updatePolling(): void {
    const shouldPoll = isWatched && !isDisposed && deviceStatus.getState().lifecycle !== "background";
    if (shouldPoll && !stopPolling) {
      devices.forEach((device) => device.beginVisit());
      stopPolling = startPolling(pollDevices, POLL_INTERVAL_MS);
    } else if (!shouldPoll) {
      stopPolling?.();
      stopPolling = null;
    }
  }

  function setWatched(value: boolean): void {
    isWatched = value;
    updatePolling();
  }

  scope.onDispose(deviceStatus.subscribe(updatePolling));
  scope.onDispose(() => {
    isDisposed = true;
    updatePolling();
    replaceDevices([]);
    queryClient.removeQueries({ queryKey: getDeviceKey(profileId) });
  });

  return {
    pendingStore,
    watch: createDemand(() => {
      setWatched(true);
      return () => setWatched(false);
    }),
    setPower: (projectorId, isOn) => runOnDevice(projectorId, (device) => device.setPower(isOn)),
    setMute: (projectorId, isMuted) => runOnDevice(projectorId, (device) => device.setMute(isMuted)),
    readStatus: (projectorId) =>
      runOnDevice(projectorId, async (device) => {
        const status = await device.readStatus();
        const health = isControllable(status) ? await device.readHealth().catch(() => null) : null;
        return { ...status, ...(health ?? EMPTY_HEALTH) };
      }),
    async reloadProjectors() {
      loading = null;
      // The write has succeeded, so a failed read must not reject; the next poll or command repeats it.
      ignoreFailure(pollDevices());
      await queryClient.invalidateQueries({ queryKey: getListKey(profileId) });
    },
  };
}
