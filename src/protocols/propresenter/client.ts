import { Mutex } from "async-mutex";
import { requireRecord, requireString } from "../../shared/json";
import { getSlideFailure, SlideError } from "../slides/errors";
import { requireSuccess, type SlideHttp } from "../slides/http";
import type { SlideClient, SlideSnapshot } from "../slides/types";
import { getItemPath } from "./arrangement";
import {
  INITIAL_LIVE_STATE,
  readLiveState,
  REQUEST_HEADERS,
  type LiveSlide,
  type LiveState,
} from "./liveState";

/** A command reads the state first when the last read is older than this. */
const MAX_STATE_AGE_MS = 1500;

function buildSnapshot({ slide, isCleared, playlistItem }: LiveState): SlideSnapshot {
  const common = { program: "ProPresenter", login: "notRequired", serviceItems: null } as const;
  if (slide) {
    const liveIndex = slide.item.isExcerpt ? 0 : slide.position.cue.index;
    return { ...common, item: slide.item, liveIndex, isBlank: isCleared };
  }
  const item = playlistItem && {
    id: `${playlistItem.playlistId} ${playlistItem.index}`,
    title: playlistItem.title,
    kind: "other" as const,
    slides: [],
    isExcerpt: false,
  };
  return { ...common, item, liveIndex: null, isBlank: false };
}

function findAdjacentIndex(
  { item, position }: LiveSlide,
  direction: "next" | "previous",
): number | undefined {
  if (item.isExcerpt) return undefined;
  const enabledIndexes = item.slides.flatMap((slide, index) => (slide.isEnabled ? index : []));
  return direction === "next"
    ? enabledIndexes.find((index) => index > position.cue.index)
    : enabledIndexes.reverse().find((index) => index < position.cue.index);
}

function createProPresenterClient(http: SlideHttp): SlideClient {
  const readMutex = new Mutex();
  let state = INITIAL_LIVE_STATE;
  let lastReadTime = -Infinity;

  function readState(): Promise<LiveState> {
    return readMutex.runExclusive(async () => {
      state = await readLiveState(http, state);
      lastReadTime = performance.now();
      return state;
    });
  }

  /** A cleared layer is always read again, since a command may have ended that state. */
  async function getRecentState(): Promise<LiveState> {
    return state.isCleared || performance.now() - lastReadTime > MAX_STATE_AGE_MS ? readState() : state;
  }

  async function sendCommand(path: string): Promise<void> {
    requireSuccess(await http.send(path, { headers: REQUEST_HEADERS }), path);
  }

  function triggerSlide({ position }: LiveSlide, index: number): Promise<void> {
    return sendCommand(`${getItemPath(position)}/${index}/trigger`);
  }

  async function clearSlide(): Promise<void> {
    await readState();
    await sendCommand("/v1/clear/layer/slide");
    lastReadTime = -Infinity;
  }

  async function restoreSlide(): Promise<void> {
    const { slide, isCleared } = await readState();
    if (!isCleared) return;
    if (!slide) throw new SlideError("restoreFailed", "no slide was seen before the layer was cleared");
    await triggerSlide(slide, slide.position.cue.index).catch((error: unknown) => {
      throw getSlideFailure(error) === "refused" ? new SlideError("restoreFailed", String(error)) : error;
    });
  }

  return {
    program: "ProPresenter",
    openFeed: () => ({ read: async () => buildSnapshot(await readState()), close() {} }),
    checkLogin: async () => "notRequired",
    async moveSlide(direction) {
      const { slide, isCleared } = await getRecentState();
      // Where `trigger/next` resumes after a clear is undocumented, so the slide is named instead.
      const index = slide && isCleared ? findAdjacentIndex(slide, direction) : undefined;
      if (!slide || index === undefined) return sendCommand(`/v1/trigger/${direction}`);
      await triggerSlide(slide, index);
      state = { ...state, isCleared: false };
    },
    async showSlide(index) {
      const { slide, isCleared } = await getRecentState();
      if (!slide || slide.item.isExcerpt) throw new SlideError("refused", "the slide order is unknown");
      await triggerSlide(slide, index).catch((error: unknown) => {
        // Older versions lack the playlist route. The `active` route may switch to the library's arrangement.
        const isLibraryOrder =
          slide.position.playlistItem?.arrangementId === slide.presentation?.libraryArrangementId;
        if (getSlideFailure(error) !== "refused" || isCleared || !isLibraryOrder) throw error;
        return sendCommand(`/v1/presentation/active/${index}/trigger`);
      });
    },
    showItem: () => Promise.reject(new SlideError("refused", "ProPresenter has no service items")),
    setBlank: (isBlank) => (isBlank ? clearSlide() : restoreSlide()),
  };
}

/** Rejects unless the server has ProPresenter's HTTP API. */
export async function identifyProPresenter(http: SlideHttp): Promise<SlideClient> {
  const version = requireRecord(await http.readJson("/version", { headers: REQUEST_HEADERS }), "version");
  const description = requireString(version.host_description, "host_description");
  if (!description.includes("ProPresenter")) {
    throw new SlideError("unrecognized", "host_description does not name ProPresenter");
  }
  return createProPresenterClient(http);
}
