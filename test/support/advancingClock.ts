import { registerCleanup } from "./cleanup";

/** Fake timers that follow real time, so that real sockets work and the test can still skip ahead. */
export function installAdvancingClock() {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  registerCleanup(jest.useRealTimers);
}
