import type { CompanyState } from "@minutewell/domain/access/companyState";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import { groupIds } from "@minutewell/domain/record/groupIds";
import { toWireJson } from "@minutewell/protocol/sync/wireRecords";

import type { Push } from "./applyPush";
import type { Parcel } from "./batchJson";

async function unchangedJson(
  { records, holders }: CompanyState,
  userId: string,
  stamp: number,
  [entity, ids]: [EntityName, string[]],
): Promise<string[]> {
  const written = await records.getMany(entity, ids);
  const unchanged = [...written.values()].filter(
    ({ updatedAt }) => updatedAt !== stamp,
  );
  if (unchanged.length === 0) return [];
  const audiences = await holders(
    entity,
    unchanged.map(({ id }) => id),
  );
  return unchanged
    .filter(({ id }) => audiences.get(id)?.has(userId))
    .map((record) => toWireJson(entity, record));
}

/** The caller's parcel, and the records that their changes named but left as they were. */
export async function replyParcel(
  state: CompanyState,
  { caller, changes }: Push,
  stamp: number,
  parcel: Parcel = { records: {}, removals: [] },
): Promise<Parcel> {
  const records = { ...parcel.records };
  for (const group of groupIds(changes.flatMap(({ writes }) => writes))) {
    const [entity] = group;
    const more = await unchangedJson(state, caller.userId, stamp, group);
    if (more.length > 0)
      records[entity] = [...more, ...(records[entity] ?? [])];
  }
  return { ...parcel, records };
}
