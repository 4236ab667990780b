import type { FakeInput } from "./inputs";
import { readField, RequestFailure, type Fields, type ModuleContext, type RequestHandler } from "./module";

const OUT_OF_RANGE = 402;
const NO_AUDIO = 604;
const AUDIO_KIND_PATTERN = /^(ffmpeg_source|vlc_source|(pulse|wasapi|coreaudio|alsa)_\w+_capture)$/;

export interface FakeAudio {
  isMuted?: boolean;
  /** Defaults to 0. */
  volumeDb?: number;
}

export function hasAudio({ inputKind }: FakeInput): boolean {
  return AUDIO_KIND_PATTERN.test(inputKind);
}

/** OBS keeps the volume as float32. */
export function describeVolume({ volumeDb = 0 }: FakeAudio): {
  inputVolumeDb: number;
  inputVolumeMul: number;
} {
  return { inputVolumeDb: Math.fround(volumeDb), inputVolumeMul: Math.fround(10 ** (volumeDb / 20)) };
}

/** OBS sends these while it loads an input, also for one without audio and before `InputCreated`. */
export function emitAudioState({ emit }: ModuleContext, input: FakeInput): void {
  emit("InputVolumeChanged", { inputName: input.inputName, ...describeVolume(input) });
  emit("InputMuteStateChanged", { inputName: input.inputName, inputMuted: input.isMuted ?? false });
}

export function createAudioHandlers(
  { emit, schedule }: ModuleContext,
  readInput: (fields: Fields) => FakeInput,
): Record<string, RequestHandler> {
  const waitingWrites: (() => void)[] = [];

  function readAudioInput(fields: Fields): FakeInput {
    const input = readInput(fields);
    if (!hasAudio(input)) throw new RequestFailure(NO_AUDIO);
    return input;
  }

  // OBS runs requests on a thread pool. Here, writes that arrive together always run in reverse order.
  function waitForWorker(): Promise<void> {
    return new Promise((resolve) => {
      if (waitingWrites.unshift(resolve) > 1) return;
      schedule(() => waitingWrites.splice(0).forEach((resumeWrite) => resumeWrite()), 0);
    });
  }

  return {
    GetInputMute: (fields) => ({ inputMuted: readAudioInput(fields).isMuted ?? false }),
    GetInputVolume: (fields) => describeVolume(readAudioInput(fields)),
    SetInputMute(fields) {
      const input = readAudioInput(fields);
      input.isMuted = readField(fields, "inputMuted", "boolean");
      emit("InputMuteStateChanged", { inputName: input.inputName, inputMuted: input.isMuted });
    },
    async SetInputVolume(fields) {
      const input = readAudioInput(fields);
      const volumeDb = readField(fields, "inputVolumeDb", "number");
      if (volumeDb < -100 || volumeDb > 26) throw new RequestFailure(OUT_OF_RANGE);
      await waitForWorker();
      input.volumeDb = volumeDb;
      emit("InputVolumeChanged", { inputName: input.inputName, ...describeVolume(input) });
    },
  };
}
