import { limits } from "@minutewell/domain/limits";
import { isNotNull, sql } from "drizzle-orm";
import {
  check,
  foreignKey,
  index,
  jsonb,
  type PgColumn,
  type PgTableExtraConfigValue,
  primaryKey,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";

type Keyed = { companyId: PgColumn; id: PgColumn };
type Constraint = PgTableExtraConfigValue;

export const recordColumns = {
  companyId: uuid().notNull(),
  id: uuid().notNull(),
  updatedAt: instant().notNull(),
  editTimes: jsonb().notNull(),
};

// Ids lead every index, so that no plan walks a whole company to find one record.
export function recordPrimaryKey({ id, companyId }: Keyed): Constraint {
  return primaryKey({ columns: [id, companyId] });
}

/** A foreign key within the company, and the index that follows it backwards. */
export function refersTo(
  name: string,
  { companyId }: Keyed,
  column: PgColumn,
  target: Keyed,
): Constraint[] {
  return [
    foreignKey({
      name: `${name}_fk`,
      columns: [column, companyId],
      foreignColumns: [target.id, target.companyId],
    }),
    index(`${name}_index`).on(column).where(isNotNull(column)),
  ];
}

export function between(
  name: string,
  column: PgColumn,
  least: number,
  most: number,
): Constraint {
  const measured =
    column.dataType === "string" ? sql`length(${column})` : column;
  return check(
    name,
    sql`${measured} between ${least} and ${most}`.inlineParams(),
  );
}

export function oneLine(name: string, column: PgColumn): Constraint {
  return between(name, column, 1, limits.titleLength);
}
