import { expect, it, vi } from "vitest";
import { createDeferred } from "../../src/shared/async";
import { createRefresher } from "../../src/shared/refresher";

function createScriptedRefresher() {
  const reads = [];
  const apply = vi.fn();
  const refresh = createRefresher(() => reads[reads.push(createDeferred()) - 1].promise, apply);
  return { reads, apply, refresh };
}

it("discards a reply that a newer read has overtaken", async () => {
  const { reads, apply, refresh } = createScriptedRefresher();
  const completions = [refresh(), refresh()];

  reads[1].resolve("new");
  reads[0].resolve("old");
  await Promise.all(completions);

  expect(apply.mock.calls).toEqual([["new"]]);
});

it("answers a burst of 100 calls with three reads", async () => {
  const read = vi.fn(async () => "value");
  const refresh = createRefresher(read, () => {});

  await Promise.all(Array.from({ length: 100 }, refresh));

  expect(read).toHaveBeenCalledTimes(3);
});

it("rejects when the latest read fails", async () => {
  const { reads, refresh } = createScriptedRefresher();
  const completion = refresh();

  reads[0].reject(new Error("timeout"));

  await expect(completion).rejects.toThrow("timeout");
});
