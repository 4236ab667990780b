import { useCallback } from "react";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { ObsRequestError, ObsTimeoutError } from "../../protocols/obs/errors";
import { selectIsReady, type ConnectionState } from "./state";

export function useConnectionState<Slice>(selector: (state: ConnectionState) => Slice): Slice {
  return useStore(useVenueSession().obs.store, selector);
}

/** False while OBS controls must be greyed out. */
export function useIsObsReady(): boolean {
  return useConnectionState(selectIsReady);
}

/** False while camera, slide and projector controls must be greyed out. */
export function useHasNetwork(): boolean {
  const isOnLocalNetwork = useStore(useServices().deviceStatus, (status) => status.isOnLocalNetwork);
  // A live connection proves a route that the system does not report, such as the phone's own hotspot.
  const isConnected = useConnectionState((state) => state.status === "connected");
  return isOnLocalNetwork || isConnected;
}

/** Returns a function that shows a toast when the OBS command that it is given fails. */
export function useObsFailureToast(): (command: Promise<unknown>) => void {
  const { i18n, reportFailure } = useServices();
  return useCallback(
    (command) => {
      command.catch((error: unknown) => {
        if (error instanceof ObsTimeoutError) reportFailure(i18n.t("connection.commandTimeout"));
        else if (error instanceof ObsRequestError) reportFailure(i18n.t("connection.commandRefused"));
        else reportFailure(i18n.t("connection.commandInterrupted"));
      });
    },
    [i18n, reportFailure],
  );
}
