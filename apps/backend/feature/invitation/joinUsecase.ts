import type { Credentials } from "@minutewell/protocol/account/credentials";
import {
  type ReceivedInvitation,
  receivedInvitationSchema,
} from "@minutewell/protocol/account/invitationEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import { requireUser } from "../account/requireUser";
import type { User } from "../account/userRepository";
import type { Enrolment } from "../company/enrolment";
import { requireWritable } from "../company/requireWritable";
import type { Caller } from "../session/caller";
import { revokeSessions } from "../session/endSessions";
import type { SessionUsecase } from "../session/sessionUsecase";

/** The invited person's side. */
export type JoinUsecase = {
  list(caller: Caller): Promise<ReceivedInvitation[]>;
  accept(caller: Caller, invitationId: string): Promise<Credentials>;
  decline(caller: Caller, invitationId: string): Promise<void>;
};

export async function listReceived(
  tx: Repositories,
  { email }: User,
  now: number,
): Promise<ReceivedInvitation[]> {
  const open = await tx.invitations.listOpen({ email }, now);
  return open.map((invitation) => receivedInvitationSchema.parse(invitation));
}

/** Only someone alone in their company can leave it for another. */
export async function isFreeToJoin(
  tx: Repositories,
  user: User,
): Promise<boolean> {
  return (await tx.users.listOfCompany(user.companyId)).length === 1;
}

export function createJoinUsecase(
  { clock, database }: BackendPorts,
  sessions: SessionUsecase,
  enrolment: Enrolment,
): JoinUsecase {
  async function admit(
    tx: Repositories,
    caller: Caller,
    id: string,
  ): Promise<{ user: User; companyId: string }> {
    const user = await requireUser(tx, caller);
    const filter = { id, email: user.email };
    const [invitation] = await tx.invitations.listOpen(filter, clock.now());
    const company =
      invitation && (await tx.companies.find(invitation.companyId));
    if (!company) throw new ApiError("invitationGone");
    requireWritable(company, clock.now());
    if (!(await isFreeToJoin(tx, user)))
      throw new ApiError("companyHasMembers");
    return { user, companyId: company.id };
  }

  return {
    list: async (caller) =>
      listReceived(database, await requireUser(database, caller), clock.now()),

    accept: (caller, id) =>
      database.transaction(async (tx) => {
        const { companyId } = await admit(tx, caller, id);
        // In one order, as two people may accept each other's invitations at once.
        for (const lockedId of [caller.companyId, companyId].sort()) {
          await tx.companies.lock(lockedId);
        }
        const { user } = await admit(tx, caller, id);
        await tx.invitations.delete({ id, companyId });
        const moved = await enrolment.move(tx, user, companyId);
        await revokeSessions(tx, user.id);
        return sessions.open(tx, moved);
      }),

    async decline(caller, id) {
      const { email } = await requireUser(database, caller);
      await database.invitations.delete({ id, email });
    },
  };
}
