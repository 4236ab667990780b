import type { SessionScope } from "../../app/venueSession";
import { createSceneVisibility, type SceneVisibility } from "../scenes/visibility";
import { createAuxiliaryOutputs, type AuxiliaryOutputs } from "./auxiliaryOutputs";
import { createCollections, type Collections } from "./collections";
import { createMedia, type Media } from "./media";
import { createSceneSources, type SceneSources } from "./sceneSources";
import { createTransitions, type Transitions } from "./transitions";

/** Sends nothing to OBS until one of its resources is watched. */
export interface ObsToolsController {
  sceneVisibility: SceneVisibility;
  transitions: Transitions;
  media: Media;
  auxiliaryOutputs: AuxiliaryOutputs;
  collections: Collections;
  createSceneSources(sceneName: string): SceneSources;
}

export function createObsToolsController(scope: SessionScope): ObsToolsController {
  const { obs } = scope;
  return {
    sceneVisibility: createSceneVisibility(scope),
    transitions: createTransitions(obs),
    media: createMedia(obs),
    auxiliaryOutputs: createAuxiliaryOutputs(obs),
    collections: createCollections(obs),
    createSceneSources: (sceneName) => createSceneSources(obs, sceneName),
  };
}
