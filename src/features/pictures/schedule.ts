/** Refreshes of background pictures share this gap, which bounds their bandwidth at any tile count. */
export const BACKGROUND_REFRESH_GAP_MS = 1000;

export interface PictureRequest {
  /** An OBS scene or input. */
  sourceName: string;
  width: number;
  intervalMs: number;
  /** A background picture, such as a tile thumbnail, yields to every other. */
  isBackground?: boolean;
}

export interface CaptureHistory {
  /** When each source was last requested. A source without an entry is due at once. */
  requestedAt: ReadonlyMap<string, number>;
  backgroundRequestedAt: number;
}

export interface Capture extends PictureRequest {
  dueAt: number;
}

/** One capture serves every consumer of a source: the largest width at the shortest interval. */
function mergeBySource(requests: Iterable<PictureRequest>): PictureRequest[] {
  const merged = new Map<string, PictureRequest>();
  for (const request of requests) {
    const other = merged.get(request.sourceName) ?? request;
    merged.set(request.sourceName, {
      sourceName: request.sourceName,
      width: Math.max(request.width, other.width),
      intervalMs: Math.min(request.intervalMs, other.intervalMs),
      isBackground: request.isBackground && other.isBackground,
    });
  }
  return [...merged.values()];
}

/** Returns the capture to make next, which may be due later than `now`; null when nothing is watched. */
export function selectNextCapture(
  requests: Iterable<PictureRequest>,
  history: CaptureHistory,
  now: number,
): Capture | null {
  const captures = mergeBySource(requests)
    .map((request) => {
      const requestedAt = history.requestedAt.get(request.sourceName);
      return { ...request, dueAt: requestedAt === undefined ? 0 : requestedAt + request.intervalMs };
    })
    .sort((first, second) => first.dueAt - second.dueAt);

  const foreground = captures.find((capture) => !capture.isBackground);
  const background = captures.find((capture) => capture.isBackground);
  if (!background) return foreground ?? null;
  if (history.requestedAt.has(background.sourceName)) {
    background.dueAt = Math.max(background.dueAt, history.backgroundRequestedAt + BACKGROUND_REFRESH_GAP_MS);
  }
  return foreground && foreground.dueAt <= Math.max(now, background.dueAt) ? foreground : background;
}
