import { deflateSync, Inflate, strFromU8, strToU8 } from "fflate";
import { fromUint8Array, toUint8Array } from "js-base64";
import type { Cryptography } from "../../platform/types";
import { LinkError, type SharedVenue } from "./types";
import { parseSharedVenue } from "./validation";

const LINK_VERSION = 1;
const MAX_PAYLOAD_LENGTH = 32_000;
const MAX_JSON_BYTE_COUNT = 256_000;
const CHECKSUM_LENGTH = 8;
/** DEFLATE expands at most 1,032 times, so one chunk yields about 0.5 MB at most. */
const INFLATE_CHUNK_BYTE_COUNT = 512;

const VERSION_PATTERN = /boothless:\/\/venue\/(\d+)\//i;
const LINK_PATTERN = /boothless:\/\/venue\/1\/([\w-]+)(?:\/([\da-f]{8}))?/i;

type Hasher = Pick<Cryptography, "computeDigest">;

async function computeChecksum(hasher: Hasher, payload: string): Promise<string> {
  return (await hasher.computeDigest("SHA-256", payload, "hex")).slice(0, CHECKSUM_LENGTH);
}

/** Stops as soon as the output exceeds `MAX_JSON_BYTE_COUNT`. */
function inflateText(compressed: Uint8Array): string {
  const output = new Uint8Array(MAX_JSON_BYTE_COUNT);
  let byteCount = 0;
  const inflater = new Inflate((chunk) => {
    if (byteCount + chunk.length > output.length) throw new LinkError("oversized");
    output.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  for (let offset = 0; offset < compressed.length; offset += INFLATE_CHUNK_BYTE_COUNT) {
    const end = offset + INFLATE_CHUNK_BYTE_COUNT;
    inflater.push(compressed.subarray(offset, end), end >= compressed.length);
  }
  return strFromU8(output.subarray(0, byteCount));
}

export async function encodeVenueLink(hasher: Hasher, venue: SharedVenue): Promise<string> {
  const payload = fromUint8Array(deflateSync(strToU8(JSON.stringify(venue)), { level: 9 }), true);
  return `boothless://venue/${LINK_VERSION}/${payload}/${await computeChecksum(hasher, payload)}`;
}

/** Reads the first venue link in `text`, which has no whitespace. Rejects with `LinkError`. */
export async function decodeVenueLink(hasher: Hasher, text: string): Promise<SharedVenue> {
  if (Number(VERSION_PATTERN.exec(text)?.[1]) > LINK_VERSION) throw new LinkError("newerVersion");
  const [, payload = "", checksum] = LINK_PATTERN.exec(text) ?? [];
  if (payload.length > MAX_PAYLOAD_LENGTH) throw new LinkError("oversized");
  if (checksum !== (await computeChecksum(hasher, payload))) throw new LinkError("damaged");
  try {
    return parseSharedVenue(JSON.parse(inflateText(toUint8Array(payload))));
  } catch (error) {
    throw error instanceof LinkError ? error : new LinkError("damaged");
  }
}
