type Waiting<Item, Result> = {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
};

type Options<Item, Result> = {
  /** A group takes no more items once their sizes add up to `fullSize`. */
  sizeOf?(item: Item): number;
  fullSize: number;
  /** How many groups of one key may be under way. With one, items keep their order. */
  lanes?: number;
  /** One result for each item. */
  run(key: string, items: Item[]): Promise<Result[]>;
};

/**
 * Runs one group at a time in each of a key's lanes. What arrives meanwhile
 * forms the next group, so nothing waits when idle, and under load many share one run.
 */
export function createBatcher<Item, Result>({
  sizeOf = () => 1,
  fullSize,
  lanes = 1,
  run,
}: Options<Item, Result>): (key: string, item: Item) => Promise<Result> {
  type Group = Waiting<Item, Result>[];
  type Line = { waiting: Group; busyLanes: number };
  const lines = new Map<string, Line>();

  async function settleGroup(key: string, group: Group): Promise<void> {
    try {
      const results = await run(
        key,
        group.map(({ item }) => item),
      );
      for (const [place, result] of results.entries()) {
        group[place]?.resolve(result);
      }
    } catch (error) {
      if (group.length === 1) return group[0]?.reject(error);
      // One item's fault must not fail those that happened to arrive with it.
      for (const waiting of group) await settleGroup(key, [waiting]);
    }
  }

  async function drain(key: string, line: Line): Promise<void> {
    line.busyLanes += 1;
    while (line.waiting.length > 0) {
      let size = 0;
      const last = line.waiting.findIndex(({ item }) => {
        size += sizeOf(item);
        return size >= fullSize;
      });
      const length = last < 0 ? line.waiting.length : last + 1;
      await settleGroup(key, line.waiting.splice(0, length));
    }
    line.busyLanes -= 1;
    if (line.busyLanes === 0) lines.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const line = lines.get(key) ?? { waiting: [], busyLanes: 0 };
      lines.set(key, line);
      line.waiting.push({ item, resolve, reject });
      if (line.busyLanes < lanes) void drain(key, line);
    });
}
