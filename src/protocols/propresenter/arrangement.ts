import { MAX_LIST_LENGTH } from "../slides/fields";
import type { LiveItem, Slide } from "../slides/types";
import type { Cue, PlaylistItem, Presentation, PresentationSlide, SlideTexts } from "./messages";

const THUMBNAIL_WIDTH = 400;

/** The three status reads. They are not atomic. */
export interface Position {
  cue: Cue;
  playlistItem: PlaylistItem | null;
  texts: SlideTexts;
}

/** The route prefix whose slide indexes count the live arrangement. */
export function getItemPath({ cue, playlistItem }: Position): string {
  return playlistItem
    ? `/v1/playlist/${encodeURIComponent(playlistItem.playlistId)}/${playlistItem.index}`
    : `/v1/presentation/${encodeURIComponent(cue.presentationId)}`;
}

/** Differs between two playlist entries of the same presentation. */
export function getItemId(position: Position): string {
  return [getItemPath(position), position.cue.presentationId, position.playlistItem?.arrangementId].join(" ");
}

function arrangeSlides(presentation: Presentation, playlistItem: PlaylistItem | null): PresentationSlide[] {
  // A playlist item without an arrangement plays the stored order, not the library's arrangement.
  const arrangementId = playlistItem ? playlistItem.arrangementId : presentation.libraryArrangementId;
  const groupIds = presentation.arrangements.find(({ id }) => id === arrangementId)?.groupIds ?? [];
  const groups =
    groupIds.length === 0
      ? presentation.groups
      : groupIds.flatMap((groupId) => presentation.groups.find(({ id }) => id === groupId) ?? []);
  const slideCount = groups.reduce((count, group) => count + group.slides.length, 0);
  return slideCount > MAX_LIST_LENGTH ? [] : groups.flatMap((group) => group.slides);
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, "");
}

/** Returns the slides in live order, or null unless they agree with everything that `position` reports. */
export function matchSlides(
  presentation: Presentation | null,
  position: Position,
): PresentationSlide[] | null {
  const { cue, playlistItem, texts } = position;
  if (presentation?.id !== cue.presentationId) return null;
  const slides = arrangeSlides(presentation, playlistItem);
  const liveSlide = slides[cue.index];
  if (!liveSlide || (cue.cueCount !== null && cue.cueCount !== slides.length)) return null;
  // On versions that report neither arrangements nor a count, only the text reveals a different order.
  const isSameText =
    texts.current === null || removeWhitespace(texts.current) === removeWhitespace(liveSlide.text);
  return isSameText ? slides : null;
}

function buildExcerpt({ current, next }: SlideTexts): Slide[] {
  const texts = next === null ? [current ?? ""] : [current ?? "", next];
  return texts.map((text) => ({ tag: "", text, pictureUri: null, isEnabled: true }));
}

/** Without `slides`, the item is an excerpt of the texts that ProPresenter itself reports. */
export function buildLiveItem(
  position: Position,
  slides: PresentationSlide[] | null,
  origin: string,
): LiveItem {
  const thumbnailUrl = `${origin}${getItemPath(position)}/thumbnail`;
  return {
    id: getItemId(position),
    title: position.cue.title,
    kind: "other",
    isExcerpt: slides === null,
    slides:
      slides?.map(({ groupName, text, label, isEnabled }, index) => ({
        tag: groupName,
        text: text || label,
        // ProPresenter serves one request at a time, so thumbnails delay commands; text slides need none.
        pictureUri: text === "" ? `${thumbnailUrl}/${index}?quality=${THUMBNAIL_WIDTH}` : null,
        isEnabled,
      })) ?? buildExcerpt(position.texts),
  };
}
