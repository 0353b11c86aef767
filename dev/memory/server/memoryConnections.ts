import type {
  Connection,
  ConnectionRepository,
} from "@minutewell/backend/feature/connection/connectionRepository";

import type { MemoryStore } from "./memoryTables";

export function createMemoryConnections(
  store: MemoryStore,
): ConnectionRepository {
  const rows = store.table<Connection>("connections");
  const users = store.table("users");
  const where = (matches: (row: Connection) => boolean): Connection[] =>
    rows.where((row) => !!users.get(row.userId) && matches(row));
  const find = (id: string): Connection | undefined =>
    where((row) => row.id === id)[0];

  return {
    find: async (id) => find(id),
    listOf: async (userIds) => where((row) => userIds.includes(row.userId)),
    listLiveIds: async () =>
      where((row) => row.wrappedToken !== null).map(({ id }) => id),
    insert: async (connection) => rows.set(connection.id, connection),
    async claim(lease, now) {
      const row = find(lease.id);
      if (!row?.wrappedToken || row.heldUntil > now) return undefined;
      rows.update(row.id, { ...lease, attempts: row.attempts + 1 });
      return find(row.id);
    },
    async update({ id, lease }, fields) {
      const isHeld = find(id)?.lease === lease;
      if (isHeld) rows.update(id, fields);
      return isHeld;
    },
    async delete(userId, service) {
      const [found] = where(
        (row) => row.userId === userId && row.service === service,
      );
      if (found) rows.delete(found.id);
      return found;
    },
  };
}
