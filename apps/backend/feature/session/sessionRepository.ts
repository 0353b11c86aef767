import type { Queries } from "@minutewell/drizzle/connection";
import { preparedStatements } from "@minutewell/drizzle/preparedStatements";
import { sessions } from "@minutewell/drizzle/schema/accountSchema";
import { and, eq, gt, ne } from "drizzle-orm";

import { createBatcher } from "../../lib/batcher";
import type { Caller } from "./caller";

export type Session = typeof sessions.$inferSelect;

type FoundSession = Pick<Session, "id" | "expiresAt"> & {
  member: Omit<Caller, "sessionId"> | null;
};

export type SessionRepository = {
  findByToken(tokenHash: string): Promise<FoundSession | undefined>;
  insert(session: Session): Promise<void>;
  /** A revoked session stays revoked. */
  extend(id: string, expiresAt: number): Promise<void>;
  revokeOfUser(userId: string, exceptId?: string): Promise<void>;
  delete(id: string): Promise<void>;
};

export function createSessionRepository(db: Queries): SessionRepository {
  // Every request asks, so those that come during one lookup share the next.
  const lookUp = createBatcher<string, FoundSession | undefined>({
    lanes: 2,
    fullSize: 500,
    async run(_, tokenHashes) {
      const found = await preparedStatements(db)<
        FoundSession & { hash: string }
      >(
        `select token_hash as hash, id, expires_at::float8 as "expiresAt", (
          select json_build_object('userId', id, 'companyId', company_id, 'personId', person_id)
          from users where users.id = sessions.user_id
        ) as member from sessions where token_hash = any($1::text[])`,
        [tokenHashes],
      );
      const byHash = new Map(found.map((session) => [session.hash, session]));
      return tokenHashes.map((hash) => byHash.get(hash));
    },
  });

  return {
    findByToken: (tokenHash) => lookUp("", tokenHash),
    async insert(session) {
      await db.insert(sessions).values(session);
    },
    async extend(id, expiresAt) {
      await db
        .update(sessions)
        .set({ expiresAt })
        .where(and(eq(sessions.id, id), gt(sessions.expiresAt, 0)));
    },
    async revokeOfUser(userId, exceptId) {
      const isOther = exceptId ? ne(sessions.id, exceptId) : undefined;
      await db
        .update(sessions)
        .set({ expiresAt: 0 })
        .where(and(eq(sessions.userId, userId), isOther));
    },
    async delete(id) {
      await db.delete(sessions).where(eq(sessions.id, id));
    },
  };
}
