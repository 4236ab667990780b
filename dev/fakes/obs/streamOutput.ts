import { RequestFailure, type ModuleContext, type RequestHandler } from "./module";
import {
  countFrames,
  createOutputClock,
  describeDuration,
  emitOutputState,
  OUTPUT_NOT_RUNNING,
  OUTPUT_RUNNING,
  TRANSITION_DELAY_MS,
  type OutputClock,
} from "./outputRun";

const BYTES_PER_MS = 725;
const RETRY_DELAY_MS = 500;

export interface StreamOutput {
  handlers: Record<string, RequestHandler>;
  clock: OutputClock;
  /** Without its server a start fails, and a live stream retries `maxRetryCount` times and then stops. */
  setServerReachable(isReachable: boolean, maxRetryCount?: number): void;
  dropFrames(frameCount: number): void;
  /** Reports these counts until the next start. */
  fixFrameCounts(skippedFrames: number, totalFrames: number): void;
}

export function createStreamOutput(context: ModuleContext): StreamOutput {
  const clock = createOutputClock();
  const emitState = (state: string): void => emitOutputState(context, "StreamStateChanged", state);
  let phase: "idle" | "live" | "reconnecting" = "idle";
  let isStopping = false;
  let isServerReachable = true;
  let skippedFrames = 0;
  let fixedTotalFrames: number | null = null;
  let cancelTransition = (): void => {};

  function scheduleTransition(transition: () => void, delayMs: number): void {
    cancelTransition();
    cancelTransition = context.schedule(transition, delayMs);
  }

  /** The timer and the counters restart on a reconnection too. */
  function beginRun(state: "STARTED" | "RECONNECTED"): void {
    phase = "live";
    skippedFrames = 0;
    fixedTotalFrames = null;
    clock.setDurationMs(0);
    clock.setRunning(true);
    emitState(state);
  }

  function endRun(): void {
    cancelTransition();
    phase = "idle";
    isStopping = false;
    clock.setRunning(false);
    emitState("STOPPED");
  }

  function retryConnection(remainingCount: number): void {
    if (isServerReachable) return beginRun("RECONNECTED");
    if (remainingCount === 0) return endRun();
    phase = "reconnecting";
    clock.setRunning(false);
    emitState("RECONNECTING");
    scheduleTransition(() => retryConnection(remainingCount - 1), RETRY_DELAY_MS);
  }

  return {
    clock,
    setServerReachable(isReachable, maxRetryCount = Infinity) {
      isServerReachable = isReachable;
      if (!isReachable && phase !== "idle" && !isStopping) retryConnection(maxRetryCount);
    },
    dropFrames: (frameCount) => void (skippedFrames += frameCount),
    fixFrameCounts(skippedCount, totalCount) {
      skippedFrames = skippedCount;
      fixedTotalFrames = totalCount;
    },
    handlers: {
      GetStreamStatus() {
        const durationMs = phase === "idle" ? 0 : clock.getDurationMs();
        return {
          ...describeDuration(durationMs),
          outputActive: phase !== "idle",
          outputReconnecting: phase === "reconnecting",
          outputCongestion: 0,
          outputBytes: durationMs * BYTES_PER_MS,
          outputSkippedFrames: skippedFrames,
          // The total keeps its last value after a stop.
          outputTotalFrames: fixedTotalFrames ?? countFrames(clock.getDurationMs()),
        };
      },
      // This succeeds even when the server is unreachable.
      StartStream() {
        if (phase !== "idle") throw new RequestFailure(OUTPUT_RUNNING);
        emitState("STARTING");
        scheduleTransition(() => (isServerReachable ? beginRun("STARTED") : endRun()), TRANSITION_DELAY_MS);
      },
      StopStream() {
        if (phase === "idle") throw new RequestFailure(OUTPUT_NOT_RUNNING);
        isStopping = true;
        emitState("STOPPING");
        scheduleTransition(endRun, TRANSITION_DELAY_MS);
      },
    },
  };
}
