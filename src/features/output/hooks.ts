import { useNavigationState, useRoute } from "@react-navigation/native";
import { useCallback, useState, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { useObsFailureToast } from "../connection/hooks";
import { PauseIgnoredError } from "./controller";
import type { OutputKind, OutputState } from "./types";

/**
 * The state changes every second, so a hidden tab does not subscribe. A tab under a sheet is still visible
 * and does. `selector` must return a primitive or a reference held by the state.
 */
export function useOutputState<Slice>(selector: (state: OutputState) => Slice): Slice {
  const { store } = useVenueSession().output;
  const routeKey = useRoute().key;
  const isSelectedRoute = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  const subscribe = useCallback(
    (onChange: () => void) => (isSelectedRoute ? store.subscribe(onChange) : () => {}),
    [store, isSelectedRoute],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

/** Returns a function that asks first. The dialog closes when the output's state changes or becomes unknown. */
export function useConfirmedCommand(kind: OutputKind): (action: "start" | "stop") => Promise<void> {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { output } = useVenueSession();
  const reportObsFailure = useObsFailureToast();

  return async (action) => {
    const abortController = new AbortController();
    const unsubscribe = output.store.subscribe((state, previous) => {
      if (!state.isCurrent || state[kind].phase !== previous[kind].phase) abortController.abort();
    });
    const isConfirmed = await dialogs.confirm({
      title: t(`output.${kind}.${action}.title`),
      message: t(`output.${kind}.${action}.message`),
      confirmLabel: t(`output.${kind}.${action}.confirm`),
      isDestructive: action === "stop",
      signal: abortController.signal,
    });
    unsubscribe();
    if (isConfirmed)
      reportObsFailure(action === "start" ? output.startOutput(kind) : output.stopOutput(kind));
  };
}

export function useRecordPause(): { isPending: boolean; setPaused(isPaused: boolean): void } {
  const { t } = useTranslation();
  const { reportFailure } = useServices();
  const { output } = useVenueSession();
  const reportObsFailure = useObsFailureToast();
  const [isPending, setIsPending] = useState(false);

  async function sendPause(isPaused: boolean): Promise<void> {
    setIsPending(true);
    try {
      await output.setRecordPaused(isPaused);
    } catch (error) {
      if (!(error instanceof PauseIgnoredError)) throw error;
      reportFailure(t(isPaused ? "output.pauseIgnored" : "output.resumeIgnored"));
    } finally {
      setIsPending(false);
    }
  }

  return { isPending, setPaused: (isPaused) => reportObsFailure(sendPause(isPaused)) };
}
