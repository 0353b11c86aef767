import type { Queries } from "@minutewell/drizzle/connection";
import { challenges } from "@minutewell/drizzle/schema/signInSchema";
import type { ProviderName } from "@minutewell/protocol/account/credentials";
import { and, eq, gt, lte, sql } from "drizzle-orm";

type Newcomer = { name: string; timeZone: string };

export type ProviderLink = Newcomer & {
  provider: ProviderName;
  subject: string;
};

export type Intent =
  | { kind: "twoFactor" }
  | { kind: "reset" }
  | { kind: "deletion" }
  | ({ kind: "signUp"; passwordHash: string } & Newcomer)
  | ({ kind: "link" } & ProviderLink);

export type Challenge = typeof challenges.$inferSelect & { intent: Intent };

export type IssuedCode = Pick<
  Challenge,
  "codeHash" | "triesLeft" | "codeExpiresAt"
>;

export type ChallengeRepository = {
  find(tokenHash: string): Promise<Challenge | undefined>;
  insert(challenge: Challenge): Promise<void>;
  replaceCode(tokenHash: string, code: IssuedCode): Promise<void>;
  /** Uses up one try in one step. Finds nothing if none was left. */
  takeTry(tokenHash: string): Promise<Challenge | undefined>;
  /** True for only one of several callers. */
  consume(tokenHash: string): Promise<boolean>;
  deleteOfEmail(email: string): Promise<void>;
  deleteExpired(now: number): Promise<void>;
};

export function createChallengeRepository(db: Queries): ChallengeRepository {
  const hasToken = (tokenHash: string) => eq(challenges.tokenHash, tokenHash);
  return {
    async find(tokenHash) {
      const [row] = await db
        .select()
        .from(challenges)
        .where(hasToken(tokenHash));
      return row as Challenge | undefined;
    },
    async insert(challenge) {
      await db.insert(challenges).values(challenge);
    },
    async replaceCode(tokenHash, code) {
      await db.update(challenges).set(code).where(hasToken(tokenHash));
    },
    async takeTry(tokenHash) {
      const [row] = await db
        .update(challenges)
        .set({ triesLeft: sql`${challenges.triesLeft} - 1` })
        .where(and(hasToken(tokenHash), gt(challenges.triesLeft, 0)))
        .returning();
      return row as Challenge | undefined;
    },
    async consume(tokenHash) {
      const { count } = await db.delete(challenges).where(hasToken(tokenHash));
      return count > 0;
    },
    async deleteOfEmail(email) {
      await db.delete(challenges).where(eq(challenges.email, email));
    },
    async deleteExpired(now) {
      await db.delete(challenges).where(lte(challenges.expiresAt, now));
    },
  };
}
