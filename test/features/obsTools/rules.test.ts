import { expect, it } from "vitest";
import {
  convertDurationToPosition,
  convertPositionToDuration,
  stepDuration,
} from "../../../src/features/obsTools/durationSteps";
import { formatPlaybackTime } from "../../../src/features/obsTools/formatters";

it.each([
  [300, 1, 400],
  [300, -1, 200],
  [350, 1, 400],
  [350, -1, 300],
  [50, -1, 50],
  [20_000, 1, 20_000],
])("steps %i ms in direction %i to %i ms", (durationMs, direction, expectedMs) => {
  expect(stepDuration(durationMs, direction)).toBe(expectedMs);
});

it.each([50, 300, 20_000])("converts %i ms to a slider position and back", (durationMs) => {
  expect(convertPositionToDuration(convertDurationToPosition(durationMs))).toBe(durationMs);
});

it.each([
  [0, "0:00"],
  [65_900, "1:05"],
  [3_725_000, "1:02:05"],
])("formats %i ms as %s", (timeMs, expectedText) => {
  expect(formatPlaybackTime(timeMs)).toBe(expectedText);
});
