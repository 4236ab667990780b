import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "../../app/providers/servicesContext";
import { listProfiles } from "../profiles/storage";
import { parseLink, type ParsedLink } from "./links";
import { readSharedVenue } from "./storage";
import type { SharedVenue } from "./types";
import { encodeVenueLink } from "./venueLink";

export interface VenueShare {
  venue: SharedVenue;
  /** Null when the venue exceeds the limits of a link, so that the other phone would refuse it. */
  link: string | null;
}

export function useVenueShare(profileId: string): UseQueryResult<VenueShare> {
  const { database, platform } = useServices();
  return useQuery({
    queryKey: ["venueShare", profileId],
    async queryFn() {
      const venue = await readSharedVenue(database, profileId);
      const link = await encodeVenueLink(platform.crypto, venue);
      const { kind } = await parseLink(platform.crypto, link);
      return { venue, link: kind === "venue" ? link : null };
    },
  });
}

/** What the review screen starts from. */
export function useLinkReviewData(
  link: string,
): UseQueryResult<{ parsedLink: ParsedLink; siblingNames: string[] }> {
  const { database, platform } = useServices();
  return useQuery({
    queryKey: ["linkReview", link],
    queryFn: async () => ({
      parsedLink: await parseLink(platform.crypto, link),
      siblingNames: (await listProfiles(database)).map(({ name }) => name),
    }),
  });
}
