import type { EntityName } from "../record/entityDefinition";
import type { RecordOf } from "../record/entityRegistry";
import type { WorkingSet } from "./workingSet";

export function createdIn<E extends EntityName>(
  records: WorkingSet,
  entity: E,
): RecordOf<E>[] {
  return records
    .editsOf(entity)
    .flatMap(({ before, after }) => (after && !before ? [after] : []));
}
