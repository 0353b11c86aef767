import { Database } from "node-sqlite3-wasm";

/** Real SQLite behind the calls of expo-sqlite that the app makes. */
export function openNodeDatabase(path?: string) {
  const database = new Database(path);
  // WAL without shared memory needs the exclusive locking mode.
  database.exec("PRAGMA locking_mode = EXCLUSIVE");
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters),
    getFirstAsync: async (sql, parameters) => database.get(sql, parameters),
    closeAsync: async () => database.close(),
    async withTransactionAsync(task) {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
  };
}
