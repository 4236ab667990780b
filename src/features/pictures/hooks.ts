import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useVenueSession } from "../../app/providers/sessionContext";

/** The latest picture of a source, whoever requested it. */
export function usePictureUri(sourceName: string | null): string | undefined {
  const { pictures } = useVenueSession();
  return useStore(pictures.store, (state) => (sourceName === null ? undefined : state.uris.get(sourceName)));
}

/** Captures a source at once and then every `intervalMs`, while the calling screen has focus. */
export function usePictureRefresh(sourceName: string | null, width: number, intervalMs: number): void {
  const { pictures } = useVenueSession();
  useFocusEffect(
    useCallback(
      () => (sourceName === null ? undefined : pictures.watch({ sourceName, width, intervalMs })),
      [pictures, sourceName, width, intervalMs],
    ),
  );
}
