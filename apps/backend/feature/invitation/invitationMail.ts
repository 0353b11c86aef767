import { z } from "zod";

import type { BackendPorts } from "../../port/backendPorts";
import { handleJob, type JobHandler } from "../../port/jobs";
import type { Mail } from "../../port/mailer";
import { composeMail, mailText } from "../mail/composeMail";
import { sendUnlessRefused } from "../mail/sendUnlessRefused";
import type { OpenInvitation } from "./invitationRepository";

export const INVITATION_DAYS = 30;

export const invitationMailJob = {
  name: "mailInvitation",
  payload: z.object({ companyId: z.string(), email: z.string() }),
  maxAttempts: 12,
};

function invitationMail(invitation: OpenInvitation, appUrl: string): Mail {
  const { email, companyName, inviterName, inviterEmail } = invitation;
  const names = { companyName, inviterName, inviterEmail };
  return {
    ...composeMail({
      to: email,
      subject: mailText("invitation.subject", names),
      body: mailText("invitation.body", names),
      // The link holds no secret: only the address's verified owner can accept.
      link: {
        label: mailText("invitation.open"),
        url: `${appUrl}/invitation?${new URLSearchParams({ invited: email })}`,
      },
      footnote: mailText("invitation.footnote", {
        email,
        days: INVITATION_DAYS,
      }),
    }),
    replyTo: { name: inviterName, address: inviterEmail },
    id: `${invitation.id}.${invitation.expiresAt}`,
  };
}

export function handleInvitationMail(
  ports: BackendPorts,
  appUrl: string,
): JobHandler {
  const { clock, database } = ports;
  return handleJob(invitationMailJob, async (invited) => {
    const [invitation] = await database.invitations.listOpen(
      invited,
      clock.now(),
    );
    if (!invitation) return;
    await sendUnlessRefused(ports, invitationMail(invitation, appUrl));
  });
}
