import { type Command, runCommand } from "@minutewell/domain/change/editor";
import { settle } from "@minutewell/domain/change/settle";
import { createWorkingSet } from "@minutewell/domain/change/workingSet";
import {
  createRecordReader,
  type RecordReader,
} from "@minutewell/domain/record/recordReader";
import type { DevicePorts } from "@minutewell/ports/devicePorts";

import { refreshIndexes } from "./refreshIndexes";
import { createStoreSource, saveEdits } from "./storeSource";
import { noteSubjects, subjectsOf } from "./subjects";

type Listener = (subjects: ReadonlySet<string>) => void;

/** One profile's records on this device. Screens read and edit nothing else. */
export type Replica = {
  reader: RecordReader;
  /** A reader that notes what it reads, to compare with what `subscribe` reports. */
  track(subjects: Set<string>): RecordReader;
  /** Stores everything that the command does, or nothing. */
  edit<Result>(command: Command<Result>): Promise<Result>;
  subscribe(listener: Listener): () => void;
  close(): Promise<void>;
};

export async function openReplica(
  ports: Pick<DevicePorts, "clock" | "ids" | "recordStores" | "tabs">,
  { storeName, personId }: { storeName: string; personId: string },
): Promise<Replica> {
  const { clock, ids, recordStores, tabs } = ports;
  const store = await recordStores.open(storeName);
  await tabs.exclusive(storeName, () => refreshIndexes(store));

  const source = createStoreSource(store);
  const listeners = new Set<Listener>();
  const notify: Listener = (subjects) => {
    for (const listener of listeners) listener(subjects);
  };
  const otherTabs = tabs.channel(storeName, notify);

  return {
    reader: createRecordReader(source),
    track: (subjects) => createRecordReader(noteSubjects(source, subjects)),
    edit: (command) =>
      tabs.exclusive(storeName, async () => {
        const records = createWorkingSet(source);
        const author = { personId, now: clock.now(), newId: ids.next };
        const { result } = await runCommand(records, author, command);
        await settle(records);

        const edits = records.edits();
        if (edits.length === 0) return result;
        await saveEdits(store, edits);
        const subjects = subjectsOf(edits);
        notify(subjects);
        otherTabs.post(subjects);
        return result;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () =>
      tabs.exclusive(storeName, () => {
        otherTabs.close();
        return store.close();
      }),
  };
}
