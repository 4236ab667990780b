import { describeVolume, hasAudio } from "./audio";
import type { FakeInput } from "./inputs";
import type { Fields, ModuleContext } from "./module";

const METER_INTERVAL_MS = 50;
const LAVFI_SINE_AMPLITUDE = 0.125;

/** The peak amplitude before the fader, from 0 to 1. */
export type Signal = (elapsedSeconds: number) => number;

/** The signal of a media source that plays FFmpeg's sine generator. */
export function readSineSignal(inputSettings: unknown): Signal | undefined {
  const source = (inputSettings as Fields | undefined)?.input;
  return typeof source === "string" && source.startsWith("sine") ? () => LAVFI_SINE_AMPLITUDE : undefined;
}

function measureInput(input: FakeInput, elapsedSeconds: number): Fields {
  const inputPeak = input.signal?.(elapsedSeconds) ?? 0;
  const outputPeak = input.isMuted ? 0 : inputPeak * describeVolume(input).inputVolumeMul;
  const channel = [outputPeak * Math.SQRT1_2, outputPeak, inputPeak];
  return { inputName: input.inputName, inputLevelsMul: [channel, channel] };
}

/** Emits `InputVolumeMeters` 20 times a second, also when no input is on program. */
export function startMeters({ emit, schedule }: ModuleContext, listProgramInputs: () => FakeInput[]): void {
  const startedAtMs = Date.now();
  function emitMeters(): void {
    const elapsedSeconds = (Date.now() - startedAtMs) / 1000;
    const inputs = listProgramInputs()
      .filter(hasAudio)
      .map((input) => measureInput(input, elapsedSeconds));
    emit("InputVolumeMeters", { inputs });
    schedule(emitMeters, METER_INTERVAL_MS);
  }
  schedule(emitMeters, METER_INTERVAL_MS);
}
