import { participantId } from "@minutewell/domain/people/participantSchema";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { referencesFrom } from "@minutewell/domain/record/references";
import { seriesInviteeId } from "@minutewell/domain/series/seriesSchema";

/** The record with this device's user in place of the backup's. Teammates become guests. */
export function takeOver(
  entity: EntityName,
  saved: AnyRecord,
  formerIds: readonly unknown[],
  personId: string,
): AnyRecord {
  const record = { ...saved };
  for (const { field, target } of referencesFrom(entity)) {
    if (target === "person" && formerIds.includes(record[field])) {
      record[field] = personId;
    }
  }
  if (entity === "person") record.creatorId ??= personId;
  if (record.personId === personId) {
    record.id =
      entity === "participant"
        ? participantId(String(record.meetingId), personId)
        : seriesInviteeId(String(record.seriesId), personId);
  }
  return record;
}
