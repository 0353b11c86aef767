/** Rows are never changed in place, so that a transaction can put the old ones back. */
export type MemoryTable<Row> = {
  get(key: string): Row | undefined;
  /** In order of insertion. */
  where(matches?: (row: Row) => boolean): Row[];
  set(key: string, row: Row): void;
  update(key: string, fields: Partial<Row>): void;
  delete(key: string): void;
  deleteWhere(matches: (row: Row) => boolean): void;
};

/** What an in-memory repository is built on: the database, or one transaction on it. */
export type MemoryStore = {
  table<Row>(name: string): MemoryTable<Row>;
  afterCommit(effect: () => void): void;
  /** All or nothing, while no other transaction is half done. */
  statement<Result>(
    work: (store: MemoryStore) => Promise<Result>,
  ): Promise<Result>;
};

export type MemoryTables = MemoryStore & {
  /** Transactions run one at a time. */
  transaction<Result>(
    work: (store: MemoryStore) => Promise<Result>,
  ): Promise<Result>;
  /** Returns the function that puts every table back as it is now. */
  backUp(): () => void;
};

export function createMemoryTables(): MemoryTables {
  const tables = new Map<string, Map<string, unknown>>();
  let lastTransaction: Promise<unknown> = Promise.resolve();

  function open<Row>(name: string, undo?: (() => void)[]): MemoryTable<Row> {
    const rows = (tables.get(name) ?? new Map()) as Map<string, Row>;
    tables.set(name, rows);

    function put(key: string, row: Row | undefined): void {
      if (row === undefined) rows.delete(key);
      else rows.set(key, row);
    }
    function write(key: string, row: Row | undefined): void {
      const before = rows.get(key);
      undo?.push(() => put(key, before));
      put(key, row);
    }
    return {
      get: (key) => rows.get(key),
      where: (matches = () => true) => [...rows.values()].filter(matches),
      set: write,
      update(key, fields) {
        const row = rows.get(key);
        if (row) write(key, { ...row, ...fields });
      },
      delete: (key) => write(key, undefined),
      deleteWhere(matches) {
        for (const [key, row] of rows) if (matches(row)) write(key, undefined);
      },
    };
  }

  async function run<Result>(
    work: (store: MemoryStore) => Promise<Result>,
  ): Promise<Result> {
    const undo: (() => void)[] = [];
    const effects: (() => void)[] = [];
    const store: MemoryStore = {
      table: (name) => open(name, undo),
      afterCommit: (effect) => effects.push(effect),
      statement: (inner) => inner(store),
    };
    const result = await work(store).catch((error: unknown) => {
      for (const step of undo.reverse()) step();
      throw error;
    });
    for (const effect of effects) effect();
    return result;
  }

  const transaction: MemoryTables["transaction"] = (work) => {
    const result = lastTransaction.then(() => run(work));
    lastTransaction = result.catch(() => {});
    return result;
  };

  return {
    table: (name) => open(name),
    afterCommit: (effect) => effect(),
    statement: transaction,
    transaction,
    backUp() {
      const saved = new Map(
        [...tables].map(([name, rows]) => [name, [...rows]]),
      );
      return () => {
        for (const [name, rows] of tables) {
          rows.clear();
          for (const [key, row] of saved.get(name) ?? []) rows.set(key, row);
        }
      };
    },
  };
}
