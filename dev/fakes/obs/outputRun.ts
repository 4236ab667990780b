import type { Fields, ModuleContext } from "./module";

export const FRAMES_PER_SECOND = 30;
export const OUTPUT_RUNNING = 500;
export const OUTPUT_NOT_RUNNING = 501;
export const TRANSITION_DELAY_MS = 200;

/** The clock of one output, which stands still while the output is paused or reconnecting. */
export interface OutputClock {
  getDurationMs(): number;
  setDurationMs(durationMs: number): void;
  setRunning(isRunning: boolean): void;
}

export function createOutputClock(): OutputClock {
  let baseDurationMs = 0;
  let resumedAtMs: number | null = null;
  const getDurationMs = (): number => baseDurationMs + (resumedAtMs === null ? 0 : Date.now() - resumedAtMs);
  return {
    getDurationMs,
    setDurationMs(durationMs) {
      baseDurationMs += durationMs - getDurationMs();
    },
    setRunning(isRunning) {
      baseDurationMs = getDurationMs();
      resumedAtMs = isRunning ? Date.now() : null;
    },
  };
}

export function countFrames(durationMs: number): number {
  return Math.floor((durationMs * FRAMES_PER_SECOND) / 1000);
}

export function describeDuration(outputDuration: number): Fields {
  return { outputDuration, outputTimecode: new Date(outputDuration).toISOString().slice(11, 23) };
}

/** Like OBS, the event says `outputActive: false` for PAUSED and RECONNECTING. */
export function emitOutputState(context: ModuleContext, eventType: string, state: string): void {
  context.emit(eventType, {
    outputActive: ["STARTED", "RESUMED", "RECONNECTED"].includes(state),
    outputState: `OBS_WEBSOCKET_OUTPUT_${state}`,
  });
}
