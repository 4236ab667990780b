import { requireBoolean, requireRecord, UnexpectedValueError } from "../../shared/json";
import { parseText, requireIdentifier, requireIndex, requireList } from "../slides/fields";
import type { ItemKind, LiveItem, ServiceItem, Slide } from "../slides/types";

const MAX_FRAME_LENGTH = 16 * 1024;
const INLINE_PICTURE = /^data:image\/(png|jpe?g|gif|webp|bmp);base64,/;

const KINDS_BY_PLUGIN = new Map<unknown, ItemKind>([
  ["songs", "song"],
  ["bibles", "scripture"],
  ["images", "images"],
  ["media", "media"],
]);

export interface SystemInfo {
  isLoginRequired: boolean;
  webSocketPort: number;
}

/** What the WebSocket reports on connect and after each change. */
export interface PushState {
  /** Empty when nothing is live. */
  itemId: string;
  slideIndex: number;
  /** Increases when the service is edited. */
  serviceRevision: number;
  isBlank: boolean;
}

export interface LiveItemResponse {
  item: LiveItem;
  selectedIndex: number;
}

export function parseSystemInfo(body: unknown): SystemInfo {
  const system = requireRecord(body, "system");
  const webSocketPort = requireIndex(system.websocket_port, "websocket_port");
  if (webSocketPort < 1 || webSocketPort > 65535) {
    throw new UnexpectedValueError("websocket_port", "from 1 to 65535");
  }
  return { isLoginRequired: requireBoolean(system.login_required, "login_required"), webSocketPort };
}

export function parsePushState(frame: string | ArrayBuffer): PushState {
  const frameLength = typeof frame === "string" ? frame.length : frame.byteLength;
  if (frameLength > MAX_FRAME_LENGTH) {
    throw new UnexpectedValueError("frame", `at most ${MAX_FRAME_LENGTH} bytes`);
  }
  const json = typeof frame === "string" ? frame : new TextDecoder().decode(new Uint8Array(frame));
  const results = requireRecord(requireRecord(JSON.parse(json), "frame").results, "results");
  return {
    itemId: requireIdentifier(results.item, "item"),
    slideIndex: requireIndex(results.slide, "slide"),
    serviceRevision: requireIndex(results.service, "service"),
    // `display` means that the desktop is shown, which hides the slides too.
    isBlank: results.blank === true || results.theme === true || results.display === true,
  };
}

function parseSlide({ tag, text, img }: Record<string, unknown>): Slide {
  const pictureUri = typeof img === "string" && INLINE_PICTURE.test(img) ? img : null;
  return { tag: parseText(tag), text: parseText(text), pictureUri, isEnabled: true };
}

function parseItem(item: Record<string, unknown>, pluginName: unknown): ServiceItem {
  return {
    id: requireIdentifier(item.id, "id"),
    title: parseText(item.title),
    kind: KINDS_BY_PLUGIN.get(pluginName) ?? "other",
  };
}

/** Returns null when nothing is live. */
export function parseLiveItem(body: unknown): LiveItemResponse | null {
  const item = requireRecord(body, "live item");
  if (item.slides === undefined) return null;
  const slides = requireList(item.slides, "slides").map((slide) => requireRecord(slide, "slide"));
  return {
    item: { ...parseItem(item, item.name), slides: slides.map(parseSlide), isExcerpt: false },
    selectedIndex: slides.findIndex((slide) => slide.selected === true),
  };
}

export function parseServiceItems(body: unknown): ServiceItem[] {
  return requireList(body, "service items")
    .map((item) => requireRecord(item, "service item"))
    .map((item) => parseItem(item, item.plugin));
}
