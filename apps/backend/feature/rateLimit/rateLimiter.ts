import { DAY, HOUR, MINUTE, SECOND } from "@minutewell/domain/time/duration";
import type { Clock } from "@minutewell/ports/clock";
import { ApiError } from "@minutewell/protocol/apiError";

import { hashSecret } from "../../lib/hashSecret";
import type { Repositories } from "../../port/database";

// The limits per network address are wide, because a whole office may share one.
const allowances = {
  passwordsPerAccount: { most: 10, per: 15 * MINUTE },
  codeMailsPerAccount: { most: 10, per: HOUR },
  codeTriesPerAccount: { most: 30, per: DAY },
  consentsPerAccount: { most: 30, per: 15 * MINUTE },
  syncsPerConnection: { most: 60, per: 15 * MINUTE },
  signInsPerClient: { most: 2_000, per: 15 * MINUTE },
  strangerMailsPerClient: { most: 200, per: HOUR },
  noticeMailsPerCompany: { most: 1_000, per: DAY },
  minutesMailsPerCompany: { most: 5_000, per: DAY },
  invitationsPerCompany: { most: 200, per: DAY },
};

type Allowance = keyof typeof allowances;

type RateLimiter = {
  /** Fails with `rateLimited` once the subject has used up its allowance. */
  spend(allowance: Allowance, subject: string, amount?: number): Promise<void>;
  restore(allowance: Allowance, subject: string): Promise<void>;
};

function keyOf(allowance: Allowance, subject: string): string {
  return `${allowance}/${hashSecret(subject)}`;
}

/** On a transaction, what it spends is given back if that fails. */
export function createRateLimiter(
  { rateLimits }: Repositories,
  clock: Clock,
): RateLimiter {
  return {
    async spend(allowance, subject, amount = 1) {
      const { most, per } = allowances[allowance];
      const now = clock.now();
      const { used, expiresAt } = await rateLimits.add(
        { key: keyOf(allowance, subject), used: amount, expiresAt: now + per },
        now,
      );
      if (used <= most) return;
      throw new ApiError("rateLimited", {
        retryAfterSeconds: Math.ceil((expiresAt - now) / SECOND),
      });
    },
    restore: (allowance, subject) =>
      rateLimits.delete(keyOf(allowance, subject)),
  };
}
