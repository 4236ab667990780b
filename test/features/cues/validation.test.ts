import { expect, test } from "vitest";
import { parseCue } from "../../../src/features/cues/validation";
import { UnexpectedValueError } from "../../../src/shared/json";
import { buildCue, LONG_WAIT } from "../../support/cues";

test("a cue with every step type is returned unchanged", () => {
  const cue = buildCue({
    steps: [
      { type: "scene", sceneName: "Sermon" },
      { type: "mute", inputName: "Band Mix", isMuted: true },
      { type: "volume", inputName: "Room", volumeDb: -100 },
      { type: "camera", cameraId: "centre", shotKind: "preset", slot: 12 },
      { type: "slides", action: "blank" },
      { type: "projector", projectorId: "front", action: "powerOn" },
      LONG_WAIT,
    ],
  });

  expect(parseCue(cue)).toEqual(cue);
});

test("unknown fields are dropped", () => {
  const cue = { ...buildCue(), extra: 1, steps: [{ ...LONG_WAIT, extra: 1 }] };

  expect(parseCue(cue)).toEqual(buildCue({ steps: [LONG_WAIT] }));
});

test.each([
  ["a blank name", { name: " " }],
  ["an unknown icon", { icon: "toString" }],
  ["no steps", { steps: [] }],
  ["31 steps", { steps: Array(31).fill(LONG_WAIT) }],
  ["a null step", { steps: [null] }],
  ["a step that starts the stream", { steps: [{ type: "stream", action: "start" }] }],
  ["an empty scene name", { steps: [{ type: "scene", sceneName: "" }] }],
  ["an oversized scene name", { steps: [{ type: "scene", sceneName: "x".repeat(1025) }] }],
  ["a wait above 120 s", { steps: [{ type: "wait", durationMs: 120_001 }] }],
  ["a negative wait", { steps: [{ type: "wait", durationMs: -1 }] }],
  ["a volume above 26 dB", { steps: [{ type: "volume", inputName: "Room", volumeDb: 27 }] }],
  ["position 6", { steps: [{ type: "camera", cameraId: "centre", shotKind: "position", slot: 6 }] }],
])("a cue with %s is rejected", (_description, overrides) => {
  expect(() => parseCue({ ...buildCue(), ...overrides })).toThrow(UnexpectedValueError);
});
