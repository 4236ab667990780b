import { requireArray, requireString } from "../../shared/json";
import type { ObsConnection } from "../connection/obsConnection";
import { readOutputSnapshot } from "../output/snapshot";
import { OUTPUT_KINDS } from "../output/types";
import { OutputActiveError } from "./errors";
import { createResource, type Resource } from "./resource";

export interface CollectionSnapshot {
  names: readonly string[];
  currentName: string;
}

export interface Collections extends Resource<CollectionSnapshot> {
  /** Reads the outputs first, and rejects with `OutputActiveError` while OBS is streaming or recording. */
  switchCollection(sceneCollectionName: string): Promise<void>;
}

async function readCollections(obs: ObsConnection): Promise<CollectionSnapshot> {
  const { sceneCollections, currentSceneCollectionName } = await obs.request("GetSceneCollectionList");
  return {
    names: requireArray(sceneCollections, "sceneCollections").map((name) =>
      requireString(name, "sceneCollection"),
    ),
    currentName: requireString(currentSceneCollectionName, "currentSceneCollectionName"),
  };
}

export function createCollections(obs: ObsConnection): Collections {
  const { store, watch } = createResource(obs, {
    read: () => readCollections(obs),
    eventTypes: ["SceneCollectionListChanged"],
  });

  return {
    store,
    watch,
    async switchCollection(sceneCollectionName) {
      const outputs = await readOutputSnapshot(obs);
      if (OUTPUT_KINDS.some((kind) => outputs[kind].phase !== "idle")) throw new OutputActiveError();
      await obs.switchCollection(sceneCollectionName);
    },
  };
}
