import { mergeFields } from "../change/mergeFields";
import type { WorkingSet } from "../change/workingSet";
import type { EntityName } from "../record/entityDefinition";
import type { AnyFields, AnyRecord } from "../record/entityRegistry";

/** Applies an edit of the series to an occurrence's record, unless that has a later edit of its own. */
export async function inherit(
  records: WorkingSet,
  entity: EntityName,
  id: string,
  fields: AnyFields,
  editedAt: number | undefined,
): Promise<void> {
  if (!editedAt) return;
  const record: AnyRecord | undefined = await records.get(entity, id);
  const names = Object.keys(fields);
  if (
    record &&
    names.some((name) => record[name] !== fields[name]) &&
    names.every((name) => (record.editTimes[name] ?? 0) <= editedAt)
  ) {
    await records.putAny(entity, mergeFields(entity, record, fields, editedAt));
  }
}
