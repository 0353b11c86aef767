import type { Change } from "@minutewell/domain/change/change";
import {
  type Author,
  type Command,
  runCommand,
} from "@minutewell/domain/change/editor";
import { settle } from "@minutewell/domain/change/settle";
import {
  createWorkingSet,
  type RecordEdit,
} from "@minutewell/domain/change/workingSet";
import {
  createRecordReader,
  type RecordReader,
} from "@minutewell/domain/record/recordReader";
import type { DevicePorts } from "@minutewell/ports/devicePorts";

import {
  openSharedStore,
  type SharedStore,
  type StoreListener,
} from "./sharedStore";
import { noteSubjects } from "./subjects";

/** One profile's records on this device. Screens read and edit nothing else. */
export type Replica = {
  reader: RecordReader;
  /** A reader that notes what it reads, to compare with what `subscribe` reports. */
  track(subjects: Set<string>): RecordReader;
  /** Stores everything that the command does, or nothing. */
  edit<Result>(command: Command<Result>): Promise<Result>;
  subscribe(listener: StoreListener): () => void;
  close(): Promise<void>;
};

/** What a command would do to the store, consequences included. */
export async function planCommand<Result>(
  store: SharedStore,
  author: Author,
  command: Command<Result>,
): Promise<{ result: Result; changes: Change[]; edits: RecordEdit[] }> {
  const records = createWorkingSet(store.source);
  const { result, changes } = await runCommand(records, author, command);
  await settle(records);
  return { result, changes, edits: records.edits() };
}

export function createReplica(
  store: SharedStore,
  edit: Replica["edit"],
): Replica {
  return {
    reader: createRecordReader(store.source),
    track: (subjects) =>
      createRecordReader(noteSubjects(store.source, subjects)),
    edit,
    subscribe: store.subscribe,
    close: store.close,
  };
}

/** A local user's replica: no queue, and no server. */
export async function openReplica(
  ports: Pick<DevicePorts, "clock" | "ids" | "recordStores" | "tabs">,
  { storeName, personId }: { storeName: string; personId: string },
): Promise<Replica> {
  const store = await openSharedStore(ports, storeName);
  return createReplica(store, (command) =>
    store.exclusive(async () => {
      const author = {
        personId,
        now: ports.clock.now(),
        newId: ports.ids.next,
      };
      const { result, edits } = await planCommand(store, author, command);
      await store.commit({ edits });
      return result;
    }),
  );
}
