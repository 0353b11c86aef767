import type { Command } from "@minutewell/domain/change/editor";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import {
  createRecordReader,
  type RecordReader,
} from "@minutewell/domain/record/recordReader";
import type { DevicePorts } from "@minutewell/ports/devicePorts";

import { createSearchIndex, type SearchIndex } from "../search/searchIndex";
import {
  openSharedStore,
  type SharedStore,
  type StoreListener,
} from "../store/sharedStore";
import { walkEntity } from "../store/storeSource";
import { noteSubjects } from "../store/subjects";
import { type Planner, planEdit, planMirror } from "./planCommand";

/** One profile's records on this device. Screens read and edit nothing else. */
export type Replica = {
  reader: RecordReader;
  /** A reader that notes what it reads, to compare with what `subscribe` reports. */
  track(subjects: Set<string>): RecordReader;
  /** Stores everything that the command does, or nothing. */
  edit<Result>(command: Command<Result>): Promise<Result>;
  /**
   * Replaces the device-only records by those that the command generates. They
   * read like any other, and stay on this device until an edit adopts them.
   */
  mirror<Result>(command: Command<Result>): Promise<Result>;
  search: SearchIndex;
  /** Visits every record of these entities, a slice at a time, while edits wait. */
  walk(
    entities: readonly EntityName[],
    visit: (entity: EntityName, records: AnyRecord[]) => Promise<void>,
  ): Promise<void>;
  subscribe(listener: StoreListener): () => void;
  close(): Promise<void>;
};

export function createReplica(
  store: SharedStore,
  perform: <Result>(plan: Planner, command: Command<Result>) => Promise<Result>,
): Replica {
  return {
    reader: createRecordReader(store.source),
    track: (subjects) =>
      createRecordReader(noteSubjects(store.source, subjects)),
    edit: (command) => perform(planEdit, command),
    mirror: (command) => perform(planMirror, command),
    search: createSearchIndex(store),
    walk: (entities, visit) =>
      store.exclusive(async () => {
        for (const entity of entities) {
          await walkEntity(store.rows, entity, (slice) => visit(entity, slice));
        }
      }),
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
  return createReplica(store, (plan, command) =>
    store.exclusive(async () => {
      const author = {
        personId,
        now: ports.clock.now(),
        newId: ports.ids.next,
      };
      const { result, edits } = await plan(store, author, command);
      await store.commit({ edits });
      return result;
    }),
  );
}
