import type { Queries } from "@minutewell/drizzle/connection";
import {
  providerAttempts as attempts,
  providerIdentities as identities,
} from "@minutewell/drizzle/schema/signInSchema";
import type { ProviderName } from "@minutewell/protocol/account/credentials";
import { and, eq, lte } from "drizzle-orm";

export type ProviderAttempt = typeof attempts.$inferSelect;

export type ProviderSignInRepository = {
  insertAttempt(attempt: ProviderAttempt): Promise<void>;
  findAttempt(stateHash: string): Promise<ProviderAttempt | undefined>;
  /** Finds and deletes it, so that its nonce serves once. */
  takeAttempt(stateHash: string): Promise<ProviderAttempt | undefined>;
  deleteExpired(now: number): Promise<void>;
  findUserId(
    provider: ProviderName,
    subject: string,
  ): Promise<string | undefined>;
  link(identity: typeof identities.$inferSelect): Promise<void>;
};

export function createProviderSignInRepository(
  db: Queries,
): ProviderSignInRepository {
  const hasState = (stateHash: string) => eq(attempts.stateHash, stateHash);
  return {
    async insertAttempt(attempt) {
      await db.insert(attempts).values(attempt);
    },
    findAttempt: async (stateHash) =>
      (await db.select().from(attempts).where(hasState(stateHash)))[0],
    takeAttempt: async (stateHash) =>
      (await db.delete(attempts).where(hasState(stateHash)).returning())[0],
    async deleteExpired(now) {
      await db.delete(attempts).where(lte(attempts.expiresAt, now));
    },
    async findUserId(provider, subject) {
      const [identity] = await db
        .select()
        .from(identities)
        .where(
          and(
            eq(identities.provider, provider),
            eq(identities.subject, subject),
          ),
        );
      return identity?.userId;
    },
    async link(identity) {
      await db.insert(identities).values(identity).onConflictDoNothing();
    },
  };
}
