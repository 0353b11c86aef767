import type { EntityName } from "../record/entityDefinition";
import {
  type AnyRecord,
  type RecordOf,
  recordKey,
} from "../record/entityRegistry";
import { selectByIndex } from "../record/indexKeys";
import { recordIndexes } from "../record/recordIndexes";
import {
  createRecordReader,
  type RecordReader,
  type RecordSource,
} from "../record/recordReader";

/** `before` is missing for a new record, `after` for an erased one. */
export type RecordEdit<Edited = AnyRecord> = {
  entity: EntityName;
  id: string;
  before: Edited | undefined;
  after: Edited | undefined;
};

/** Unsaved edits over a store. Reads see them; the caller saves `edits()`. */
export type WorkingSet = RecordReader & {
  /** Sets a record outright, past the merge rule: for what follows from a change. */
  put<E extends EntityName>(entity: E, record: RecordOf<E>): Promise<void>;
  putAny(entity: EntityName, record: AnyRecord): Promise<void>;
  erase(entity: EntityName, id: string): Promise<void>;
  /** For laying another working set over this one. */
  source: RecordSource;
  edits(): RecordEdit[];
  editsOf<E extends EntityName>(entity: E): RecordEdit<RecordOf<E>>[];
};

export function createWorkingSet(source: RecordSource): WorkingSet {
  const stored = new Map<string, AnyRecord | undefined>();
  const edited = new Map<EntityName, Map<string, RecordEdit>>();

  function editsTo(entity: EntityName): Map<string, RecordEdit> {
    const edits = edited.get(entity) ?? new Map<string, RecordEdit>();
    edited.set(entity, edits);
    return edits;
  }

  async function load(
    entity: EntityName,
    ids: readonly string[],
  ): Promise<void> {
    const missing = ids.filter((id) => !stored.has(recordKey(entity, id)));
    if (missing.length === 0) return;
    const records = await source.getMany(entity, missing);
    for (const [place, id] of missing.entries()) {
      stored.set(recordKey(entity, id), records[place]);
    }
  }

  async function set(
    entity: EntityName,
    id: string,
    after: AnyRecord | undefined,
  ): Promise<void> {
    await load(entity, [id]);
    const before = stored.get(recordKey(entity, id));
    if (before === after) editsTo(entity).delete(id);
    else editsTo(entity).set(id, { entity, id, before, after });
  }

  const withEdits: RecordSource = {
    async getMany(entity, ids) {
      await load(entity, ids);
      const edits = editsTo(entity);
      return ids.map((id) =>
        edits.has(id)
          ? edits.get(id)?.after
          : stored.get(recordKey(entity, id)),
      );
    },
    async list(index, query) {
      const { entity } = recordIndexes[index];
      const edits = editsTo(entity);
      // Each edit may take one stored record off the page.
      const limit = query.limit && query.limit + edits.size;
      const records = await source.list(index, { ...query, limit });
      for (const record of records) {
        stored.set(recordKey(entity, record.id), record);
      }
      if (edits.size === 0) return records;
      return selectByIndex(index, query, [
        ...records.filter(({ id }) => !edits.has(id)),
        ...[...edits.values()].flatMap(({ after }) => after ?? []),
      ]);
    },
  };

  return {
    ...createRecordReader(withEdits),
    source: withEdits,
    put: (entity, record) => set(entity, record.id, record),
    putAny: (entity, record) => set(entity, record.id, record),
    erase: (entity, id) => set(entity, id, undefined),
    edits: () => [...edited.values()].flatMap((edits) => [...edits.values()]),
    editsOf: <E extends EntityName>(entity: E) =>
      [...editsTo(entity).values()] as RecordEdit<RecordOf<E>>[],
  };
}
