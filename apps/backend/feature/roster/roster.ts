import { mirrorTeam } from "@minutewell/domain/company/mirrorTeam";
import {
  copyIntoCompany,
  readWholeCompany,
} from "@minutewell/domain/company/wholeCompany";
import { ApiError } from "@minutewell/protocol/apiError";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import { handleJob, type JobHandler } from "../../port/jobs";
import type { User } from "../account/userRepository";
import type { CompanyRecords } from "../record/companyRecords";
import {
  dropCompany,
  dropCompanyJob,
  forgetMember,
  LEFT_COMPANY_LIFETIME,
} from "./dropCompany";

/** Keeps the synced records in step with who is in which company. */
export type Roster = {
  /** Call after any write to a company or its users, in the same transaction. */
  publish(tx: Repositories, companyId: string): Promise<void>;
  /** Takes a company's only member, and their records, into another. */
  move(tx: Repositories, user: User, toCompanyId: string): Promise<void>;
  jobs: JobHandler[];
};

export function createRoster(
  { clock, database }: Pick<BackendPorts, "clock" | "database">,
  records: CompanyRecords,
): Roster {
  const publish: Roster["publish"] = (tx, companyId) =>
    records.edit(tx, companyId, async (state) => {
      const company = await tx.companies.find(companyId);
      if (!company) throw new ApiError("conflict");
      const { name, adminId, trialEndsAt } = company;
      const members = await tx.users.listOfCompany(companyId);
      await mirrorTeam(
        state,
        { name, adminId, trialEndsAt, members },
        clock.now(),
      );
    });

  return {
    publish,
    async move(tx, { id: userId, companyId }, toCompanyId) {
      const whole = await records.edit(tx, companyId, async (state) => {
        // Turns away a push that was already on its way here.
        await state.records.erase("company", companyId);
        return readWholeCompany(state);
      });
      await forgetMember(tx, { companyId, userId });
      await tx.invitations.delete({ companyId });
      await tx.users.update(userId, { companyId: toCompanyId });
      await records.edit(tx, toCompanyId, (state) =>
        copyIntoCompany(whole, state.records),
      );
      await publish(tx, toCompanyId);
      await tx.jobs.enqueue(
        dropCompanyJob,
        { companyId },
        { runAt: clock.now() + LEFT_COMPANY_LIFETIME },
      );
    },
    jobs: [
      handleJob(dropCompanyJob, ({ companyId }) =>
        database.transaction((tx) => dropCompany(tx, companyId)),
      ),
    ],
  };
}
