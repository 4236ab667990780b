import fc from "fast-check";
import { CUE_ICONS, PROJECTOR_ACTIONS, SLIDE_ACTIONS } from "../../src/features/cues/types";

function createText(maxLength: number) {
  return fc
    .string({ unit: fc.constantFrom(..."aZ9 ñé'\"\\/%&_会🎤"), minLength: 1, maxLength })
    .map((text) => text.trim().replace(/\s+/g, " "))
    .filter((text) => text !== "");
}

function createNamedList(item) {
  return fc.uniqueArray(item, {
    maxLength: 4,
    selector: ({ name }) => name.replaceAll(" ", "").toLowerCase(),
  });
}

function createShots(slotCount: number, fields = {}) {
  const shot = fc.record({
    slot: fc.integer({ min: 1, max: slotCount }),
    label: fc.option(createText(16)),
    ...fields,
  });
  return fc
    .uniqueArray(shot, { maxLength: slotCount, selector: ({ slot }) => slot })
    .map((shots) => shots.sort((first, second) => first.slot - second.slot));
}

const name = createText(40);
const obsName = fc.string({ unit: "grapheme", minLength: 1 });
const host = fc.oneof(fc.ipV4(), fc.constantFrom("stream-pc.local", "booth"));
const port = fc.integer({ min: 1, max: 65535 });
const password = fc.option(fc.uuid().map((uuid) => `secret-${uuid}`));
const coordinate = fc.integer({ min: -32768, max: 32767 });
/** The ids of a venue's devices are "device-0" and so on, so some steps refer to a device that does not exist. */
const deviceId = fc.nat(4).map((index) => `device-${index}`);

const camera = fc.record({
  name,
  host,
  port,
  address: fc.integer({ min: 1, max: 7 }),
  transport: fc.constantFrom("sonyUdp", "rawUdp", "rawTcp"),
  firstPresetNumber: fc.constantFrom(0, 1),
  isPanInverted: fc.boolean(),
  isTiltInverted: fc.boolean(),
  sourceName: fc.option(obsName),
  panSpeed: fc.integer({ min: 1, max: 24 }),
  presets: createShots(12),
  positions: createShots(5, {
    pan: coordinate,
    tilt: coordinate,
    zoom: fc.nat(0xffff),
    encoding: fc.constantFrom("4+4", "5+4", "5+5"),
  }),
});

const createStep = (type: string, fields) => fc.record({ type: fc.constant(type), ...fields });

const step = fc.oneof(
  createStep("scene", { sceneName: obsName }),
  createStep("mute", { inputName: obsName, isMuted: fc.boolean() }),
  createStep("volume", {
    inputName: obsName,
    volumeDb: fc.integer({ min: -1000, max: 260 }).map((tenths) => tenths / 10),
  }),
  createStep("camera", {
    cameraId: deviceId,
    shotKind: fc.constantFrom("preset", "position"),
    slot: fc.integer({ min: 1, max: 5 }),
  }),
  createStep("slides", { action: fc.constantFrom(...SLIDE_ACTIONS) }),
  createStep("projector", { projectorId: deviceId, action: fc.constantFrom(...PROJECTOR_ACTIONS) }),
  createStep("wait", { durationMs: fc.integer({ min: 100, max: 120_000 }) }),
);

/** Any venue that the editors can produce, with its secrets. */
export const venueArbitrary = fc.record({
  profile: fc.record({ name, host, port, password, lockPin: fc.option(fc.constant("2468")) }),
  slideServer: fc.option(
    fc.record({ slideHost: host, slidePort: port, slideUsername: fc.option(name), slidePassword: password }),
  ),
  cameras: createNamedList(camera),
  projectors: createNamedList(fc.record({ name, host, port, password })).filter(
    (projectors) => new Set(projectors.map((item) => `${item.host}:${item.port}`)).size === projectors.length,
  ),
  cues: createNamedList(
    fc.record({ name, icon: fc.constantFrom(...CUE_ICONS), steps: fc.array(step, { minLength: 1 }) }),
  ),
  hiddenInputNames: fc.uniqueArray(obsName),
  hiddenSceneNames: fc.uniqueArray(obsName),
});
