import type { SessionScope } from "../../app/venueSession";
import { createPjlinkClient, type PjlinkHealth } from "../../protocols/pjlink/client";
import type { PjlinkTarget } from "../../protocols/pjlink/commandChannel";
import { hasPjlinkReason } from "../../protocols/pjlink/errors";
import { delay, ignoreFailure } from "../../shared/async";
import { createOptimisticControl } from "../../shared/optimisticControl";
import { getDeviceKey, getHealthQuery, getStatusQuery } from "./queries";
import {
  createFailedStatus,
  getTargetPower,
  isControllable,
  isTransitioning,
  isUnreachable,
  ProjectorError,
  type PendingCommands,
  type ProjectorStatus,
} from "./state";

export const POLL_INTERVAL_MS = 10_000;
/** An older status is neither shown nor trusted to allow a command. */
const MAX_STATUS_AGE_MS = 1.5 * POLL_INTERVAL_MS;
const READ_BACK_RETRY_DELAY_MS = 1000;

/** One projector of the open venue. Its status and health are in the query cache. */
export interface ProjectorDevice {
  target: PjlinkTarget;
  hasAnswered(): boolean;
  readStatus(): Promise<ProjectorStatus>;
  readHealth(): Promise<PjlinkHealth>;
  /** Discards an outdated status, and makes the next successful poll read the health too. */
  beginVisit(): void;
  /** Does nothing after a rejected password, until another read or a command succeeds. */
  poll(): Promise<void>;
  setPower(isOn: boolean): Promise<void>;
  setMute(isMuted: boolean): Promise<void>;
  dispose(): void;
}

export function createProjectorDevice(
  { services, profileId }: Pick<SessionScope, "services" | "profileId">,
  target: PjlinkTarget & { id: string },
  showPending: (pending: Partial<PendingCommands>) => void,
): ProjectorDevice {
  const { queryClient, deviceStatus } = services;
  const lifetime = new AbortController();
  const client = createPjlinkClient(services.platform, target, lifetime.signal);
  const statusQuery = getStatusQuery(profileId, target.id);
  const { queryKey } = statusQuery;
  let hasAnswered = false;
  let isHealthDue = true;

  function getCachedStatus(): ProjectorStatus | undefined {
    return queryClient.getQueryData(queryKey);
  }

  function isPollingPaused(): boolean {
    return getCachedStatus()?.failure === "authentication";
  }

  function requireActive(): void {
    if (lifetime.signal.aborted || deviceStatus.getState().lifecycle === "background") {
      throw new ProjectorError("disconnected");
    }
  }

  async function requestStatus(): Promise<ProjectorStatus> {
    const status = await client.readStatus().then(
      (reported) => ({ ...reported, failure: null }),
      (error: unknown) => createFailedStatus(error, getCachedStatus()),
    );
    hasAnswered = !isUnreachable(status);
    return status;
  }

  /** Joins a read that is in flight, and uses a cached status younger than `staleTime`. */
  async function readStatus(staleTime = 0): Promise<ProjectorStatus> {
    requireActive();
    return queryClient.query({ ...statusQuery, queryFn: requestStatus, staleTime });
  }

  async function readHealth(): Promise<PjlinkHealth> {
    requireActive();
    const health = await queryClient.query({
      ...getHealthQuery(profileId, target.id),
      queryFn: client.readHealth,
    });
    isHealthDue = false;
    return health;
  }

  function refuseTransition({ power }: ProjectorStatus): void {
    if (isTransitioning(power)) throw new ProjectorError(power);
  }

  /** `isApplied` tells whether a status already shows what `send` asks for. */
  async function sendCommand(
    send: () => Promise<void>,
    isApplied: (status: ProjectorStatus) => boolean,
  ): Promise<void> {
    const hasFailed = Boolean(getCachedStatus()?.failure);
    // Commands that are issued together to working projectors connect first; see orderForPolling.
    if (hasFailed) await delay(0, lifetime.signal);
    const status = await readStatus(hasFailed ? 0 : MAX_STATUS_AGE_MS);
    if (status.failure && !isControllable(status)) throw new ProjectorError(status.failure);
    refuseTransition(status);
    requireActive();
    try {
      await send();
      await queryClient.invalidateQueries({ queryKey, refetchType: "none" });
    } catch (error) {
      await handleCommandError(error, isApplied);
    }
  }

  async function handleCommandError(
    error: unknown,
    isApplied: (status: ProjectorStatus) => boolean,
  ): Promise<void> {
    requireActive();
    if (hasPjlinkReason(error, "timeout", "disconnected", "authentication")) {
      queryClient.setQueryData(queryKey, createFailedStatus(error, getCachedStatus()));
      throw error;
    }
    // ERR3 names no cause, but the power state does.
    const status = await readStatus();
    if (!hasPjlinkReason(error, "unavailable")) throw error;
    if (isApplied(status)) return;
    refuseTransition(status);
    throw status.power === "off" ? new ProjectorError("off") : error;
  }

  function createControl(
    name: keyof PendingCommands,
    send: (value: boolean) => Promise<void>,
    selectValue: (status: ProjectorStatus) => boolean | null,
  ): (value: boolean) => Promise<void> {
    return createOptimisticControl<boolean>({
      showPending: (value) => showPending({ [name]: value }),
      send: (value) =>
        sendCommand(
          () => send(value),
          (status) => selectValue(status) === value,
        ),
      async readBack(expectedValue) {
        const status = await readStatus();
        if (selectValue(status) === expectedValue || !isControllable(status)) return;
        // OK means accepted; the reported state can follow a moment later.
        await delay(READ_BACK_RETRY_DELAY_MS, lifetime.signal);
        await readStatus();
      },
    }).set;
  }

  return {
    target,
    hasAnswered: () => hasAnswered,
    readStatus: () => readStatus(),
    readHealth,
    setPower: createControl("isOn", client.setPower, getTargetPower),
    setMute: createControl("isMuted", client.setMute, (status) => status.isMuted),
    beginVisit() {
      isHealthDue = true;
      const state = queryClient.getQueryState(queryKey);
      const isOutdated =
        state?.fetchStatus === "idle" && Date.now() - state.dataUpdatedAt > MAX_STATUS_AGE_MS;
      if (isOutdated && !isPollingPaused()) ignoreFailure(queryClient.resetQueries({ queryKey }));
    },
    async poll() {
      if (isPollingPaused()) return;
      if (isControllable(await readStatus()) && isHealthDue) await readHealth();
    },
    dispose() {
      lifetime.abort();
      ignoreFailure(queryClient.resetQueries({ queryKey: getDeviceKey(profileId, target.id) }));
    },
  };
}
