import type { EntityName } from "./entityDefinition";

/** Each entity's ids, each once. */
export function groupIds(
  records: { entity: EntityName; id: string }[],
): [EntityName, string[]][] {
  const groups = new Map<EntityName, Set<string>>();
  for (const { entity, id } of records) {
    groups.set(entity, (groups.get(entity) ?? new Set<string>()).add(id));
  }
  return [...groups].map(([entity, ids]) => [entity, [...ids]]);
}
