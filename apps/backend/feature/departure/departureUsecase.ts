import { erasePrivateRecords } from "@minutewell/domain/company/erasePrivateRecords";
import { eraseWholeCompany } from "@minutewell/domain/company/wholeCompany";
import type { CodeRequired } from "@minutewell/protocol/account/signInEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import { requireUser } from "../account/requireUser";
import {
  type Answer,
  createChallengeUsecase,
} from "../challenge/challengeUsecase";
import { forgetMember } from "../company/forgetMember";
import { requireAdmin } from "../company/requireAdmin";
import type { Roster } from "../company/roster";
import type { CompanyRecords } from "../record/companyRecords";
import type { FeedOwner } from "../record/feedRepository";
import type { Caller } from "../session/caller";
import { SESSIONS_ENDED } from "../session/endSessions";

export type DepartureUsecase = {
  /** What only they could see is kept, and is theirs again if they are invited back. */
  removeMember(caller: Caller, userId: string): Promise<void>;
  requestDeletion(caller: Caller): Promise<CodeRequired>;
  /** The last member takes the company along. An admin's role passes on. */
  deleteAccount(caller: Caller, answer: Answer): Promise<void>;
};

export function createDepartureUsecase(
  ports: BackendPorts,
  records: CompanyRecords,
  roster: Roster,
): DepartureUsecase {
  const { database } = ports;
  const challenges = createChallengeUsecase(ports);

  async function depart(tx: Repositories, member: FeedOwner): Promise<void> {
    // Their sessions stay, to tell their devices to wipe the company's records and key.
    await tx.users.delete(member.userId);
    await tx.signals.send(SESSIONS_ENDED, member.userId);
    await roster.publish(tx, member.companyId);
    await forgetMember(tx, member);
  }

  return {
    removeMember: (caller, userId) =>
      database.transaction(async (tx) => {
        const { id: companyId } = await requireAdmin(tx, caller);
        const member = await tx.users.find(userId);
        if (member?.companyId !== companyId) throw new ApiError("notFound");
        if (userId === caller.userId) throw new ApiError("invalidRequest");
        await depart(tx, { companyId, userId });
      }),

    async requestDeletion(caller) {
      const { email } = await requireUser(database, caller);
      return challenges.issue(email, { kind: "deletion" });
    },

    async deleteAccount(caller, answer) {
      const { email } = await requireUser(database, caller);
      const proof = await challenges.redeem(answer, ["deletion"]);
      if (proof.email !== email) throw new ApiError("wrongCode");

      await database.transaction(async (tx) => {
        const { companyId, userId } = caller;
        const company = await tx.companies.lock(companyId);
        const members = await tx.users.listOfCompany(companyId);
        if (!members.some(({ id }) => id === userId)) {
          throw new ApiError("conflict");
        }
        const successor = members.find(({ id }) => id !== userId);
        if (!successor) {
          await depart(tx, caller);
          await records.edit(tx, companyId, eraseWholeCompany);
          return tx.companies.delete(companyId);
        }

        if (company?.adminId === userId) {
          await tx.companies.update(companyId, { adminId: successor.id });
        }
        await records.edit(tx, companyId, async (state) =>
          erasePrivateRecords(state, userId, await tx.feed.heldOnlyBy(caller)),
        );
        await depart(tx, caller);
      });
    },
  };
}
