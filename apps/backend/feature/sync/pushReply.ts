import type { CompanyState } from "@minutewell/domain/access/companyState";
import { writesIn } from "@minutewell/domain/change/change";
import { groupIds } from "@minutewell/domain/record/groupIds";
import type {
  ChangeResult,
  PushReply,
} from "@minutewell/protocol/sync/syncMessages";
import { toWireJson } from "@minutewell/protocol/sync/wireRecords";

import type { Push } from "./applyPush";
import { batchJson, joinParcels, type Parcel } from "./batchJson";

/** What one round has to say to a push, or to a part of it. */
export type Answer = {
  parcels: Parcel[];
  results: ChangeResult[];
  epoch: string;
};

/** The records that a caller's changes named but left as they were, if they may see them. */
export async function unchangedParcels(
  { records, holders }: CompanyState,
  { caller, changes }: Push,
): Promise<Parcel[]> {
  const unchanged = writesIn(changes).filter(
    ({ entity, id }) => !records.isEdited(entity, id),
  );
  const parcels: Parcel[] = [];
  for (const [entity, ids] of groupIds(unchanged)) {
    const found = await records.getMany(entity, ids);
    if (found.size === 0) continue;
    const audiences = await holders(entity, [...found.keys()]);
    const json = [...found.values()]
      .filter(({ id }) => audiences.get(id)?.has(caller.userId))
      .map((record) => toWireJson(entity, record));
    parcels.push({ records: { [entity]: json.join() }, removals: [] });
  }
  return parcels;
}

export function replyJson(answers: Answer[], serverTime: number): string {
  const { parcels, results, epoch } = answers.reduce((earlier, later) => ({
    parcels: [...earlier.parcels, ...later.parcels],
    results: [...earlier.results, ...later.results],
    epoch: later.epoch,
  }));
  const { records, removals } = joinParcels(parcels);
  return batchJson<PushReply>(records, {
    removals,
    results,
    serverTime,
    epoch,
  });
}
