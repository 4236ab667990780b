import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";
import { useServices } from "../../app/providers/servicesContext";
import { useVenueSession } from "../../app/providers/sessionContext";
import { getProfileWithSecrets, listProfiles, PROFILES_QUERY_KEY } from "./storage";
import type { Profile, ProfileWithSecrets } from "./types";

export function useProfiles(): UseQueryResult<Profile[]> {
  const { database } = useServices();
  return useQuery({ queryKey: PROFILES_QUERY_KEY, queryFn: () => listProfiles(database) });
}

/** What the editor starts from. `profile` is undefined for a new venue. */
export function useProfileEditorData(
  profileId: string | undefined,
): UseQueryResult<{ profile?: ProfileWithSecrets; siblingNames: string[] }> {
  const { database } = useServices();
  return useQuery({
    queryKey: ["profileEditor", profileId],
    queryFn: async () => ({
      profile: profileId === undefined ? undefined : await getProfileWithSecrets(database, profileId),
      siblingNames: (await listProfiles(database))
        .filter(({ id }) => id !== profileId)
        .map(({ name }) => name),
    }),
  });
}

/** The profile of the open venue. It follows edits. */
export function useOpenProfile(): ProfileWithSecrets {
  return useStore(useVenueSession().profile);
}
