import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import {
  type EntityName,
  entityNames,
} from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  recordKey,
} from "@minutewell/domain/record/entityRegistry";
import { prefixRange } from "@minutewell/domain/record/indexKeys";

import { keptRow, readKeptCopies } from "../ledger/keptCopies";
import type { Ledger } from "../ledger/ledger";
import type { SharedStore } from "../store/sharedStore";

const SLICE_SIZE = 500;

type Place = { entity: EntityName; id: string };

/** Records of one entity in the order of their ids, as they are without the unanswered changes. */
type BaseSlice = {
  entity: EntityName;
  records: AnyRecord[];
  keptIds: Set<string>;
  last: Place;
};

/** The slice after a place, parents first, or null at the end of the store. */
export async function readBaseSlice(
  store: SharedStore,
  after?: Place,
): Promise<BaseSlice | null> {
  const allKept = await readKeptCopies(store);
  const first = after ? entityNames.indexOf(after.entity) : 0;
  for (const entity of entityNames.slice(first)) {
    const afterId = entity === after?.entity ? after.id : "";
    const shown = (await store.rows.scan({
      ...prefixRange(recordKey(entity, "")),
      above: recordKey(entity, afterId),
      limit: SLICE_SIZE,
    })) as AnyRecord[];
    const kept = allKept.filter(
      (copy) => copy.entity === entity && copy.id > afterId,
    );
    const byId = new Map([
      ...shown.map((record) => [record.id, record] as const),
      ...kept.map(({ id, record }) => [id, record] as const),
    ]);
    const ids = [...byId.keys()].sort().slice(0, SLICE_SIZE);
    const id = ids.at(-1);
    if (id === undefined) continue;
    return {
      entity,
      records: ids.flatMap((each) => byId.get(each) ?? []),
      keptIds: new Set(kept.map((copy) => copy.id)),
      last: { entity, id },
    };
  }
  return null;
}

/** Replaces each record by what `revise` returns, a slice at a time. Null erases it. */
export async function reviseBaseRecords(
  { store }: Ledger,
  revise: (entity: EntityName, record: AnyRecord) => AnyRecord | null,
): Promise<void> {
  async function reviseSlice(place?: Place): Promise<Place | undefined> {
    const slice = await readBaseSlice(store, place);
    if (!slice) return undefined;
    const { entity, records, keptIds } = slice;
    const edits = records.flatMap((before): RecordEdit[] => {
      const after = revise(entity, before) ?? undefined;
      const { id } = before;
      if (after === before) return [];
      if (!after || after.id === id) return [{ entity, id, before, after }];
      return [
        { entity, id, before, after: undefined },
        { entity, id: after.id, before: undefined, after },
      ];
    });
    // A record may move onto another.
    const moved = edits.filter(({ before }) => !before);
    const ids = moved.map(({ id }) => id);
    const replaced = await store.source.getMany(entity, ids);
    for (const [place, edit] of moved.entries()) edit.before = replaced[place];
    await store.commit({
      edits: edits.filter(({ id }) => !keptIds.has(id)),
      puts: edits
        .filter(({ id }) => keptIds.has(id))
        .map(({ id, after }) => keptRow({ entity, id, record: after ?? null })),
    });
    return slice.last;
  }

  let place: Place | undefined;
  do place = await store.exclusive(() => reviseSlice(place));
  while (place);
}
