import type {
  RecordStore,
  RecordStores,
  StoreRange,
  StoreRow,
} from "@minutewell/ports/recordStore";
import Dexie from "dexie";

const MANY_KEYS = 100;

async function openDexieStore(name: string): Promise<RecordStore> {
  const database = new Dexie(name, { cache: "disabled" });
  database.version(1).stores({ rows: "key, *indexKeys" });
  await database.open();
  const rows = database.table<StoreRow, string>("rows");

  async function selectRange(
    key: keyof StoreRow,
    { above, below, descending, limit }: StoreRange,
  ): Promise<unknown[]> {
    let found = rows.where(key).between(above, below, false, false);
    if (descending) found = found.reverse();
    if (limit !== undefined) found = found.limit(limit);
    return (await found.toArray()).map(({ value }) => value);
  }

  // Each key costs a request. A sync asks for many that are not here yet, and since
  // most ids grow with time, one look between the least and the greatest often answers for all.
  async function getRows(
    keys: readonly string[],
  ): Promise<(StoreRow | undefined)[]> {
    if (keys.length > MANY_KEYS) {
      const sorted = [...keys].sort();
      const between = await rows
        .where("key")
        .between(sorted[0], sorted.at(-1), true, true)
        .limit(MANY_KEYS)
        .toArray();
      if (between.length < MANY_KEYS) {
        const byKey = new Map(between.map((row) => [row.key, row]));
        return keys.map((key) => byKey.get(key));
      }
    }
    return rows.bulkGet([...keys]);
  }

  return {
    get: async (keys) => (await getRows(keys)).map((row) => row?.value),
    range: (range) => selectRange("indexKeys", range),
    scan: (range) => selectRange("key", range),
    write: (puts, deletes = []) =>
      database.transaction("rw", rows, async () => {
        await rows.bulkDelete([...deletes]);
        await rows.bulkPut(puts);
      }),
    close: async () => database.close(),
  };
}

export function createRecordStores(): RecordStores {
  return {
    open(name) {
      // Without this, a browser short of space may evict a local user's only copy.
      void globalThis.navigator?.storage?.persist();
      return openDexieStore(`minutewell-${name}`);
    },
    destroy: (name) => Dexie.delete(`minutewell-${name}`),
  };
}
