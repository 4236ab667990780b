import { isRecord, requireRecord } from "../../shared/json";
import { parseText, requireIdentifier, requireIndex, requireList } from "../slides/fields";

/** The live slide. Its index counts the live arrangement. */
export interface Cue {
  presentationId: string;
  title: string;
  index: number;
  /** The length of the live arrangement; null before ProPresenter 21.4. */
  cueCount: number | null;
}

export interface PlaylistItem {
  playlistId: string;
  index: number;
  title: string;
  /** Empty for the stored order, and on versions that do not report it. */
  arrangementId: string;
}

export interface SlideTexts {
  current: string | null;
  next: string | null;
}

export interface PresentationSlide {
  groupName: string;
  text: string;
  label: string;
  isEnabled: boolean;
}

export interface Presentation {
  id: string;
  groups: { id: string; slides: PresentationSlide[] }[];
  arrangements: { id: string; groupIds: string[] }[];
  libraryArrangementId: string;
}

function getOptionalRecord(value: unknown): Record<string, unknown> {
  return isRecord(value) ? value : {};
}

/** Returns null when the slide layer is clear. */
export function parseCue(body: unknown): Cue | null {
  const cue = requireRecord(body, "slide_index").presentation_index;
  if (!isRecord(cue)) return null;
  const id = requireRecord(cue.presentation_id, "presentation_id");
  return {
    presentationId: requireIdentifier(id.uuid, "uuid"),
    title: parseText(id.name),
    index: requireIndex(cue.index, "index"),
    cueCount: typeof cue.total_cues === "number" ? cue.total_cues : null,
  };
}

/** Returns null when no playlist item is live. */
export function parsePlaylistItem(body: unknown): PlaylistItem | null {
  const { playlist, item, playlist_item } = getOptionalRecord(requireRecord(body, "playlist").presentation);
  if (!isRecord(playlist) || !isRecord(item)) return null;
  const presentationInfo = getOptionalRecord(getOptionalRecord(playlist_item).presentation_info);
  return {
    playlistId: requireIdentifier(playlist.uuid, "uuid"),
    index: requireIndex(item.index, "index"),
    title: parseText(item.name),
    arrangementId: parseText(presentationInfo.arrangement_uuid),
  };
}

export function parseSlideTexts(body: unknown): SlideTexts {
  const { current, next } = getOptionalRecord(body);
  return {
    current: isRecord(current) ? parseText(current.text) : null,
    next: isRecord(next) ? parseText(next.text) : null,
  };
}

function parseGroup(value: unknown): Presentation["groups"][number] {
  const group = requireRecord(value, "group");
  const slides = requireList(group.slides, "slides").map((slideValue) => {
    const { text, label, enabled } = requireRecord(slideValue, "slide");
    return {
      groupName: parseText(group.name),
      text: parseText(text),
      label: parseText(label),
      isEnabled: enabled !== false,
    };
  });
  return { id: parseText(group.uuid), slides };
}

function parseArrangement(value: unknown): Presentation["arrangements"][number] {
  const { id, groups } = requireRecord(value, "arrangement");
  return {
    id: parseText(getOptionalRecord(id).uuid),
    groupIds: requireList(groups ?? [], "arrangement groups").map(parseText),
  };
}

export function parsePresentation(body: unknown): Presentation | null {
  const { presentation } = requireRecord(body, "presentation");
  if (!isRecord(presentation)) return null;
  return {
    id: requireIdentifier(requireRecord(presentation.id, "id").uuid, "uuid"),
    groups: requireList(presentation.groups, "groups").map(parseGroup),
    arrangements: requireList(presentation.arrangements ?? [], "arrangements").map(parseArrangement),
    libraryArrangementId: parseText(presentation.current_arrangement),
  };
}
