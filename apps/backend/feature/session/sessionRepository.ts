import type { Queries } from "@minutewell/drizzle/connection";
import { sessions, users } from "@minutewell/drizzle/schema/accountSchema";
import { and, eq, gt, ne } from "drizzle-orm";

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
  /** Leaves the user's sessions without a member. Deleting the user does too. */
  detachFromUser(userId: string): Promise<void>;
  delete(id: string): Promise<void>;
};

export function createSessionRepository(db: Queries): SessionRepository {
  return {
    async findByToken(tokenHash) {
      const [session] = await db
        .select({
          id: sessions.id,
          expiresAt: sessions.expiresAt,
          member: {
            userId: users.id,
            companyId: users.companyId,
            personId: users.personId,
          },
        })
        .from(sessions)
        .leftJoin(users, eq(users.id, sessions.userId))
        .where(eq(sessions.tokenHash, tokenHash));
      return session;
    },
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
    async detachFromUser(userId) {
      await db
        .update(sessions)
        .set({ userId: null })
        .where(eq(sessions.userId, userId));
    },
    async delete(id) {
      await db.delete(sessions).where(eq(sessions.id, id));
    },
  };
}
