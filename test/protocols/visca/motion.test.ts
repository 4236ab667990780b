import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { createViscaClient } from "../../../src/protocols/visca/client";
import { encodeLensDrive, encodePanTiltDrive } from "../../../src/protocols/visca/commands";
import { ViscaTimeoutError } from "../../../src/protocols/visca/errors";
import { TRANSPORTS } from "../../../src/protocols/visca/types";
import { createMemoryCamera, openMemoryClient, settleTimers } from "../../support/memoryCamera";

const PAN_RIGHT = encodePanTiltDrive(5, 0);
const PAN_RIGHT_MESSAGE = "81 01 06 01 05 01 02 03 FF";
const STOP_MESSAGE = "81 01 06 01 01 01 03 03 FF";

const countStops = (camera) => camera.messages.filter((message) => message === STOP_MESSAGE).length;

async function startPanning(options) {
  const context = await openMemoryClient(options);
  context.client.drive("panTilt", PAN_RIGHT);
  await vi.advanceTimersByTimeAsync(50);
  return context;
}

describe.each(TRANSPORTS)("over %s", (transport) => {
  it("sends the first drive and the stop synchronously, and discards the drive queued between them", async () => {
    const { client, camera } = await openMemoryClient({ transport });

    client.drive("panTilt", PAN_RIGHT);
    client.drive("panTilt", encodePanTiltDrive(9, 0));
    client.stop("panTilt");

    expect(camera.messages).toEqual([PAN_RIGHT_MESSAGE, STOP_MESSAGE]);
    await vi.runAllTimersAsync();
    expect(camera.messages).toEqual([PAN_RIGHT_MESSAGE, STOP_MESSAGE]);
  });

  it.each([
    [0, 1],
    [1, 2],
    [2, 3],
  ])("with %i stops lost, sends %i and reports nothing", async (droppedStopCount, expectedCount) => {
    const { client, camera, failures } = await startPanning({ transport, droppedStopCount });

    client.stop("panTilt");
    await vi.runAllTimersAsync();

    expect(countStops(camera)).toBe(expectedCount);
    expect(camera.isMoving()).toBe(false);
    expect(failures).toEqual([]);
  });

  it("gives up after three stops within the second, and reports once", async () => {
    const { client, camera, failures } = await startPanning({ transport, droppedStopCount: 9 });

    client.stop("panTilt");
    await vi.advanceTimersByTimeAsync(1000);

    expect(countStops(camera)).toBe(3);
    expect(failures).toEqual([expect.any(ViscaTimeoutError)]);
    expect(vi.getTimerCount()).toBe(0);
  });

  it("repeats a stop that was refused with a full buffer", async () => {
    const { client, camera } = await startPanning({ transport });
    camera.quirks.bufferFullCount = 1;

    client.stop("panTilt");
    await vi.runAllTimersAsync();

    expect(camera.isMoving()).toBe(false);
  });

  it.each([
    ["a drive", (client) => client.drive("panTilt", PAN_RIGHT)],
    ["a preset recall", (client) => client.recallPreset(0)],
  ])("does not repeat a stop after %s has begun", async (_name, beginMove) => {
    const { client, camera } = await startPanning({ transport, droppedStopCount: 1 });

    client.stop("panTilt");
    await settleTimers(Promise.resolve(beginMove(client)));

    expect(countStops(camera)).toBe(1);
  });

  it("resumes a lost stop when the recall that replaced it fails", async () => {
    const { client, camera } = await startPanning({ transport, droppedStopCount: 1 });
    client.stop("panTilt");
    camera.quirks.bufferFullCount = 1;

    await expect(settleTimers(client.recallPreset(0))).rejects.toThrow();

    expect(camera.isMoving()).toBe(false);
  });

  it("ends stopped after each of 1,000 seeded gestures that lose up to two stops", async () => {
    const { client, camera, wire } = await openMemoryClient({ transport });
    const velocity = fc.integer({ min: 1, max: 24 });
    const gestureArbitrary = fc.record({
      steps: fc.array(fc.tuple(velocity, velocity, fc.nat(150)), { minLength: 1, maxLength: 5 }),
      isZooming: fc.boolean(),
      lostStopIndexes: fc.subarray([0, 1, 2, 3], { maxLength: 2 }),
      replyDelayMs: fc.integer({ min: 1, max: 400 }),
      replyStyle: fc.constantFrom("separate", "combined", "ackOnly", "completionOnly"),
    });
    let unstoppedCount = 0;

    for (const gesture of fc.sample(gestureArbitrary, { seed: 1259, numRuns: 1000 })) {
      let stopIndex = 0;
      const isStop = (bytes) => /(0303|040700)ff$/.test(Buffer.from(bytes).toString("hex"));
      wire.isLost = (bytes) => isStop(bytes) && gesture.lostStopIndexes.includes(stopIndex++);
      wire.replyDelayMs = gesture.replyDelayMs;
      camera.quirks.replyStyle = gesture.replyStyle;
      client.open();
      await vi.advanceTimersByTimeAsync(10);
      if (gesture.isZooming) client.drive("zoom", encodeLensDrive("zoom", 1, 3));
      for (const [pan, tilt, durationMs] of gesture.steps) {
        client.drive("panTilt", encodePanTiltDrive(pan, -tilt));
        await vi.advanceTimersByTimeAsync(durationMs);
      }
      expect(camera.isMoving()).toBe(true);
      client.stopAll();
      await vi.advanceTimersByTimeAsync(1000);
      if (camera.isMoving()) unstoppedCount += 1;
    }

    expect(unstoppedCount).toBe(0);
  }, 60_000);
});

it("sends an unchanged drive once", async () => {
  const { client, camera } = await startPanning({});

  await vi.advanceTimersByTimeAsync(500);
  client.drive("panTilt", PAN_RIGHT);

  expect(camera.messages).toEqual([PAN_RIGHT_MESSAGE]);
});

it("sends 10 of 60 changes in a second, and then the last one", async () => {
  const { client, camera } = await openMemoryClient();

  for (let frame = 0; frame < 60; frame += 1) {
    client.drive("panTilt", encodePanTiltDrive(1 + (frame % 20), 0));
    await vi.advanceTimersByTimeAsync(16);
  }

  expect(camera.messages).toHaveLength(10);
  await vi.runAllTimersAsync();
  expect(camera.getVelocity().pan).toBe(20);
});

it("keeps throttling while a finger trembles at the edge of the dead zone", async () => {
  const { client, camera } = await openMemoryClient();

  for (let frame = 0; frame < 6; frame += 1) {
    client.drive("panTilt", frame % 2 === 0 ? PAN_RIGHT : null);
    await vi.advanceTimersByTimeAsync(16);
  }

  expect(camera.messages).toEqual([PAN_RIGHT_MESSAGE, STOP_MESSAGE]);
});

it("sends the remaining repeats without a timer when they are flushed", async () => {
  const { client, camera } = await startPanning({ droppedStopCount: 9 });

  client.stop("panTilt");
  client.flushStops();

  expect(countStops(camera)).toBe(3);
  await vi.runAllTimersAsync();
  expect(countStops(camera)).toBe(3);
});

it("drops a drive that was released before the TCP connection opened", async () => {
  const { camera, target, network } = createMemoryCamera({ transport: "rawTcp" });
  const client = createViscaClient(target, network.createLink);

  client.drive("panTilt", PAN_RIGHT);
  client.stop("panTilt");
  await vi.advanceTimersByTimeAsync(20);

  expect(camera.messages).toEqual([STOP_MESSAGE]);
});

it("keeps the socket for a lost stop when it closes, then leaves no socket or timer", async () => {
  const { client, camera, wire } = await startPanning({ droppedStopCount: 2 });

  client.close();
  await vi.advanceTimersByTimeAsync(1000);

  expect(camera.isMoving()).toBe(false);
  expect(wire.openSocketCount).toBe(0);
  expect(vi.getTimerCount()).toBe(0);
});
