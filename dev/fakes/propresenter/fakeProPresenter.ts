import { startHttpServer, type FakeHttpServer, type FakeRequest, type FakeResponse } from "../httpServer";
import type { ListenOptions } from "../listen";
import { buildId, describePresentation, listCues, type PlaylistEntry } from "./playlist";

const PLAYLIST_NAME = "Sunday";
const NOT_FOUND = { status: 404 };

export interface FakeProPresenterOptions extends ListenOptions {
  playlist: PlaylistEntry[];
  /** Answers as version 7.9.2: no arrangements, no cue count and no playlist trigger. */
  isLegacy?: boolean;
}

export interface ProPresenterState {
  entryIndex: number;
  cueIndex: number;
  isCleared: boolean;
  /** False when the entry's document was triggered from the library. */
  isInPlaylist: boolean;
}

export interface FakeProPresenter extends FakeHttpServer {
  /** Assign to it to act as the operator at the computer. */
  state: ProPresenterState;
}

/** The part of ProPresenter's HTTP API that a slide remote uses, written from its documentation. */
export async function startFakeProPresenter(options: FakeProPresenterOptions): Promise<FakeProPresenter> {
  const { playlist, isLegacy = false } = options;
  const state: ProPresenterState = { entryIndex: 0, cueIndex: 0, isCleared: false, isInPlaylist: true };

  function getEntry(entryIndex: number, isInPlaylist: boolean): PlaylistEntry {
    const entry = playlist[entryIndex] ?? { document: { name: "", groups: {} } };
    return isInPlaylist ? entry : { ...entry, arrangement: entry.document.libraryArrangement };
  }

  function triggerCue(entryIndex: number, cueIndex: number, isInPlaylist: boolean): FakeResponse {
    if (!listCues(getEntry(entryIndex, isInPlaylist))[cueIndex]) return NOT_FOUND;
    Object.assign(state, { entryIndex, cueIndex, isInPlaylist, isCleared: false });
    return { status: 204 };
  }

  function moveCue(offset: number): FakeResponse {
    const { entryIndex, isInPlaylist } = state;
    const cues = listCues(getEntry(entryIndex, isInPlaylist));
    let cueIndex = state.cueIndex + offset;
    while (cues[cueIndex]?.enabled === false) cueIndex += offset;
    if (cues[cueIndex]) triggerCue(entryIndex, cueIndex, isInPlaylist);
    else if (isInPlaylist) triggerCue(entryIndex + offset, 0, true);
    return { status: 204 };
  }

  function describeStatus(): Record<string, object> {
    const { entryIndex, cueIndex, isCleared, isInPlaylist } = state;
    const entry = getEntry(entryIndex, isInPlaylist);
    const cues = listCues(entry);
    const { name } = entry.document;
    const describeCue = (index: number) => (cues[index] && !isCleared ? { text: cues[index].text } : null);
    const cue = {
      index: cueIndex,
      presentation_id: buildId(name),
      total_cues: isLegacy ? undefined : cues.length,
    };
    const presentationInfo = { presentation_uuid: name, arrangement_uuid: entry.arrangement };
    const playlistStatus = {
      playlist: buildId(PLAYLIST_NAME),
      item: buildId(name, entryIndex),
      playlist_item: isLegacy ? undefined : { type: "presentation", presentation_info: presentationInfo },
    };
    return {
      "/version": { host_description: `ProPresenter ${isLegacy ? "7.9.2" : "21.4.2"}`, api_version: "v1" },
      "/v1/presentation/active": {
        presentation: isCleared ? null : describePresentation(entry.document, isLegacy),
      },
      "/v1/presentation/slide_index": { presentation_index: isCleared ? null : cue },
      "/v1/playlist/active": { presentation: isInPlaylist ? playlistStatus : { playlist: null, item: null } },
      "/v1/status/slide": { current: describeCue(cueIndex), next: describeCue(cueIndex + 1) },
    };
  }

  /** `action` is "{index}/trigger" or "thumbnail/{index}", split at the slash. */
  function handleCueRoute(entryIndex: number, isInPlaylist: boolean, action: string[]): FakeResponse {
    if (action[1] === "trigger") return triggerCue(entryIndex, Number(action[0]), isInPlaylist);
    const thumbnail = listCues(getEntry(entryIndex, isInPlaylist))[Number(action[1])]?.thumbnail;
    return action[0] === "thumbnail" && thumbnail ? { status: 200, body: thumbnail } : NOT_FOUND;
  }

  function handleRequest({ path }: FakeRequest): FakeResponse {
    const body = describeStatus()[path];
    if (body) return { status: 200, body };
    if (path === "/v1/trigger/next") return moveCue(1);
    if (path === "/v1/trigger/previous") return moveCue(-1);
    if (path === "/v1/clear/layer/slide") {
      state.isCleared = true;
      return { status: 204 };
    }
    const [collection, id, ...rest] = path.split("/").slice(2);
    if (collection === "playlist" && id === PLAYLIST_NAME && !(isLegacy && path.endsWith("/trigger"))) {
      return handleCueRoute(Number(rest[0]), true, rest.slice(1));
    }
    if (collection !== "presentation") return NOT_FOUND;
    if (id === "active") return handleCueRoute(state.entryIndex, state.isInPlaylist, rest);
    const entryIndex = playlist.findIndex(({ document }) => encodeURIComponent(document.name) === id);
    return handleCueRoute(entryIndex, false, rest);
  }

  return { ...(await startHttpServer(options, handleRequest)), state };
}
