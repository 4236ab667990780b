import { expect, it } from "vitest";
import {
  createLevelFeed,
  getInputLevel,
  isActiveLevel,
  SILENT_READING,
  updateMeterReading,
} from "../../../src/features/audio/levels";
import { createScriptedConnection } from "../../support/scriptedObs";

const SOUNDING_INPUTS = [{ inputName: "Mic", inputLevelsMul: [[0.07, 0.1, 0.1]] }];

async function recordLevels() {
  const { obs, socket } = createScriptedConnection();
  const levelsDb = [];
  createLevelFeed(obs)((levels) => levelsDb.push(getInputLevel(levels, "Mic").levelDb));
  await socket.accept();
  await socket.emit("InputVolumeMeters", { inputs: SOUNDING_INPUTS });
  return { socket, levelsDb };
}

it("treats an input that is missing from an event as silent", async () => {
  const { socket, levelsDb } = await recordLevels();
  await socket.emit("InputVolumeMeters", { inputs: [] });
  expect(levelsDb).toEqual([-20, -100]);
});

it("falls to silence when the connection drops", async () => {
  const { socket, levelsDb } = await recordLevels();
  await socket.drop();
  expect(levelsDb).toEqual([-20, -100]);
});

it("is active above -60 dB, and not at -60 dB", () => {
  expect([-59.9, -60].map(isActiveLevel)).toEqual([true, false]);
});

it.each([
  [-12, 1499, -10],
  [-12, 1500, -12],
  [-5, 100, -5],
])("after a peak of -10 dB, %d dB at %d ms puts the mark at %d dB", (levelDb, nowMs, expectedDb) => {
  const reading = updateMeterReading(SILENT_READING, -10, 0);
  expect(updateMeterReading(reading, levelDb, nowMs).peakDb).toBe(expectedDb);
});

it("lowers the bar by at most 3 dB an event", () => {
  const reading = updateMeterReading(SILENT_READING, -10, 0);
  expect(updateMeterReading(reading, -100, 50).barDb).toBe(-13);
});
