import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyIndex } from "@minutewell/domain/record/recordIndexes";
import type { IndexQuery } from "@minutewell/domain/record/recordReader";
import { tableLayouts } from "@minutewell/drizzle/recordTables";

// Only names from the schema are written into these statements. In each, $1 is the company.

export function holds(
  entity: EntityName,
  field: string,
  value: string,
): string {
  const { name, type } = tableLayouts[entity].column(field);
  return type.endsWith("[]")
    ? `t.${name} @> array[${value}]::${type}`
    : `t.${name} = ${value}`;
}

/** $2 is the ids. `offset 0` holds the planner to one index lookup for each. */
export function matchStatement(entity: EntityName, field: string): string {
  const { table, fields } = tableLayouts[entity];
  return `select found.* from unnest($2::uuid[]) as wanted, lateral (
    select ${fields} from ${table} t
    where t.company_id = $1 and ${holds(entity, field, "wanted")} offset 0
  ) found`;
}

/** Appends the query's values to `parameters`. */
export function indexStatement(
  { entity, by, sort, where = {} }: AnyIndex,
  query: IndexQuery,
  parameters: unknown[],
): string {
  const { table, fields, column } = tableLayouts[entity];
  const bind = (value: unknown): string => `$${parameters.push(value)}`;
  const conditions = ["t.company_id = $1"];
  if (by) conditions.push(holds(entity, by, bind(query.key || null)));
  for (const [field, values] of Object.entries(where)) {
    const allowed = values.map(
      (value) => `t.${column(field).name} is not distinct from ${bind(value)}`,
    );
    conditions.push(`(${allowed.join(" or ")})`);
  }

  // The order of a device's index keys: null first, and text by its bytes.
  const isNumber = !sort || /int/.test(column(sort).type);
  const rank = (value: string): string =>
    isNumber
      ? `coalesce(${value}::bigint, -1)`
      : `coalesce(${value}::text, '') collate "C"`;
  const place = rank(sort ? `t.${column(sort).name}` : "null");
  const { from, before, after, descending, limit = null } = query;
  if (from !== undefined) conditions.push(`${place} >= ${rank(bind(from))}`);
  if (before !== undefined) conditions.push(`${place} < ${rank(bind(before))}`);
  if (after) {
    const last = `${rank(bind(sort ? after[sort] : null))}, ${bind(after.id)}`;
    conditions.push(`(${place}, t.id) ${descending ? "<" : ">"} (${last})`);
  }
  const direction = descending ? "desc" : "asc";
  return `select ${fields} from ${table} t where ${conditions.join(" and ")}
    order by ${place} ${direction}, t.id ${direction} limit ${bind(limit)}`;
}
