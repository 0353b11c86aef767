import type { Repositories } from "../../port/database";
import type { NewMessage } from "./pushRepository";

/** Carries user ids, between spaces, for whom messages may be waiting. */
export const MESSAGES_WAITING = "messages_waiting";

// A signal holds 8,000 bytes.
const USERS_PER_SIGNAL = 200;

/** Keeps each message for its user's devices, and gives the users to whom it is new. */
export async function holdMessages(
  tx: Repositories,
  messages: NewMessage[],
): Promise<Set<string>> {
  const userIds = await tx.push.hold(messages);
  for (let at = 0; at < userIds.length; at += USERS_PER_SIGNAL) {
    const some = userIds.slice(at, at + USERS_PER_SIGNAL);
    await tx.signals.send(MESSAGES_WAITING, some.join(" "));
  }
  return new Set(userIds);
}
