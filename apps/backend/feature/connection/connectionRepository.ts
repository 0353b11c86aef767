import type { ServiceName } from "@minutewell/domain/connection/serviceNames";
import type { Queries } from "@minutewell/drizzle/connection";
import { connections } from "@minutewell/drizzle/schema/connectionSchema";
import {
  and,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  lte,
  sql,
} from "drizzle-orm";

export type Connection = typeof connections.$inferSelect;
export type ConnectionSummary = Omit<Connection, "memory">;
export type Lease = { id: string; lease: string; heldUntil: number };

export type ConnectionRepository = {
  find(id: string): Promise<ConnectionSummary | undefined>;
  listOf(userIds: string[]): Promise<ConnectionSummary[]>;
  /** Of all that have a token. */
  listLiveIds(): Promise<string[]>;
  insert(connection: Connection): Promise<void>;
  /** Takes a live connection that nothing holds, and counts the attempt. */
  claim(lease: Lease, now: number): Promise<Connection | undefined>;
  /** False if the lease, or the connection, is gone. */
  update(lease: Lease, fields: Partial<Connection>): Promise<boolean>;
  delete(userId: string, service: ServiceName): Promise<Connection | undefined>;
};

const { memory: _, ...summary } = getTableColumns(connections);
const { id, userId, service, wrappedToken, attempts, lease, heldUntil } =
  connections;

export function createConnectionRepository(db: Queries): ConnectionRepository {
  const select = () => db.select(summary).from(connections);
  return {
    find: async (wanted) => (await select().where(eq(id, wanted)))[0],
    listOf: async (userIds) => select().where(inArray(userId, userIds)),
    async listLiveIds() {
      const rows = await db
        .select({ id })
        .from(connections)
        .where(isNotNull(wrappedToken));
      return rows.map((row) => row.id);
    },
    async insert(connection) {
      await db.insert(connections).values(connection);
    },
    async claim({ id: wanted, ...held }, now) {
      const [claimed] = await db
        .update(connections)
        .set({ ...held, attempts: sql`${attempts} + 1` })
        .where(
          and(eq(id, wanted), isNotNull(wrappedToken), lte(heldUntil, now)),
        )
        .returning();
      return claimed;
    },
    async update(held, fields) {
      const rows = await db
        .update(connections)
        .set(fields)
        .where(and(eq(id, held.id), eq(lease, held.lease)))
        .returning({ id });
      return rows.length > 0;
    },
    async delete(owner, name) {
      const [deleted] = await db
        .delete(connections)
        .where(and(eq(userId, owner), eq(service, name)))
        .returning();
      return deleted;
    },
  };
}
