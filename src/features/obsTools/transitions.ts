import { requireArray, requireNumber, requireRecord, requireString } from "../../shared/json";
import type { ObsConnection } from "../connection/obsConnection";
import { createResource, type Resource } from "./resource";

export interface TransitionSnapshot {
  names: readonly string[];
  currentName: string;
  /** Null when the transition has a fixed duration, like a cut or a stinger. */
  durationMs: number | null;
}

export interface Transitions extends Resource<TransitionSnapshot> {
  selectTransition(transitionName: string): Promise<void>;
  /** OBS accepts 50 to 20,000. */
  setDuration(durationMs: number): Promise<void>;
}

async function readTransitions(obs: ObsConnection): Promise<TransitionSnapshot> {
  const [list, current] = await obs.requestBatch([["GetSceneTransitionList"], ["GetCurrentSceneTransition"]]);
  const { transitionName, transitionFixed, transitionDuration } = current.data;
  return {
    names: requireArray(list.data.transitions, "transitions").map((transition) =>
      requireString(requireRecord(transition, "transition").transitionName, "transitionName"),
    ),
    currentName: requireString(transitionName, "transitionName"),
    durationMs: transitionFixed ? null : requireNumber(transitionDuration, "transitionDuration"),
  };
}

export function createTransitions(obs: ObsConnection): Transitions {
  const { submitChange, ...resource } = createResource(obs, {
    read: () => readTransitions(obs),
    eventTypes: ["CurrentSceneTransitionChanged", "CurrentSceneTransitionDurationChanged"],
  });

  return {
    ...resource,
    selectTransition: (transitionName) =>
      submitChange({
        controlId: "transitionName",
        send: () => obs.request("SetCurrentSceneTransition", { transitionName }),
        predict: (snapshot) => ({ ...snapshot, currentName: transitionName }),
        isApplied: ({ currentName }) => currentName === transitionName,
      }),
    setDuration: (durationMs) =>
      submitChange({
        controlId: "transitionDuration",
        send: () => obs.request("SetCurrentSceneTransitionDuration", { transitionDuration: durationMs }),
        predict: (snapshot) => (snapshot.durationMs === null ? snapshot : { ...snapshot, durationMs }),
        isApplied: (snapshot) => snapshot.durationMs === null || snapshot.durationMs === durationMs,
      }),
  };
}
