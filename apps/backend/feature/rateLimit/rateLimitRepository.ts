import type { Queries } from "@minutewell/drizzle/connection";
import { rateLimits } from "@minutewell/drizzle/schema/signInSchema";
import { eq, lte, sql } from "drizzle-orm";

export type Usage = typeof rateLimits.$inferSelect;

export type RateLimitRepository = {
  /** Adds to the key's running window in one step, or begins a new one. Returns the total. */
  add(usage: Usage, now: number): Promise<Usage>;
  delete(key: string): Promise<void>;
  deleteExpired(now: number): Promise<void>;
};

export function createRateLimitRepository(db: Queries): RateLimitRepository {
  const { key, used, expiresAt } = rateLimits;
  return {
    async add(usage, now) {
      const isOver = lte(expiresAt, now);
      const [total = usage] = await db
        .insert(rateLimits)
        .values(usage)
        .onConflictDoUpdate({
          target: key,
          set: {
            used: sql`${usage.used} + case when ${isOver} then 0 else ${used} end`,
            expiresAt: sql`case when ${isOver} then ${usage.expiresAt} else ${expiresAt} end`,
          },
        })
        .returning();
      return total;
    },
    async delete(name) {
      await db.delete(rateLimits).where(eq(key, name));
    },
    async deleteExpired(now) {
      await db.delete(rateLimits).where(lte(expiresAt, now));
    },
  };
}
