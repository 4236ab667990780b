import { setImmediate } from "node:timers/promises";
import { setFlagsFromString } from "node:v8";
import { runInNewContext } from "node:vm";
import { vi } from "vitest";
import { registerCleanup } from "../../support/cleanup";

setFlagsFromString("--expose-gc");
const collectGarbage = runInNewContext("gc");

/**
 * Tracks every Map and Set that is created from now on. They hold the app's caches and its store and event
 * listeners, so their entry count reveals a leak that is too small to show in the heap size.
 */
export function trackMemoryUsage() {
  let references: WeakRef<Map<unknown, unknown> | Set<unknown>>[] = [];
  for (const className of ["Map", "Set"]) {
    const trackedClass = new Proxy(globalThis[className], {
      construct(target, constructorArguments, newTarget) {
        const collection = Reflect.construct(target, constructorArguments, newTarget);
        references.push(new WeakRef(collection));
        return collection;
      },
    });
    vi.stubGlobal(className, trackedClass);
  }
  registerCleanup(vi.unstubAllGlobals);

  /** An entry whose value is an array, like the listeners of one event type, counts once for each item. */
  function countEntries() {
    references = references.filter((reference) => reference.deref());
    return references
      .flatMap((reference) => [...reference.deref().values()])
      .reduce<number>((sum, value) => sum + (Array.isArray(value) ? value.length : 1), 0);
  }

  async function runCollection() {
    // A WeakRef keeps its target until the end of the task that used it.
    await setImmediate();
    collectGarbage();
  }

  return async function measureMemoryUsage() {
    await runCollection();
    const entryCount = countEntries();
    await runCollection();
    return { entryCount, heapBytes: process.memoryUsage().heapUsed };
  };
}
