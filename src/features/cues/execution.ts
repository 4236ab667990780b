import type { VenueDevices } from "../../app/venueSession";
import { delay } from "../../shared/async";
import { sendStepCommand } from "./commands";
import { applyRename, type Rename } from "./renames";
import { scheduleSteps } from "./scheduler";
import { applyCancellation, applyStepChange, createRun, type CueRun } from "./state";
import type { Cue, CueStep } from "./types";

interface ExecutionListeners {
  onChange(run: CueRun): void;
  /** Also called after a cancellation, for a command that was in flight. */
  onStepFailure(step: CueStep, error: unknown): void;
}

/** One run of one cue. */
export interface CueExecution {
  /** Never rejects. */
  start(): Promise<void>;
  cancel(): void;
  followRename(rename: Rename): void;
}

export function createCueExecution(
  cue: Cue,
  devices: VenueDevices,
  { onChange, onStepFailure }: ExecutionListeners,
): CueExecution {
  const cancellation = new AbortController();
  const { signal } = cancellation;
  let run = createRun(cue);

  function setRun(nextRun: CueRun): void {
    run = nextRun;
    onChange(run);
  }

  async function runStep(stepIndex: number): Promise<void> {
    const step = run.steps[stepIndex]?.step;
    if (!step) return;
    setRun(applyStepChange(run, stepIndex, { status: "running" }));
    try {
      if (step.type === "wait") {
        await delay(step.durationMs, signal);
        if (signal.aborted) return;
      } else {
        await sendStepCommand(devices, step);
      }
      setRun(applyStepChange(run, stepIndex, { status: "done" }));
    } catch (error) {
      setRun(applyStepChange(run, stepIndex, { status: "failed", error }));
      onStepFailure(step, error);
    }
  }

  return {
    async start() {
      await scheduleSteps(cue.steps, runStep, signal);
      if (!signal.aborted) setRun({ ...run, status: "finished" });
    },
    cancel() {
      if (run.status !== "running") return;
      cancellation.abort();
      setRun(applyCancellation(run));
    },
    followRename(rename) {
      setRun({
        ...run,
        steps: run.steps.map((progress) => ({ ...progress, step: applyRename(progress.step, rename) })),
      });
    },
  };
}
