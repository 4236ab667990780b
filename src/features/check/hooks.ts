import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { isFinalFailure } from "../connection/state";
import { startVenueCheck } from "./controller";
import { INITIAL_CHECK_STATE, type CheckState } from "./state";

/** Runs the check while mounted. The background cancels a run, and the foreground starts a new one. */
export function useVenueCheck(): { state: CheckState; restartCheck(): void } {
  const services = useServices();
  const session = useVenueSession();
  const isInBackground = useStore(services.deviceStatus, (status) => status.lifecycle === "background");
  const [state, setState] = useState(INITIAL_CHECK_STATE);
  const [runIndex, setRunIndex] = useState(0);

  useEffect(
    () => (isInBackground ? undefined : startVenueCheck(services, session, setState)),
    [services, session, isInBackground, runIndex],
  );

  return {
    state,
    restartCheck() {
      // A run does not retry after these failures, because only the user may.
      if (isFinalFailure(session.obs.store.getState().failure)) session.obs.retry();
      setRunIndex((index) => index + 1);
    },
  };
}

/**
 * A check that was opened from the venue list owns its session: leaving the route closes it, and the returned
 * function enters the venue with it. Inside a venue, returns null.
 */
export function useCheckSessionOwnership(): (() => void) | null {
  const navigation = useNavigation();
  const { sessions } = useServices();
  const [isOwner] = useState(() => !navigation.getState()?.routes.some(({ name }) => name === "Venue"));

  useEffect(() => {
    if (!isOwner) return undefined;
    return navigation.addListener("beforeRemove", ({ data }) => {
      if (data.action.type !== "REPLACE") sessions.close();
    });
  }, [isOwner, navigation, sessions]);

  return isOwner ? () => navigation.dispatch(StackActions.replace("Venue")) : null;
}
