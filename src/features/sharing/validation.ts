import {
  requireArray,
  requireBoolean,
  requireNumber,
  requireRecord,
  requireString,
  UnexpectedValueError,
} from "../../shared/json";
import { parseName } from "../../shared/validation/name";
import { isValidPosition, parseCameraFields, parseShotLabel, type CameraFields } from "../cameras/form";
import { isValidSlot } from "../cameras/slots";
import type { ShotKind, UserPosition } from "../cameras/types";
import type { CueInput } from "../cues/types";
import { parseCue } from "../cues/validation";
import { parseProfileFields, toProfileFields } from "../profiles/form";
import { parseProjectorFields } from "../projectors/form";
import { LinkError, type SharedCamera, type SharedProjector, type SharedVenue } from "./types";

/** Applies to cameras, projectors and cues, each. */
const MAX_ITEM_COUNT = 200;
const MAX_HIDDEN_NAME_COUNT = 2000;

type Shot = SharedCamera["presets"][number];

/** Unwraps the result of an editor's validator. */
function requireValid<Value>({ value }: { value?: Value }, fieldName: string): Value {
  if (value === undefined) throw new UnexpectedValueError(fieldName, "accepted by its editor");
  return value;
}

function requireNullableString(value: unknown, fieldName: string): string | null {
  return value === null ? null : requireString(value, fieldName);
}

function requireBoundedArray(value: unknown, maxLength: number, fieldName: string): unknown[] {
  const items = requireArray(value, fieldName);
  if (items.length > maxLength) throw new LinkError("oversized");
  return items;
}

/** `parseItem` receives the preceding items, to reject duplicates. */
function parseItems<Item>(
  value: unknown,
  fieldName: string,
  parseItem: (record: Record<string, unknown>, siblings: readonly Item[]) => Item,
): Item[] {
  const items: Item[] = [];
  for (const item of requireBoundedArray(value, MAX_ITEM_COUNT, fieldName)) {
    items.push(parseItem(requireRecord(item, `${fieldName}[${items.length}]`), items));
  }
  return items;
}

function listNames(items: readonly { name: string }[]): string[] {
  return items.map(({ name }) => name);
}

function readEndpointFields(record: Record<string, unknown>): Record<"name" | "host" | "port", string> {
  return {
    name: requireString(record.name, "name"),
    host: requireString(record.host, "host"),
    port: String(requireNumber(record.port, "port")),
  };
}

function parseShot(kind: ShotKind, record: Record<string, unknown>, siblings: readonly Shot[]): Shot {
  const slot = requireNumber(record.slot, "slot");
  if (!isValidSlot(kind, slot) || siblings.some((sibling) => sibling.slot === slot)) {
    throw new UnexpectedValueError("slot", `an unused ${kind} slot`);
  }
  const label = parseShotLabel(requireNullableString(record.label, "label") ?? "");
  return { slot, label: requireValid(label, "label") };
}

function parsePosition(
  record: Record<string, unknown>,
  siblings: readonly Shot[],
): SharedCamera["positions"][number] {
  const position = {
    pan: requireNumber(record.pan, "pan"),
    tilt: requireNumber(record.tilt, "tilt"),
    zoom: requireNumber(record.zoom, "zoom"),
    encoding: requireString(record.encoding, "encoding") as UserPosition["encoding"],
  };
  if (!isValidPosition(position)) throw new UnexpectedValueError("position", "within its encoding's range");
  return { ...parseShot("position", record, siblings), ...position };
}

function parseCamera(record: Record<string, unknown>, siblings: readonly SharedCamera[]): SharedCamera {
  // parseCameraFields checks the two fields that are cast.
  const fields: CameraFields = {
    ...readEndpointFields(record),
    address: String(requireNumber(record.address, "address")),
    transport: requireString(record.transport, "transport") as CameraFields["transport"],
    firstPresetNumber: requireNumber(record.firstPresetNumber, "firstPresetNumber") as 0 | 1,
    isPanInverted: requireBoolean(record.isPanInverted, "isPanInverted"),
    isTiltInverted: requireBoolean(record.isTiltInverted, "isTiltInverted"),
    sourceName: requireNullableString(record.sourceName, "sourceName"),
    panSpeed: requireNumber(record.panSpeed, "panSpeed"),
  };
  return {
    ...requireValid(parseCameraFields(fields, listNames(siblings)), "camera"),
    presets: parseItems<Shot>(record.presets, "presets", (item, shots) => parseShot("preset", item, shots)),
    positions: parseItems(record.positions, "positions", parsePosition),
  };
}

function parseProjector(
  record: Record<string, unknown>,
  siblings: readonly SharedProjector[],
): SharedProjector {
  const fields = { ...readEndpointFields(record), password: "" };
  const { name, host, port } = requireValid(parseProjectorFields(fields, siblings), "projector");
  return { name, host, port, hasPassword: requireBoolean(record.hasPassword, "hasPassword") };
}

function parseUniqueCue(record: Record<string, unknown>, siblings: readonly CueInput[]): CueInput {
  const cue = parseCue(record);
  return { ...cue, name: requireValid(parseName(cue.name, listNames(siblings)), "cue.name") };
}

function parseHiddenNames(value: unknown, fieldName: string): string[] {
  return requireBoundedArray(value, MAX_HIDDEN_NAME_COUNT, fieldName).map((name) =>
    requireString(name, fieldName),
  );
}

/**
 * Returns only the known fields of an untrusted venue, each checked by its editor's validator.
 * Throws `UnexpectedValueError`, or `LinkError` for an array that is too long.
 */
export function parseSharedVenue(value: unknown): SharedVenue {
  const record = requireRecord(value, "venue");
  const fields = {
    ...toProfileFields({
      slideHost: requireNullableString(record.slideHost, "slideHost"),
      slidePort: record.slidePort === null ? null : requireNumber(record.slidePort, "slidePort"),
      slideUsername: requireNullableString(record.slideUsername, "slideUsername"),
    }),
    ...readEndpointFields(record),
  };
  const { name, host, port, slideHost, slidePort, slideUsername } = requireValid(
    parseProfileFields(fields, []),
    "venue",
  );
  return {
    name,
    host,
    port,
    slideHost,
    slidePort,
    slideUsername,
    hasPassword: requireBoolean(record.hasPassword, "hasPassword"),
    hasSlidePassword: requireBoolean(record.hasSlidePassword, "hasSlidePassword"),
    hasLockPin: requireBoolean(record.hasLockPin, "hasLockPin"),
    cameras: parseItems(record.cameras, "cameras", parseCamera),
    projectors: parseItems(record.projectors, "projectors", parseProjector),
    cues: parseItems(record.cues, "cues", parseUniqueCue),
    hiddenInputNames: parseHiddenNames(record.hiddenInputNames, "hiddenInputNames"),
    hiddenSceneNames: parseHiddenNames(record.hiddenSceneNames, "hiddenSceneNames"),
  };
}
