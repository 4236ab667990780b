import { PjlinkError, type PjlinkFailure } from "../../protocols/pjlink/errors";
import type { PowerState } from "../../protocols/pjlink/messages";

export interface ProjectorStatus {
  power: PowerState | "unknown";
  /** Null unless the projector is on and reports it. */
  isMuted: boolean | null;
  /** Why `power` is unknown; null otherwise. */
  failure: PjlinkFailure | null;
}

/** The values that were requested and not yet read back. */
export interface PendingCommands {
  isOn: boolean | null;
  isMuted: boolean | null;
}

export const NO_PENDING_COMMANDS: PendingCommands = { isOn: null, isMuted: null };

export type ProjectorFailure = PjlinkFailure | "warming" | "cooling" | "off" | "notFound";

export class ProjectorError extends Error {
  constructor(readonly reason: ProjectorFailure) {
    super(`The projector operation failed with reason "${reason}"`);
  }
}

export function getFailureReason(error: unknown): ProjectorFailure {
  return error instanceof ProjectorError || error instanceof PjlinkError ? error.reason : "disconnected";
}

/** A projector that is only busy keeps the status that it had. */
export function createFailedStatus(error: unknown, previous: ProjectorStatus | undefined): ProjectorStatus {
  const failure = error instanceof PjlinkError ? error.reason : "disconnected";
  if (failure === "unavailable" && previous?.failure === null) return previous;
  return { power: "unknown", isMuted: null, failure };
}

export function isUnreachable({ failure }: ProjectorStatus): boolean {
  return failure === "disconnected" || failure === "timeout";
}

/** False when the last read could not connect or authenticate, so that a command would fail too. */
export function isControllable(status: ProjectorStatus): boolean {
  return !isUnreachable(status) && status.failure !== "authentication";
}

export function isTransitioning(power: ProjectorStatus["power"]): power is "warming" | "cooling" {
  return power === "warming" || power === "cooling";
}

/** The power state that the projector is in or moving to. */
export function getTargetPower({ power }: ProjectorStatus): boolean | null {
  return power === "unknown" ? null : power === "on" || power === "warming";
}

/**
 * Android runs TCP connects on two threads, which absent hosts occupy until they time out. Projectors that answered
 * last time therefore go first, and the others rotate with `pollIndex`, so that none is queued last for ever.
 */
export function orderForPolling<Device extends { hasAnswered(): boolean }>(
  devices: readonly Device[],
  pollIndex: number,
): Device[] {
  const answered = devices.filter((device) => device.hasAnswered());
  const others = devices.filter((device) => !device.hasAnswered());
  const offset = pollIndex % Math.max(others.length, 1);
  return [...answered, ...others.slice(offset), ...others.slice(0, offset)];
}
