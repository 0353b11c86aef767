import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { pairIdOf } from "@minutewell/domain/record/pairId";
import { referencesFrom } from "@minutewell/domain/record/references";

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
  return { ...record, id: pairIdOf(entity, record) ?? record.id };
}
