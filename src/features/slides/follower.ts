import { QueryObserver, type QueryClient } from "@tanstack/react-query";
import { getSlideFailure } from "../../protocols/slides/errors";
import type { SlideFeed, SlideSnapshot } from "../../protocols/slides/types";
import { startPolling } from "../../shared/async";
import type { ServerLink } from "./serverLink";
import type { SlideState } from "./state";

/** Short enough that a change in ProPresenter shows within 1 s. Most polls of OpenLP send nothing. */
const POLL_INTERVAL_MS = 700;
const QUERY_KEY = ["slides"];

export interface Follower {
  /** Reads now, superseding a read in flight. Never rejects. */
  refresh(): Promise<unknown>;
  stop(): void;
}

/** Publishes the server's state until stopped, and keeps retrying after a failure. */
export function followServer(
  link: ServerLink,
  queryClient: QueryClient,
  publish: (update: Partial<SlideState>) => void,
): Follower {
  let feed: SlideFeed | null = null;
  let isStopped = false;

  async function readSnapshot(): Promise<SlideSnapshot | null> {
    const client = await link.getClient();
    if (isStopped) return null;
    const currentFeed = (feed ??= client.openFeed(refresh));
    try {
      return await currentFeed.read();
    } catch (error) {
      currentFeed.close();
      if (feed === currentFeed) feed = null;
      // Another program may have taken over the port.
      if (getSlideFailure(error) === "unrecognized") link.forgetClient();
      throw error;
    }
  }

  // The query's structural sharing keeps unchanged slides identical, so their rows do not render again.
  const observer = new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn: readSnapshot,
    enabled: false,
  });
  const unsubscribe = observer.subscribe(({ isFetching, error, data }) => {
    if (isFetching) return;
    if (error) publish({ isCurrent: false, failure: getSlideFailure(error) });
    else if (data) publish({ isCurrent: true, failure: null, snapshot: data });
  });

  async function refresh(): Promise<unknown> {
    return isStopped ? null : observer.refetch();
  }

  const stopPolling = startPolling(() => observer.refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);

  return {
    refresh,
    stop() {
      isStopped = true;
      stopPolling();
      unsubscribe();
      queryClient.removeQueries({ queryKey: QUERY_KEY });
      feed?.close();
      publish({ isCurrent: false });
    },
  };
}
