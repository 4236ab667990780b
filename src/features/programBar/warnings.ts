import { selectIsDiskSpaceLow, selectIsDroppingFrames } from "../output/selectors";
import { OUTPUT_KINDS, type OutputState } from "../output/types";

export const WARNING_TONES = {
  streamEnded: "danger",
  streamStartFailed: "danger",
  reconnecting: "danger",
  recordEnded: "danger",
  recordStartFailed: "danger",
  dropping: "warning",
  lowDisk: "warning",
} as const;

export type ProgramWarning = keyof typeof WARNING_TONES;

export function selectMostUrgentWarning(state: OutputState): ProgramWarning | null {
  const { stream, record } = state;
  if (!state.isCurrent) return null;
  if (stream.incident) return stream.incident === "startFailed" ? "streamStartFailed" : "streamEnded";
  if (stream.phase === "reconnecting") return "reconnecting";
  if (record.incident) return record.incident === "startFailed" ? "recordStartFailed" : "recordEnded";
  if (OUTPUT_KINDS.some((kind) => selectIsDroppingFrames(state, kind))) return "dropping";
  return selectIsDiskSpaceLow(state) ? "lowDisk" : null;
}
