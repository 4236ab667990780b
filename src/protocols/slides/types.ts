import type { Endpoint } from "../../platform/sockets";

export type SlideProgram = "OpenLP" | "ProPresenter";

export interface SlideServer extends Endpoint {
  username: string | null;
  password: string | null;
}

export type LoginStatus = "notRequired" | "accepted" | "missing" | "rejected";

export type ItemKind = "song" | "scripture" | "images" | "media" | "other";

export interface Slide {
  /** A verse tag or group name. Not unique, and possibly empty. */
  tag: string;
  text: string;
  /** A data URI, or a URL on the slide server that the client built. */
  pictureUri: string | null;
  /** False when the program skips this slide. It still has an index. */
  isEnabled: boolean;
}

export interface ServiceItem {
  id: string;
  title: string;
  kind: ItemKind;
}

export interface LiveItem extends ServiceItem {
  slides: Slide[];
  /** True when the slide order is unknown; `slides` then holds only the live slide and the next. */
  isExcerpt: boolean;
}

export interface SlideSnapshot {
  program: SlideProgram;
  login: LoginStatus;
  item: LiveItem | null;
  /** An index into `item.slides`. While blank, the slide that returns. */
  liveIndex: number | null;
  isBlank: boolean;
  /** Null for a program whose Next crosses items by itself. */
  serviceItems: ServiceItem[] | null;
}

/** A source of snapshots. After `read` has rejected, close the feed and open another. */
export interface SlideFeed {
  /** Transfers slide lists only when they have changed, and rejects when the server has gone silent. */
  read(): Promise<SlideSnapshot>;
  close(): void;
}

/** Each method rejects with a SlideError. No command is resent unless the server refused it. */
export interface SlideClient {
  program: SlideProgram;
  /** `onChange` prompts a read. A program without push updates never calls it, so poll as well. */
  openFeed(onChange: () => void): SlideFeed;
  checkLogin(): Promise<LoginStatus>;
  moveSlide(direction: "next" | "previous"): Promise<void>;
  showSlide(index: number): Promise<void>;
  showItem(itemId: string): Promise<void>;
  setBlank(isBlank: boolean): Promise<void>;
}
