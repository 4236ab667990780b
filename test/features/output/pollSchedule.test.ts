import fc from "fast-check";
import { expect, it } from "vitest";
import { computePollIntervalMs } from "../../../src/features/output/pollSchedule";

it.each([
  [[], 1000],
  [[4500], 1000],
  [[4950], 850],
  [[4050], 1150],
])("after durations %j the interval is %i ms", (durationsMs, expectedIntervalMs) => {
  expect(computePollIntervalMs(durationsMs)).toBe(expectedIntervalMs);
});

it("reads two timers one second further each time, under 90 ms of latency jitter", () => {
  const offset = fc.integer({ min: 0, max: 999 });
  const latencies = fc.array(fc.integer({ min: 0, max: 90 }), { minLength: 20, maxLength: 20 });
  const property = fc.property(fc.tuple(offset, offset), latencies, (offsetsMs, latenciesMs) => {
    let requestTimeMs = 0;
    const shownSeconds = latenciesMs.map((latencyMs) => {
      const durationsMs = offsetsMs.map((offsetMs) => offsetMs + requestTimeMs + latencyMs);
      requestTimeMs += computePollIntervalMs(durationsMs);
      return durationsMs.map((durationMs) => Math.floor(durationMs / 1000));
    });
    // The first read is unaligned.
    for (let index = 2; index < shownSeconds.length; index += 1) {
      expect(shownSeconds[index]).toEqual(shownSeconds[index - 1].map((second) => second + 1));
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
