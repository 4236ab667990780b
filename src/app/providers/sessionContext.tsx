import { createContext, useContext, type ReactNode } from "react";
import { useStore } from "zustand";
import type { VenueSession } from "../venueSession";
import { useServices } from "./servicesContext";

const SessionContext = createContext<VenueSession | null>(null);

/** Renders its children only while a venue is open. */
export function SessionBoundary({ children }: { children: ReactNode }): ReactNode {
  const session = useStore(useServices().sessions.store, (state) => state.session);
  if (!session) return null;
  return (
    <SessionContext key={session.profileId} value={session}>
      {children}
    </SessionContext>
  );
}

export function useVenueSession(): VenueSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error("useVenueSession requires a SessionBoundary ancestor");
  return session;
}
