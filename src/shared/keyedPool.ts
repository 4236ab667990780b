/** Runs `operation` on the item of `key`. `createItem` is called when no operation is running for that key. */
export type KeyedPool<Item> = (
  key: string,
  createItem: () => Item,
  operation: (item: Item) => Promise<void>,
) => Promise<void>;

/** Overlapping operations on a key share one item, which is dropped after the last, so old keys use no memory. */
export function createKeyedPool<Item>(): KeyedPool<Item> {
  const entries = new Map<string, { item: Item; operationCount: number }>();

  return async (key, createItem, operation) => {
    const entry = entries.get(key) ?? { item: createItem(), operationCount: 0 };
    entries.set(key, entry);
    entry.operationCount += 1;
    try {
      await operation(entry.item);
    } finally {
      entry.operationCount -= 1;
      if (entry.operationCount === 0) entries.delete(key);
    }
  };
}
