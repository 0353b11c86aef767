import { type EntityName, entityNames } from "./entityDefinition";
import { type AnyFields, definitionOf } from "./entityRegistry";

/** A field of `entity` that holds ids of `target`. */
export type Reference = {
  entity: EntityName;
  field: string;
  target: EntityName;
};

export const references: readonly Reference[] = entityNames.flatMap((entity) =>
  Object.entries(definitionOf(entity).references ?? {}).flatMap(
    ([field, target]) => (target ? [{ entity, field, target }] : []),
  ),
);

const referencesByEntity = new Map(
  entityNames.map((name) => [
    name,
    references.filter(({ entity }) => entity === name),
  ]),
);

export function referencesFrom(entity: EntityName): readonly Reference[] {
  return referencesByEntity.get(entity) ?? [];
}

export function idsIn(fields: AnyFields | undefined, field: string): string[] {
  const value = fields?.[field] as string | string[] | null | undefined;
  if (Array.isArray(value)) return value;
  return value ? [value] : [];
}
