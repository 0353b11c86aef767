import type { EntityName } from "../record/entityDefinition";
import {
  type AnyFields,
  type AnyRecord,
  definitionOf,
} from "../record/entityRegistry";

/** Field by field, the later edit wins, and on a tie the later arrival. */
export function mergeFields<Merged extends AnyRecord>(
  entity: EntityName,
  record: Merged,
  fields: AnyFields,
  editedAt: number,
): Merged {
  const rules = definitionOf(entity).merge;
  const merged: AnyRecord = { ...record, editTimes: { ...record.editTimes } };
  for (const [field, value] of Object.entries(fields)) {
    const rule = rules?.[field];
    if (rule) {
      merged[field] = rule(record[field], value);
    } else if (editedAt >= (record.editTimes[field] ?? 0)) {
      merged[field] = value;
      if (editedAt > 0) merged.editTimes[field] = editedAt;
    }
  }
  return merged as Merged;
}
