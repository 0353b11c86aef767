import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import {
  groupPrefix,
  groupPrefixOf,
  indexKeysOf,
} from "@minutewell/domain/record/indexKeys";
import type { RecordSource } from "@minutewell/domain/record/recordReader";

// A subject is a record or one group of an index. A read is out of date when
// it shares a subject with an edit.

export function subjectsOf(edits: readonly RecordEdit[]): Set<string> {
  const subjects = new Set<string>();
  for (const { entity, id, before, after } of edits) {
    subjects.add(recordKey(entity, id));
    for (const record of [before, after]) {
      for (const key of record ? indexKeysOf(entity, record) : []) {
        subjects.add(groupPrefixOf(key));
      }
    }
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
