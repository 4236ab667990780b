import type { Cryptography } from "../../platform/types";
import { DEFAULT_OBS_PORT } from "../../protocols/obs/constants";
import { splitAddress } from "../../shared/validation/address";
import { removeInvisibleCharacters } from "../../shared/validation/text";
import type { ProfileInput } from "../profiles/types";
import { LinkError, type LinkProblem, type SharedVenue } from "./types";
import { decodeVenueLink } from "./venueLink";

const VENUE_LINK_PREFIX = /boothless:\/\/venue/i;
const OBS_LINK = /obswss?:\/\/[^\s<>"“”«»]*/i;
const PARENTHESIZED_OBS_LINK = /\((obswss?:\/\/\S*)\)/i;
/** Mail programs and messengers wrap a long link, and a quoted reply starts each line with ">". */
const LINE_WRAPPING = /[\s>]/g;

export type ParsedLink =
  | { kind: "venue"; venue: SharedVenue }
  | { kind: "obs"; connectInfo: Pick<ProfileInput, "host" | "port" | "password"> }
  | { kind: "invalid"; problem: LinkProblem };

function unwrapLines(text: string): string {
  return removeInvisibleCharacters(text).replace(LINE_WRAPPING, "");
}

function findObsLink(text: string): string | undefined {
  const visibleText = removeInvisibleCharacters(text);
  return PARENTHESIZED_OBS_LINK.exec(visibleText)?.[1] ?? OBS_LINK.exec(visibleText)?.[0];
}

/** True when `text` contains the start of a venue link or an OBS link, intact or not. */
export function containsLink(text: string): boolean {
  return VENUE_LINK_PREFIX.test(unwrapLines(text)) || findObsLink(text) !== undefined;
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
  const unwrappedText = unwrapLines(text);
  if (!VENUE_LINK_PREFIX.test(unwrappedText)) return parseObsLink(findObsLink(text) ?? "");
  try {
    return { kind: "venue", venue: await decodeVenueLink(hasher, unwrappedText) };
  } catch (error) {
    if (error instanceof LinkError) return { kind: "invalid", problem: error.problem };
    throw error;
  }
}
