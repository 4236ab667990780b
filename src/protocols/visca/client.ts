import { Mutex } from "async-mutex";
import { delay } from "../../shared/async";
import { createChannel } from "./channel";
import {
  encodeAbsoluteMove,
  encodeFocusMode,
  encodePreset,
  encodeZoomDirect,
  HOME,
  INQUIRIES,
} from "./commands";
import { ERROR_CODES, ViscaRefusedError, ViscaTimeoutError } from "./errors";
import { createMotion, type Motion } from "./motion";
import { decodeFocusMode, decodePosition } from "./replies";
import type { Axis, FocusMode, LinkFactory, MessageBody, Position, ViscaTarget } from "./types";

/** An SRG-120DH silently drops requests that follow a reply too closely. */
const REPLY_GAP_MS = 15;

/** Each promise settles at the camera's first reply, and rejects with a `ViscaError`. */
export interface ViscaClient extends Pick<Motion, "drive" | "stop" | "stopAll" | "forceStop" | "flushStops"> {
  open(): void;
  recallPreset(presetNumber: number): Promise<void>;
  storePreset(presetNumber: number): Promise<void>;
  moveHome(): Promise<void>;
  moveToPosition(position: Position, speed: number): Promise<void>;
  readPosition(): Promise<Position>;
  readFocusMode(): Promise<FocusMode>;
  setFocusMode(mode: FocusMode): Promise<void>;
  /** Sends the power inquiry, which changes nothing. Any reply counts, an error included. */
  ping(): Promise<void>;
  /** Stops every moving axis, and releases the socket once those stops have ended. */
  close(): void;
}

export function createViscaClient(
  target: ViscaTarget,
  createLink: LinkFactory,
  onMotionFailure: Parameters<typeof createMotion>[1] = () => {},
): ViscaClient {
  const channel = createChannel(target, createLink);
  const motion = createMotion(channel, onMotionFailure);
  // Raw replies name no request, so one request at a time awaits its reply. Drives and stops bypass this.
  const requestLock = new Mutex(new ViscaTimeoutError());
  let lastReplyAt = 0;
  let isClosed = false;

  async function exchangeMessage(body: MessageBody, movedAxes: readonly Axis[]): Promise<number[]> {
    if (Date.now() - lastReplyAt < REPLY_GAP_MS) await delay(REPLY_GAP_MS);
    if (isClosed) throw new ViscaTimeoutError();
    const unstoppedAxes = motion.cancelStops(movedAxes);
    try {
      return await channel.send(body).reply;
    } catch (error) {
      if (!isClosed) unstoppedAxes.forEach(motion.forceStop);
      // Requests behind a timeout fail with it, so that no tap moves the camera seconds later.
      if (error instanceof ViscaTimeoutError) requestLock.cancel();
      throw error;
    } finally {
      lastReplyAt = Date.now();
    }
  }

  function sendRequest(body: MessageBody, movedAxes: readonly Axis[] = []): Promise<number[]> {
    return requestLock.runExclusive(() => exchangeMessage(body, movedAxes));
  }

  async function sendCommand(body: MessageBody, movedAxes?: readonly Axis[]): Promise<void> {
    await sendRequest(body, movedAxes);
  }

  async function moveToPosition(position: Position, speed: number): Promise<void> {
    // The 4+4 encoding has two dialects, which differ in the tilt speed byte and cannot be detected.
    const hasTiltSpeed = position.encoding === "4+4";
    try {
      await sendCommand(encodeAbsoluteMove(position, speed, hasTiltSpeed), ["panTilt"]);
    } catch (error) {
      const isSyntaxError = error instanceof ViscaRefusedError && error.code === ERROR_CODES.syntax;
      if (!hasTiltSpeed || !isSyntaxError) throw error;
      await sendCommand(encodeAbsoluteMove(position, speed, false), ["panTilt"]);
    }
    await sendCommand(encodeZoomDirect(position.zoom), ["zoom"]);
  }

  return {
    drive: motion.drive,
    stop: motion.stop,
    stopAll: motion.stopAll,
    forceStop: motion.forceStop,
    flushStops: motion.flushStops,
    open: channel.open,
    recallPreset: (presetNumber) => sendCommand(encodePreset("recall", presetNumber), ["panTilt", "zoom"]),
    storePreset: (presetNumber) => sendCommand(encodePreset("store", presetNumber)),
    moveHome: () => sendCommand(HOME, ["panTilt"]),
    moveToPosition,
    readPosition: async () =>
      decodePosition(await sendRequest(INQUIRIES.panTilt), await sendRequest(INQUIRIES.zoom)),
    readFocusMode: async () => decodeFocusMode(await sendRequest(INQUIRIES.focusMode)),
    setFocusMode: (mode) => sendCommand(encodeFocusMode(mode)),
    ping: () =>
      sendCommand(INQUIRIES.power).catch((error: unknown) => {
        if (!(error instanceof ViscaRefusedError)) throw error;
      }),
    close() {
      isClosed = true;
      motion.stopAll();
      const pendingStops = motion.getPendingStops();
      if (pendingStops.length === 0) channel.close();
      else void Promise.all(pendingStops).then(channel.close);
    },
  };
}
