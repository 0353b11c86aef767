import { HOUR, MINUTE } from "@minutewell/domain/time/duration";
import type { CodeRequired } from "@minutewell/protocol/account/signInEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";

import { hashSecret } from "../../lib/hashSecret";
import type { BackendPorts } from "../../port/backendPorts";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import type { Challenge, Intent, IssuedCode } from "./challengeRepository";
import { CODE_MINUTES, codeMail, deadEndMail, deadEndOf } from "./codeMail";

const TRIES = 5;

export type Answer = { challenge: string; code: string };

/** Proves, with a mailed code, that someone reads an address's mail. */
export type ChallengeUsecase = {
  issue(email: string, intent: Intent): Promise<CodeRequired>;
  resend(token: string): Promise<void>;
  /** Succeeds once, for the right code to a challenge of one of these kinds. */
  redeem(answer: Answer, kinds: Intent["kind"][]): Promise<Challenge>;
};

// The token is not stored, so a copy of the table is no help in trying all million codes.
function hashCode(token: string, code: string): string {
  return hashSecret(`${token}/${code}`);
}

// Counted per kind, so that a stranger asking for resets cannot block two-factor sign-in.
function subjectOf(email: string, intent: Intent): string {
  return `${intent.kind}/${email}`;
}

export function createChallengeUsecase(ports: BackendPorts): ChallengeUsecase {
  const { clock, database, mailer, secrets } = ports;
  const { challenges } = database;
  const limiter = createRateLimiter(database, clock);

  // Not a job: the queue would store the code, and the user is waiting to hear if it fails.
  async function mailCode(
    token: string,
    email: string,
    intent: Intent,
  ): Promise<IssuedCode> {
    await limiter.spend("codeMailsPerAccount", subjectOf(email, intent));
    const user = await database.users.findByEmail(email);
    const deadEnd = deadEndOf(intent, user !== undefined);
    const code = deadEnd ? "none" : secrets.code();
    await mailer
      .send(
        deadEnd ? deadEndMail(email, deadEnd) : codeMail(email, intent, code),
      )
      .catch((cause) => {
        throw new ApiError("mailUnavailable", { cause });
      });
    return {
      codeHash: hashCode(token, code),
      triesLeft: TRIES,
      codeExpiresAt: clock.now() + CODE_MINUTES * MINUTE,
    };
  }

  return {
    async issue(email, intent) {
      const token = secrets.token();
      await challenges.insert({
        ...(await mailCode(token, email, intent)),
        tokenHash: hashSecret(token),
        email,
        intent,
        expiresAt: clock.now() + HOUR,
      });
      return { status: "codeRequired", challenge: token, email };
    },

    async resend(token) {
      const challenge = await challenges.find(hashSecret(token));
      if (
        !challenge ||
        challenge.expiresAt < clock.now() + CODE_MINUTES * MINUTE
      ) {
        throw new ApiError("attemptExpired");
      }
      const code = await mailCode(token, challenge.email, challenge.intent);
      await challenges.replaceCode(challenge.tokenHash, code);
    },

    async redeem({ challenge: token, code }, kinds) {
      const challenge = await challenges.takeTry(hashSecret(token));
      if (
        !challenge ||
        challenge.codeExpiresAt <= clock.now() ||
        !kinds.includes(challenge.intent.kind)
      ) {
        throw new ApiError("codeExpired");
      }
      const subject = subjectOf(challenge.email, challenge.intent);
      await limiter.spend("codeTriesPerAccount", subject);
      if (hashCode(token, code) !== challenge.codeHash) {
        throw new ApiError("wrongCode");
      }
      if (!(await challenges.consume(challenge.tokenHash))) {
        throw new ApiError("codeExpired");
      }
      await limiter.restore("codeTriesPerAccount", subject);
      await limiter.restore("codeMailsPerAccount", subject);
      return challenge;
    },
  };
}
