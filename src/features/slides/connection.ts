import type { StoreApi } from "zustand";
import { shallow } from "zustand/shallow";
import type { SessionScope } from "../../app/venueSession";
import type { Unsubscribe } from "../../platform/types";
import { SlideError } from "../../protocols/slides/errors";
import type { SlideClient } from "../../protocols/slides/types";
import { createDemand } from "../../shared/demand";
import { followServer, type Follower } from "./follower";
import { createServerLink, type ServerLink } from "./serverLink";
import { getSlideServer, INITIAL_SLIDE_STATE, type SlideState } from "./state";

export interface SlideConnection {
  getClient(): Promise<SlideClient>;
  watch(): Unsubscribe;
  /** Reads the state now, if it is being watched. Never rejects. */
  refresh(): Promise<unknown>;
  retry(): void;
}

/** Follows the profile's slide server while it is watched, the app is visible and there is a network. */
export function createSlideConnection(scope: SessionScope, store: StoreApi<SlideState>): SlideConnection {
  const { platform, queryClient, deviceStatus } = scope.services;
  let server = getSlideServer(scope.profile.getState());
  let link: ServerLink | null = server && createServerLink(platform.sockets, server);
  let follower: Follower | null = null;
  let isWatched = false;

  function isInBackground(): boolean {
    return deviceStatus.getState().lifecycle === "background";
  }

  function stopFollowing(): void {
    follower?.stop();
    follower = null;
  }

  function updateFollower(): void {
    // A live OBS connection proves a route that the system does not report, such as the phone's own hotspot.
    const hasNetwork =
      deviceStatus.getState().isOnLocalNetwork || scope.obs.store.getState().status === "connected";
    if (!link || !isWatched || !hasNetwork || isInBackground()) stopFollowing();
    else follower ??= followServer(link, queryClient, store.setState);
  }

  function restartFollower(): void {
    stopFollowing();
    updateFollower();
  }

  function applyProfile(): void {
    const nextServer = getSlideServer(scope.profile.getState());
    if (shallow(server, nextServer)) return;
    server = nextServer;
    link?.close();
    link = server && createServerLink(platform.sockets, server);
    store.setState(INITIAL_SLIDE_STATE);
    restartFollower();
  }

  const subscriptions = [
    scope.profile.subscribe(applyProfile),
    scope.obs.store.subscribe(updateFollower),
    // Sockets do not survive a change of address.
    deviceStatus.subscribe((status, previous) =>
      status.ipAddress === previous.ipAddress ? updateFollower() : restartFollower(),
    ),
  ];

  scope.onDispose(() => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    stopFollowing();
    link?.close();
    link = null;
  });

  return {
    async getClient() {
      if (!link) throw new SlideError("notConfigured", "the profile has no slideHost");
      if (isInBackground()) throw new SlideError("unreachable", "the app is in the background");
      return link.getClient();
    },
    watch: createDemand(() => {
      isWatched = true;
      updateFollower();
      return () => {
        isWatched = false;
        updateFollower();
      };
    }),
    refresh: async () => follower?.refresh(),
    retry() {
      store.setState({ failure: null });
      restartFollower();
    },
  };
}
