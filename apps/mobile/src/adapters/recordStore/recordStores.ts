import type { RecordStores } from "@minutewell/ports/recordStore";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { openSqliteStore } from "./sqliteStore";

export function createRecordStores(): RecordStores {
  return {
    open: async (name) =>
      openSqliteStore(await openDatabaseAsync(`${name}.db`)),
    async destroy(name) {
      // Deleting a database that does not exist throws, so make sure that it does.
      await (await openDatabaseAsync(`${name}.db`)).closeAsync();
      await deleteDatabaseAsync(`${name}.db`);
    },
  };
}
