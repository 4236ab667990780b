import { requireArray, requireRecord, requireString } from "../../shared/json";
import type { ObsConnection } from "../connection/obsConnection";
import { createResource, type Resource } from "./resource";

const MEDIA_INPUT_KINDS: readonly unknown[] = ["ffmpeg_source", "vlc_source"];
/** OBS has no event for the playback position. */
const POLL_INTERVAL_MS = 1000;

export type PlaybackState = "playing" | "paused" | "stopped" | "failed";

const PLAYBACK_STATES = new Map<unknown, PlaybackState>([
  ["OBS_MEDIA_STATE_PLAYING", "playing"],
  ["OBS_MEDIA_STATE_OPENING", "playing"],
  ["OBS_MEDIA_STATE_BUFFERING", "playing"],
  ["OBS_MEDIA_STATE_PAUSED", "paused"],
  ["OBS_MEDIA_STATE_ERROR", "failed"],
]);

const ACTIONS = {
  resume: { mediaAction: "OBS_WEBSOCKET_MEDIA_INPUT_ACTION_PLAY", playback: "playing" },
  pause: { mediaAction: "OBS_WEBSOCKET_MEDIA_INPUT_ACTION_PAUSE", playback: "paused" },
  restart: { mediaAction: "OBS_WEBSOCKET_MEDIA_INPUT_ACTION_RESTART", playback: "playing" },
} as const;

export type MediaAction = keyof typeof ACTIONS;

export interface MediaInput {
  name: string;
  playback: PlaybackState;
  /** 0 while stopped, like `durationMs`. */
  positionMs: number;
  /** Also 0 for a network stream. */
  durationMs: number;
  isOnProgram: boolean;
}

export interface Media extends Resource<readonly MediaInput[]> {
  triggerAction(inputName: string, action: MediaAction): Promise<void>;
}

function parseTimeMs(value: unknown): number {
  return typeof value === "number" && Number.isFinite(value) ? Math.max(0, value) : 0;
}

async function readMediaInputs(obs: ObsConnection): Promise<readonly MediaInput[]> {
  const names = requireArray((await obs.request("GetInputList")).inputs, "inputs")
    .map((input) => requireRecord(input, "input"))
    .filter(({ inputKind }) => MEDIA_INPUT_KINDS.includes(inputKind))
    .map(({ inputName }) => requireString(inputName, "inputName"))
    .sort((first, second) => first.localeCompare(second, undefined, { numeric: true }));
  const [statuses, activities] = await Promise.all([
    obs.requestBatch(names.map((inputName) => ["GetMediaInputStatus", { inputName }] as const)),
    obs.requestBatch(names.map((sourceName) => ["GetSourceActive", { sourceName }] as const)),
  ]);
  return names.map((name, index) => ({
    name,
    playback: PLAYBACK_STATES.get(statuses[index]?.data.mediaState) ?? "stopped",
    positionMs: parseTimeMs(statuses[index]?.data.mediaCursor),
    durationMs: parseTimeMs(statuses[index]?.data.mediaDuration),
    isOnProgram: activities[index]?.data.videoActive === true,
  }));
}

export function createMedia(obs: ObsConnection): Media {
  const { submitChange, ...resource } = createResource(obs, {
    read: () => readMediaInputs(obs),
    eventTypes: ["MediaInputActionTriggered", "MediaInputPlaybackEnded"],
    pollIntervalMs: POLL_INTERVAL_MS,
  });

  return {
    ...resource,
    triggerAction(inputName, action) {
      const { mediaAction, playback } = ACTIONS[action];
      const prediction = action === "restart" ? { playback, positionMs: 0 } : { playback };
      return submitChange({
        controlId: inputName,
        send: () => obs.request("TriggerMediaInputAction", { inputName, mediaAction }),
        predict: (inputs) =>
          inputs.map((input) => (input.name === inputName ? { ...input, ...prediction } : input)),
        isApplied: (inputs) =>
          inputs.some((input) => input.name === inputName && input.playback === playback),
      });
    },
  };
}
