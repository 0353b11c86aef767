import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import { groupPrefix, keyRangeOf } from "@minutewell/domain/record/indexKeys";
import { recordIndexes } from "@minutewell/domain/record/recordIndexes";
import type {
  RecordReader,
  RecordSource,
} from "@minutewell/domain/record/recordReader";

// A dozen screens' worth. Past it, the cache starts afresh.
const MOST_SUBJECTS = 5_000;

/** Lets the parts of a screen ask for the same records, and the store answer once. */
export type ReadCache = RecordSource & {
  forget(changed: ReadonlySet<string>): void;
};

export function createReadCache(reader: RecordReader): ReadCache {
  const records = new Map<string, Promise<AnyRecord | undefined>>();
  const groups = new Map<string, Map<string, Promise<AnyRecord[]>>>();

  function forgetAll(): void {
    records.clear();
    groups.clear();
  }

  /** A failed read must be tried again. */
  function watch(reading: Promise<unknown>): void {
    reading.then(() => {
      if (records.size + groups.size > MOST_SUBJECTS) forgetAll();
    }, forgetAll);
  }

  return {
    getMany(entity, ids) {
      const unread = ids.filter((id) => !records.has(recordKey(entity, id)));
      if (unread.length > 0) {
        const reading = reader.getMany(entity, unread);
        watch(reading);
        for (const id of unread) {
          const record = reading.then((found) => found.get(id));
          records.set(recordKey(entity, id), record);
        }
      }
      return Promise.all(ids.map((id) => records.get(recordKey(entity, id))));
    },

    async list(index, query) {
      const subject = groupPrefix(index, query.key);
      const pages = groups.get(subject) ?? new Map();
      groups.set(subject, pages);
      const { above, below } = keyRangeOf(index, query);
      const page = [above, below, query.descending, query.limit].join();

      async function read(): Promise<AnyRecord[]> {
        const found = await reader.list(index, query);
        // An edit to any of these meanwhile has dropped their group.
        if (groups.get(subject) !== pages) return found;
        for (const record of found) {
          const key = recordKey(recordIndexes[index].entity, record.id);
          records.set(key, Promise.resolve(record));
        }
        return found;
      }

      if (!pages.has(page)) {
        pages.set(page, read());
        watch(pages.get(page));
      }
      return [...(await pages.get(page))];
    },

    forget(changed) {
      for (const subject of changed) {
        records.delete(subject);
        groups.delete(subject);
      }
    },
  };
}
