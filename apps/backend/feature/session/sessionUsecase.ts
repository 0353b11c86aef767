import { DAY } from "@minutewell/domain/time/duration";
import type { Credentials } from "@minutewell/protocol/account/credentials";
import { ApiError } from "@minutewell/protocol/apiError";

import { hashSecret } from "../../lib/hashSecret";
import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import { profileOf } from "../account/profile";
import type { User } from "../account/userRepository";
import { unwrapCompanyKey } from "../company/companyKey";
import { summaryOf } from "../company/companySummary";
import type { Caller } from "./caller";

const IDLE_LIFETIME = 90 * DAY;

export type SessionUsecase = {
  /** Signs in a user who has proved who they are. */
  open(tx: Repositories, user: User): Promise<Credentials>;
  authenticate(token: string): Promise<Caller>;
};

export function createSessionUsecase(ports: BackendPorts): SessionUsecase {
  const { clock, database, ids, secrets, vault } = ports;
  return {
    async open(tx, user) {
      const company = await tx.companies.find(user.companyId);
      if (!company) throw new ApiError("conflict");
      const token = secrets.token();
      await tx.sessions.insert({
        id: ids.next(),
        userId: user.id,
        tokenHash: hashSecret(token),
        createdAt: clock.now(),
        expiresAt: clock.now() + IDLE_LIFETIME,
      });
      return {
        token,
        user: profileOf(user),
        company: summaryOf(company),
        companyKey: unwrapCompanyKey(vault, company),
      };
    },

    async authenticate(token) {
      const session = await database.sessions.findByToken(hashSecret(token));
      if (!session) throw new ApiError("signedOut");
      if (!session.member) throw new ApiError("membershipEnded");
      if (session.expiresAt <= clock.now()) throw new ApiError("signedOut");
      const renewed = clock.now() + IDLE_LIFETIME;
      if (renewed - session.expiresAt > DAY) {
        await database.sessions.extend(session.id, renewed);
      }
      return { ...session.member, sessionId: session.id };
    },
  };
}
