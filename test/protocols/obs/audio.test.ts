import fc from "fast-check";
import { expect, it } from "vitest";
import { parseInputLevels, parseVolumeDb } from "../../../src/protocols/obs/audio";

it.each([
  [-6.100000381, -6.1],
  [-120, -100],
  [26.02, 26],
  [-0.00001, 0],
])("reads a volume of %d dB as %d dB", (reportedDb, expectedDb) => {
  expect(parseVolumeDb(reportedDb)).toBe(expectedDb);
});

it("takes the peaks of the loudest channel, in dB", () => {
  const inputLevelsMul = [
    [0.0007, 0.001, 0.1],
    [0.007, 0.01, 1],
  ];
  expect(parseInputLevels([{ inputName: "Mic", inputLevelsMul }]).get("Mic")).toEqual({
    levelDb: -40,
    preFaderDb: 0,
  });
});

it("reads an input without channels as silent and skips a null entry", () => {
  expect([...parseInputLevels([null, { inputName: "Mic", inputLevelsMul: [] }])]).toEqual([
    ["Mic", { levelDb: -100, preFaderDb: -100 }],
  ]);
});

it("returns a finite level for any channel data", () => {
  const property = fc.property(
    fc.array(fc.oneof(fc.jsonValue(), fc.array(fc.double()))),
    (inputLevelsMul) => {
      const { levelDb } = parseInputLevels([{ inputName: "Mic", inputLevelsMul }]).get("Mic");
      expect(Number.isFinite(levelDb)).toBe(true);
    },
  );
  fc.assert(property, { seed: 1 });
});
