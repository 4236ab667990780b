import type { StoreApi } from "zustand";
import { ignoreFailure } from "../async";
import type { Database } from "../database/database";
import { createRefresher } from "../refresher";
import type { VisibilityTable } from "./table";

export interface VisibilityState {
  /** Null until it has been read from the database. It can name resources that OBS does not have now. */
  hiddenNames: ReadonlySet<string> | null;
}

export interface VisibilityControl {
  /** Shows the choice at once and saves it for the venue. A failed save reverts it and rejects. */
  setVisible(name: string, isVisible: boolean): Promise<void>;
}

export interface VisibilitySync extends VisibilityControl {
  followRename(oldName: string, newName: string): void;
}

interface VisibilitySyncOptions<State> {
  database: Database;
  profileId: string;
  table: VisibilityTable;
  store: StoreApi<State>;
}

export function selectIsVisible(state: VisibilityState, name: string): boolean {
  return !state.hiddenNames?.has(name);
}

function applyVisibility<State extends VisibilityState>(
  state: State,
  name: string,
  isVisible: boolean,
): State {
  if (!state.hiddenNames) return state;
  const hiddenNames = new Set(state.hiddenNames);
  if (isVisible) hiddenNames.delete(name);
  else hiddenNames.add(name);
  return { ...state, hiddenNames };
}

/**
 * Keeps `hiddenNames` of `store` equal to `table`. Never deletes the entry of a removed resource: OBS reports
 * every scene and input as removed when it quits or switches scene collection.
 */
export function createVisibilitySync<State extends VisibilityState>({
  database,
  profileId,
  table,
  store,
}: VisibilitySyncOptions<State>): VisibilitySync {
  // The database runs calls in order, so a read that follows a write returns what that write left.
  const refresh = createRefresher(
    () => table.listHiddenNames(database, profileId),
    (names) => store.setState((state) => ({ ...state, hiddenNames: new Set(names) })),
  );

  function reload(): void {
    // An unreadable database must not block the controls, which then show every resource.
    refresh().catch(() =>
      store.setState((state) => ({ ...state, hiddenNames: state.hiddenNames ?? new Set() })),
    );
  }

  reload();

  return {
    setVisible(name, isVisible) {
      store.setState((state) => applyVisibility(state, name, isVisible));
      const write = table.saveVisibility(database, profileId, name, isVisible);
      reload();
      return write;
    },
    followRename(oldName, newName) {
      store.setState((state) => applyVisibility(state, newName, selectIsVisible(state, oldName)));
      ignoreFailure(table.renameEntry(database, profileId, oldName, newName));
      reload();
    },
  };
}
