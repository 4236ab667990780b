import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { useObsFailureToast } from "../connection/hooks";
import { useSceneState } from "../scenes/hooks";
import { selectPreviewScene, selectProgramScene, selectSceneNames } from "../scenes/state";
import { ChangeIgnoredError, OutputActiveError } from "./errors";
import type { Resource, ResourceState } from "./resource";

/** Watches `resource` while the calling screen has focus. */
export function useResource<Snapshot>(resource: Resource<Snapshot>): ResourceState<Snapshot> {
  useFocusEffect(resource.watch);
  return useStore(resource.store);
}

/** Like `useObsFailureToast`, and also explains the errors of this feature. */
export function useToolFailureToast(): (command: Promise<unknown>) => void {
  const { i18n, reportFailure } = useServices();
  const toastOnFailure = useObsFailureToast();
  return useCallback(
    (command) =>
      toastOnFailure(
        command.catch((error: unknown) => {
          if (error instanceof ChangeIgnoredError) reportFailure(i18n.t("obsTools.changeIgnored"));
          else if (error instanceof OutputActiveError)
            reportFailure(i18n.t("obsTools.collections.refusedWhileLive"));
          else throw error;
        }),
      ),
    [i18n, reportFailure, toastOnFailure],
  );
}

/**
 * The scene that the Sources sheet shows: at first the preview scene, or else the program scene. It does not
 * follow later switches, which would replace the list under the user's finger.
 */
export function useChosenScene(): [sceneName: string | null, chooseScene: (sceneName: string) => void] {
  const { obs } = useVenueSession();
  const sceneNames = useSceneState(selectSceneNames);
  const defaultName = useSceneState((state) => selectPreviewScene(state) ?? selectProgramScene(state));
  const [chosenName, setChosenName] = useState(defaultName);
  const [rename, setRename] = useState<{ oldSceneName: string; sceneName: string } | null>(null);
  useEffect(() => obs.onEvent("SceneNameChanged", setRename), [obs]);

  if (chosenName === null || !sceneNames.includes(chosenName)) {
    const isRenamed = rename?.oldSceneName === chosenName && sceneNames.includes(rename.sceneName);
    const replacementName = isRenamed ? rename.sceneName : defaultName;
    if (replacementName !== chosenName) setChosenName(replacementName);
  }
  return [chosenName, setChosenName];
}
