import type { EntityName } from "./entityDefinition";
import type { AnyRecord } from "./entityRegistry";
import { pairIdOf } from "./pairId";
import { idsIn, referencesFrom } from "./references";

/** A copy that names `newIdOf` each record that this one names. */
export function relink(
  entity: EntityName,
  record: AnyRecord,
  newIdOf: (id: string, target: EntityName) => string,
): AnyRecord {
  const copy = { ...record };
  for (const { field, target } of referencesFrom(entity)) {
    const ids = idsIn(record, field).map((id) => newIdOf(id, target));
    copy[field] = Array.isArray(record[field]) ? ids : (ids[0] ?? null);
  }
  copy.id = pairIdOf(entity, copy) ?? copy.id;
  return copy;
}
