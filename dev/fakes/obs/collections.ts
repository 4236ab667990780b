import type { FakeInput } from "./inputs";
import { readField, RequestFailure, type ModuleContext, type RequestHandler } from "./module";
import type { FakeSceneItem } from "./sceneItems";

export interface SceneCollection {
  /** Top first. The first scene starts on program. */
  sceneNames: string[];
  inputs?: FakeInput[];
  /** By scene name. */
  sceneItems?: Record<string, FakeSceneItem[]>;
}

export interface CollectionModule {
  handlers: Record<string, RequestHandler>;
  /** How long `SetCurrentSceneCollection` takes. Tests change it while the server runs. */
  timing: { switchDurationMs: number };
}

/** The first of `collections` is the current one. A collection that is loaded again has lost its changes. */
export function createCollectionModule(
  { emit, schedule }: ModuleContext,
  collections: Record<string, SceneCollection>,
  load: (collection: SceneCollection) => void,
): CollectionModule {
  const timing = { switchDurationMs: 80 };
  let [currentName] = Object.keys(collections);

  return {
    timing,
    handlers: {
      GetSceneCollectionList: () => ({
        currentSceneCollectionName: currentName,
        sceneCollections: Object.keys(collections).sort(),
      }),
      async SetCurrentSceneCollection(fields) {
        const sceneCollectionName = readField(fields, "sceneCollectionName", "string");
        const collection = collections[sceneCollectionName];
        if (!collection) throw new RequestFailure(600);
        if (sceneCollectionName === currentName) return;
        emit("CurrentSceneCollectionChanging", { sceneCollectionName: currentName });
        load(collection);
        await new Promise<void>((resolve) => schedule(resolve, timing.switchDurationMs));
        currentName = sceneCollectionName;
        emit("CurrentSceneCollectionChanged", { sceneCollectionName });
      },
    },
  };
}
