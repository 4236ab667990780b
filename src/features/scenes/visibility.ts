import { createStore, type StoreApi } from "zustand";
import type { SessionScope } from "../../app/venueSession";
import { requireString } from "../../shared/json";
import {
  createVisibilitySync,
  type VisibilityControl,
  type VisibilityState,
} from "../../shared/visibility/control";
import { sceneVisibilityTable } from "./storage";

export interface SceneVisibility extends VisibilityControl {
  store: StoreApi<VisibilityState>;
}

export function createSceneVisibility({
  services: { database },
  profileId,
  obs,
}: SessionScope): SceneVisibility {
  const store = createStore<VisibilityState>(() => ({ hiddenNames: null }));
  const { setVisible, followRename } = createVisibilitySync({
    database,
    profileId,
    table: sceneVisibilityTable,
    store,
  });
  obs.onEvent("SceneNameChanged", ({ oldSceneName, sceneName }) =>
    followRename(requireString(oldSceneName, "oldSceneName"), requireString(sceneName, "sceneName")),
  );
  return { store, setVisible };
}
