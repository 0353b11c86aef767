import { entityNames } from "@minutewell/domain/record/entityDefinition";
import { definitionOf } from "@minutewell/domain/record/entityRegistry";
import { referencesFrom } from "@minutewell/domain/record/references";
import { getTableColumns, getTableName } from "drizzle-orm";
import { getTableConfig } from "drizzle-orm/pg-core";
import { describe, expect, test } from "vitest";

import { recordTables } from "./recordTables";

describe.each(entityNames)("the table of %s", (entity) => {
  const { shape } = definitionOf(entity).fields;
  const table = recordTables[entity];

  test("has a column for each field, nullable and enumerated alike", () => {
    const columns = Object.entries(getTableColumns(table)).map(
      ([field, column]) => [
        field.replace("Ciphertext", ""),
        { nullable: !column.notNull, values: column.enumValues },
      ],
    );
    const fields = Object.entries(shape).map(([field, schema]) => [
      field,
      { nullable: schema.safeParse(null).success, values: schema.options },
    ]);
    const required = { nullable: false };
    expect(Object.fromEntries(columns)).toEqual({
      ...Object.fromEntries(fields),
      companyId: required,
      id: required,
      updatedAt: required,
      editTimes: required,
    });
  });

  test("has a foreign key for each single reference", () => {
    const keys = getTableConfig(table)
      .foreignKeys.map((key) => key.reference())
      .map((key) => [key.columns[0]?.name, getTableName(key.foreignTable)])
      .filter(([field]) => field !== "companyId");
    const declared = referencesFrom(entity)
      .filter(({ field }) => shape[field].type !== "array")
      .map(({ field, target }) => [field, getTableName(recordTables[target])]);
    expect(Object.fromEntries(keys)).toEqual(Object.fromEntries(declared));
  });
});
