import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import type { RecordSource } from "@minutewell/domain/record/recordReader";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import type { RecordStore, StoreRow } from "@minutewell/ports/recordStore";

import { closeWhenIdle } from "./closeWhenIdle";
import { refreshIndexes } from "./refreshIndexes";
import { blankEntryRows } from "./searchRows";
import { createStoreSource, rowOf } from "./storeSource";
import { subjectsOf } from "./subjects";

export type StoreListener = (subjects: ReadonlySet<string>) => void;

/** Edits to records, with other rows that must be stored along with them. */
export type StoreUpdate = {
  edits?: readonly RecordEdit[];
  puts?: readonly StoreRow[];
  deletes?: readonly string[];
};

/** A record store that several tabs have open. */
export type SharedStore = {
  rows: Pick<RecordStore, "get" | "range" | "scan">;
  source: RecordSource;
  /** Whoever reads in order to write does both in here. Fails once the store is closed. */
  exclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Writes all or nothing, then tells the listeners of every tab. */
  commit(update: StoreUpdate): Promise<void>;
  subscribe(listener: StoreListener): () => void;
  close(): Promise<void>;
};

export async function openSharedStore(
  { recordStores, tabs }: Pick<DevicePorts, "recordStores" | "tabs">,
  name: string,
): Promise<SharedStore> {
  const store = closeWhenIdle(await recordStores.open(name));
  await tabs.exclusive(name, () => refreshIndexes(store));

  const listeners = new Set<StoreListener>();
  const notify: StoreListener = (subjects) => {
    for (const listener of listeners) listener(subjects);
  };
  const otherTabs = tabs.channel(name, notify);
  let closed = false;

  return {
    rows: store,
    source: createStoreSource(store),
    exclusive: (task) =>
      tabs.exclusive(name, async () => {
        if (closed) throw new Error(`The store ${name} is closed`);
        return task();
      }),
    async commit({ edits = [], puts = [], deletes = [] }) {
      const written = [...puts, ...blankEntryRows(edits)];
      const erased = [...deletes];
      const replaced: StoreRow[] = [];
      for (const { entity, id, before, after } of edits) {
        if (before) replaced.push(rowOf(entity, before));
        if (after) written.push(rowOf(entity, after));
        else erased.push(recordKey(entity, id));
      }
      if (written.length + erased.length === 0) return;

      await store.write(written, erased);
      const subjects = subjectsOf([...written, ...replaced]);
      notify(subjects);
      otherTabs.post(subjects);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () =>
      tabs.exclusive(name, async () => {
        if (closed) return;
        closed = true;
        otherTabs.close();
        await store.close();
      }),
  };
}
