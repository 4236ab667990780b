import { Mutex } from "async-mutex";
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
  const switchMutex = new Mutex();
  let [currentName] = Object.keys(collections);

  // The UI thread runs one switch at a time. Requests meanwhile find no scene and no input.
  async function switchCollection(sceneCollectionName: string, collection: SceneCollection): Promise<void> {
    if (sceneCollectionName === currentName) return;
    emit("CurrentSceneCollectionChanging", { sceneCollectionName: currentName });
    load({ sceneNames: [] });
    await new Promise<void>((resolve) => schedule(resolve, timing.switchDurationMs));
    load(collection);
    currentName = sceneCollectionName;
    emit("CurrentSceneCollectionChanged", { sceneCollectionName });
  }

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
        await switchMutex.runExclusive(() => switchCollection(sceneCollectionName, collection));
      },
    },
  };
}
