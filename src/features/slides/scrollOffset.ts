export interface Span {
  top: number;
  height: number;
}

/** The share of the spare height that stays above the live slide after a scroll. */
const SPACE_ABOVE_RATIO = 0.25;

/**
 * The offset that reveals `live` and the row after it, or null when both are in `viewport` already: the list
 * stays still when it can, so that no row moves under a finger.
 */
export function getRevealOffset(viewport: Span, live: Span, following: Span | undefined): number | null {
  const last = following ?? live;
  const bottom = last.top + last.height;
  if (live.top >= viewport.top && bottom <= viewport.top + viewport.height) return null;
  const remainingHeight = Math.max(0, viewport.height - (bottom - live.top));
  return Math.max(0, live.top - remainingHeight * SPACE_ABOVE_RATIO);
}
