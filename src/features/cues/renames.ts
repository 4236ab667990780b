import type { Unsubscribe } from "../../platform/types";
import { requireString } from "../../shared/json";
import type { ObsConnection } from "../connection/obsConnection";
import type { CueStep } from "./types";

export interface Rename {
  kind: "scene" | "input";
  oldName: string;
  newName: string;
}

/** Returns `step` itself when it does not refer to what was renamed. */
export function applyRename(step: CueStep, { kind, oldName, newName }: Rename): CueStep {
  if (kind === "scene" && "sceneName" in step && step.sceneName === oldName)
    return { ...step, sceneName: newName };
  if (kind === "input" && "inputName" in step && step.inputName === oldName)
    return { ...step, inputName: newName };
  return step;
}

export function subscribeToRenames(obs: ObsConnection, listener: (rename: Rename) => void): Unsubscribe {
  const subscriptions = [
    obs.onEvent("SceneNameChanged", ({ oldSceneName, sceneName }) =>
      listener({ kind: "scene", oldName: oldSceneName, newName: requireString(sceneName, "sceneName") }),
    ),
    obs.onEvent("InputNameChanged", ({ oldInputName, inputName }) =>
      listener({ kind: "input", oldName: oldInputName, newName: requireString(inputName, "inputName") }),
    ),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
