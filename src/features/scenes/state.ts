import { requireArray, requireBoolean, requireRecord, requireString } from "../../shared/json";

export interface SceneSnapshot {
  /** In the order of OBS's own scene list, top first. */
  sceneNames: readonly string[];
  programScene: string | null;
  previewScene: string | null;
  isStudioMode: boolean;
}

/** Values that the user has chosen and OBS has not confirmed yet. */
export interface PendingSceneValues {
  programScene: string | null;
  previewScene: string | null;
  isStudioMode: boolean | null;
}

export interface SceneState {
  /** Null until both the scene list and the studio mode flag are known. */
  confirmed: SceneSnapshot | null;
  /** False from a drop or a failed read until the next read: OBS may have entered or left studio mode meanwhile. */
  isCurrent: boolean;
  pending: PendingSceneValues;
}

export type SceneRole = "program" | "preview" | "idle";

export const INITIAL_SCENE_STATE: SceneState = {
  confirmed: null,
  isCurrent: false,
  pending: { programScene: null, previewScene: null, isStudioMode: null },
};

const NO_SCENES: readonly string[] = [];

function readOptionalName(value: unknown): string | null {
  return typeof value === "string" ? value : null;
}

export function parseSceneSnapshot(sceneList: unknown, studioModeEnabled: unknown): SceneSnapshot {
  const { scenes, currentProgramSceneName, currentPreviewSceneName } = requireRecord(sceneList, "sceneList");
  return {
    // OBS sends the list bottom first.
    sceneNames: requireArray(scenes, "scenes")
      .map((scene) => requireString(requireRecord(scene, "scene").sceneName, "sceneName"))
      .reverse(),
    programScene: readOptionalName(currentProgramSceneName),
    previewScene: readOptionalName(currentPreviewSceneName),
    isStudioMode: requireBoolean(studioModeEnabled, "studioModeEnabled"),
  };
}

/** Keeps the identity of an unchanged list, so that a poll renders nothing. */
export function applySnapshot(state: SceneState, snapshot: SceneSnapshot): SceneState {
  const previousNames = selectSceneNames(state);
  const isListUnchanged =
    previousNames.length === snapshot.sceneNames.length &&
    previousNames.every((sceneName, index) => sceneName === snapshot.sceneNames[index]);
  return {
    ...state,
    isCurrent: true,
    confirmed: isListUnchanged ? { ...snapshot, sceneNames: previousNames } : snapshot,
  };
}

export function applyPending(state: SceneState, values: Partial<PendingSceneValues>): SceneState {
  return { ...state, pending: { ...state.pending, ...values } };
}

export function selectSceneNames(state: SceneState): readonly string[] {
  return state.confirmed?.sceneNames ?? NO_SCENES;
}

export function selectIsStudioMode(state: SceneState): boolean {
  return state.pending.isStudioMode ?? state.confirmed?.isStudioMode ?? false;
}

export function selectProgramScene(state: SceneState): string | null {
  return state.pending.programScene ?? state.confirmed?.programScene ?? null;
}

export function selectPreviewScene(state: SceneState): string | null {
  if (!selectIsStudioMode(state)) return null;
  return state.pending.previewScene ?? state.confirmed?.previewScene ?? null;
}

/** A scene that is both program and preview is shown as program. */
export function selectSceneRole(state: SceneState, sceneName: string): SceneRole {
  if (selectProgramScene(state) === sceneName) return "program";
  return selectPreviewScene(state) === sceneName ? "preview" : "idle";
}
