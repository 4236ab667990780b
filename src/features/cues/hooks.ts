import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { useAudioState } from "../audio/hooks";
import { selectInputNames } from "../audio/state";
import { useCameras } from "../cameras/hooks";
import { useProjectors } from "../projectors/hooks";
import { useSceneState } from "../scenes/hooks";
import { useSlideAddress } from "../slides/hooks";
import type { CueState } from "./state";
import { getCuesQueryKey, listCues } from "./storage";
import type { CueTargets } from "./targets";
import type { Cue } from "./types";

export function useCues(): UseQueryResult<Cue[]> {
  const { database } = useServices();
  const { profileId } = useVenueSession();
  return useQuery({ queryKey: getCuesQueryKey(profileId), queryFn: () => listCues(database, profileId) });
}

export function useHasCues(): boolean {
  return Boolean(useCues().data?.length);
}

export function useCueState<Slice>(selector: (state: CueState) => Slice): Slice {
  return useStore(useVenueSession().cues.store, selector);
}

export function useCueTargets(): CueTargets {
  // OBS has no scenes only while it quits, when it reports every scene and input as removed.
  const sceneNames = useSceneState(({ isCurrent, confirmed }) =>
    isCurrent && confirmed?.sceneNames.length ? confirmed.sceneNames : null,
  );
  const inputNames = useAudioState(useShallow((state) => (state.isCurrent ? selectInputNames(state) : null)));
  return {
    sceneNames,
    inputNames: sceneNames && inputNames,
    cameras: useCameras().data ?? null,
    projectors: useProjectors().data ?? null,
    hasSlideServer: useSlideAddress() !== null,
  };
}
