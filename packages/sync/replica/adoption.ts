import {
  type Change,
  parentsFirst,
  type Write,
} from "@minutewell/domain/change/change";
import type { WorkingSet } from "@minutewell/domain/change/workingSet";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  recordKey,
} from "@minutewell/domain/record/entityRegistry";
import {
  type IndexName,
  recordIndexes,
} from "@minutewell/domain/record/recordIndexes";
import type { RecordSource } from "@minutewell/domain/record/recordReader";
import { idsIn, referencesFrom } from "@minutewell/domain/record/references";

import { creationOf } from "./sendableFields";

// All that an untouched event consists of.
const PARTS: { [Entity in EntityName]?: IndexName[] } = {
  series: ["inviteesOfSeries"],
  meeting: ["participantsOfMeeting", "topicsOfMeeting"],
};

/**
 * The changes as they may leave the device. A device-only record that the user
 * edits, or that a shared record comes to name, is adopted: it becomes an
 * ordinary record, and its creation goes first. Other writes to one stay here.
 */
export async function adoptTouched(
  records: WorkingSet,
  stored: RecordSource,
  changes: Change[],
  newId: () => string,
): Promise<Change[]> {
  const visited = new Set<string>();
  const creations: Write[] = [];

  async function share(entity: EntityName, id: string): Promise<void> {
    const record: AnyRecord | undefined = await records.get(entity, id);
    if (!record || visited.has(recordKey(entity, id))) return;
    visited.add(recordKey(entity, id));
    if (record.deviceOnly) await adopt(entity, record);
    for (const { field, target } of referencesFrom(entity)) {
      const named = await records.getMany(target, idsIn(record, field));
      for (const other of named.values()) {
        if (other.deviceOnly) await share(target, other.id);
      }
    }
  }

  async function adopt(entity: EntityName, record: AnyRecord): Promise<void> {
    const { deviceOnly: _, eventAddresses, ...ordinary } = record;
    await records.putAny(entity, ordinary);
    const [untouched = record] = await stored.getMany(entity, [record.id]);
    creations.push({ ...creationOf(entity, untouched).write, eventAddresses });
    for (const index of PARTS[entity] ?? []) {
      for (const part of await records.list(index, { key: record.id })) {
        await share(recordIndexes[index].entity, part.id);
      }
    }
  }

  for (const { editedAt, writes } of changes) {
    for (const { entity, id, fields } of writes) {
      // Deleting an appointment from the list must not be what uploads it.
      const isEdit = editedAt > 0 && !fields.deleted;
      const record = await records.get(entity, id);
      if (isEdit || !record?.deviceOnly) await share(entity, id);
    }
  }

  const sent = changes.flatMap((change) => {
    const writes = change.writes.filter(({ entity, id }) =>
      visited.has(recordKey(entity, id)),
    );
    return writes.length > 0 ? { ...change, writes } : [];
  });
  if (creations.length === 0) return sent;
  const writes = parentsFirst(creations);
  return [{ id: newId(), editedAt: 0, writes }, ...sent];
}
