import type { Queries } from "@minutewell/drizzle/connection";
import { sessions } from "@minutewell/drizzle/schema/accountSchema";
import {
  pushDevices,
  pushMessages,
} from "@minutewell/drizzle/schema/reminderSchema";
import { and, eq, getTableColumns, gt, inArray, lte, sql } from "drizzle-orm";

export type PushDevice = typeof pushDevices.$inferSelect;
export type HeldMessage = typeof pushMessages.$inferSelect;
export type MessageId = Pick<HeldMessage, "userId" | "key">;
export type NewMessage = Pick<HeldMessage, "userId" | "reminder" | "expiresAt">;

export type PushRepository = {
  /** Keeps `chosenAt` while `enabled` stays as it was. */
  saveDevice(device: PushDevice): Promise<void>;
  /** Those that are still signed in. */
  devicesOf(
    userIds: string[],
    now: number,
  ): Promise<(PushDevice & { userId: string | null })[]>;
  /** Gives the users who had no message with that key yet. */
  hold(messages: NewMessage[]): Promise<string[]>;
  heldFor(userIds: string[], now: number): Promise<HeldMessage[]>;
  markTaken(message: MessageId, token: string): Promise<void>;
  delete(message: MessageId): Promise<void>;
  deleteExpired(now: number): Promise<void>;
};

export function createPushRepository(db: Queries): PushRepository {
  const isMessage = ({ userId, key }: MessageId) =>
    and(eq(pushMessages.userId, userId), eq(pushMessages.key, key));

  return {
    async saveDevice(device) {
      const chosenAt = sql`case when ${pushDevices.enabled} = excluded.enabled
        then ${pushDevices.chosenAt} else excluded.chosen_at end`;
      await db
        .insert(pushDevices)
        .values(device)
        .onConflictDoUpdate({
          target: pushDevices.sessionId,
          set: { ...device, chosenAt },
        });
    },
    devicesOf: (userIds, now) =>
      db
        .select({ ...getTableColumns(pushDevices), userId: sessions.userId })
        .from(sessions)
        .innerJoin(pushDevices, eq(pushDevices.sessionId, sessions.id))
        .where(
          and(
            // As one parameter: Drizzle takes longer to bind a thousand than the query takes.
            sql`${sessions.userId} = any(${sql.param(userIds)}::uuid[])`,
            gt(sessions.expiresAt, now),
          ),
        ),
    async hold(messages) {
      const rows = await db.execute<{ user_id: string }>(sql`
        insert into push_messages (user_id, key, reminder, expires_at)
        select "userId", reminder->>'key', reminder, "expiresAt"
        from json_to_recordset(${JSON.stringify(messages)}::text::json)
          as m("userId" uuid, reminder jsonb, "expiresAt" bigint)
        on conflict do nothing returning user_id`);
      return rows.map((row) => row.user_id);
    },
    heldFor: (userIds, now) =>
      db
        .select()
        .from(pushMessages)
        .where(
          and(
            inArray(pushMessages.userId, userIds),
            gt(pushMessages.expiresAt, now),
          ),
        ),
    async markTaken(message, token) {
      const takenBy = sql`array_remove(${pushMessages.takenBy}, ${token}) || ${token}::text`;
      await db.update(pushMessages).set({ takenBy }).where(isMessage(message));
    },
    async delete(message) {
      await db.delete(pushMessages).where(isMessage(message));
    },
    async deleteExpired(now) {
      await db.delete(pushMessages).where(lte(pushMessages.expiresAt, now));
    },
  };
}
