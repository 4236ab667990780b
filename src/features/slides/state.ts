import type { SlideFailure } from "../../protocols/slides/errors";
import type { ServiceItem, SlideServer, SlideSnapshot } from "../../protocols/slides/types";
import { DEFAULT_SLIDE_PORT } from "../profiles/form";
import type { ProfileWithSecrets } from "../profiles/types";

export interface SlideState {
  /** The last successful read. It is kept, dimmed, through a failure. */
  snapshot: SlideSnapshot | null;
  /** True while `snapshot` follows the server. */
  isCurrent: boolean;
  failure: SlideFailure | null;
  /** The slide that commands in flight lead to. It is marked, but never as live. */
  pendingIndex: number | null;
  pendingBlank: boolean | null;
}

export const INITIAL_SLIDE_STATE: SlideState = {
  snapshot: null,
  isCurrent: false,
  failure: null,
  pendingIndex: null,
  pendingBlank: null,
};

export function getSlideServer(profile: ProfileWithSecrets): SlideServer | null {
  if (profile.slideHost === null) return null;
  return {
    host: profile.slideHost,
    port: profile.slidePort ?? DEFAULT_SLIDE_PORT,
    username: profile.slideUsername,
    password: profile.slidePassword,
  };
}

export function selectIsBlank({ pendingBlank, snapshot }: SlideState): boolean {
  return pendingBlank ?? snapshot?.isBlank ?? false;
}

/** The failure that keeps commands from working, a login that OpenLP needs included. */
export function selectFailure({ failure, snapshot }: SlideState): SlideFailure | null {
  if (failure) return failure;
  if (snapshot?.login === "missing") return "loginMissing";
  return snapshot?.login === "rejected" ? "loginRejected" : null;
}

/** The service item after the live one; null when the live item is the last or is not in the service. */
export function selectNextItem({ snapshot }: SlideState): ServiceItem | null {
  const items = snapshot?.serviceItems ?? [];
  const liveItemIndex = items.findIndex(({ id }) => id === snapshot?.item?.id);
  return liveItemIndex < 0 ? null : (items[liveItemIndex + 1] ?? null);
}

/** The slide `offset` away from the pending or live one; null beyond the item. */
export function getOffsetIndex({ snapshot, pendingIndex }: SlideState, offset: number): number | null {
  const baseIndex = pendingIndex ?? snapshot?.liveIndex ?? null;
  if (baseIndex === null) return null;
  return snapshot?.item?.slides[baseIndex + offset]?.isEnabled ? baseIndex + offset : null;
}
