import type { AnyRecord } from "../record/entityRegistry";
import { idsIn } from "../record/references";

type Edits = ReadonlyMap<string, { after: AnyRecord | undefined }>;
type Groups = Map<string, Set<string>>;

export type EditGroups = {
  add(record: AnyRecord): void;
  /** May hold some that have left the group since. */
  idsWith(field: string, key: string): Iterable<string>;
};

function join(groups: Groups, field: string, record: AnyRecord): void {
  for (const key of idsIn(record, field)) {
    groups.set(key, (groups.get(key) ?? new Set<string>()).add(record.id));
  }
}

/** Finds edited records by a field, so that thousands of reads do not each pass over thousands of edits. */
export function createEditGroups(edits: Edits): EditGroups {
  const byField = new Map<string, Groups>();
  return {
    add(record) {
      for (const [field, groups] of byField) join(groups, field, record);
    },
    idsWith(field, key) {
      let groups = byField.get(field);
      if (!groups) {
        groups = new Map();
        byField.set(field, groups);
        for (const { after } of edits.values()) {
          if (after) join(groups, field, after);
        }
      }
      return groups.get(key) ?? [];
    },
  };
}
