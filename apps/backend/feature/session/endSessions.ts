import type { Repositories } from "../../port/database";
import type { Caller } from "./caller";

/** Carries a user's id. Whatever holds a connection open for them checks its token again. */
export const SESSIONS_ENDED = "sessions_ended";

export async function endSession(
  tx: Repositories,
  caller: Caller,
): Promise<void> {
  await tx.sessions.delete(caller.sessionId);
  await tx.signals.send(SESSIONS_ENDED, caller.userId);
}

/**
 * The user's devices keep their records and ask for a new sign-in. Update the
 * user first: that waits for a sign-in under way, and makes later ones wait.
 */
export async function revokeSessions(
  tx: Repositories,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  await tx.sessions.revokeOfUser(userId, exceptSessionId);
  await tx.signals.send(SESSIONS_ENDED, userId);
}
