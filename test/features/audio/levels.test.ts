import { expect, it } from "vitest";
import {
  createLevelFeed,
  getInputLevel,
  isActiveLevel,
  NO_PEAK,
  updatePeakHold,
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
  [-30, 1499, -10],
  [-30, 1500, -30],
  [-5, 100, -5],
])("after a peak of -10 dB, %d dB at %d ms puts the mark at %d dB", (levelDb, nowMs, expectedDb) => {
  expect(updatePeakHold(updatePeakHold(NO_PEAK, -10, 0), levelDb, nowMs).peakDb).toBe(expectedDb);
});
