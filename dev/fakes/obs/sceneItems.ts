import { readField, RequestFailure, type Fields, type ModuleContext, type RequestHandler } from "./module";

export interface FakeSceneItem {
  sourceName: string;
  isHidden?: boolean;
  /** Makes the item a group. Top first. */
  members?: FakeSceneItem[];
}

export interface SceneItemModule {
  handlers: Record<string, RequestHandler>;
  /** Replaces the items of every scene. Each list is top first. */
  load(itemsByScene: Record<string, FakeSceneItem[]>): void;
  renameScene(oldSceneName: string, sceneName: string): void;
}

export function createSceneItemModule(
  { emit }: ModuleContext,
  hasScene: (name: string) => boolean,
): SceneItemModule {
  let sceneItems = new Map<string, FakeSceneItem[]>();

  function findGroupMembers(groupName: string): FakeSceneItem[] | undefined {
    return [...sceneItems.values()].flat().find(({ sourceName }) => sourceName === groupName)?.members;
  }

  /** Bottom first. An item's id is its index plus one, so ids repeat between a scene and its groups. */
  function readItems(fields: Fields, expectedKind?: "scene" | "group"): FakeSceneItem[] {
    const name = readField(fields, "sceneName", "string");
    const items = hasScene(name) ? (sceneItems.get(name) ?? []) : findGroupMembers(name);
    if (!items) throw new RequestFailure(600);
    if (expectedKind && expectedKind !== (hasScene(name) ? "scene" : "group")) throw new RequestFailure(602);
    return [...items].reverse();
  }

  function describeItem({ sourceName, isHidden, members }: FakeSceneItem, sceneItemIndex: number): Fields {
    const isScene = members !== undefined || hasScene(sourceName);
    return {
      sourceName,
      sceneItemIndex,
      sceneItemId: sceneItemIndex + 1,
      sceneItemEnabled: !isHidden,
      sourceType: isScene ? "OBS_SOURCE_TYPE_SCENE" : "OBS_SOURCE_TYPE_INPUT",
      isGroup: isScene ? members !== undefined : null,
    };
  }

  return {
    load(itemsByScene) {
      sceneItems = new Map(Object.entries(structuredClone(itemsByScene)));
    },
    renameScene(oldSceneName, sceneName) {
      sceneItems.set(sceneName, sceneItems.get(oldSceneName) ?? []);
      sceneItems.delete(oldSceneName);
    },
    handlers: {
      GetSceneItemList: (fields) => ({ sceneItems: readItems(fields, "scene").map(describeItem) }),
      GetGroupSceneItemList: (fields) => ({ sceneItems: readItems(fields, "group").map(describeItem) }),
      SetSceneItemEnabled(fields) {
        const sceneItemId = readField(fields, "sceneItemId", "number");
        const sceneItemEnabled = readField(fields, "sceneItemEnabled", "boolean");
        const item = readItems(fields)[sceneItemId - 1];
        if (!item) throw new RequestFailure(600);
        item.isHidden = !sceneItemEnabled;
        emit("SceneItemEnableStateChanged", { sceneName: fields.sceneName, sceneItemId, sceneItemEnabled });
      },
    },
  };
}
