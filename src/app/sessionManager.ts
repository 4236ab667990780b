import { createStore, type StoreApi } from "zustand";
import { getProfileWithSecrets, PROFILES_QUERY_KEY, recordConnection } from "../features/profiles/storage";
import type { ProfileWithSecrets } from "../features/profiles/types";
import { ignoreFailure } from "../shared/async";
import type { CoreServices } from "./services";
import { createVenueSession, type VenueSession } from "./venueSession";

export interface SessionManager {
  store: StoreApi<{ session: VenueSession | null }>;
  /** Closes the open venue, if any, and starts connecting to this one. */
  open(profileId: string): Promise<void>;
  close(): void;
  /**
   * Await this after any write to a profile. It updates the list and the open venue, which reconnects when its
   * OBS address or password has changed.
   */
  reloadProfiles(): Promise<void>;
}

function connectToObs(session: VenueSession, { host, port, password }: ProfileWithSecrets): void {
  session.obs.connect({ host, port, password: password ?? "" });
}

/** At most one venue is open at a time. */
export function createSessionManager(services: CoreServices): SessionManager {
  const { database, queryClient } = services;
  const store = createStore<{ session: VenueSession | null }>(() => ({ session: null }));

  function reloadProfileList(): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
  }

  function close(): void {
    store.getState().session?.dispose();
    store.setState({ session: null });
  }

  async function open(profileId: string): Promise<void> {
    const profile = await getProfileWithSecrets(database, profileId);
    close();
    const session = createVenueSession(services, profile);
    session.obs.store.subscribe((state, previous) => {
      const hasJustConnected = state.status === "connected" && previous.status !== "connected";
      if (hasJustConnected) ignoreFailure(recordConnection(database, profileId).then(reloadProfileList));
    });
    connectToObs(session, profile);
    store.setState({ session });
  }

  async function reloadProfiles(): Promise<void> {
    await reloadProfileList();
    const { session } = store.getState();
    if (!session) return;
    const profile = await getProfileWithSecrets(database, session.profileId);
    if (store.getState().session !== session) return;
    const previous = session.profile.getState();
    session.profile.setState(profile);
    const isSameTarget =
      profile.host === previous.host &&
      profile.port === previous.port &&
      profile.password === previous.password;
    if (!isSameTarget) connectToObs(session, profile);
  }

  return { store, open, close, reloadProfiles };
}
