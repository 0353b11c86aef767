import { readOwnPersonIds } from "@minutewell/domain/people/identity";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { createRecordReader } from "@minutewell/domain/record/recordReader";

import type { Ledger } from "../ledger/ledger";
import { type LostEdit, readLostEdits } from "../ledger/lostEdits";

export type OwnIds = ReadonlySet<unknown>;

export async function readOwnIds({ store, personId }: Ledger): Promise<OwnIds> {
  const reader = createRecordReader(store.source);
  return new Set([personId, ...(await readOwnPersonIds(reader, personId))]);
}

export function isMissing(record: AnyRecord): boolean {
  return record.updatedAt === 0 && !record.deviceOnly;
}

/** The user's own person, as opposed to a guest who turned out to be them. */
export function isSelf(record: AnyRecord, ownIds: OwnIds): boolean {
  return ownIds.has(record.id) && record.creatorId === null;
}

/** The field that says someone else made this record, if one does. */
export function foreignMaker(
  record: AnyRecord,
  ownIds: OwnIds,
): string | undefined {
  if (isSelf(record, ownIds)) return undefined;
  return ["authorId", "creatorId"].find(
    (field) => field in record && !ownIds.has(record[field]),
  );
}

export async function readOwnLostEdits(
  { store }: Ledger,
  ownIds: OwnIds,
): Promise<LostEdit[]> {
  const lost = await readLostEdits(store);
  return lost.filter(({ editorId }) => !editorId || ownIds.has(editorId));
}
