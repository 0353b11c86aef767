import { DAY } from "@minutewell/domain/time/duration";
import type { inviteEndpoint } from "@minutewell/protocol/account/invitationEndpoints";
import type { EndpointReply } from "@minutewell/protocol/endpoint";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import { requireAdmin } from "../company/requireAdmin";
import { requireWritable } from "../company/requireWritable";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import type { Caller } from "../session/caller";
import { INVITATION_DAYS, invitationMailJob } from "./invitationMail";

/** The inviting company's side. */
export type InviteUsecase = {
  invite(
    caller: Caller,
    emails: string[],
  ): Promise<EndpointReply<typeof inviteEndpoint>>;
  withdraw(caller: Caller, invitationId: string): Promise<void>;
};

export function createInviteUsecase(ports: BackendPorts): InviteUsecase {
  const { clock, database, ids } = ports;

  async function send(
    tx: Repositories,
    { companyId, userId }: Caller,
    emails: string[],
  ): Promise<void> {
    const limiter = createRateLimiter(tx, clock);
    await limiter.spend("invitationsPerCompany", companyId, emails.length);
    const terms = {
      companyId,
      inviterId: userId,
      expiresAt: clock.now() + INVITATION_DAYS * DAY,
    };
    await tx.invitations.save(
      emails.map((email) => ({ ...terms, id: ids.next(), email })),
    );
    for (const email of emails) {
      const key = `invitation/${companyId}/${email}`;
      await tx.jobs.enqueue(invitationMailJob, { companyId, email }, { key });
    }
  }

  return {
    invite: (caller, emails) =>
      database.transaction(async (tx) => {
        const company = await tx.companies.lock(caller.companyId);
        requireWritable(company, clock.now());
        const members = await tx.users.listOfCompany(company.id);
        const alreadyMembers = members
          .map(({ email }) => email)
          .filter((email) => emails.includes(email));
        const invited = [...new Set(emails)].filter(
          (email) => !alreadyMembers.includes(email),
        );
        if (invited.length > 0) await send(tx, caller, invited);
        return { invited, alreadyMembers };
      }),

    withdraw: (caller, id) =>
      database.transaction(async (tx) => {
        await requireAdmin(tx, caller);
        await tx.invitations.delete({ id, companyId: caller.companyId });
      }),
  };
}
