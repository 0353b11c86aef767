import type { Audience } from "@minutewell/domain/access/audience";
import type { Delivery } from "@minutewell/domain/access/companyState";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type {
  RecordBatch,
  Removal,
} from "@minutewell/protocol/sync/syncMessages";
import { toWireJson } from "@minutewell/protocol/sync/wireRecords";

import type { FeedPage } from "../record/feedPage";

/** What a user is to be sent. */
export type Parcel = {
  records: FeedPage["recordsJson"];
  removals: Removal[];
};

function addRecord(parcel: Parcel, entity: EntityName, json: string): void {
  const earlier = parcel.records[entity];
  parcel.records[entity] = earlier ? `${earlier},${json}` : json;
}

export function joinParcels(parts: Parcel[]): Parcel {
  if (parts.length === 1 && parts[0]) return parts[0];
  const removals = parts.flatMap((part) => part.removals);
  const whole: Parcel = { records: {}, removals };
  for (const { records } of parts) {
    for (const [entity, json] of Object.entries(records)) {
      if (json) addRecord(whole, entity as EntityName, json);
    }
  }
  return whole;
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

/** Users who get the same, as the people of a meeting do, share one parcel. */
export function parcelsByUser(
  deliveries: Delivery[],
  stamp: number,
  jsonOf: typeof toWireJson,
): Map<string, Parcel> {
  const shared = new Map<Audience, Parcel>();
  const parts = new Map<string, Parcel[]>();

  function parcelOf(audience: Audience): Parcel {
    const known = shared.get(audience);
    if (known) return known;
    const parcel: Parcel = { records: {}, removals: [] };
    shared.set(audience, parcel);
    for (const userId of audience) {
      if (!parts.get(userId)?.push(parcel)) parts.set(userId, [parcel]);
    }
    return parcel;
  }

  for (const { entity, id, record, sentTo, takenFrom } of deliveries) {
    if (takenFrom.size > 0) {
      parcelOf(takenFrom).removals.push({ entity, id, updatedAt: stamp });
    }
    if (!record || sentTo.size === 0) continue;
    const stamped =
      record.updatedAt === stamp ? record : { ...record, updatedAt: stamp };
    addRecord(parcelOf(sentTo), entity, jsonOf(entity, stamped));
  }
  const parcels = new Map<string, Parcel>();
  for (const [userId, own] of parts) parcels.set(userId, joinParcels(own));
  return parcels;
}

/** A message's JSON around records that are JSON already. */
export function batchJson<Message extends RecordBatch>(
  records: Parcel["records"],
  rest: Omit<Message, "records">,
): string {
  let lists = "";
  for (const entity of Object.keys(records) as EntityName[]) {
    const json = records[entity];
    if (json) lists += `${lists && ","}"${entity}":[${json}]`;
  }
  return `{"records":{${lists}},${JSON.stringify(rest).slice(1)}`;
}
