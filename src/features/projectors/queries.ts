import { queryOptions, skipToken, type DataTag, type QueryKey } from "@tanstack/react-query";
import type { PjlinkHealth } from "../../protocols/pjlink/client";
import type { ProjectorStatus } from "./state";

interface DeviceQuery<Data> {
  queryKey: DataTag<QueryKey, Data, Error>;
  gcTime: number;
}

export function getListKey(profileId: string): QueryKey {
  return ["projectors", profileId];
}

/** The prefix of everything that was read from one projector, or from all of the venue's. */
export function getDeviceKey(profileId: string, projectorId?: string): QueryKey {
  return ["projectorDevice", profileId, ...(projectorId === undefined ? [] : [projectorId])];
}

// Commands need this data while no card observes it. The controller removes it when the venue closes.
function createDeviceQuery<Data>(queryKey: QueryKey): DeviceQuery<Data> {
  return { queryKey: queryOptions<Data>({ queryKey, queryFn: skipToken }).queryKey, gcTime: Infinity };
}

export function getStatusQuery(profileId: string, projectorId: string): DeviceQuery<ProjectorStatus> {
  return createDeviceQuery([...getDeviceKey(profileId, projectorId), "status"]);
}

export function getHealthQuery(profileId: string, projectorId: string): DeviceQuery<PjlinkHealth> {
  return createDeviceQuery([...getDeviceKey(profileId, projectorId), "health"]);
}
