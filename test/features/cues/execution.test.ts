import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { createCueExecution } from "../../../src/features/cues/execution";
import { MAX_BLOCKING_MS } from "../../../src/features/cues/scheduler";
import { createDeferred } from "../../../src/shared/async";
import { buildCue, buildSceneStep, LONG_WAIT } from "../../support/cues";

const POWER_ON = { type: "projector", projectorId: "front", action: "powerOn" };
const UNMUTE = { ...POWER_ON, action: "unmute" };
const SCENE = buildSceneStep("Sermon");

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts a cue on devices that answer at once, except for Power On, which waits for `powerResponse`. */
async function startCue(steps) {
  const commands = [];
  const powerResponse = createDeferred();
  const devices = {
    scenes: { setProgramScene: async (sceneName) => void commands.push(sceneName) },
    projectors: {
      setMute: async () => void commands.push("unmute"),
      setPower() {
        commands.push("powerOn");
        return powerResponse.promise;
      },
    },
  };
  const onChange = vi.fn();
  const onStepFailure = vi.fn();
  const execution = createCueExecution({ id: "cue", ...buildCue({ steps }) }, devices, {
    onChange,
    onStepFailure,
  });
  const completion = execution.start();
  await vi.advanceTimersByTimeAsync(0);
  const getStatuses = () => onChange.mock.lastCall[0].steps.map(({ status }) => status);
  return { execution, completion, commands, powerResponse, onStepFailure, getStatuses };
}

test("a step starts as soon as the previous one has been answered", async () => {
  const { commands, powerResponse } = await startCue([POWER_ON, SCENE]);
  expect(commands).toEqual(["powerOn"]);

  powerResponse.resolve();
  await vi.advanceTimersByTimeAsync(0);

  expect(commands).toEqual(["powerOn", "Sermon"]);
});

test("a wait delays the next step by its duration", async () => {
  const { commands } = await startCue([{ type: "wait", durationMs: 2000 }, SCENE]);

  await vi.advanceTimersByTimeAsync(1999);
  expect(commands).toEqual([]);
  await vi.advanceTimersByTimeAsync(1);
  expect(commands).toEqual(["Sermon"]);
});

test("a silent device delays the other devices once, however many steps it has", async () => {
  const { commands } = await startCue([POWER_ON, UNMUTE, SCENE]);

  await vi.advanceTimersByTimeAsync(MAX_BLOCKING_MS);

  expect(commands).toEqual(["powerOn", "Sermon"]);
});

test("the steps of a slow device keep their order", async () => {
  const { commands, powerResponse, completion } = await startCue([POWER_ON, UNMUTE]);
  await vi.advanceTimersByTimeAsync(4000);
  expect(commands).toEqual(["powerOn"]);

  powerResponse.resolve();
  await completion;

  expect(commands).toEqual(["powerOn", "unmute"]);
});

test("the steps after a failed one still run", async () => {
  const { powerResponse, completion, getStatuses } = await startCue([POWER_ON, UNMUTE, SCENE]);

  powerResponse.reject(new Error("timeout"));
  await completion;

  expect(getStatuses()).toEqual(["failed", "done", "done"]);
});

test("cancelling during a wait sends nothing more and leaves no timer", async () => {
  const { execution, completion, commands, getStatuses } = await startCue([LONG_WAIT, SCENE]);

  execution.cancel();
  await completion;

  expect(commands).toEqual([]);
  expect(getStatuses()).toEqual(["cancelled", "cancelled"]);
  expect(vi.getTimerCount()).toBe(0);
});

test("cancelling drops a step that is queued behind a slow device", async () => {
  const { execution, completion, commands, powerResponse } = await startCue([POWER_ON, UNMUTE]);
  await vi.advanceTimersByTimeAsync(MAX_BLOCKING_MS);

  execution.cancel();
  powerResponse.resolve();
  await completion;

  expect(commands).toEqual(["powerOn"]);
});

test("a command that fails after the cancellation is still reported", async () => {
  const { execution, completion, powerResponse, onStepFailure } = await startCue([POWER_ON]);
  const error = new Error("timeout");

  execution.cancel();
  powerResponse.reject(error);
  await completion;

  expect(onStepFailure).toHaveBeenCalledWith(POWER_ON, error);
});

test("a rename during a wait applies to the steps after it", async () => {
  const { execution, commands } = await startCue([LONG_WAIT, SCENE]);

  execution.followRename({ kind: "scene", oldName: "Sermon", newName: "Talk" });
  await vi.runAllTimersAsync();

  expect(commands).toEqual(["Talk"]);
});
