import type { CompanyState } from "@minutewell/domain/access/companyState";
import { writesIn } from "@minutewell/domain/change/change";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import { groupIds } from "@minutewell/domain/record/groupIds";
import type {
  ChangeResult,
  PushReply,
} from "@minutewell/protocol/sync/syncMessages";
import { toWireJson } from "@minutewell/protocol/sync/wireRecords";

import type { Push } from "./applyPush";
import { batchJson, type Parcel } from "./batchJson";

/** What one round has to say to a push, or to a part of it. */
export type Answer = Parcel & { results: ChangeResult[]; epoch: string };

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
  for (const group of groupIds(writesIn(changes))) {
    const [entity] = group;
    const more = await unchangedJson(state, caller.userId, stamp, group);
    if (more.length > 0)
      records[entity] = [...more, ...(records[entity] ?? [])];
  }
  return { ...parcel, records };
}

function join(earlier: Answer, later: Answer): Answer {
  const records = { ...earlier.records };
  for (const entity of Object.keys(later.records) as EntityName[]) {
    records[entity] = [
      ...(records[entity] ?? []),
      ...(later.records[entity] ?? []),
    ];
  }
  return {
    records,
    removals: [...earlier.removals, ...later.removals],
    results: [...earlier.results, ...later.results],
    epoch: later.epoch,
  };
}

export function replyJson(answers: Answer[], serverTime: number): string {
  const { records, ...rest } = answers.reduce(join);
  return batchJson<PushReply>(records, { serverTime, ...rest });
}
