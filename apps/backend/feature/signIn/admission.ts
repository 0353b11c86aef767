import type { SignedIn } from "@minutewell/protocol/account/signInEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import type { User } from "../account/userRepository";
import type { ProviderLink } from "../challenge/challengeRepository";
import type { ChallengeUsecase } from "../challenge/challengeUsecase";
import type { Enrolment, NewUser } from "../company/enrolment";
import { isFreeToJoin, listReceived } from "../invitation/joinUsecase";
import type { SessionUsecase } from "../session/sessionUsecase";

export type SignInDependencies = BackendPorts & {
  challenges: ChallengeUsecase;
  enrolment: Enrolment;
  sessions: SessionUsecase;
};

export type Register = (newcomer: NewUser) => Promise<User>;

/** The last step of every way in: opens a session for the user that `identify` finds or registers. */
export function admit(
  { clock, database, enrolment, sessions }: SignInDependencies,
  identify: (tx: Repositories, register: Register) => Promise<User>,
): Promise<SignedIn> {
  return database.transaction(async (tx) => {
    let created = false;
    const { id } = await identify(tx, (newcomer) => {
      created = true;
      return enrolment.found(tx, newcomer);
    });
    // If they are joining a company just now, the session must get that company's key.
    const user = await tx.users.lock(id);
    if (!user) throw new ApiError("attemptExpired");
    const received = await listReceived(tx, user, clock.now());
    const canJoin = received.length > 0 && (await isFreeToJoin(tx, user));
    return {
      status: "signedIn",
      ...(await sessions.open(tx, user)),
      created,
      invitations: canJoin ? received : [],
    };
  });
}

/** Ties a provider's account to the owner of a verified address, who may be new. */
export async function attachIdentity(
  tx: Repositories,
  register: Register,
  email: string,
  { provider, subject, name, timeZone }: ProviderLink,
): Promise<User> {
  const user =
    (await tx.users.findByEmail(email)) ??
    (await register({
      email,
      name,
      timeZone,
      authProvider: provider,
      passwordHash: null,
    }));
  await tx.providerSignIns.link({ provider, subject, userId: user.id });
  return user;
}
