import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { relink } from "@minutewell/domain/record/relink";

/** The record with this device's user in place of the backup's. Teammates become guests. */
export function takeOver(
  entity: EntityName,
  saved: AnyRecord,
  formerIds: readonly string[],
  personId: string,
): AnyRecord {
  const record = relink(entity, saved, (id) =>
    formerIds.includes(id) ? personId : id,
  );
  if (entity === "person") record.creatorId ??= personId;
  return record;
}
