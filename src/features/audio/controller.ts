import { createStore, type StoreApi } from "zustand";
import type { SessionScope } from "../../app/venueSession";
import type { Unsubscribe } from "../../platform/types";
import { MAX_VOLUME_DB, MIN_VOLUME_DB } from "../../protocols/obs/audio";
import { createKeyedPool } from "../../shared/keyedPool";
import {
  createOptimisticControl,
  type OptimisticControl,
  type OptimisticControlOptions,
} from "../../shared/optimisticControl";
import { startInputSync } from "./inputSync";
import { createLevelFeed, type LevelListener } from "./levels";
import { applyPending, getControlId, INITIAL_AUDIO_STATE, type AudioState } from "./state";
import { createVisibilityControl, type VisibilityControl } from "./visibility";

export interface AudioController extends VisibilityControl {
  store: StoreApi<AudioState>;
  setMuted(inputName: string, isMuted: boolean): Promise<void>;
  /** Rejects with `RangeError` when `volumeDb` is outside -100 to 26. */
  setVolume(inputName: string, volumeDb: number): Promise<void>;
  setFilterEnabled(inputName: string, filterName: string, isEnabled: boolean): Promise<void>;
  /**
   * Calls `listener` 20 times a second, and once with no levels when OBS becomes unavailable.
   * OBS sends levels only while there is a listener.
   */
  subscribeToLevels(listener: LevelListener): Unsubscribe;
}

export function createAudioController(scope: SessionScope): AudioController {
  const { obs } = scope;
  const store = createStore<AudioState>(() => INITIAL_AUDIO_STATE);
  const { refreshControls, refreshFilters } = startInputSync(obs, store);
  const runOnControl = createKeyedPool<OptimisticControl<boolean | number>>();

  // OBS applies concurrent writes in any order, so each control keeps one in flight.
  function setControl<Value extends boolean | number>(
    controlId: string,
    value: Value,
    device: Omit<OptimisticControlOptions<Value>, "showPending">,
  ): Promise<void> {
    const createControl = (): OptimisticControl<Value> =>
      createOptimisticControl<Value>({
        ...device,
        showPending: (pendingValue) =>
          store.setState((state) => applyPending(state, controlId, pendingValue)),
      });
    return runOnControl(controlId, createControl, (control) => control.set(value));
  }

  return {
    store,
    ...createVisibilityControl(scope, store),
    subscribeToLevels: createLevelFeed(obs),
    setMuted: (inputName, isMuted) =>
      setControl(getControlId("mute", inputName), isMuted, {
        send: (inputMuted) => obs.request("SetInputMute", { inputName, inputMuted }),
        readBack: () => refreshControls(inputName),
      }),
    async setVolume(inputName, volumeDb) {
      if (!(volumeDb >= MIN_VOLUME_DB && volumeDb <= MAX_VOLUME_DB)) {
        throw new RangeError(`volumeDb ${volumeDb} is outside ${MIN_VOLUME_DB} to ${MAX_VOLUME_DB}`);
      }
      await setControl(getControlId("volume", inputName), volumeDb, {
        send: (inputVolumeDb) => obs.request("SetInputVolume", { inputName, inputVolumeDb }),
        readBack: () => refreshControls(inputName),
      });
    },
    setFilterEnabled: (sourceName, filterName, isEnabled) =>
      setControl(getControlId("filter", sourceName, filterName), isEnabled, {
        send: (filterEnabled) =>
          obs.request("SetSourceFilterEnabled", { sourceName, filterName, filterEnabled }),
        readBack: () => refreshFilters(sourceName),
      }),
  };
}
