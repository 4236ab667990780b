/** The seeds of one run: FAULT_SEED_COUNT of them, counted up from FAULT_SEED. */
export function listSeeds(defaultCount: number) {
  const firstSeed = process.env.FAULT_SEED;
  const seedCount = Number(process.env.FAULT_SEED_COUNT ?? (firstSeed ? 1 : defaultCount));
  return Array.from({ length: seedCount }, (_, index) => Number(firstSeed ?? 1) + index);
}

/** A linear congruential generator. The same seed gives the same sequence. */
export function createRandom(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1);

  /** From `minimum` to `maximum`, both included. */
  function pickInteger(minimum: number, maximum: number) {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + Math.floor((state / 2 ** 32) * (maximum - minimum + 1));
  }

  const pickItem = <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)];
  return { pickInteger, pickItem, pickBoolean: () => pickItem([false, true]) };
}
