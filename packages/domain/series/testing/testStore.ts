import { v7 } from "uuid";

import type { Change, Write } from "../../change/change";
import { type Command, performCommand } from "../../change/editor";
import { replayChanges } from "../../change/replayChanges";
import { settle } from "../../change/settle";
import { createWorkingSet, type WorkingSet } from "../../change/workingSet";
import { writableShape } from "../../change/writeSchemas";
import { type EntityName, entityNames } from "../../record/entityDefinition";
import type { AnyRecord } from "../../record/entityRegistry";
import { selectByIndex } from "../../record/indexKeys";
import { recordIndexes } from "../../record/recordIndexes";
import {
  createRecordReader,
  type RecordSource,
} from "../../record/recordReader";

type Tables = Partial<Record<EntityName, Record<string, AnyRecord>>>;

/** Records that can be copied to an offline device, and take its changes as one push. */
export function createTestStore(
  personId: string,
  start: number,
  tables: Tables = {},
) {
  let now = start;
  const changes: Change[] = [];
  const all = (entity: EntityName) => Object.values(tables[entity] ?? {});
  const source: RecordSource = {
    getMany: async (entity, ids) => ids.map((id) => tables[entity]?.[id]),
    list: async (index, query) =>
      selectByIndex(index, query, all(recordIndexes[index].entity)),
  };

  function save(records: WorkingSet) {
    for (const { entity, id, after } of records.edits()) {
      tables[entity] ??= {};
      if (after) tables[entity][id] = after;
      else delete tables[entity][id];
    }
  }

  return {
    personId,
    changes,
    reader: createRecordReader(source),
    now: () => now,
    setClock(time: string) {
      now = Date.parse(time);
    },
    async edit<Result>(command: Command<Result>) {
      now += 1_000;
      const records = createWorkingSet(source);
      const made = await performCommand(
        records,
        { personId, now, newId: v7 },
        command,
      );
      changes.push(...made.changes);
      await settle(records);
      save(records);
      return made.result;
    },
    async receive(pushed: Change[]) {
      const records = createWorkingSet(source);
      await replayChanges(records, pushed, personId);
      save(records);
    },
    copyTables: () => structuredClone(tables),
    /** Every record as a plain create, parents first. */
    asUpload: () =>
      entityNames.flatMap((entity) =>
        all(entity).map((record): Change => {
          const names = Object.keys(writableShape(entity, "create"));
          const fields = Object.fromEntries(
            names.map((name) => [name, record[name]]),
          );
          const write: Write = {
            action: "create",
            entity,
            id: record.id,
            fields,
          };
          return { id: v7(), editedAt: now, writes: [write] };
        }),
      ),
  };
}

export type TestStore = ReturnType<typeof createTestStore>;
