import type { StoreApi } from "zustand";
import type { Unsubscribe } from "../../platform/types";
import {
  parseVolumeDb,
  readAudioInputs,
  readInputControls,
  readInputFilters,
  type AudioInput,
} from "../../protocols/obs/audio";
import { delay, ignoreFailure } from "../../shared/async";
import { requireBoolean, requireString } from "../../shared/json";
import { createKeyedPool } from "../../shared/keyedPool";
import { createRefresher } from "../../shared/refresher";
import type { ObsConnection } from "../connection/obsConnection";
import { startStateSync } from "../connection/stateSync";
import {
  applyInputChange,
  applyInputList,
  applyInputRemoval,
  applyInputRename,
  type AudioState,
} from "./state";

/** A quitting OBS removes each filter and then its input, and a request in between can crash it. */
const FILTER_REMOVAL_READ_DELAY_MS = 250;

/** OBS still lists an input for a moment after its removal, and a quitting OBS closes the socket within this time. */
const INPUT_REMOVAL_READ_DELAY_MS = 2000;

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
  const removedNames = new Set<string>();
  let listVersion = 0;

  const list = startStateSync(obs, {
    read: () => readAudioInputs(obs),
    apply(inputs) {
      listVersion += 1;
      const existingInputs = inputs.filter(({ name }) => !removedNames.has(name));
      store.setState((state) => ({ ...applyInputList(state, existingInputs), isCurrent: true }));
    },
    markStale: () => store.setState({ isCurrent: false }),
  });

  function changeInput(inputName: string, change: Partial<AudioInput>): void {
    store.setState((state) => applyInputChange(state, inputName, change));
  }

  function isInputCurrent(inputName: string): boolean {
    const { isCurrent, inputs } = store.getState();
    return isCurrent && inputs?.has(inputName) === true;
  }

  function createInputRefresher(read: (inputName: string) => Promise<Partial<AudioInput>>): InputRefresher {
    const runOnRefresher = createKeyedPool<() => Promise<void>>();
    const createRefresherFor = (inputName: string): (() => Promise<void>) =>
      createRefresher(
        async () => ({ versionAtStart: listVersion, change: await read(inputName) }),
        ({ versionAtStart, change }) => {
          // A list that was applied meanwhile is newer, and in it the name can belong to another input.
          if (versionAtStart === listVersion) changeInput(inputName, change);
        },
      );

    return async (inputName) => {
      // A list read in flight would overwrite the result with older values.
      await list.waitForRead();
      if (!isInputCurrent(inputName)) return;
      try {
        await runOnRefresher(
          inputName,
          () => createRefresherFor(inputName),
          (refresh) => refresh(),
        );
      } catch (error) {
        // Unlike the read of one input, the list read is repeated until it succeeds.
        if (isInputCurrent(inputName)) ignoreFailure(list.refresh());
        throw error;
      }
    };
  }

  const refreshControls = createInputRefresher((inputName) => readInputControls(obs, inputName));
  const refreshFilters = createInputRefresher(async (inputName) => ({
    filters: await readInputFilters(obs, inputName),
  }));

  function handleNewName(inputName: string): void {
    removedNames.delete(inputName);
    ignoreFailure(list.refresh());
  }

  function handleControlChange(inputName: string, change: Partial<AudioInput>): void {
    changeInput(requireString(inputName, "inputName"), change);
    ignoreFailure(refreshControls(inputName));
  }

  function watchRemovals(): Unsubscribe {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = obs.onEvent("InputRemoved", ({ inputName }) => {
      removedNames.add(requireString(inputName, "inputName"));
      store.setState((state) => applyInputRemoval(state, inputName));
      clearTimeout(timer);
      // The event that gives the name to another input can overtake this one, so a read must follow.
      timer = setTimeout(() => {
        removedNames.clear();
        ignoreFailure(list.refresh());
      }, INPUT_REMOVAL_READ_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      removedNames.clear();
    };
  }

  obs.runWhileReady(watchRemovals);
  obs.onEvent("InputCreated", ({ inputName }) => handleNewName(inputName));
  obs.onEvent("InputNameChanged", ({ oldInputName, inputName }) => {
    store.setState((state) => applyInputRename(state, oldInputName, requireString(inputName, "inputName")));
    handleNewName(inputName);
  });
  obs.onEvent("InputMuteStateChanged", ({ inputName, inputMuted }) =>
    handleControlChange(inputName, { isMuted: requireBoolean(inputMuted, "inputMuted") }),
  );
  obs.onEvent("InputVolumeChanged", ({ inputName, inputVolumeDb }) =>
    handleControlChange(inputName, { volumeDb: parseVolumeDb(inputVolumeDb) }),
  );
  for (const eventType of FILTER_EVENTS) {
    obs.onEvent(eventType, ({ sourceName }) =>
      ignoreFailure(refreshFilters(requireString(sourceName, "sourceName"))),
    );
  }
  obs.onEvent("SourceFilterRemoved", ({ sourceName }) => {
    const inputName = requireString(sourceName, "sourceName");
    ignoreFailure(delay(FILTER_REMOVAL_READ_DELAY_MS).then(() => refreshFilters(inputName)));
  });

  return { refreshControls, refreshFilters };
}
