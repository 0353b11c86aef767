import { recordKey } from "@minutewell/domain/record/entityRegistry";
import {
  groupPrefix,
  groupPrefixOf,
} from "@minutewell/domain/record/indexKeys";
import type { RecordSource } from "@minutewell/domain/record/recordReader";
import type { StoreRow } from "@minutewell/ports/recordStore";

// A subject is a record or one group of an index. A read is out of date when
// it shares a subject with an edit.

export function subjectsOf(rows: readonly StoreRow[]): Set<string> {
  const subjects = new Set<string>();
  for (const { key, indexKeys } of rows) {
    subjects.add(key);
    for (const indexKey of indexKeys) subjects.add(groupPrefixOf(indexKey));
  }
  return subjects;
}

/** A source that notes the subject of each read in `subjects`. */
export function noteSubjects(
  source: RecordSource,
  subjects: Set<string>,
): RecordSource {
  return {
    getMany(entity, ids) {
      for (const id of ids) subjects.add(recordKey(entity, id));
      return source.getMany(entity, ids);
    },
    list(index, query) {
      subjects.add(groupPrefix(index, query.key));
      return source.list(index, query);
    },
  };
}
