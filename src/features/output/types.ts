export const OUTPUT_KINDS = ["stream", "record"] as const;

export type OutputKind = (typeof OUTPUT_KINDS)[number];

export type OutputPhase = "idle" | "starting" | "live" | "reconnecting" | "paused" | "stopping";

/** `endedUnobserved`: the output stopped while the app was not watching, so the cause is unknown. */
export type OutputIncident = "startFailed" | "endedUnexpectedly" | "endedUnobserved";

export interface OutputCounters {
  bytes: number;
  skippedFrames: number;
  totalFrames: number;
}

/** One status response. It cannot express "starting" or "stopping"; only events do. */
export interface OutputStatus extends OutputCounters {
  phase: Exclude<OutputPhase, "starting" | "stopping">;
  /** hh:mm:ss, from OBS. */
  timecode: string;
  durationMs: number;
}

/** The growth of the counters in the `intervalMs` before `timeMs`. */
export interface OutputSample extends OutputCounters {
  timeMs: number;
  intervalMs: number;
}

/** A field is null when OBS did not report a number. */
export interface ComputerStats {
  cpuPercent: number | null;
  framesPerSecond: number | null;
  renderTimeMs: number | null;
  freeDiskSpaceMb: number | null;
}

export interface OutputSnapshot extends Record<OutputKind, OutputStatus> {
  stats: ComputerStats;
}

export interface Output {
  phase: OutputPhase;
  incident: OutputIncident | null;
  status: OutputStatus;
  /** Oldest first. */
  samples: readonly OutputSample[];
}

export interface OutputState extends Record<OutputKind, Output> {
  /** Null until the first read. */
  stats: ComputerStats | null;
  /** The device time of the latest read. */
  readAtMs: number;
  /** False from a drop, a failed read or a move to the background until the next read. */
  isCurrent: boolean;
}
