type Waiting<Item, Result> = {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
};

type Options<Item, Result> = {
  /** A group takes no more items once their sizes add up to `fullSize`. */
  sizeOf(item: Item): number;
  fullSize: number;
  /** One result for each item. */
  commit(key: string, items: Item[]): Promise<Result[]>;
};

/**
 * Commits one group at a time for each key. What arrives meanwhile forms the
 * next group, so nothing waits when idle, and under load many share one commit.
 */
export function createGroupCommit<Item, Result>({
  sizeOf,
  fullSize,
  commit,
}: Options<Item, Result>): (key: string, item: Item) => Promise<Result> {
  type Line = Waiting<Item, Result>[];
  const lines = new Map<string, Line>();

  async function settleGroup(key: string, group: Line): Promise<void> {
    try {
      const results = await commit(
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
    lines.set(key, line);
    while (line.length > 0) {
      let size = 0;
      const last = line.findIndex(({ item }) => {
        size += sizeOf(item);
        return size >= fullSize;
      });
      await settleGroup(key, line.splice(0, last < 0 ? line.length : last + 1));
    }
    lines.delete(key);
  }

  return (key, item) =>
    new Promise((resolve, reject) => {
      const line = lines.get(key);
      if (line) line.push({ item, resolve, reject });
      else void drain(key, [{ item, resolve, reject }]);
    });
}
