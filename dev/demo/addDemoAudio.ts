import type { FakeObs } from "../fakes/obs/fakeObs";
import type { FakeInput } from "../fakes/obs/inputs";
import type { Signal } from "../fakes/obs/meters";

/** A level that swings up to `swingDb` around `averageDb`, without an obvious period. */
function createSignal(averageDb: number, swingDb: number, beatsPerSecond: number): Signal {
  return (elapsedSeconds) => {
    const phase = 2 * Math.PI * beatsPerSecond * elapsedSeconds;
    const variation = 0.5 * Math.sin(phase) + 0.3 * Math.sin(phase * 0.37) + 0.2 * Math.sin(phase * 2.3);
    return 10 ** ((averageDb + swingDb * variation) / 20);
  };
}

const MICROPHONE_KIND = "pulse_input_capture";

const DEMO_INPUTS: FakeInput[] = [
  {
    inputName: "Pulpit Mic",
    inputKind: MICROPHONE_KIND,
    volumeDb: -2,
    signal: createSignal(-16, 11, 2.2),
    filters: [
      { filterName: "Noise Suppression", filterKind: "noise_suppress_filter_v2", filterEnabled: true },
      { filterName: "Compressor", filterKind: "compressor_filter", filterEnabled: true },
      { filterName: "Limiter", filterKind: "limiter_filter", filterEnabled: false },
    ],
  },
  {
    inputName: "Band Mix",
    inputKind: MICROPHONE_KIND,
    volumeDb: -8.5,
    isMuted: true,
    signal: createSignal(-8, 6, 1.6),
  },
  {
    inputName: "Room",
    inputKind: MICROPHONE_KIND,
    volumeDb: -18,
    signal: createSignal(-19, 5, 0.7),
    filters: [{ filterName: "Noise Gate", filterKind: "noise_gate_filter", filterEnabled: true }],
  },
  { inputName: "Handheld 1", inputKind: MICROPHONE_KIND, isMuted: true, signal: createSignal(-20, 12, 2.6) },
  {
    inputName: "Playback",
    inputKind: "ffmpeg_source",
    sceneName: "Welcome",
    volumeDb: -6,
    signal: createSignal(-12, 5, 1.9),
  },
  {
    inputName: "Desktop Audio",
    inputKind: "pulse_output_capture",
    volumeDb: -12,
    signal: createSignal(-15, 7, 1.2),
  },
];

export async function addDemoAudio(obs: FakeObs): Promise<void> {
  DEMO_INPUTS.forEach(obs.inputs.addInput);
}
