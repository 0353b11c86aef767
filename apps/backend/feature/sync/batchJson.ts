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

/** Writes each record once, however often it is asked for. */
export function rememberJson(): typeof toWireJson {
  const written = new Map<object, string>();
  return (entity, record) => {
    const json = written.get(record) ?? toWireJson(entity, record);
    written.set(record, json);
    return json;
  };
}

export function parcelsByUser(
  deliveries: Delivery[],
  stamp: number,
  jsonOf: typeof toWireJson,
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
    if (!record || sentTo.size === 0) continue;
    const json = jsonOf(
      entity,
      record.updatedAt === stamp ? record : { ...record, updatedAt: stamp },
    );
    for (const userId of sentTo) addRecord(parcelOf(userId), entity, json);
  }
  return parcels;
}

/** A message's JSON around records that are JSON already. */
export function batchJson<Message extends RecordBatch>(
  records: Parcel["records"] | FeedPage["recordsJson"],
  rest: Omit<Message, "records">,
): string {
  let lists = "";
  for (const entity of Object.keys(records) as EntityName[]) {
    const json = records[entity];
    if (json) lists += `${lists && ","}"${entity}":[${json}]`;
  }
  return `{"records":{${lists}},${JSON.stringify(rest).slice(1)}`;
}
