import type { StoreApi } from "zustand";
import type { SessionScope } from "../../app/venueSession";
import { requireString } from "../../shared/json";
import { createVisibilitySync, type VisibilityControl } from "../../shared/visibility/control";
import type { AudioState } from "./state";
import { inputVisibilityTable } from "./storage";

export type { VisibilityControl };

export function createVisibilityControl(
  { services: { database }, profileId, obs }: SessionScope,
  store: StoreApi<AudioState>,
): VisibilityControl {
  const { setVisible, followRename } = createVisibilitySync({
    database,
    profileId,
    table: inputVisibilityTable,
    store,
  });
  obs.onEvent("InputNameChanged", ({ oldInputName, inputName }) =>
    followRename(requireString(oldInputName, "oldInputName"), requireString(inputName, "inputName")),
  );
  return { setVisible };
}
