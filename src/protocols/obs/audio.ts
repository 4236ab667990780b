import {
  isRecord,
  requireArray,
  requireBoolean,
  requireNumber,
  requireRecord,
  requireString,
} from "../../shared/json";
import { RequestStatus } from "./constants";
import { ObsRequestError } from "./errors";
import type { ObsRequester, RequestArguments, RequestResult } from "./types";

export const MIN_VOLUME_DB = -100;
export const MAX_VOLUME_DB = 26;
export const SILENCE_DB = -100;

export interface InputFilter {
  name: string;
  kind: string;
  isEnabled: boolean;
}

export interface InputControls {
  isMuted: boolean;
  volumeDb: number;
}

export interface AudioInput extends InputControls {
  name: string;
  /** In processing order. OBS does not tell audio filters from video filters. */
  filters: readonly InputFilter[];
}

/** Peaks of an input's loudest channel, after its filters. */
export interface InputLevel {
  /** After the fader and mute: what the audience hears. */
  levelDb: number;
  preFaderDb: number;
}

/** By input name. An input that is not on program is absent. */
export type InputLevels = ReadonlyMap<string, InputLevel>;

const POST_FADER_PEAK_INDEX = 1;
const PRE_FADER_PEAK_INDEX = 2;
const PROBE_REQUEST_TYPES = ["GetInputMute", "GetInputVolume", "GetSourceFilterList"] as const;

/** OBS reports float32 values, which can lie outside the range that it accepts. */
export function parseVolumeDb(value: unknown): number {
  const roundedDb = Math.round(requireNumber(value, "inputVolumeDb") * 10) / 10;
  return Math.min(MAX_VOLUME_DB, Math.max(MIN_VOLUME_DB, roundedDb)) || 0;
}

function parseControls(mute: RequestResult, volume: RequestResult): InputControls {
  return {
    isMuted: requireBoolean(mute.data.inputMuted, "inputMuted"),
    volumeDb: parseVolumeDb(volume.data.inputVolumeDb),
  };
}

function parseFilters(filters: unknown): InputFilter[] {
  return requireArray(filters, "filters").map((filter) => {
    const { filterName, filterKind, filterEnabled } = requireRecord(filter, "filter");
    return {
      name: requireString(filterName, "filterName"),
      kind: requireString(filterKind, "filterKind"),
      isEnabled: requireBoolean(filterEnabled, "filterEnabled"),
    };
  });
}

/** Returns null for an input that has no audio, or that was removed after it was listed. */
function parseProbe(name: string, results: RequestResult[]): AudioInput | null {
  const failure = results.find((result) => !result.isSuccess);
  if (failure?.code === RequestStatus.invalidResourceState) return null;
  if (failure?.code === RequestStatus.resourceNotFound) return null;
  if (failure) throw new ObsRequestError(PROBE_REQUEST_TYPES.join(" or "), failure.code);
  const [mute, volume, filterList] = results as [RequestResult, RequestResult, RequestResult];
  return { name, ...parseControls(mute, volume), filters: parseFilters(filterList.data.filters) };
}

/** Two round trips for any number of inputs. The list has no audio flag, so one batch probes every input. */
export async function readAudioInputs(obs: ObsRequester): Promise<AudioInput[]> {
  const { inputs } = await obs.request("GetInputList");
  const inputNames = requireArray(inputs, "inputs").map((input) =>
    requireString(requireRecord(input, "input").inputName, "inputName"),
  );
  const requests = inputNames.flatMap((inputName): RequestArguments[] => [
    ["GetInputMute", { inputName }],
    ["GetInputVolume", { inputName }],
    ["GetSourceFilterList", { sourceName: inputName }],
  ]);
  const results = (await obs.requestBatch(requests)) as RequestResult[];
  const probeSize = PROBE_REQUEST_TYPES.length;
  return inputNames.flatMap(
    (name, index) => parseProbe(name, results.slice(index * probeSize, (index + 1) * probeSize)) ?? [],
  );
}

export async function readInputControls(obs: ObsRequester, inputName: string): Promise<InputControls> {
  const [mute, volume] = await obs.requestBatch([
    ["GetInputMute", { inputName }],
    ["GetInputVolume", { inputName }],
  ]);
  return parseControls(mute, volume);
}

export async function readInputFilters(obs: ObsRequester, sourceName: string): Promise<InputFilter[]> {
  return parseFilters((await obs.request("GetSourceFilterList", { sourceName })).filters);
}

function computePeakDb(channels: unknown[], peakIndex: number): number {
  const amplitude = channels.reduce<number>((maximum, channel) => {
    const peak: unknown = Array.isArray(channel) ? channel[peakIndex] : null;
    return typeof peak === "number" && Number.isFinite(peak) ? Math.max(maximum, peak) : maximum;
  }, 0);
  return Math.max(SILENCE_DB, 20 * Math.log10(amplitude));
}

/** Parses the `inputs` field of `InputVolumeMeters`. A malformed entry counts as silence. */
export function parseInputLevels(inputs: unknown): InputLevels {
  const levels = new Map<string, InputLevel>();
  for (const input of Array.isArray(inputs) ? inputs : []) {
    if (!isRecord(input) || typeof input.inputName !== "string" || !Array.isArray(input.inputLevelsMul))
      continue;
    levels.set(input.inputName, {
      levelDb: computePeakDb(input.inputLevelsMul, POST_FADER_PEAK_INDEX),
      preFaderDb: computePeakDb(input.inputLevelsMul, PRE_FADER_PEAK_INDEX),
    });
  }
  return levels;
}
