import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  type RecordOf,
  recordKey,
} from "@minutewell/domain/record/entityRegistry";
import {
  indexKeysOf,
  keyRangeOf,
  prefixRange,
} from "@minutewell/domain/record/indexKeys";
import type { RecordSource } from "@minutewell/domain/record/recordReader";
import type { RecordStore, StoreRow } from "@minutewell/ports/recordStore";

const SLICE_SIZE = 500;

export function createStoreSource(store: RecordStore): RecordSource {
  return {
    getMany: (entity, ids) =>
      store.get(ids.map((id) => recordKey(entity, id))) as Promise<
        (AnyRecord | undefined)[]
      >,
    list: (index, query) =>
      store.range({
        ...keyRangeOf(index, query),
        descending: query.descending,
        limit: query.limit,
      }) as Promise<AnyRecord[]>,
  };
}

// An index that the server has no use for, so it is not among the record indexes.
function deviceOnlyPrefix(entity: EntityName): string {
  return `deviceOnly ${entity} `;
}

export function rowOf(entity: EntityName, record: AnyRecord): StoreRow {
  const indexKeys = indexKeysOf(entity, record);
  if (record.deviceOnly) indexKeys.push(deviceOnlyPrefix(entity) + record.id);
  return { key: recordKey(entity, record.id), value: record, indexKeys };
}

export function readDeviceOnly(
  store: Pick<RecordStore, "range">,
  entity: EntityName,
): Promise<AnyRecord[]> {
  const range = prefixRange(deviceOnlyPrefix(entity));
  return store.range(range) as Promise<AnyRecord[]>;
}

/** Visits every record of an entity, a slice at a time. */
export async function walkEntity<E extends EntityName>(
  store: Pick<RecordStore, "scan">,
  entity: E,
  visit: (records: RecordOf<E>[]) => Promise<void>,
): Promise<void> {
  const range = prefixRange(recordKey(entity, ""));
  for (;;) {
    const slice = await store.scan({ ...range, limit: SLICE_SIZE });
    const records = slice as RecordOf<E>[];
    const last = records.at(-1);
    if (!last) return;
    await visit(records);
    range.above = recordKey(entity, last.id);
  }
}
