import { TRIAL_DAYS } from "@minutewell/domain/company/trial";
import { nameSchema } from "@minutewell/domain/record/fieldSchemas";
import { DAY } from "@minutewell/domain/time/duration";
import { createI18n } from "@minutewell/i18n/i18n";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import type { User } from "../account/userRepository";
import { issueCompanyKey } from "./companyKey";
import type { Roster } from "./roster";

const text = createI18n().getFixedT(null, "account");

/** Someone whose address has been verified. */
export type NewUser = Pick<
  User,
  "email" | "name" | "authProvider" | "passwordHash" | "timeZone"
>;

export type Enrolment = {
  /** Creates a user as the admin of a new company, and starts its trial. */
  found(tx: Repositories, founder: NewUser): Promise<User>;
  /** Takes the only member of a company into another, and closes the first. */
  move(tx: Repositories, user: User, companyId: string): Promise<User>;
};

export function createEnrolment(
  ports: BackendPorts,
  roster: Roster,
): Enrolment {
  const { clock, ids } = ports;
  return {
    async found(tx, founder) {
      const user: User = {
        ...founder,
        id: ids.next(),
        companyId: ids.next(),
        personId: ids.next(),
        twoFactor: false,
        createdAt: clock.now(),
      };
      const name = text("firstCompanyName", { name: user.name });
      await tx.companies.insert({
        id: user.companyId,
        name: nameSchema.safeParse(name).data ?? user.name,
        adminId: user.id,
        trialEndsAt: user.createdAt + TRIAL_DAYS * DAY,
        createdAt: user.createdAt,
        ...issueCompanyKey(ports, user.companyId),
      });
      await tx.users.insert(user);
      await roster.publish(tx, user.companyId);
      return user;
    },

    async move(tx, user, companyId) {
      await roster.move(tx, user, companyId);
      return { ...user, companyId };
    },
  };
}
