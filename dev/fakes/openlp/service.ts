import { randomUUID } from "node:crypto";

export interface OpenLpSlide {
  /** Defaults to the slide's number. */
  tag?: string;
  /** For an image, its file name. */
  text: string;
  /** A data URI. */
  image?: string;
}

export interface OpenLpItem {
  title: string;
  plugin: "songs" | "bibles" | "custom" | "images";
  slides: OpenLpSlide[];
}

export interface OpenLpState {
  items: (OpenLpItem & { id: string })[];
  liveItem: OpenLpState["items"][number] | null;
  slideIndex: number;
  displayMode: string;
  serviceRevision: number;
  displayCounter: number;
}

/** Item ids change at each load. */
export function loadItems(items: OpenLpItem[]): OpenLpState["items"] {
  return items.map((item) => ({ ...item, id: randomUUID() }));
}

export function describeLiveItem({ liveItem, slideIndex }: OpenLpState): object {
  if (!liveItem) return {};
  const { id, title, plugin } = liveItem;
  const slides = liveItem.slides.map(({ tag, text, image }, index) => ({
    tag: image ? index + 1 : (tag ?? String(index + 1)),
    title,
    text,
    html: text,
    selected: index === slideIndex,
    img: image,
  }));
  return { id, title, name: plugin, type: plugin === "images" ? 2 : 1, footer: [title], notes: "", slides };
}

export function describeService({ items, liveItem }: OpenLpState): object[] {
  return items.map(({ id, title, plugin }) => ({
    id,
    title,
    plugin,
    selected: id === liveItem?.id,
    notes: "",
    ccli_number: "",
    is_valid: true,
  }));
}

/** OpenLP sends its JSON in binary frames. */
export function encodePushFrame(state: OpenLpState, isSecure: boolean): Buffer {
  const results = {
    counter: state.displayCounter,
    service: state.serviceRevision,
    slide: state.slideIndex,
    item: state.liveItem?.id ?? "",
    twelve: true,
    blank: state.displayMode === "blank" || state.displayMode === "hide",
    theme: state.displayMode === "theme",
    display: state.displayMode === "desktop",
    version: 3,
    isSecure,
    chordNotation: "english",
  };
  return Buffer.from(JSON.stringify({ results }));
}
