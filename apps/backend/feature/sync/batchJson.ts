import type { Delivery } from "@minutewell/domain/access/companyState";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type {
  RecordBatch,
  Removal,
} from "@minutewell/protocol/sync/syncMessages";
import { toWireJson } from "@minutewell/protocol/sync/wireRecords";

import type { FeedPage } from "../record/feedPage";

/** What one user is to be sent. Each record is JSON already, shared with all who get it. */
export type Parcel = {
  records: { [Entity in EntityName]?: string[] };
  removals: Removal[];
};

function addRecord(parcel: Parcel, entity: EntityName, json: string): void {
  parcel.records[entity] ??= [];
  parcel.records[entity].push(json);
}

export function parcelsByUser(
  deliveries: Delivery[],
  stamp: number,
): Map<string, Parcel> {
  const parcels = new Map<string, Parcel>();

  function parcelOf(userId: string): Parcel {
    const parcel = parcels.get(userId) ?? { records: {}, removals: [] };
    parcels.set(userId, parcel);
    return parcel;
  }

  for (const { entity, id, record, sentTo, takenFrom } of deliveries) {
    for (const userId of takenFrom) {
      parcelOf(userId).removals.push({ entity, id, updatedAt: stamp });
    }
    if (!record || sentTo.length === 0) continue;
    const json = toWireJson(entity, { ...record, updatedAt: stamp });
    for (const userId of sentTo) addRecord(parcelOf(userId), entity, json);
  }
  return parcels;
}

/** A message's JSON around records that are JSON already. */
export function batchJson<Message extends RecordBatch>(
  records: Parcel["records"] | FeedPage["recordsJson"],
  rest: Omit<Message, "records">,
): string {
  const lists = Object.entries(records).flatMap(([entity, json]) =>
    json ? `"${entity}":[${json}]` : [],
  );
  return `{"records":{${lists}},${JSON.stringify(rest).slice(1)}`;
}
