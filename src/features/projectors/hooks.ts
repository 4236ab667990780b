import { useFocusEffect } from "@react-navigation/native";
import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import type { PjlinkHealth } from "../../protocols/pjlink/client";
import { useHasNetwork } from "../connection/hooks";
import { getHealthQuery, getListKey, getStatusQuery } from "./queries";
import { NO_PENDING_COMMANDS, type PendingCommands, type ProjectorStatus } from "./state";
import { listProjectors, listProjectorsWithPasswords } from "./storage";
import type { Projector, ProjectorWithPassword } from "./types";

export interface ProjectorView {
  /** Undefined until the first read has finished, and without a network. */
  status: ProjectorStatus | undefined;
  health: PjlinkHealth | undefined;
  pending: PendingCommands;
  hasNetwork: boolean;
}

export function useProjectors(): UseQueryResult<Projector[]> {
  const { database } = useServices();
  const { profileId } = useVenueSession();
  return useQuery({ queryKey: getListKey(profileId), queryFn: () => listProjectors(database, profileId) });
}

/** What the editor starts from. `projector` is undefined for a new one. */
export function useProjectorEditorData(
  projectorId: string | undefined,
): UseQueryResult<{ projector?: ProjectorWithPassword; siblings: Projector[] }> {
  const { database } = useServices();
  const { profileId } = useVenueSession();
  return useQuery({
    queryKey: ["projectorEditor", profileId, projectorId],
    async queryFn() {
      const projectors = await listProjectorsWithPasswords(database, profileId);
      return {
        projector: projectors.find(({ id }) => id === projectorId),
        siblings: projectors.filter(({ id }) => id !== projectorId),
      };
    },
  });
}

/** Polls while the calling screen has focus and the phone has a network. */
export function useProjectorPolling(): void {
  const { projectors } = useVenueSession();
  const hasNetwork = useHasNetwork();
  useFocusEffect(useCallback(() => (hasNetwork ? projectors.watch() : undefined), [projectors, hasNetwork]));
}

/** Observes one projector. The controller does the fetching, since it decides the order of the connects. */
export function useProjectorView(projectorId: string): ProjectorView {
  const { profileId, projectors } = useVenueSession();
  const hasNetwork = useHasNetwork();
  const { data: status } = useQuery<ProjectorStatus>({
    ...getStatusQuery(profileId, projectorId),
    queryFn: skipToken,
  });
  const { data: health } = useQuery<PjlinkHealth>({
    ...getHealthQuery(profileId, projectorId),
    queryFn: skipToken,
  });
  const pending = useStore(projectors.pendingStore, (state) => state[projectorId] ?? NO_PENDING_COMMANDS);
  return { status: hasNetwork ? status : undefined, health, pending, hasNetwork };
}
