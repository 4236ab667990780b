import { MAX_PAN_SPEED } from "../../protocols/visca/commands";
import {
  DEFAULT_PORTS,
  POSITION_ENCODINGS,
  TRANSPORTS,
  type Position,
  type Transport,
} from "../../protocols/visca/types";
import { parseAddress, type AddressFields } from "../../shared/validation/address";
import { parseName } from "../../shared/validation/name";
import type { FieldErrors, FieldResult, FormResult } from "../../shared/validation/result";
import { normalizeDisplayText, normalizeTechnicalText } from "../../shared/validation/text";
import type { CameraInput } from "./types";

const MAX_LABEL_LENGTH = 16;
const MAX_ADDRESS = 7;
const MAX_ZOOM = 0xffff;
const DEFAULT_PAN_SPEED = 12;

export type CameraFields = Omit<CameraInput, "host" | "port" | "address"> &
  AddressFields & { address: string };

/** Sony's preset 1 is number 0; most cameras with a raw transport count from 1. */
export function getDefaultFirstPresetNumber(transport: Transport): 0 | 1 {
  return transport === "sonyUdp" ? 0 : 1;
}

export function toCameraFields(camera: Partial<CameraInput> = {}): CameraFields {
  const transport = camera.transport ?? "sonyUdp";
  return {
    name: camera.name ?? "",
    host: camera.host ?? "",
    port: camera.port?.toString() ?? "",
    address: String(camera.address ?? 1),
    transport,
    firstPresetNumber: camera.firstPresetNumber ?? getDefaultFirstPresetNumber(transport),
    isPanInverted: camera.isPanInverted ?? false,
    isTiltInverted: camera.isTiltInverted ?? false,
    sourceName: camera.sourceName ?? null,
    panSpeed: camera.panSpeed ?? DEFAULT_PAN_SPEED,
  };
}

function isIntegerInRange(value: number, minimum: number, maximum: number): boolean {
  return Number.isInteger(value) && value >= minimum && value <= maximum;
}

/** A blank address is 1. */
export function parseCameraAddress(text: string): FieldResult<number> {
  const address = Number(normalizeTechnicalText(text) || 1);
  return isIntegerInRange(address, 1, MAX_ADDRESS) ? { value: address } : { error: "cameras.errors.address" };
}

/** These fields come from fixed choices in the editor, so only imported values can be invalid. */
function validateChoices(fields: CameraFields): FieldErrors<CameraFields> {
  const error = "cameras.errors.choice";
  return {
    transport: TRANSPORTS.includes(fields.transport) ? undefined : error,
    firstPresetNumber: isIntegerInRange(fields.firstPresetNumber, 0, 1) ? undefined : error,
    panSpeed: isIntegerInRange(fields.panSpeed, 1, MAX_PAN_SPEED) ? undefined : error,
  };
}

/** A blank port is the usual port of the transport. */
export function parseCameraFields(
  fields: CameraFields,
  siblingNames: readonly string[],
): FormResult<CameraFields, CameraInput> {
  const name = parseName(fields.name, siblingNames);
  const endpoint = parseAddress(fields, DEFAULT_PORTS[fields.transport]);
  const address = parseCameraAddress(fields.address);
  const errors = { name: name.error, ...endpoint.errors, address: address.error, ...validateChoices(fields) };
  if (name.error || endpoint.errors || address.error || Object.values(errors).some(Boolean))
    return { errors };
  return { value: { ...fields, name: name.value, ...endpoint.value, address: address.value } };
}

/** A blank label is null. */
export function parseShotLabel(text: string): FieldResult<string | null> {
  const label = normalizeDisplayText(text);
  return [...label].length > MAX_LABEL_LENGTH ? { error: "cameras.errors.label" } : { value: label || null };
}

/** True when each value fits the nibbles of the position's encoding. */
export function isValidPosition({ pan, tilt, zoom, encoding }: Position): boolean {
  if (!Object.keys(POSITION_ENCODINGS).includes(encoding)) return false;
  const fitsNibbles = (value: number, nibbleCount: number): boolean =>
    isIntegerInRange(value, -(16 ** nibbleCount) / 2, 16 ** nibbleCount / 2 - 1);
  const [panNibbleCount, tiltNibbleCount] = POSITION_ENCODINGS[encoding];
  return (
    fitsNibbles(pan, panNibbleCount) &&
    fitsNibbles(tilt, tiltNibbleCount) &&
    isIntegerInRange(zoom, 0, MAX_ZOOM)
  );
}
