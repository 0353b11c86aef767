import { RuleError } from "../ruleError";
import type { EntityName } from "./entityDefinition";
import type { AnyRecord, RecordOf } from "./entityRegistry";
import type { IndexedRecord, IndexName } from "./recordIndexes";

export type IndexQuery = {
  /** The value of the index's `by` field. */
  key?: string;
  /** Bounds on the `sort` field: `from` is included, `before` is not. */
  from?: number | string;
  before?: number | string;
  /** The last record of the previous page. */
  after?: AnyRecord;
  descending?: boolean;
  limit?: number;
};

/** What a store provides. A missing id gives `undefined` in its place. */
export type RecordSource = {
  /** For a source that can find one record faster than `getMany` does. */
  get?(entity: EntityName, id: string): Promise<AnyRecord | undefined>;
  getMany(
    entity: EntityName,
    ids: readonly string[],
  ): Promise<(AnyRecord | undefined)[]>;
  list(index: IndexName, query: IndexQuery): Promise<AnyRecord[]>;
};

/** How rules and screens read, whichever store is behind it. */
export type RecordReader = {
  get<E extends EntityName>(
    entity: E,
    id: string,
  ): Promise<RecordOf<E> | undefined>;
  /** Fails with `recordGone` where `get` finds nothing. */
  require<E extends EntityName>(entity: E, id: string): Promise<RecordOf<E>>;
  /** The records that exist, by id. */
  getMany<E extends EntityName>(
    entity: E,
    ids: Iterable<string>,
  ): Promise<Map<string, RecordOf<E>>>;
  list<I extends IndexName>(
    index: I,
    query?: IndexQuery,
  ): Promise<IndexedRecord<I>[]>;
};

export function createRecordReader(source: RecordSource): RecordReader {
  const {
    get: find = async (entity, id) => (await source.getMany(entity, [id]))[0],
  } = source;
  const get = find as RecordReader["get"];

  return {
    get,
    async require(entity, id) {
      const record = await get(entity, id);
      if (!record) throw new RuleError("recordGone");
      return record;
    },
    async getMany<E extends EntityName>(entity: E, ids: Iterable<string>) {
      const found = new Map<string, RecordOf<E>>();
      for (const record of await source.getMany(entity, [...new Set(ids)])) {
        if (record) found.set(record.id, record as RecordOf<E>);
      }
      return found;
    },
    list<I extends IndexName>(index: I, query: IndexQuery = {}) {
      return source.list(index, query) as Promise<IndexedRecord<I>[]>;
    },
  };
}
