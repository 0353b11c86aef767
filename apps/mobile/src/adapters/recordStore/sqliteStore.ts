import type { RecordStore, StoreRange } from "@minutewell/ports/recordStore";
import { Mutex } from "async-mutex";
import type { SQLiteBindValue, SQLiteDatabase } from "expo-sqlite";

import { migrateSqlite } from "./sqliteMigrations";

// Lists go in as one JSON parameter, so a call crosses to native code a fixed number of times.
const GET = `SELECT rows.value FROM json_each(?) AS wanted
  LEFT JOIN rows ON rows.key = wanted.value ORDER BY wanted.key`;
const DELETE = "DELETE FROM rows WHERE key IN (SELECT value FROM json_each(?))";
const INSERT_ROWS = `INSERT INTO rows (key, value)
  SELECT value ->> 0, value ->> 1 FROM json_each(?)`;
const INSERT_INDEX_KEYS = `INSERT INTO index_keys SELECT pair.value ->> 0, rows.id
  FROM json_each(?) AS pair CROSS JOIN rows ON rows.key = pair.value ->> 1`;

export async function openSqliteStore(
  database: SQLiteDatabase,
): Promise<RecordStore> {
  await database.execAsync(
    "PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;",
  );
  await migrateSqlite(database);

  // A transaction takes in every query on its connection, so queries take turns.
  const turns = new Mutex();

  async function select(
    sql: string,
    parameters: SQLiteBindValue[],
  ): Promise<unknown[]> {
    const rows = await turns.runExclusive(() =>
      database.getAllAsync<{ value: string | null }>(sql, parameters),
    );
    return rows.map(({ value }) =>
      value === null ? undefined : JSON.parse(value),
    );
  }

  function selectRange(
    tables: string,
    key: string,
    { above, below, descending, limit = -1 }: StoreRange,
  ): Promise<unknown[]> {
    return select(
      `SELECT value FROM ${tables} WHERE ${key} > ? AND ${key} < ?
       ORDER BY ${key} ${descending ? "DESC" : "ASC"} LIMIT ?`,
      [above, below, limit],
    );
  }

  return {
    get: (keys) => select(GET, [JSON.stringify(keys)]),
    range: (range) =>
      selectRange("index_keys JOIN rows ON id = row_id", "index_key", range),
    scan: (range) => selectRange("rows", "key", range),
    write: (puts, deletes = []) =>
      turns.runExclusive(() =>
        database.withTransactionAsync(async () => {
          const run = (sql: string, list: unknown[]): Promise<unknown> =>
            database.runAsync(sql, [JSON.stringify(list)]);
          await run(DELETE, [...deletes, ...puts.map(({ key }) => key)]);
          await run(
            INSERT_ROWS,
            puts.map(({ key, value }) => [key, JSON.stringify(value)]),
          );
          await run(
            INSERT_INDEX_KEYS,
            puts.flatMap(({ key, indexKeys }) =>
              indexKeys.map((indexKey) => [indexKey, key]),
            ),
          );
        }),
      ),
    close: () => turns.runExclusive(() => database.closeAsync()),
  };
}
