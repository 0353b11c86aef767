import type {
  RecordStore,
  RecordStores,
  StoreRange,
  StoreRow,
} from "@minutewell/ports/recordStore";
import { OrderedMap } from "js-sdsl";

type SortedRows = OrderedMap<string, StoreRow>;

// Ids grow with time, so the first test settles most.
function compare(held: string, key: string): number {
  return held < key ? -1 : Number(held > key);
}

function valuesIn(rows: SortedRows, range: StoreRange): unknown[] {
  const { above, below, descending, limit = Infinity } = range;
  const values: unknown[] = [];
  const next = (key: string): ReturnType<SortedRows["end"]> =>
    descending ? rows.reverseUpperBound(key) : rows.upperBound(key);

  let place = next(descending ? below : above);
  while (place.isAccessible() && values.length < limit) {
    const { 0: key, 1: row } = place.pointer;
    if (key <= above || key >= below) break;
    values.push(row.value);
    place = next(key);
  }
  return values;
}

function createMemoryRecordStore(): RecordStore {
  const rows = new Map<string, StoreRow>();
  const byKey: SortedRows = new OrderedMap([], compare);
  const byIndexKey: SortedRows = new OrderedMap([], compare);

  function unindex(key: string): void {
    for (const indexKey of rows.get(key)?.indexKeys ?? []) {
      byIndexKey.eraseElementByKey(indexKey);
    }
  }

  return {
    get: async (keys) => keys.map((key) => rows.get(key)?.value),
    range: async (range) => valuesIn(byIndexKey, range),
    scan: async (range) => valuesIn(byKey, range),
    async write(puts, deletes = []) {
      for (const key of deletes) {
        unindex(key);
        rows.delete(key);
        byKey.eraseElementByKey(key);
      }
      for (const row of puts) {
        unindex(row.key);
        rows.set(row.key, row);
        byKey.setElement(row.key, row);
        for (const key of row.indexKeys) byIndexKey.setElement(key, row);
      }
    },
    close: async () => {},
  };
}

export function createMemoryRecordStores(): RecordStores {
  const stores = new Map<string, RecordStore>();
  return {
    async open(name) {
      const store = stores.get(name) ?? createMemoryRecordStore();
      stores.set(name, store);
      return store;
    },
    destroy: async (name) => void stores.delete(name),
  };
}
