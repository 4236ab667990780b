import { expect, it } from "vitest";
import {
  isValidPosition,
  parseCameraFields,
  parseShotLabel,
  toCameraFields,
} from "../../../src/features/cameras/form";
import { encodeMovement } from "../../../src/features/cameras/movement";
import { buildCamera } from "../../support/testCamera";

function parseFields(overrides) {
  return parseCameraFields({ ...toCameraFields(), name: "Centre", host: "10.0.0.5", ...overrides }, [
    "Balcony",
  ]);
}

it("defaults to the Sony transport on port 52381 and address 1", () => {
  expect(parseFields({ address: " " }).value).toEqual(buildCamera({ host: "10.0.0.5" }));
});

it("gives a blank port the usual port of the transport", () => {
  expect(parseFields({ transport: "rawTcp" }).value.port).toBe(5678);
});

it.each([
  ["address", "0"],
  ["address", "8"],
  ["address", "1.5"],
  ["name", "balcony"],
  ["host", "300.1.1.1"],
  ["port", "65536"],
  ["transport", "serial"],
  ["panSpeed", 25],
  ["firstPresetNumber", 2],
])("rejects %s %s", (fieldName, value) => {
  expect(parseFields({ [fieldName]: value }).errors[fieldName]).toBeDefined();
});

it.each([
  ["  ", { value: null }],
  [" Sixteen letters! ", { value: "Sixteen letters!" }],
  ["Seventeen letters", { error: "cameras.errors.label" }],
])("parses the label %j", (text, expected) => {
  expect(parseShotLabel(text)).toEqual(expected);
});

it.each([
  ["4+4", false],
  ["5+4", true],
  ["6+6", false],
])("pan -40103 in encoding %s is valid: %s", (encoding, expected) => {
  expect(isValidPosition({ pan: -40103, tilt: 0, zoom: 0, encoding })).toBe(expected);
});

it("does not move inside the dead zone", () => {
  expect(encodeMovement(buildCamera(), { axis: "panTilt", x: 0.1, y: -0.15 })).toBeNull();
});

it.each([
  [0.16, 1],
  [0.55, 6],
  [1, 12],
  [3, 12],
])("turns deflection %f into speed %i when the slider is at 12", (x, expectedSpeed) => {
  expect(encodeMovement(buildCamera(), { axis: "panTilt", x, y: 0 })).toEqual([
    1,
    6,
    1,
    expectedSpeed,
    1,
    2,
    3,
  ]);
});

it("turns right and up into left and down on a ceiling mount", () => {
  const camera = buildCamera({ isPanInverted: true, isTiltInverted: true });

  expect(encodeMovement(camera, { axis: "panTilt", x: 1, y: 1 })).toEqual([1, 6, 1, 12, 12, 1, 2]);
});
