import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useVenueSession } from "../../app/providers/sessionContext";
import { usePictureRefresh } from "../pictures/hooks";
import { useSetting } from "../settings/hooks";
import { selectPreviewScene, selectProgramScene, selectSceneNames, type SceneState } from "./state";

const THUMBNAIL_WIDTH = 256;
const THUMBNAIL_INTERVAL_MS = 8000;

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

/** Returns the scene that has `role`, and keeps its picture fresh at the user's refresh rate. */
export function useMonitoredScene(role: "program" | "preview", pictureWidth: number): string | null {
  const sceneName = useSceneState(role === "program" ? selectProgramScene : selectPreviewScene);
  usePictureRefresh(sceneName, pictureWidth, useSetting("pictureIntervalMs"));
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
