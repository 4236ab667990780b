import fc from "fast-check";
import { expect, it } from "vitest";
import {
  formatVolumeDb,
  getFaderPosition,
  getFaderVolumeDb,
  hasReachedDetent,
  stepVolumeDb,
} from "../../../src/features/audio/faderLaw";

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };
const positions = fc.integer({ min: 0, max: 10_000 }).map((step) => step / 10_000);

it.each([
  [0, -100],
  [0.74, 0],
  [0.75, 0],
  [0.76, 0],
  [1, 26],
])("maps position %d to %d dB", (position, expectedDb) => {
  expect(getFaderVolumeDb(position)).toBe(expectedDb);
});

it("never gets quieter towards the right", () => {
  const property = fc.property(positions, positions, (first, second) => {
    expect(getFaderVolumeDb(Math.max(first, second))).toBeGreaterThanOrEqual(
      getFaderVolumeDb(Math.min(first, second)),
    );
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it("returns each 0.1 dB step from its own position", () => {
  const property = fc.property(fc.integer({ min: -1000, max: 260 }), (tenths) => {
    expect(getFaderVolumeDb(getFaderPosition(tenths / 10))).toBe(tenths / 10);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it.each([
  [-1, 0, true],
  [2, -2, true],
  [0, 0, false],
  [0, 1, false],
  [-5, -4, false],
])("from %d to %d dB, reaching the detent is %s", (previousDb, nextDb, expectedResult) => {
  expect(hasReachedDetent(previousDb, nextDb)).toBe(expectedResult);
});

it.each([
  [-2, 1, -1],
  [-50, -1, -55],
  [26, 1, 26],
  [-100, -1, -100],
])("steps %d dB in direction %d to %d dB", (volumeDb, direction, expectedDb) => {
  expect(stepVolumeDb(volumeDb, direction)).toBe(expectedDb);
});

it.each([
  [-8.5, ".", "−8.5"],
  [0, ".", "0.0"],
  [3, ",", "+3,0"],
])("formats %d dB with the separator %s as %s", (volumeDb, decimalSeparator, expectedText) => {
  expect(formatVolumeDb(volumeDb, decimalSeparator)).toBe(expectedText);
});
