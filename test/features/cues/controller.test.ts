import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createCueController, DOUBLE_TAP_WINDOW_MS } from "../../../src/features/cues/controller";
import { createDeviceStatusStore } from "../../../src/shared/deviceStatus";
import { buildCue, buildSceneStep, LONG_WAIT } from "../../support/cues";

const INSTANT_CUE = { id: "instant", ...buildCue() };
const WAITING_CUE = { id: "waiting", ...buildCue({ steps: [LONG_WAIT, buildSceneStep("Wide")] }) };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createController() {
  const cleanups = [];
  const sentScenes = [];
  const deviceStatus = createDeviceStatusStore();
  const cues = createCueController(
    {
      services: { deviceStatus },
      obs: { onEvent: () => () => {} },
      onDispose: (cleanup) => cleanups.push(cleanup),
    },
    { scenes: { setProgramScene: async (sceneName) => void sentScenes.push(sceneName) } },
  );
  return { cues, sentScenes, deviceStatus, leaveVenue: () => cleanups.forEach((cleanup) => cleanup()) };
}

test("a cue that finishes between the taps of a double tap runs once", async () => {
  const { cues, sentScenes } = createController();

  await cues.runCue(INSTANT_CUE);
  await vi.advanceTimersByTimeAsync(300);
  await cues.runCue(INSTANT_CUE);

  expect(sentScenes).toEqual(["Sermon"]);
});

test("a finished cue runs again after the double tap window", async () => {
  const { cues, sentScenes } = createController();

  await cues.runCue(INSTANT_CUE);
  await vi.advanceTimersByTimeAsync(DOUBLE_TAP_WINDOW_MS);
  await cues.runCue(INSTANT_CUE);

  expect(sentScenes).toEqual(["Sermon", "Sermon"]);
});

test("a tap on the running cue does not restart it", async () => {
  const { cues, sentScenes } = createController();
  void cues.runCue(WAITING_CUE);
  await vi.advanceTimersByTimeAsync(LONG_WAIT.durationMs - 1);

  void cues.runCue(WAITING_CUE);
  await vi.advanceTimersByTimeAsync(1);

  expect(sentScenes).toEqual(["Wide"]);
});

test("a second cue drops the remaining steps of the first", async () => {
  const { cues, sentScenes } = createController();
  void cues.runCue(WAITING_CUE);

  await cues.runCue(INSTANT_CUE);
  await vi.runAllTimersAsync();

  expect(sentScenes).toEqual(["Sermon"]);
});

test("an inactive app, as under the notification shade, keeps the cue running", async () => {
  const { cues, sentScenes, deviceStatus } = createController();
  void cues.runCue(WAITING_CUE);

  deviceStatus.setState({ lifecycle: "inactive" });
  await vi.runAllTimersAsync();

  expect(sentScenes).toEqual(["Wide"]);
});

test("leaving the venue sends nothing more and leaves no timer", async () => {
  const { cues, sentScenes, leaveVenue } = createController();
  const completion = cues.runCue(WAITING_CUE);

  leaveVenue();
  await completion;

  expect(sentScenes).toEqual([]);
  expect(vi.getTimerCount()).toBe(0);
});
