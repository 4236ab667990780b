import { readField, RequestFailure, type Fields, type ModuleContext, type RequestHandler } from "./module";

const ACTION_PREFIX = "OBS_WEBSOCKET_MEDIA_INPUT_ACTION_";
const DEFAULT_DURATION_MS = 120_000;

export interface FakeMedia {
  inputName: string;
  mediaDurationMs?: number;
  /** Undefined until the first action. `cursorMs` is the position at `updatedAtMs`. */
  playback?: { state: "PLAYING" | "PAUSED" | "ENDED"; cursorMs: number; updatedAtMs: number };
}

function getStatus({ playback, mediaDurationMs = DEFAULT_DURATION_MS }: FakeMedia) {
  const elapsedMs = playback?.state === "PLAYING" ? Date.now() - playback.updatedAtMs : 0;
  const cursorMs = (playback?.cursorMs ?? 0) + elapsedMs;
  const state = cursorMs >= mediaDurationMs ? "ENDED" : (playback?.state ?? "NONE");
  const isLoaded = state === "PLAYING" || state === "PAUSED";
  return {
    mediaState: `OBS_MEDIA_STATE_${state}`,
    mediaCursor: isLoaded ? cursorMs : null,
    mediaDuration: isLoaded ? mediaDurationMs : null,
  };
}

export function createMediaHandlers(
  { emit }: ModuleContext,
  readInput: (fields: Fields) => FakeMedia,
): Record<string, RequestHandler> {
  return {
    GetMediaInputStatus: (fields) => getStatus(readInput(fields)),
    SetMediaInputCursor(fields) {
      const input = readInput(fields);
      if (!input.playback || getStatus(input).mediaCursor === null) throw new RequestFailure(604);
      input.playback = {
        ...input.playback,
        cursorMs: readField(fields, "mediaCursor", "number"),
        updatedAtMs: Date.now(),
      };
    },
    TriggerMediaInputAction(fields) {
      const input = readInput(fields);
      const mediaAction = readField(fields, "mediaAction", "string");
      const cursorMs = getStatus(input).mediaCursor ?? 0;
      const playbackByAction: Record<string, Omit<NonNullable<FakeMedia["playback"]>, "updatedAtMs">> = {
        PLAY: { state: "PLAYING", cursorMs },
        PAUSE: { state: "PAUSED", cursorMs },
        RESTART: { state: "PLAYING", cursorMs: 0 },
        STOP: { state: "ENDED", cursorMs: 0 },
      };
      const playback = playbackByAction[mediaAction.replace(ACTION_PREFIX, "")];
      if (!playback) throw new RequestFailure(400);
      input.playback = { ...playback, updatedAtMs: Date.now() };
      emit("MediaInputActionTriggered", { inputName: input.inputName, mediaAction });
    },
  };
}
