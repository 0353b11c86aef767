import { hash, verify } from "@node-rs/argon2";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import { revokeSessions } from "../session/endSessions";
import type { User } from "./userRepository";

/** argon2id with 19 MiB and two passes, off the event loop. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** The user with this address and password. It takes as long when there is none. */
export async function findByPassword(
  { clock, database }: BackendPorts,
  email: string,
  password: string,
): Promise<User | undefined> {
  const limiter = createRateLimiter(database, clock);
  await limiter.spend("passwordsPerAccount", email);
  const user = await database.users.findByEmail(email);
  if (!user?.passwordHash) {
    await hashPassword(password);
    return undefined;
  }
  if (!(await verify(user.passwordHash, password))) return undefined;
  await limiter.restore("passwordsPerAccount", email);
  return user;
}

/** Also ends every session and half-finished sign-in that the old password began. */
export async function replacePassword(
  tx: Repositories,
  user: User,
  passwordHash: string,
  keptSessionId?: string,
): Promise<User> {
  await tx.users.update(user.id, { passwordHash });
  await tx.challenges.deleteOfEmail(user.email);
  await revokeSessions(tx, user.id, keptSessionId);
  return { ...user, passwordHash };
}
