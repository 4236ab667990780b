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

const BYTES_PER_MS = 1500;

export interface RecordOutput {
  handlers: Record<string, RequestHandler>;
  clock: OutputClock;
  /** The frames of the current or last recording. They keep counting during a pause. */
  getEncodedFrameCount(): number;
  /** False is OBS's recording quality "Same as stream", with which a pause succeeds and does nothing. */
  setPausable(isPausable: boolean): void;
}

export function createRecordOutput(context: ModuleContext): RecordOutput {
  const clock = createOutputClock();
  const encoderClock = createOutputClock();
  let phase: "idle" | "live" | "paused" = "idle";
  let canPause = true;

  function enterPhase(nextPhase: typeof phase, state: string): void {
    if (phase === "idle") [clock, encoderClock].forEach(({ setDurationMs }) => setDurationMs(0));
    phase = nextPhase;
    clock.setRunning(phase === "live");
    encoderClock.setRunning(phase !== "idle");
    emitOutputState(context, "RecordStateChanged", state);
  }

  return {
    clock,
    getEncodedFrameCount: () => countFrames(Math.max(clock.getDurationMs(), encoderClock.getDurationMs())),
    setPausable: (isPausable) => void (canPause = isPausable),
    handlers: {
      GetRecordStatus() {
        const durationMs = phase === "idle" ? 0 : clock.getDurationMs();
        return {
          ...describeDuration(durationMs),
          outputActive: phase !== "idle",
          outputPaused: phase === "paused",
          outputBytes: durationMs * BYTES_PER_MS,
        };
      },
      StartRecord() {
        if (phase !== "idle") throw new RequestFailure(OUTPUT_RUNNING);
        emitOutputState(context, "RecordStateChanged", "STARTING");
        context.schedule(() => enterPhase("live", "STARTED"), TRANSITION_DELAY_MS);
      },
      StopRecord() {
        if (phase === "idle") throw new RequestFailure(OUTPUT_NOT_RUNNING);
        emitOutputState(context, "RecordStateChanged", "STOPPING");
        context.schedule(() => enterPhase("idle", "STOPPED"), TRANSITION_DELAY_MS);
      },
      PauseRecord() {
        if (phase === "live" && canPause) enterPhase("paused", "PAUSED");
      },
      ResumeRecord() {
        if (phase === "paused") enterPhase("live", "RESUMED");
      },
    },
  };
}
