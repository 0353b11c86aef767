import {
  createRecordReader,
  type RecordReader,
} from "@minutewell/domain/record/recordReader";
import type { Replica } from "@minutewell/sync/replica/replica";
import { noteSubjects } from "@minutewell/sync/store/subjects";
import {
  hashKey,
  type Query,
  type QueryClient,
  type UseQueryOptions,
} from "@tanstack/react-query";

import { createReadCache } from "./readCache";

/** Whatever it reads past the reader, it notes in `subjects` itself. */
export type Read<Data> = (
  reader: RecordReader,
  subjects: Set<string>,
) => Promise<Data>;

/** Keeps React Query's copies of what was read in step with a replica. */
export type RecordQueries = {
  optionsFor<Data>(
    key: readonly unknown[],
    read: Read<Data>,
  ): UseQueryOptions<Data>;
  /** Waits for the reads that are under way now. */
  settled(): Promise<unknown>;
  close(): void;
};

export function createRecordQueries(
  client: QueryClient,
  replica: Replica,
  scope: string,
): RecordQueries {
  const cache = client.getQueryCache();
  const reads = createReadCache(replica.reader);
  const subjectsRead = new WeakMap<object, Set<string>>();

  async function refresh(query: Query): Promise<void> {
    subjectsRead.delete(query);
    // Letting a read finish, rather than restarting it, keeps screens moving under a stream of edits.
    if (query.state.fetchStatus === "fetching") {
      await Promise.allSettled([query.promise]);
    }
    // A screen that opens later must not start from an outdated copy.
    if (query.getObserversCount() === 0) cache.remove(query);
    else
      await client.invalidateQueries({ predicate: (each) => each === query });
  }

  const unsubscribe = replica.subscribe((changed) => {
    reads.forget(changed);
    for (const query of cache.getAll()) {
      const subjects = [...(subjectsRead.get(query) ?? [])];
      if (subjects.some((subject) => changed.has(subject))) void refresh(query);
    }
  });

  return {
    optionsFor: (key, read) => ({
      queryKey: [scope, ...key],
      queryFn({ queryKey }) {
        const subjects = new Set<string>();
        const query = cache.get(hashKey(queryKey));
        if (query) subjectsRead.set(query, subjects);
        return read(
          createRecordReader(noteSubjects(reads, subjects)),
          subjects,
        );
      },
      staleTime: Infinity,
    }),
    settled: () =>
      Promise.allSettled(
        cache.findAll({ queryKey: [scope] }).map(({ promise }) => promise),
      ),
    close() {
      unsubscribe();
      client.removeQueries({ queryKey: [scope] });
    },
  };
}
