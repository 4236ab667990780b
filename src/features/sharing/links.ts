import type { Cryptography } from "../../platform/types";
import { DEFAULT_OBS_PORT } from "../../protocols/obs/constants";
import { splitAddress } from "../../shared/validation/address";
import type { ProfileInput } from "../profiles/types";
import { LinkError, type LinkProblem, type SharedVenue } from "./types";
import { decodeVenueLink } from "./venueLink";

const VENUE_LINK_PREFIX = /boothless:\/\/venue/i;
const OBS_LINK = /obswss?:\/\/\S*/i;
/** Whitespace, soft hyphens and zero-width spaces, which mail programs and messengers insert to wrap a line. */
const LINE_WRAPPING = /[\s\u00ad\u200b]/g;

export type ParsedLink =
  | { kind: "venue"; venue: SharedVenue }
  | { kind: "obs"; connectInfo: Pick<ProfileInput, "host" | "port" | "password"> }
  | { kind: "invalid"; problem: LinkProblem };

/** True when `text` contains the start of a venue link or an OBS link, intact or not. */
export function containsLink(text: string): boolean {
  return VENUE_LINK_PREFIX.test(text.replace(LINE_WRAPPING, "")) || OBS_LINK.test(text);
}

function parseObsLink(link: string): ParsedLink {
  const { value, error } = splitAddress(link);
  if (error)
    return { kind: "invalid", problem: error === "validation.encryptedLink" ? "encrypted" : "damaged" };
  const port = Number(value.port || DEFAULT_OBS_PORT);
  return { kind: "obs", connectInfo: { host: value.host, port, password: value.password || null } };
}

/** `text` is a URL that opened the app, or a pasted message that contains one. */
export async function parseLink(
  hasher: Pick<Cryptography, "computeDigest">,
  text: string,
): Promise<ParsedLink> {
  const unwrappedText = text.replace(LINE_WRAPPING, "");
  if (!VENUE_LINK_PREFIX.test(unwrappedText)) return parseObsLink(OBS_LINK.exec(text)?.[0] ?? "");
  try {
    return { kind: "venue", venue: await decodeVenueLink(hasher, unwrappedText) };
  } catch (error) {
    if (error instanceof LinkError) return { kind: "invalid", problem: error.problem };
    throw error;
  }
}
