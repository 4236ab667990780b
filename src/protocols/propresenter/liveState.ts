import { SLIDE_LIST_TIMEOUT_MS, type SlideHttp } from "../slides/http";
import type { LiveItem } from "../slides/types";
import { buildLiveItem, getItemId, matchSlides, type Position } from "./arrangement";
import {
  parseCue,
  parsePlaylistItem,
  parsePresentation,
  parseSlideTexts,
  type Cue,
  type PlaylistItem,
  type Presentation,
} from "./messages";

/**
 * Commands are GET requests. A cache could swallow one, and a phone's HTTP stack resends a GET that fails on a
 * reused connection, so no request leaves its connection open.
 */
export const REQUEST_HEADERS = { "Cache-Control": "no-store", Connection: "close" };

export interface LiveSlide {
  position: Position;
  presentation: Presentation | null;
  item: LiveItem;
}

export interface LiveState {
  /** ProPresenter forgets the slide when its layer is cleared, so the last one is kept here. */
  slide: LiveSlide | null;
  isCleared: boolean;
  playlistItem: PlaylistItem | null;
}

export const INITIAL_LIVE_STATE: LiveState = { slide: null, isCleared: true, playlistItem: null };

type Status = Omit<Position, "cue"> & { cue: Cue | null };

async function readStatus(http: SlideHttp): Promise<Status> {
  const [cue, playlist, texts] = await Promise.all(
    ["presentation/slide_index", "playlist/active", "status/slide"].map((route) =>
      http.readJson(`/v1/${route}`, { headers: REQUEST_HEADERS }),
    ),
  );
  return { cue: parseCue(cue), playlistItem: parsePlaylistItem(playlist), texts: parseSlideTexts(texts) };
}

async function readPresentation(http: SlideHttp): Promise<Presentation | null> {
  const options = { headers: REQUEST_HEADERS, timeoutMs: SLIDE_LIST_TIMEOUT_MS };
  return parsePresentation(await http.readJson("/v1/presentation/active", options));
}

function buildState(
  { cue, playlistItem, texts }: Status,
  presentation: Presentation | null,
  previous: LiveState,
  origin: string,
): LiveState {
  if (cue) {
    const position = { cue, playlistItem, texts };
    const item = buildLiveItem(position, matchSlides(presentation, position), origin);
    return { slide: { position, presentation, item }, isCleared: false, playlistItem };
  }
  // Another playlist item without a slide, such as a video, is not a blanked slide.
  const lastPosition = previous.slide?.position;
  const isSameItem =
    lastPosition &&
    (!playlistItem || getItemId({ ...lastPosition, playlistItem }) === getItemId(lastPosition));
  return { slide: isSameItem ? previous.slide : null, isCleared: true, playlistItem };
}

function needsPresentation(position: Position, known: LiveSlide | null): boolean {
  if (!known || known.item.id !== getItemId(position)) return true;
  const isUnchanged = JSON.stringify(position) === JSON.stringify(known.position);
  return !isUnchanged && matchSlides(known.presentation, position) === null;
}

/** One round trip, and a second when the presentation has to be downloaded. */
export async function readLiveState(http: SlideHttp, previous: LiveState): Promise<LiveState> {
  const status = await readStatus(http);
  if (!status.cue || !needsPresentation({ ...status, cue: status.cue }, previous.slide)) {
    return buildState(status, previous.slide?.presentation ?? null, previous, http.origin);
  }
  // The status is read again because a slide change between its requests also causes a mismatch.
  const [presentation, newStatus] = await Promise.all([readPresentation(http), readStatus(http)]);
  return buildState(newStatus, presentation, previous, http.origin);
}
