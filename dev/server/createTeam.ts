import type { Backend } from "@minutewell/backend/backend";
import { hashPassword } from "@minutewell/backend/feature/account/passwords";
import type { User } from "@minutewell/backend/feature/account/userRepository";
import type { Company } from "@minutewell/backend/feature/company/companyRepository";
import type { Database } from "@minutewell/backend/port/database";
import type { Credentials } from "@minutewell/protocol/account/credentials";
import { v4 } from "uuid";

export const TEST_PASSWORD = "end-on-time";

type MemberFields = Pick<User, "name"> &
  Partial<Pick<User, "email" | "twoFactor" | "timeZone">>;

/** A bare name gets an address that no other team has. */
export type TeamMember = string | MemberFields;

export type TeamOptions = Partial<Pick<Company, "name" | "trialEndsAt">>;

let passwordHash: string | undefined;

/** A company whose members are signed in, without any mail. The first is its admin. */
export async function createTeam<const Members extends readonly TeamMember[]>(
  backend: Backend,
  database: Database,
  members: Members,
  company: TeamOptions = {},
): Promise<{ [Index in keyof Members]: Credentials }> {
  passwordHash ??= await hashPassword(TEST_PASSWORD);
  const defaults = {
    authProvider: "password",
    timeZone: "UTC",
    passwordHash,
  } as const;
  const domain = `${v4().slice(0, 8)}.example.com`;

  return database.transaction(async (tx) => {
    const team: Credentials[] = [];
    for (const member of members) {
      const { twoFactor = false, ...fields }: MemberFields =
        typeof member === "string" ? { name: member } : member;
      const email = `${fields.name.toLowerCase().replace(/\W+/g, "_")}@${domain}`;
      let user = await backend.enrolment.found(tx, {
        ...defaults,
        email,
        ...fields,
      });
      await tx.users.update(user.id, { twoFactor });
      if (team[0]) {
        user = await backend.enrolment.move(tx, user, team[0].company.id);
      } else {
        await tx.companies.update(user.companyId, {
          name: "Northwind",
          ...company,
        });
        await backend.roster.publish(tx, user.companyId);
      }
      team.push(await backend.sessions.open(tx, { ...user, twoFactor }));
    }
    return team as { [Index in keyof Members]: Credentials };
  });
}
