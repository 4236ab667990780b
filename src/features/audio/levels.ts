import type { Unsubscribe } from "../../platform/types";
import { parseInputLevels, SILENCE_DB, type InputLevel, type InputLevels } from "../../protocols/obs/audio";
import type { ObsConnection } from "../connection/obsConnection";

/** An input is active above this level. It is also the bottom of the meter. */
export const ACTIVE_THRESHOLD_DB = -60;
const PEAK_HOLD_MS = 1500;
const MAX_FALL_PER_EVENT_DB = 3;
const SILENT_LEVEL: InputLevel = { levelDb: SILENCE_DB, preFaderDb: SILENCE_DB };

export type LevelListener = (levels: InputLevels) => void;

export interface MeterReading {
  barDb: number;
  peakDb: number;
  peakExpiresAtMs: number;
  isActive: boolean;
}

export const SILENT_READING: MeterReading = {
  barDb: SILENCE_DB,
  peakDb: SILENCE_DB,
  peakExpiresAtMs: 0,
  isActive: false,
};

/** An input that is missing from `levels` is silent. */
export function getInputLevel(levels: InputLevels, inputName: string): InputLevel {
  return levels.get(inputName) ?? SILENT_LEVEL;
}

export function isActiveLevel(levelDb: number): boolean {
  return levelDb > ACTIVE_THRESHOLD_DB;
}

/** From 0 at the active threshold to 1 at full scale. */
export function getMeterPosition(levelDb: number): number {
  return Math.min(1, Math.max(0, 1 - levelDb / ACTIVE_THRESHOLD_DB));
}

/** The bar rises at once and falls gradually; the peak mark holds the bar's highest point. */
export function updateMeterReading(reading: MeterReading, levelDb: number, nowMs: number): MeterReading {
  const barDb = Math.max(levelDb, reading.barDb - MAX_FALL_PER_EVENT_DB);
  const isPeakHeld = barDb < reading.peakDb && nowMs < reading.peakExpiresAtMs;
  const peak = isPeakHeld ? {} : { peakDb: barDb, peakExpiresAtMs: nowMs + PEAK_HOLD_MS };
  return { ...reading, ...peak, barDb, isActive: isActiveLevel(levelDb) };
}

/** Returns the function that subscribes to levels. Each event is parsed once for all listeners. */
export function createLevelFeed(obs: ObsConnection): (listener: LevelListener) => Unsubscribe {
  const listeners = new Set<LevelListener>();

  function publishLevels(levels: InputLevels): void {
    listeners.forEach((listener) => listener(levels));
  }

  obs.onEvent("InputVolumeMeters", ({ inputs }) => publishLevels(parseInputLevels(inputs)));
  obs.runWhileReady(() => () => publishLevels(new Map()));

  return (listener) => {
    listeners.add(listener);
    const unsubscribeFromMeters = obs.subscribeToMeters();
    return () => {
      listeners.delete(listener);
      unsubscribeFromMeters();
    };
  };
}
