import { DAY } from "@minutewell/domain/time/duration";
import type { Team } from "@minutewell/protocol/account/companyEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import type { Caller } from "../session/caller";
import type { Company } from "./companyRepository";
import { summaryOf } from "./companySummary";
import { requireAdmin } from "./requireAdmin";
import type { Roster } from "./roster";

export type CompanyUsecase = {
  readTeam(companyId: string): Promise<Team>;
  rename(caller: Caller, name: string): Promise<void>;
  handOnAdmin(caller: Caller, userId: string): Promise<void>;
  /** For the operator. Counts from today if the trial is over; returns its new end. */
  extendTrial(companyId: string, days: number): Promise<number>;
};

export function createCompanyUsecase(
  ports: BackendPorts,
  roster: Roster,
): CompanyUsecase {
  const { clock, database } = ports;

  async function update(
    tx: Repositories,
    companyId: string,
    fields: Partial<Company>,
  ): Promise<void> {
    await tx.companies.update(companyId, fields);
    await roster.publish(tx, companyId);
  }

  return {
    async readTeam(companyId) {
      const [company, members, invitations] = await Promise.all([
        database.companies.find(companyId),
        database.users.listOfCompany(companyId),
        database.invitations.listOpen({ companyId }, clock.now()),
      ]);
      if (!company) throw new ApiError("notFound");
      return {
        company: summaryOf(company),
        members: members.map(({ id, name, email }) => ({ id, name, email })),
        invitations: invitations.map(({ id, email, expiresAt }) => ({
          id,
          email,
          expiresAt,
        })),
      };
    },

    rename: (caller, name) =>
      database.transaction(async (tx) => {
        await requireAdmin(tx, caller);
        await update(tx, caller.companyId, { name });
      }),

    handOnAdmin: (caller, userId) =>
      database.transaction(async (tx) => {
        await requireAdmin(tx, caller);
        const member = await tx.users.find(userId);
        if (member?.companyId !== caller.companyId)
          throw new ApiError("notFound");
        await update(tx, caller.companyId, { adminId: userId });
      }),

    extendTrial: (companyId, days) =>
      database.transaction(async (tx) => {
        const company = await tx.companies.lock(companyId);
        if (!company) throw new ApiError("notFound");
        const trialEndsAt =
          Math.max(company.trialEndsAt, clock.now()) + days * DAY;
        await update(tx, companyId, { trialEndsAt });
        return trialEndsAt;
      }),
  };
}
