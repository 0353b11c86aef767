import type { SQLiteDatabase } from "expo-sqlite";

// Append only: SQLite's user version counts the ones that have run.
const migrations = [
  `CREATE TABLE rows (id INTEGER PRIMARY KEY, key TEXT NOT NULL UNIQUE, value TEXT NOT NULL);
   CREATE TABLE index_keys (
     index_key TEXT PRIMARY KEY,
     row_id INTEGER NOT NULL REFERENCES rows (id) ON DELETE CASCADE
   ) WITHOUT ROWID;
   CREATE INDEX index_keys_by_row ON index_keys (row_id);`,
];

export async function migrateSqlite(database: SQLiteDatabase): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>(
    "PRAGMA user_version",
  );
  for (const [done, migration] of migrations.entries()) {
    if (done < (row?.user_version ?? 0)) continue;
    await database.withTransactionAsync(() =>
      database.execAsync(`${migration} PRAGMA user_version = ${done + 1};`),
    );
  }
}
