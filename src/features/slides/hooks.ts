import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { getSlideFailure } from "../../protocols/slides/errors";
import { formatAddress } from "../../shared/validation/address";
import { useHasNetwork } from "../connection/hooks";
import { getSlideServer, selectFailure, type SlideState } from "./state";

export function useSlideState<Slice>(selector: (state: SlideState) => Slice): Slice {
  return useStore(useVenueSession().slides.store, selector);
}

/** Follows the slide server while the calling screen has focus. */
export function useSlideUpdates(): void {
  const { slides } = useVenueSession();
  useFocusEffect(useCallback(() => slides.watch(), [slides]));
}

/** `host:port`, or null when the venue has no slide server. */
export function useSlideAddress(): string | null {
  return useStore(useVenueSession().profile, (profile) => {
    const server = getSlideServer(profile);
    return server && formatAddress(server);
  });
}

/** False while slide controls must be greyed out. */
export function useCanControlSlides(): boolean {
  const hasNetwork = useHasNetwork();
  return useSlideState((state) => state.snapshot !== null && selectFailure(state) === null) && hasNetwork;
}

/** Returns a function that shows a toast when the slide command that it is given fails. */
export function useSlideFailureToast(): (command: Promise<unknown>) => void {
  const { i18n, reportFailure } = useServices();
  return useCallback(
    (command) => {
      command.catch((error: unknown) => reportFailure(i18n.t(`slides.toast.${getSlideFailure(error)}`)));
    },
    [i18n, reportFailure],
  );
}

/** Returns a function that opens the venue editor at its slide fields. */
export function useOpenSlideSetup(): () => void {
  const navigation = useNavigation();
  const { profileId } = useVenueSession();
  return () => navigation.navigate("ProfileEditor", { profileId, section: "slides" });
}
