import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import { readOwnPersonIds } from "@minutewell/domain/people/identity";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { createRecordReader } from "@minutewell/domain/record/recordReader";
import { isReservedFor } from "@minutewell/domain/record/reservedId";

import type { Ledger } from "../ledger/ledger";
import { type LostEdit, readLostEdits } from "../ledger/lostEdits";

export const SIGNATURES = ["authorId", "creatorId"];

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

/** It bears the name of the series' creator, whichever standing invitee generated it. */
function isGeneratedDay({ id, seriesId, formerId }: AnyRecord): boolean {
  // A claim has moved it, so the server lacks its series too.
  if (formerId) return false;
  return (
    typeof seriesId === "string" && isReservedFor({ roomId: seriesId }, id)
  );
}

/** Whether the server lacks it, and it is this user's to send: nobody writes in another's name. */
export function isOwnMissingWork(record: AnyRecord, ownIds: OwnIds): boolean {
  if (record.body === UNREADABLE_BODY) return false;
  const isForeign = SIGNATURES.some(
    (field) => field in record && !ownIds.has(record[field]),
  );
  return (
    isMissing(record) &&
    (!isForeign || isSelf(record, ownIds) || isGeneratedDay(record))
  );
}

export async function readOwnLostEdits(
  { store }: Ledger,
  ownIds: OwnIds,
): Promise<LostEdit[]> {
  const lost = await readLostEdits(store);
  return lost.filter(({ editorId }) => !editorId || ownIds.has(editorId));
}
