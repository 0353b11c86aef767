import type { RecordStore } from "@minutewell/ports/recordStore";

/** Screens may still be reading at a sign-out. Calls under way finish first, and later ones never reach the database. */
export function closeWhenIdle(store: RecordStore): RecordStore {
  const running = new Set<Promise<unknown>>();
  let closed = false;

  function track<Result>(call: () => Promise<Result>): Promise<Result> {
    if (closed) return Promise.reject(new Error("The store is closed"));
    const result = call();
    running.add(result);
    return result.finally(() => running.delete(result));
  }

  return {
    get: (keys) => track(() => store.get(keys)),
    range: (range) => track(() => store.range(range)),
    scan: (range) => track(() => store.scan(range)),
    write: (puts, deletes) => track(() => store.write(puts, deletes)),
    async close() {
      closed = true;
      await Promise.allSettled(running);
      await store.close();
    },
  };
}
