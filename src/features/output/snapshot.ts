import { requireBoolean, requireNumber, requireString, UnexpectedValueError } from "../../shared/json";
import type { ObsRequester } from "../../protocols/obs/types";
import type { OutputSnapshot, OutputStatus } from "./types";

type Fields = Record<string, unknown>;

const TIMECODE_PATTERN = /^\d{2,10}:\d{2}:\d{2}/;

export const IDLE_STATUS: OutputStatus = {
  phase: "idle",
  timecode: "00:00:00",
  durationMs: 0,
  bytes: 0,
  skippedFrames: 0,
  totalFrames: 0,
};

function readOptionalNumber(value: unknown): number | null {
  return typeof value === "number" && Number.isFinite(value) ? value : null;
}

function parseTimecode(value: unknown): string {
  const timecode = TIMECODE_PATTERN.exec(requireString(value, "outputTimecode"))?.[0];
  if (timecode === undefined) throw new UnexpectedValueError("outputTimecode", "hh:mm:ss");
  return timecode;
}

function parsePhase(status: Fields): OutputStatus["phase"] {
  if (status.outputReconnecting === true) return "reconnecting";
  if (!requireBoolean(status.outputActive, "outputActive")) return "idle";
  return status.outputPaused === true ? "paused" : "live";
}

function parseStatus(status: Fields, frameCounts: Fields): OutputStatus {
  const phase = parsePhase(status);
  // A stopped output keeps the frame counts of its last run.
  if (phase === "idle") return IDLE_STATUS;
  return {
    phase,
    timecode: parseTimecode(status.outputTimecode),
    durationMs: requireNumber(status.outputDuration, "outputDuration"),
    bytes: readOptionalNumber(status.outputBytes) ?? 0,
    skippedFrames: readOptionalNumber(frameCounts.outputSkippedFrames) ?? 0,
    totalFrames: readOptionalNumber(frameCounts.outputTotalFrames) ?? 0,
  };
}

/** One round trip. Rejects when either output's status is missing or malformed. */
export async function readOutputSnapshot(obs: ObsRequester): Promise<OutputSnapshot> {
  const [stream, record, stats] = await obs.requestBatch([
    ["GetStreamStatus"],
    ["GetRecordStatus"],
    ["GetStats"],
  ]);
  return {
    stream: parseStatus(stream.data, stream.data),
    // GetRecordStatus has no frame counts.
    record: parseStatus(record.data, stats.data),
    stats: {
      cpuPercent: readOptionalNumber(stats.data.cpuUsage),
      framesPerSecond: readOptionalNumber(stats.data.activeFps),
      renderTimeMs: readOptionalNumber(stats.data.averageFrameRenderTime),
      freeDiskSpaceMb: readOptionalNumber(stats.data.availableDiskSpace),
    },
  };
}
