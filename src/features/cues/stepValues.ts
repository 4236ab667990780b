import { getFaderPosition, getFaderVolumeDb, stepVolumeDb } from "../audio/faderLaw";
import type { CueStep, StepOfType } from "./types";
import { MAX_WAIT_MS } from "./validation";

/** A step with a number that a slider sets. */
export type ValueStep = StepOfType<"volume" | "wait">;

const WAIT_DURATIONS_MS = [
  500,
  1000,
  1500,
  2000,
  2500,
  3000,
  4000,
  5000,
  6000,
  7000,
  8000,
  9000,
  10_000,
  12_000,
  15_000,
  20_000,
  25_000,
  30_000,
  45_000,
  60_000,
  90_000,
  MAX_WAIT_MS,
];
const LAST_WAIT_INDEX = WAIT_DURATIONS_MS.length - 1;

function getWaitIndex(durationMs: number): number {
  return WAIT_DURATIONS_MS.findIndex((candidate) => candidate >= durationMs);
}

function applyWaitIndex(step: StepOfType<"wait">, waitIndex: number): ValueStep {
  return { ...step, durationMs: WAIT_DURATIONS_MS[waitIndex] ?? step.durationMs };
}

export function isValueStep(step: CueStep): step is ValueStep {
  return step.type === "volume" || step.type === "wait";
}

/** From 0 to 1. */
export function getSliderPosition(step: ValueStep): number {
  return step.type === "volume"
    ? getFaderPosition(step.volumeDb)
    : getWaitIndex(step.durationMs) / LAST_WAIT_INDEX;
}

export function applySliderPosition(step: ValueStep, position: number): ValueStep {
  if (step.type === "volume") return { ...step, volumeDb: getFaderVolumeDb(position) };
  return applyWaitIndex(step, Math.round(position * LAST_WAIT_INDEX));
}

/** The value stays at either end of its range. */
export function applyIncrement(step: ValueStep, direction: 1 | -1): ValueStep {
  if (step.type === "volume") return { ...step, volumeDb: stepVolumeDb(step.volumeDb, direction) };
  return applyWaitIndex(step, getWaitIndex(step.durationMs) + direction);
}
