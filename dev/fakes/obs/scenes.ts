import { readField, RequestFailure, type Fields, type ModuleContext, type RequestHandler } from "./module";
import { createSceneItemModule, type SceneItemModule } from "./sceneItems";
import { createTransitionModule, type TransitionModule } from "./transitions";

export interface SceneModule {
  handlers: Record<string, RequestHandler>;
  items: SceneItemModule;
  transitions: TransitionModule;
  hasScene(sceneName: string): boolean;
  getProgramScene(): string | null;
  /** Sets the order, top first. Like OBS, it emits no event. */
  reorder(sceneNames: string[]): void;
  /** Replaces every scene, with the events of a scene collection switch. */
  load(sceneNames: string[]): void;
}

export function createSceneModule(context: ModuleContext): SceneModule {
  const { emit, schedule } = context;
  const items = createSceneItemModule(context, hasScene);
  const transitions = createTransitionModule(context);
  let sceneNames: string[] = [];
  let programScene: string | null = null;
  let previewScene: string | null = null;
  let isStudioMode = false;
  let cancelTransition: (() => void) | null = null;

  function hasScene(sceneName: string): boolean {
    return sceneNames.includes(sceneName);
  }

  function listScenes(): Fields[] {
    return [...sceneNames].reverse().map((sceneName, sceneIndex) => ({ sceneName, sceneIndex }));
  }

  function readSceneName(fields: Fields): string {
    const sceneName = readField(fields, "sceneName", "string");
    if (!sceneNames.includes(sceneName)) throw new RequestFailure(600);
    return sceneName;
  }

  function readNewSceneName(fields: Fields, fieldName: string): string {
    const sceneName = readField(fields, fieldName, "string");
    if (sceneNames.includes(sceneName)) throw new RequestFailure(601);
    return sceneName;
  }

  function requireStudioMode(): void {
    if (!isStudioMode) throw new RequestFailure(506);
  }

  function setPreview(sceneName: string | null): void {
    if (sceneName === previewScene) return;
    previewScene = sceneName;
    emit("CurrentPreviewSceneChanged", { sceneName });
  }

  // Reads return the destination at once, but the program event waits for the end of the fade.
  function startTransition(destination: string): void {
    if (destination === programScene) return;
    const { transitionName, durationMs } = transitions.getCurrentTransition();
    const origin = programScene;
    programScene = destination;
    cancelTransition?.();
    emit("SceneTransitionStarted", { transitionName });
    cancelTransition = schedule(() => {
      cancelTransition = null;
      if (isStudioMode && origin !== null && sceneNames.includes(origin)) setPreview(origin);
      emit("CurrentProgramSceneChanged", { sceneName: programScene });
      emit("SceneTransitionEnded", { transitionName });
    }, durationMs);
  }

  const handlers: Record<string, RequestHandler> = {
    ...items.handlers,
    ...transitions.handlers,
    GetSceneList: () => ({
      scenes: listScenes(),
      currentProgramSceneName: programScene,
      currentPreviewSceneName: previewScene,
    }),
    GetCurrentProgramScene: () => ({ currentProgramSceneName: programScene }),
    SetCurrentProgramScene: (fields) => startTransition(readSceneName(fields)),
    SetCurrentPreviewScene(fields) {
      requireStudioMode();
      setPreview(readSceneName(fields));
    },
    GetStudioModeEnabled: () => ({ studioModeEnabled: isStudioMode }),
    SetStudioModeEnabled(fields) {
      const studioModeEnabled = readField(fields, "studioModeEnabled", "boolean");
      if (studioModeEnabled === isStudioMode) return;
      // Leaving studio mode first names the preview scene as program; entering it emits no preview event.
      if (!studioModeEnabled) {
        emit("CurrentProgramSceneChanged", { sceneName: previewScene });
        emit("CurrentProgramSceneChanged", { sceneName: programScene });
      }
      isStudioMode = studioModeEnabled;
      previewScene = isStudioMode ? programScene : null;
      emit("StudioModeStateChanged", { studioModeEnabled });
    },
    TriggerStudioModeTransition() {
      requireStudioMode();
      if (!cancelTransition && previewScene !== null) startTransition(previewScene);
    },
    CreateScene(fields) {
      const sceneName = readNewSceneName(fields, "sceneName");
      sceneNames = [...sceneNames, sceneName];
      emit("SceneCreated", { sceneName, isGroup: false });
      emit("SceneListChanged", { scenes: listScenes() });
    },
    RemoveScene(fields) {
      const sceneName = readSceneName(fields);
      const [fallbackScene, ...otherScenes] = sceneNames.filter((name) => name !== sceneName);
      if (fallbackScene === undefined) throw new RequestFailure(603);
      sceneNames = [fallbackScene, ...otherScenes];
      emit("SceneRemoved", { sceneName, isGroup: false });
      emit("SceneListChanged", { scenes: listScenes() });
      if (previewScene === sceneName) setPreview(fallbackScene);
      if (programScene === sceneName) startTransition(fallbackScene);
    },
    SetSceneName(fields) {
      const oldSceneName = readSceneName(fields);
      const sceneName = readNewSceneName(fields, "newSceneName");
      sceneNames = sceneNames.map((name) => (name === oldSceneName ? sceneName : name));
      if (programScene === oldSceneName) programScene = sceneName;
      if (previewScene === oldSceneName) previewScene = sceneName;
      items.renameScene(oldSceneName, sceneName);
      emit("SceneNameChanged", { oldSceneName, sceneName });
    },
  };

  return {
    handlers,
    items,
    transitions,
    hasScene,
    getProgramScene: () => programScene,
    reorder(orderedNames) {
      sceneNames = orderedNames;
    },
    load(nextNames) {
      for (const sceneName of sceneNames) emit("SceneRemoved", { sceneName, isGroup: false });
      sceneNames = nextNames;
      programScene = nextNames[0] ?? null;
      previewScene = isStudioMode ? programScene : null;
      for (const sceneName of sceneNames) emit("SceneCreated", { sceneName, isGroup: false });
      if (programScene !== null) emit("CurrentProgramSceneChanged", { sceneName: programScene });
    },
  };
}
