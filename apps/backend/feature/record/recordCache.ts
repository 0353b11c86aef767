import { roomEntities, type View } from "@minutewell/domain/access/audience";
import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  definitionOf,
} from "@minutewell/domain/record/entityRegistry";
import {
  groupPrefix,
  groupPrefixOf,
  indexKeysOf,
} from "@minutewell/domain/record/indexKeys";
import {
  type AnyIndex,
  recordIndexes,
} from "@minutewell/domain/record/recordIndexes";
import type { RecordSource } from "@minutewell/domain/record/recordReader";

/** What has been read of one company. It holds until anyone else writes more than notes. */
export type RecordCache = {
  rooms: View["rooms"];
  over(source: RecordSource): RecordSource;
  remember(entity: EntityName, records: AnyRecord[]): void;
  assumeNewNote(id: string): void;
  /** None is kept past its round: they are large, seldom written twice, and change unnoticed. */
  forgetNotes(): void;
  /** Takes in what a transaction committed, and forgets the notes. */
  absorb(edits: RecordEdit[]): void;
  copy(): RecordCache;
  size(): number;
};

type Known = Map<string, AnyRecord | undefined>;

export function createRecordCache(
  entities = new Map<EntityName, Known>(),
  groups = new Map<string, AnyRecord[]>(),
  rooms: View["rooms"] = new Map(),
): RecordCache {
  function knownOf(entity: EntityName): Known {
    const known = entities.get(entity) ?? new Map();
    entities.set(entity, known);
    return known;
  }

  function remember(entity: EntityName, records: AnyRecord[]): void {
    const known = knownOf(entity);
    for (const record of records) known.set(record.id, record);
  }

  function forgetNotes(): void {
    entities.delete("noteBlock");
  }

  // Nothing stored can refer to a record that is only now being created.
  function groupsByUnstored({ entity, by }: AnyIndex, key = ""): boolean {
    const target = by && definitionOf(entity).references?.[by];
    if (!target) return false;
    return knownOf(target).has(key) && !knownOf(target).get(key);
  }

  return {
    rooms,
    over: (source) => ({
      async getMany(entity, ids) {
        const known = knownOf(entity);
        const missing = ids.filter((id) => !known.has(id));
        if (missing.length > 0) {
          const found = await source.getMany(entity, missing);
          for (const [place, id] of missing.entries()) {
            known.set(id, found[place]);
          }
        }
        return ids.map((id) => known.get(id));
      },

      async list(name, query) {
        const index = recordIndexes[name];
        const { key, ...narrowing } = query;
        if (groupsByUnstored(index, key)) return [];
        const isPart = Object.values(narrowing).some((to) => to !== undefined);
        if (isPart || index.entity === "noteBlock") {
          return source.list(name, query);
        }
        const prefix = groupPrefix(name, key);
        const group = groups.get(prefix) ?? (await source.list(name, query));
        groups.set(prefix, group);
        remember(index.entity, group);
        return [...group];
      },
    }),

    remember,
    forgetNotes,
    assumeNewNote: (id) => void knownOf("noteBlock").set(id, undefined),

    absorb(edits) {
      for (const { entity, id, before, after } of edits) {
        knownOf(entity).set(id, after);
        if (roomEntities.includes(entity)) rooms.clear();
        if (entity === "noteBlock") continue;
        for (const record of [before, after]) {
          for (const key of record ? indexKeysOf(entity, record) : []) {
            groups.delete(groupPrefixOf(key));
          }
        }
      }
      forgetNotes();
    },

    copy: () =>
      createRecordCache(
        new Map(
          [...entities].map(([entity, known]) => [entity, new Map(known)]),
        ),
        new Map(groups),
        new Map(rooms),
      ),

    size: () =>
      [...entities.values()].reduce((sum, { size }) => sum + size, groups.size),
  };
}
