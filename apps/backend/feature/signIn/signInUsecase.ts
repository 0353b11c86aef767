import type {
  CodeRequired,
  SignedIn,
  SignInReply,
} from "@minutewell/protocol/account/signInEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";

import type { Repositories } from "../../port/database";
import {
  findByPassword,
  hashPassword,
  replacePassword,
} from "../account/passwords";
import type { User } from "../account/userRepository";
import type { Challenge } from "../challenge/challengeRepository";
import type { Answer } from "../challenge/challengeUsecase";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import type { Caller } from "../session/caller";
import { endSession } from "../session/endSessions";
import {
  admit,
  attachIdentity,
  type Register,
  type SignInDependencies,
} from "./admission";

type Login = { email: string; password: string };
type Applicant = Login & { name: string; timeZone: string };

/** `client` is the network address that a request came from. */
export type SignInUsecase = {
  withPassword(login: Login, client: string): Promise<SignInReply>;
  signUp(applicant: Applicant, client: string): Promise<CodeRequired>;
  confirmCode(answer: Answer): Promise<SignedIn>;
  resendCode(challenge: string, client: string): Promise<void>;
  requestReset(email: string, client: string): Promise<CodeRequired>;
  resetPassword(answer: Answer & { password: string }): Promise<SignedIn>;
  signOut(caller: Caller): Promise<void>;
};

export function createSignInUsecase(
  dependencies: SignInDependencies,
): SignInUsecase {
  const { challenges, clock, database } = dependencies;
  const limiter = createRateLimiter(database, clock);

  async function fulfil(
    tx: Repositories,
    register: Register,
    { email, intent }: Challenge,
  ): Promise<User> {
    if (intent.kind === "link")
      return attachIdentity(tx, register, email, intent);
    const user = await tx.users.findByEmail(email);
    if (intent.kind !== "signUp" && user) return user;
    if (intent.kind === "signUp" && !user) {
      const { kind: _kind, ...founder } = intent;
      return register({
        ...founder,
        email,
        authProvider: "password",
      });
    }
    // The account was created or deleted while the code was on its way.
    throw new ApiError("attemptExpired");
  }

  return {
    async withPassword({ email, password }, client) {
      await limiter.spend("signInsPerClient", client);
      const user = await findByPassword(dependencies, email, password);
      if (!user) throw new ApiError("wrongCredentials");
      if (user.twoFactor) return challenges.issue(email, { kind: "twoFactor" });
      return admit(dependencies, async (tx) => {
        // The password may have been replaced while it was being checked.
        const current = await tx.users.lock(user.id);
        if (current?.passwordHash === user.passwordHash) return current;
        throw new ApiError("wrongCredentials");
      });
    },

    async signUp({ email, password, ...newcomer }, client) {
      await limiter.spend("strangerMailsPerClient", client);
      const passwordHash = await hashPassword(password);
      return challenges.issue(email, {
        kind: "signUp",
        passwordHash,
        ...newcomer,
      });
    },

    async confirmCode(answer) {
      const challenge = await challenges.redeem(answer, [
        "twoFactor",
        "signUp",
        "link",
      ]);
      return admit(dependencies, (tx, register) =>
        fulfil(tx, register, challenge),
      );
    },

    async resendCode(challenge, client) {
      await limiter.spend("strangerMailsPerClient", client);
      await challenges.resend(challenge);
    },

    async requestReset(email, client) {
      await limiter.spend("strangerMailsPerClient", client);
      return challenges.issue(email, { kind: "reset" });
    },

    async resetPassword({ password, ...answer }) {
      const challenge = await challenges.redeem(answer, ["reset"]);
      const passwordHash = await hashPassword(password);
      await limiter.restore("passwordsPerAccount", challenge.email);
      return admit(dependencies, async (tx, register) =>
        replacePassword(
          tx,
          await fulfil(tx, register, challenge),
          passwordHash,
        ),
      );
    },

    signOut: (caller) => endSession(database, caller),
  };
}
