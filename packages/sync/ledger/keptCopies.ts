import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  recordKey,
} from "@minutewell/domain/record/entityRegistry";
import { prefixRange } from "@minutewell/domain/record/indexKeys";
import type { StoreRow } from "@minutewell/ports/recordStore";

import type { SharedStore } from "../store/sharedStore";

const PREFIX = "kept/";

type RecordName = { entity: EntityName; id: string };

/** A record as it is without the unanswered changes; null if they create it. */
export type KeptCopy = RecordName & { record: AnyRecord | null };

export function keptKey({ entity, id }: RecordName): string {
  return PREFIX + recordKey(entity, id);
}

export function keptRow(copy: KeptCopy): StoreRow {
  return { key: keptKey(copy), value: copy, indexKeys: [] };
}

/** False for an edit of a device-only record, which no answer confirms or undoes. */
export function awaitsServer({ before, after }: RecordEdit): boolean {
  return !(after ?? before)?.deviceOnly;
}

export function keepBefore({ entity, id, before }: RecordEdit): StoreRow {
  // To the queue, adopting a record is creating it.
  const record = before && !before.deviceOnly ? before : null;
  return keptRow({ entity, id, record });
}

export async function readKeptCopies(store: SharedStore): Promise<KeptCopy[]> {
  return (await store.rows.scan(prefixRange(PREFIX))) as KeptCopy[];
}
