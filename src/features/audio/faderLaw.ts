import { MAX_VOLUME_DB, MIN_VOLUME_DB, parseVolumeDb } from "../../protocols/obs/audio";

export const UNITY_POSITION = 0.75;
const DETENT_HALF_WIDTH = 0.015;
const COARSE_STEP_BELOW_DB = -30;

type TaperPoint = Record<"position" | "volumeDb", number>;

/** A mixing desk's taper, linear between the points. The flat part at 0 dB is the detent. */
const TAPER: readonly [TaperPoint, ...TaperPoint[]] = [
  { position: 0, volumeDb: MIN_VOLUME_DB },
  { position: 0.06, volumeDb: -60 },
  { position: 0.18, volumeDb: -40 },
  { position: 0.37, volumeDb: -20 },
  { position: 0.53, volumeDb: -10 },
  { position: UNITY_POSITION - DETENT_HALF_WIDTH, volumeDb: 0 },
  { position: UNITY_POSITION + DETENT_HALF_WIDTH, volumeDb: 0 },
  { position: 0.91, volumeDb: 10 },
  { position: 1, volumeDb: MAX_VOLUME_DB },
];

function interpolateTaper(value: number, from: keyof TaperPoint, to: keyof TaperPoint): number {
  let lower = TAPER[0];
  if (value <= lower[from]) return lower[to];
  for (const upper of TAPER) {
    if (value <= upper[from]) {
      return lower[to] + ((value - lower[from]) / (upper[from] - lower[from])) * (upper[to] - lower[to]);
    }
    lower = upper;
  }
  return lower[to];
}

/** In steps of 0.1 dB, for a `position` from 0 to 1. */
export function getFaderVolumeDb(position: number): number {
  return parseVolumeDb(interpolateTaper(position, "position", "volumeDb"));
}

export function getFaderPosition(volumeDb: number): number {
  return volumeDb === 0 ? UNITY_POSITION : interpolateTaper(volumeDb, "volumeDb", "position");
}

/** True when a move arrives at 0 dB or jumps over it. */
export function hasReachedDetent(previousDb: number, nextDb: number): boolean {
  return previousDb !== 0 && Math.sign(previousDb) !== Math.sign(nextDb);
}

/** One screen reader step: 1 dB, or 5 dB at the quiet end. */
export function stepVolumeDb(volumeDb: number, direction: 1 | -1): number {
  const stepDb = volumeDb + direction < COARSE_STEP_BELOW_DB ? 5 : 1;
  return parseVolumeDb(Math.round(volumeDb) + direction * stepDb);
}

/** For example "−8.5", "0.0" and "+3.0". It runs on every frame of a drag, so it avoids Intl. */
export function formatVolumeDb(volumeDb: number, decimalSeparator: string): string {
  const digits = Math.abs(volumeDb).toFixed(1).replace(".", decimalSeparator);
  if (volumeDb === 0) return digits;
  return `${volumeDb < 0 ? "−" : "+"}${digits}`;
}
