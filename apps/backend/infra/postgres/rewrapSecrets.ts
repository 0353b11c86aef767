import { connect } from "@minutewell/drizzle/connection";
import type { TransactionSql } from "postgres";

import { SetupError } from "../../config";
import type { Vault } from "../../port/vault";

/** Every column that the vault wraps. Its owner is the row's id. */
export const wrappedColumns = [
  { table: "companies", column: "wrapped_key" },
  { table: "connections", column: "wrapped_token" },
];

async function rewrapAll(sql: TransactionSql, vault: Vault): Promise<number> {
  let count = 0;
  for (const { table, column } of wrappedColumns) {
    const rows = await sql<{ id: string; wrapped: string }[]>`
      select id, ${sql(column)} as wrapped from ${sql(table)}
      where ${sql(column)} is not null order by id for no key update`;
    const rewrapped = rows.map(({ id, wrapped }) => {
      try {
        return { id, wrapped: vault.wrap(vault.unwrap(wrapped, id), id) };
      } catch {
        throw new SetupError(
          `Neither MASTER_KEY nor SECOND_MASTER_KEY opens ${id} in ${table}. Nothing was changed.`,
        );
      }
    });
    await sql`update ${sql(table)} as stored set ${sql(column)} = given.wrapped
      from json_to_recordset(${JSON.stringify(rewrapped)}::text::json) as given(id uuid, wrapped text)
      where stored.id = given.id`;
    count += rows.length;
  }
  return count;
}

/** Wraps every stored secret under the vault's first key, or none. Returns how many. */
export function rewrapSecrets(
  databaseUrl: string,
  vault: Vault,
): Promise<number> {
  const sql = connect(databaseUrl, 1).$client;
  return sql.begin((tx) => rewrapAll(tx, vault)).finally(() => sql.end());
}
