import type { EntityName } from "../record/entityDefinition";
import type { AnyRecord, RecordOf } from "../record/entityRegistry";
import { selectByIndex } from "../record/indexKeys";
import { type AnyIndex, recordIndexes } from "../record/recordIndexes";
import {
  createRecordReader,
  type RecordReader,
  type RecordSource,
} from "../record/recordReader";
import { createEditGroups, type EditGroups } from "./editGroups";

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
  /** Takes over edits of records that were read through this set. */
  absorb(edits: Iterable<Omit<RecordEdit, "before">>): void;
  edits(): RecordEdit[];
  /** Without an id, whether any record of the entity is. */
  isEdited(entity: EntityName, id?: string): boolean;
  editsOf<E extends EntityName>(entity: E): RecordEdit<RecordOf<E>>[];
  /** Counts the edits as stored from now on. */
  accept(): void;
  discard(): void;
};

type Shelf = {
  stored: Map<string, AnyRecord | undefined>;
  edits: Map<string, RecordEdit>;
  groups?: EditGroups;
};

function latest({ stored, edits }: Shelf, id: string): AnyRecord | undefined {
  const edit = edits.get(id);
  return edit ? edit.after : stored.get(id);
}

export function createWorkingSet(source: RecordSource): WorkingSet {
  const shelves = new Map<EntityName, Shelf>();

  function shelfOf(entity: EntityName): Shelf {
    let shelf = shelves.get(entity);
    if (!shelf) {
      shelf = { stored: new Map(), edits: new Map() };
      shelves.set(entity, shelf);
    }
    return shelf;
  }

  async function load(
    entity: EntityName,
    ids: readonly string[],
  ): Promise<void> {
    const records = await source.getMany(entity, ids);
    const { stored } = shelfOf(entity);
    for (const [place, id] of ids.entries()) stored.set(id, records[place]);
  }

  function replace(
    entity: EntityName,
    id: string,
    after: AnyRecord | undefined,
  ): void {
    const { stored, edits, groups } = shelfOf(entity);
    if (after) groups?.add(after);
    const before = stored.get(id);
    if (before === after) edits.delete(id);
    else edits.set(id, { entity, id, before, after });
  }

  async function set(
    entity: EntityName,
    id: string,
    after: AnyRecord | undefined,
  ): Promise<void> {
    if (!shelfOf(entity).stored.has(id)) await load(entity, [id]);
    replace(entity, id, after);
  }

  async function get(
    entity: EntityName,
    id: string,
  ): Promise<AnyRecord | undefined> {
    const shelf = shelfOf(entity);
    if (!shelf.stored.has(id)) await load(entity, [id]);
    return latest(shelf, id);
  }

  function edits(): RecordEdit[] {
    const all: RecordEdit[] = [];
    for (const shelf of shelves.values()) {
      for (const edit of shelf.edits.values()) all.push(edit);
    }
    return all;
  }

  function discard(): void {
    for (const { entity, id } of edits()) shelfOf(entity).edits.delete(id);
    for (const shelf of shelves.values()) shelf.groups = undefined;
  }

  const withEdits: RecordSource = {
    get,
    async getMany(entity, ids) {
      const shelf = shelfOf(entity);
      const missing = ids.filter((id) => !shelf.stored.has(id));
      if (missing.length > 0) await load(entity, missing);
      return ids.map((id) => latest(shelf, id));
    },
    async list(index, query) {
      const { entity, by }: AnyIndex = recordIndexes[index];
      const shelf = shelfOf(entity);
      const { stored, edits } = shelf;
      // Each edit may take one stored record off the page.
      const limit = query.limit && query.limit + edits.size;
      const records = await source.list(index, { ...query, limit });
      for (const record of records) stored.set(record.id, record);
      if (edits.size === 0) return records;
      const current = records.filter(({ id }) => !edits.has(id));
      shelf.groups ??= createEditGroups(edits);
      const ids = by ? shelf.groups.idsWith(by, query.key ?? "") : edits.keys();
      for (const id of ids) {
        const after = edits.get(id)?.after;
        if (after) current.push(after);
      }
      return selectByIndex(index, query, current);
    },
  };

  return {
    source: withEdits,
    put: (entity, record) => set(entity, record.id, record),
    putAny: (entity, record) => set(entity, record.id, record),
    erase: (entity, id) => set(entity, id, undefined),
    absorb(others) {
      for (const { entity, id, after } of others) replace(entity, id, after);
    },
    edits,
    isEdited(entity, id) {
      const edited = shelves.get(entity)?.edits;
      return Boolean(id ? edited?.has(id) : edited?.size);
    },
    editsOf: <E extends EntityName>(entity: E) =>
      [...(shelves.get(entity)?.edits.values() ?? [])] as RecordEdit<
        RecordOf<E>
      >[],
    accept() {
      for (const { entity, id, after } of edits()) {
        shelfOf(entity).stored.set(id, after);
      }
      discard();
    },
    discard,
    ...createRecordReader(withEdits),
  };
}
