import { requireArray, requireBoolean, requireNumber, requireRecord, requireString } from "../../shared/json";
import type { ObsConnection } from "../connection/obsConnection";
import { createResource, type Resource } from "./resource";

export interface SceneItem {
  /** Unique only within the scene or group that contains the item. */
  itemId: number;
  /** Null for an item of the scene itself. */
  groupName: string | null;
  sourceName: string;
  kind: "input" | "scene" | "group";
  isEnabled: boolean;
}

export type SceneItemKey = Pick<SceneItem, "itemId" | "groupName">;

/** The snapshot lists items top first like OBS, each group followed by its members. */
export interface SceneSources extends Resource<readonly SceneItem[]> {
  setEnabled(item: SceneItemKey, isEnabled: boolean): Promise<void>;
}

export function getSceneItemId({ groupName, itemId }: SceneItemKey): string {
  return JSON.stringify([groupName, itemId]);
}

function parseSceneItem(value: unknown, groupName: string | null): SceneItem {
  const item = requireRecord(value, "sceneItem");
  const sourceKind = item.sourceType === "OBS_SOURCE_TYPE_SCENE" ? "scene" : "input";
  return {
    itemId: requireNumber(item.sceneItemId, "sceneItemId"),
    groupName,
    sourceName: requireString(item.sourceName, "sourceName"),
    kind: item.isGroup === true ? "group" : sourceKind,
    isEnabled: requireBoolean(item.sceneItemEnabled, "sceneItemEnabled"),
  };
}

// OBS sends the list bottom first.
function parseSceneItems(sceneItems: unknown, groupName: string | null): SceneItem[] {
  return requireArray(sceneItems, "sceneItems")
    .map((item) => parseSceneItem(item, groupName))
    .reverse();
}

// OBS cannot nest groups, so one batch reads every member.
async function readSceneItems(obs: ObsConnection, sceneName: string): Promise<readonly SceneItem[]> {
  const items = parseSceneItems((await obs.request("GetSceneItemList", { sceneName })).sceneItems, null);
  const groups = items.filter(({ kind }) => kind === "group");
  const results = await obs.requestBatch(
    groups.map(({ sourceName }) => ["GetGroupSceneItemList", { sceneName: sourceName }] as const),
  );
  return items.flatMap((item) => {
    const result = results[groups.indexOf(item)];
    return result?.isSuccess ? [item, ...parseSceneItems(result.data.sceneItems, item.sourceName)] : [item];
  });
}

export function createSceneSources(obs: ObsConnection, sceneName: string): SceneSources {
  const { submitChange, ...resource } = createResource(obs, {
    read: () => readSceneItems(obs, sceneName),
    eventTypes: [
      "SceneItemCreated",
      "SceneItemRemoved",
      "SceneItemListReindexed",
      "SceneItemEnableStateChanged",
      "InputNameChanged",
      "SceneNameChanged",
    ],
  });

  return {
    ...resource,
    setEnabled(key, isEnabled) {
      const controlId = getSceneItemId(key);
      const isTarget = (item: SceneItem): boolean => getSceneItemId(item) === controlId;
      return submitChange({
        controlId,
        send: () =>
          obs.request("SetSceneItemEnabled", {
            sceneName: key.groupName ?? sceneName,
            sceneItemId: key.itemId,
            sceneItemEnabled: isEnabled,
          }),
        predict: (items) => items.map((item) => (isTarget(item) ? { ...item, isEnabled } : item)),
        isApplied: (items) => items.find(isTarget)?.isEnabled === isEnabled,
      });
    },
  };
}
