import type { StoreApi } from "zustand";
import {
  parseVolumeDb,
  readAudioInputs,
  readInputControls,
  readInputFilters,
  type AudioInput,
} from "../../protocols/obs/audio";
import { delay, ignoreFailure } from "../../shared/async";
import { requireBoolean, requireString } from "../../shared/json";
import { createRefresher } from "../../shared/refresher";
import type { ObsConnection } from "../connection/obsConnection";
import {
  applyInputChange,
  applyInputList,
  applyInputRemoval,
  applyInputRename,
  type AudioState,
} from "./state";

/** A quitting OBS removes each filter and then its input, and a request in between can crash it. */
const FILTER_REMOVAL_READ_DELAY_MS = 250;

const FILTER_EVENTS = [
  "SourceFilterCreated",
  "SourceFilterNameChanged",
  "SourceFilterEnableStateChanged",
  "SourceFilterListReindexed",
] as const;

type InputRefresher = (inputName: string) => Promise<void>;

export interface InputSync {
  refreshControls: InputRefresher;
  refreshFilters: InputRefresher;
}

/** Keeps `inputs` in the store equal to OBS's. Events can arrive out of order, so a read follows each change. */
export function startInputSync(obs: ObsConnection, store: StoreApi<AudioState>): InputSync {
  // OBS still lists an input for a moment after its removal.
  const removedNames = new Set<string>();
  let isReady = false;
  let listRead = Promise.resolve();

  const runListRead = createRefresher(
    () => readAudioInputs(obs),
    (inputs) => {
      const existingInputs = inputs.filter(({ name }) => !removedNames.has(name));
      store.setState((state) => ({ ...applyInputList(state, existingInputs), isCurrent: isReady }));
    },
  );

  function refreshList(): Promise<void> {
    listRead = runListRead();
    return listRead;
  }

  function changeInput(inputName: string, change: Partial<AudioInput>): void {
    store.setState((state) => applyInputChange(state, inputName, change));
  }

  function createInputRefresher(read: (inputName: string) => Promise<Partial<AudioInput>>): InputRefresher {
    const refreshers = new Map<string, () => Promise<void>>();
    return async (inputName) => {
      // A list read in flight would overwrite the result with older values.
      await listRead.catch(() => {});
      if (!isReady || !store.getState().inputs?.has(inputName)) return;
      const refresh =
        refreshers.get(inputName) ??
        createRefresher(
          () => read(inputName),
          (change) => changeInput(inputName, change),
        );
      refreshers.set(inputName, refresh);
      await refresh();
    };
  }

  const refreshControls = createInputRefresher((inputName) => readInputControls(obs, inputName));
  const refreshFilters = createInputRefresher(async (inputName) => ({
    filters: await readInputFilters(obs, inputName),
  }));

  function handleNewName(inputName: string): void {
    removedNames.delete(inputName);
    if (isReady) ignoreFailure(refreshList());
  }

  obs.runWhileReady(() => {
    isReady = true;
    removedNames.clear();
    return () => {
      isReady = false;
      store.setState({ isCurrent: false });
    };
  });
  obs.loadWhenReady(refreshList);

  obs.onEvent("InputCreated", ({ inputName }) => handleNewName(inputName));
  obs.onEvent("InputNameChanged", ({ oldInputName, inputName }) => {
    store.setState((state) => applyInputRename(state, oldInputName, requireString(inputName, "inputName")));
    handleNewName(inputName);
  });
  obs.onEvent("InputRemoved", ({ inputName }) => {
    removedNames.add(inputName);
    store.setState((state) => applyInputRemoval(state, inputName));
  });
  obs.onEvent("InputMuteStateChanged", ({ inputName, inputMuted }) => {
    changeInput(inputName, { isMuted: requireBoolean(inputMuted, "inputMuted") });
    ignoreFailure(refreshControls(inputName));
  });
  obs.onEvent("InputVolumeChanged", ({ inputName, inputVolumeDb }) => {
    changeInput(inputName, { volumeDb: parseVolumeDb(inputVolumeDb) });
    ignoreFailure(refreshControls(inputName));
  });
  for (const eventType of FILTER_EVENTS) {
    obs.onEvent(eventType, ({ sourceName }) => ignoreFailure(refreshFilters(sourceName)));
  }
  obs.onEvent("SourceFilterRemoved", ({ sourceName }) =>
    ignoreFailure(delay(FILTER_REMOVAL_READ_DELAY_MS).then(() => refreshFilters(sourceName))),
  );

  return { refreshControls, refreshFilters };
}
