import type { Cue, CueStep } from "./types";

export interface StepProgress {
  step: CueStep;
  status: "waiting" | "running" | "done" | "failed" | "cancelled";
  /** What a failed step's command rejected with. */
  error?: unknown;
}

/** A copy of the cue as it was when it started, so that editing or deleting the cue does not affect the run. */
export interface CueRun {
  cue: Omit<Cue, "steps">;
  status: "running" | "finished" | "cancelled";
  steps: StepProgress[];
}

/** What the panel over Control lists: the progress of the latest run, or the steps of a cue. */
export type CuePanelContent = { type: "run" } | { type: "cue"; cueId: string };

export interface CueState {
  /** The latest run. It is kept after its end, until the next one starts. */
  run: CueRun | null;
  panel: CuePanelContent | null;
}

export function createRun({ steps, ...cue }: Cue): CueRun {
  return { cue, status: "running", steps: steps.map((step) => ({ step, status: "waiting" })) };
}

export function applyStepChange(run: CueRun, stepIndex: number, change: Partial<StepProgress>): CueRun {
  return {
    ...run,
    steps: run.steps.map((progress, index) => (index === stepIndex ? { ...progress, ...change } : progress)),
  };
}

/** A command that is in flight cannot be withdrawn, so its step keeps running until the device answers. */
export function applyCancellation(run: CueRun): CueRun {
  const steps = run.steps.map((progress): StepProgress => {
    const isInterruptedWait = progress.status === "running" && progress.step.type === "wait";
    return progress.status === "waiting" || isInterruptedWait
      ? { ...progress, status: "cancelled" }
      : progress;
  });
  return { ...run, status: "cancelled", steps };
}

export function listFailedSteps(run: CueRun): StepProgress[] {
  return run.steps.filter(({ status }) => status === "failed");
}

export function countSettledSteps(run: CueRun): number {
  return run.steps.filter(({ status }) => status === "done" || status === "failed").length;
}

/** The last step that is running, or the first step while none is. */
export function getCurrentStepIndex(run: CueRun): number {
  return Math.max(0, run.steps.map(({ status }) => status).lastIndexOf("running"));
}
