import { createStore, type StoreApi } from "zustand";
import type { Unsubscribe } from "../../platform/types";
import { delay, ignoreFailure, startPolling } from "../../shared/async";
import { createDemand } from "../../shared/demand";
import { createOptimisticControl, type OptimisticControl } from "../../shared/optimisticControl";
import type { ObsConnection } from "../connection/obsConnection";
import { startStateSync } from "../connection/stateSync";
import {
  applyPending,
  applySnapshot,
  INITIAL_SCENE_STATE,
  parseSceneSnapshot,
  selectIsStudioMode,
  selectPreviewScene,
  type PendingSceneValues,
  type SceneSnapshot,
  type SceneState,
} from "./state";

const ORDER_POLL_INTERVAL_MS = 900;
/** OBS answers some scene requests before its UI thread has applied them. */
const UI_THREAD_DELAY_MS = 150;

/**
 * These events only prompt a read, because their own data misleads: they arrive out of order, the program
 * event comes at the end of a fade, and leaving studio mode names the preview scene as program.
 */
const SCENE_EVENTS = [
  "SceneTransitionStarted",
  "CurrentProgramSceneChanged",
  "CurrentPreviewSceneChanged",
  "StudioModeStateChanged",
  "SceneListChanged",
  "SceneNameChanged",
] as const;

export interface SceneController {
  store: StoreApi<SceneState>;
  /** What a tap on a tile does: sets preview in studio mode, and program otherwise. */
  selectScene(sceneName: string): Promise<void>;
  /** Goes straight to program, also in studio mode. */
  setProgramScene(sceneName: string): Promise<void>;
  setStudioMode(isEnabled: boolean): Promise<void>;
  triggerTransition(): Promise<void>;
  /** Polls the list while subscribed: reordering scenes in OBS emits no event. */
  watchOrder(): Unsubscribe;
}

export function createSceneController(obs: ObsConnection): SceneController {
  const store = createStore<SceneState>(() => INITIAL_SCENE_STATE);
  let transition: Promise<void> | null = null;

  async function readSnapshot(): Promise<SceneSnapshot> {
    const [sceneList, studioMode] = await obs.requestBatch([["GetSceneList"], ["GetStudioModeEnabled"]]);
    return parseSceneSnapshot(sceneList.data, studioMode.data.studioModeEnabled);
  }

  const { refresh } = startStateSync(obs, {
    read: readSnapshot,
    apply: (snapshot) => store.setState((state) => applySnapshot(state, snapshot)),
    markStale: () => store.setState({ isCurrent: false }),
  });

  function createControl<Value extends string | boolean>(
    field: keyof PendingSceneValues,
    send: (value: Value) => Promise<unknown>,
  ): OptimisticControl<Value> {
    return createOptimisticControl<Value>({
      showPending: (value) => store.setState((state) => applyPending(state, { [field]: value })),
      send,
      async readBack(expectedValue) {
        await refresh();
        if (store.getState().confirmed?.[field] === expectedValue) return;
        await delay(UI_THREAD_DELAY_MS);
        await refresh();
      },
    });
  }

  // OBS runs requests on a thread pool, so a request that depends on another waits for its response.
  const studioMode = createControl<boolean>("isStudioMode", (studioModeEnabled) =>
    obs.request("SetStudioModeEnabled", { studioModeEnabled }),
  );
  const program = createControl<string>("programScene", (sceneName) =>
    obs.request("SetCurrentProgramScene", { sceneName }),
  );
  const preview = createControl<string>("previewScene", async (sceneName) => {
    await studioMode.waitUntilSent();
    await obs.request("SetCurrentPreviewScene", { sceneName });
  });
  const transitionTrigger = createControl<string>("programScene", () =>
    obs.request("TriggerStudioModeTransition"),
  );

  async function runTransition(previewScene: string): Promise<void> {
    await preview.waitUntilSent();
    await transitionTrigger.set(previewScene);
  }

  for (const eventType of SCENE_EVENTS) obs.onEvent(eventType, () => ignoreFailure(refresh()));

  return {
    store,
    async selectScene(sceneName) {
      if (!selectIsStudioMode(store.getState())) return program.set(sceneName);
      // A new preview must not overtake a transition that was requested for the previous one.
      if (transition) await transition.catch(() => {});
      return preview.set(sceneName);
    },
    setProgramScene: program.set,
    setStudioMode: studioMode.set,
    async triggerTransition() {
      const previewScene = selectPreviewScene(store.getState());
      if (previewScene === null) return;
      // A double tap triggers once; a second trigger would swap the scenes back.
      transition ??= runTransition(previewScene).finally(() => (transition = null));
      await transition;
    },
    watchOrder: createDemand(() => obs.runWhileReady(() => startPolling(refresh, ORDER_POLL_INTERVAL_MS))),
  };
}
