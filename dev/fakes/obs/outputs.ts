import { createAuxiliaryOutput, type AuxiliaryOutput } from "./auxiliaryOutput";
import type { ModuleContext, RequestHandler } from "./module";
import { FRAMES_PER_SECOND } from "./outputRun";
import { createRecordOutput, type RecordOutput } from "./recordOutput";
import { createStreamOutput, type StreamOutput } from "./streamOutput";

const DEFAULT_STATS = {
  cpuUsage: 12.3,
  memoryUsage: 410.5,
  /** In MB. */
  availableDiskSpace: 412 * 1024,
  activeFps: FRAMES_PER_SECOND,
  averageFrameRenderTime: 1.4,
  outputSkippedFrames: 0,
};

export interface OutputModule {
  handlers: Record<string, RequestHandler>;
  stream: StreamOutput;
  record: RecordOutput;
  virtualCamera: AuxiliaryOutput;
  replayBuffer: AuxiliaryOutput;
  /** What `GetStats` reports. Tests change it while the server runs. */
  stats: typeof DEFAULT_STATS;
}

export function createOutputModule(context: ModuleContext): OutputModule {
  const stream = createStreamOutput(context);
  const record = createRecordOutput(context);
  const virtualCamera = createAuxiliaryOutput(context, "VirtualCam");
  const replayBuffer = createAuxiliaryOutput(context, "ReplayBuffer");
  const stats = { ...DEFAULT_STATS };
  return {
    stream,
    record,
    virtualCamera,
    replayBuffer,
    stats,
    handlers: {
      ...stream.handlers,
      ...record.handlers,
      ...virtualCamera.handlers,
      ...replayBuffer.handlers,
      GetStats: () => ({ ...stats, outputTotalFrames: record.getEncodedFrameCount() }),
    },
  };
}
