import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useStore } from "zustand";
import { useVenueSession } from "../../app/providers/sessionContext";
import type { VisibilityState } from "../../shared/visibility/control";
import { usePictureRefresh } from "../pictures/hooks";
import { useSetting } from "../settings/hooks";
import { selectPreviewScene, selectProgramScene, selectSceneNames, type SceneState } from "./state";

const THUMBNAIL_WIDTH = 256;
const THUMBNAIL_INTERVAL_MS = 8000;
/** Multiples of the user's refresh interval. The preview is not on air, so it leaves its bytes to the meters. */
const INTERVAL_FACTORS = { program: 1, preview: 2 };

export function useSceneState<Slice>(selector: (state: SceneState) => Slice): Slice {
  return useStore(useVenueSession().scenes.store, selector);
}

/** False while scene controls must be greyed out. */
export function useAreScenesReady(): boolean {
  return useSceneState((state) => state.isCurrent);
}

export function useHasScenes(): boolean {
  return useSceneState((state) => selectSceneNames(state).length > 0);
}

export function useSceneVisibility<Slice>(selector: (state: VisibilityState) => Slice): Slice {
  return useStore(useVenueSession().obsTools.sceneVisibility.store, selector);
}

/** True once both OBS's list and the venue's hidden scenes are known. */
export function useAreScenesLoaded(): boolean {
  const hasHiddenNames = useSceneVisibility((state) => state.hiddenNames !== null);
  return useSceneState((state) => state.confirmed !== null) && hasHiddenNames;
}

export function useVisibleSceneNames(): readonly string[] {
  const sceneNames = useSceneState(selectSceneNames);
  const hiddenNames = useSceneVisibility((state) => state.hiddenNames);
  return useMemo(
    () => (hiddenNames ? sceneNames.filter((sceneName) => !hiddenNames.has(sceneName)) : []),
    [sceneNames, hiddenNames],
  );
}

/** Returns the scene that has `role`, and keeps its picture fresh. */
export function useMonitoredScene(role: "program" | "preview", pictureWidth: number): string | null {
  const sceneName = useSceneState(role === "program" ? selectProgramScene : selectPreviewScene);
  usePictureRefresh(sceneName, pictureWidth, useSetting("pictureIntervalMs") * INTERVAL_FACTORS[role]);
  return sceneName;
}

/** Keeps the thumbnails of `sceneNames` fresh while the calling screen has focus. */
export function useThumbnailRefresh(sceneNames: readonly string[]): void {
  const { pictures } = useVenueSession();
  useFocusEffect(
    useCallback(() => {
      const subscriptions = sceneNames.map((sourceName) =>
        pictures.watch({
          sourceName,
          width: THUMBNAIL_WIDTH,
          intervalMs: THUMBNAIL_INTERVAL_MS,
          isBackground: true,
        }),
      );
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    }, [pictures, sceneNames]),
  );
}
