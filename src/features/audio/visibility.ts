import type { StoreApi } from "zustand";
import type { SessionScope } from "../../app/venueSession";
import { ignoreFailure } from "../../shared/async";
import { requireString } from "../../shared/json";
import { createRefresher } from "../../shared/refresher";
import { applyVisibility, selectIsVisible, type AudioState } from "./state";
import { listHiddenInputNames, renameVisibilityEntry, saveInputVisibility } from "./storage";

export interface VisibilityControl {
  /** Shows the choice at once and saves it for the venue. A failed save reverts it and rejects. */
  setVisible(inputName: string, isVisible: boolean): Promise<void>;
}

/** Never deletes the entry of a removed input: OBS reports every input as removed when it quits. */
export function createVisibilityControl(
  { services: { database }, profileId, obs }: SessionScope,
  store: StoreApi<AudioState>,
): VisibilityControl {
  // The database runs calls in order, so a read that follows a write returns what that write left.
  const refresh = createRefresher(
    () => listHiddenInputNames(database, profileId),
    (hiddenNames) => store.setState({ hiddenNames: new Set(hiddenNames) }),
  );

  function reload(): void {
    // An unreadable database must not block the mixer, which then shows every input.
    refresh().catch(() => store.setState(({ hiddenNames }) => ({ hiddenNames: hiddenNames ?? new Set() })));
  }

  obs.onEvent("InputNameChanged", (event) => {
    const oldName = requireString(event.oldInputName, "oldInputName");
    const newName = requireString(event.inputName, "inputName");
    store.setState((state) => applyVisibility(state, newName, selectIsVisible(state, oldName)));
    ignoreFailure(renameVisibilityEntry(database, profileId, oldName, newName));
    reload();
  });
  reload();

  return {
    setVisible(inputName, isVisible) {
      store.setState((state) => applyVisibility(state, inputName, isVisible));
      const write = saveInputVisibility(database, profileId, inputName, isVisible);
      reload();
      return write;
    },
  };
}
