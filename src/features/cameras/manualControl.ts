import type { SessionScope } from "../../app/venueSession";
import type { Unsubscribe } from "../../platform/types";
import type { Axis } from "../../protocols/visca/types";
import type { ClientPool } from "./clientPool";
import { encodeMovement, type Movement } from "./movement";
import type { Camera } from "./types";

const STEP_DURATION_MS = 300;

/** The joystick, zoom and focus controls. Every function is synchronous; failures are shown as a toast. */
export interface ManualControl {
  /**
   * Lets a screen move this camera, and opens its socket. The returned function stops every moving axis.
   * Movement of any other camera is ignored, so a late gesture event cannot start what nothing would stop.
   */
  attach(cameraId: string): Unsubscribe;
  move(cameraId: string, movement: Movement): void;
  /** Moves briefly and stops, for a screen reader action. */
  step(cameraId: string, movement: Movement): void;
  stop(cameraId: string, axis: Axis): void;
}

interface ManualControlOptions {
  pool: ClientPool;
  findCamera(cameraId: string): Camera | undefined;
  onMove(cameraId: string): void;
}

export function createManualControl(
  { services: { deviceStatus }, onDispose }: SessionScope,
  { pool, findCamera, onMove }: ManualControlOptions,
): ManualControl {
  const stepTimers = new Map<Axis, ReturnType<typeof setTimeout>>();
  let attachment: { cameraId: string } | null = null;

  function findControlledCamera(cameraId = attachment?.cameraId): Camera | undefined {
    const isActive = deviceStatus.getState().lifecycle === "active";
    return isActive && attachment && attachment.cameraId === cameraId ? findCamera(cameraId) : undefined;
  }

  function openAttachedCamera(): void {
    const camera = findControlledCamera();
    if (camera) pool.getClient(camera).open();
  }

  function stopAll(): void {
    stepTimers.forEach(clearTimeout);
    pool.stopAll();
  }

  function move(cameraId: string, movement: Movement): void {
    const camera = findControlledCamera(cameraId);
    if (!camera) return;
    const body = encodeMovement(camera, movement);
    clearTimeout(stepTimers.get(movement.axis));
    pool.getClient(camera).drive(movement.axis, body);
    if (body && movement.axis !== "focus") onMove(cameraId);
  }

  function stop(cameraId: string, axis: Axis): void {
    // Any other camera was stopped when it lost control.
    const camera = findControlledCamera(cameraId);
    if (camera) pool.getClient(camera).stop(axis);
  }

  const unsubscribe = deviceStatus.subscribe((status, previous) => {
    const hasLostNetwork = previous.isOnLocalNetwork && !status.isOnLocalNetwork;
    const hasRegainedNetwork = !previous.isOnLocalNetwork && status.isOnLocalNetwork;
    const hasResumed = previous.lifecycle !== "active" && status.lifecycle === "active";
    if (status.lifecycle !== "active" || hasLostNetwork) stopAll();
    // Timers do not run in the background, so the repeats of a stop cannot wait for theirs.
    if (status.lifecycle === "background") pool.flushStops();
    // iOS invalidates the sockets of a suspended app without reporting it.
    if (status.lifecycle === "background" || hasLostNetwork) pool.closeAll();
    else if (hasResumed || hasRegainedNetwork) {
      pool.resendFailedStops();
      openAttachedCamera();
    }
  });

  onDispose(() => {
    unsubscribe();
    attachment = null;
    stopAll();
    pool.closeAll();
  });

  return {
    attach(cameraId) {
      const ownAttachment = { cameraId };
      stopAll();
      attachment = ownAttachment;
      openAttachedCamera();
      return () => {
        if (attachment !== ownAttachment) return;
        attachment = null;
        stopAll();
      };
    },
    move,
    step(cameraId, movement) {
      if (!findControlledCamera(cameraId)) return;
      move(cameraId, movement);
      stepTimers.set(
        movement.axis,
        setTimeout(() => stop(cameraId, movement.axis), STEP_DURATION_MS),
      );
    },
    stop,
  };
}
