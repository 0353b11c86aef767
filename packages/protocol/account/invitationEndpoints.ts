import { limits } from "@minutewell/domain/limits";
import { emailSchema, idSchema } from "@minutewell/domain/record/fieldSchemas";
import { failsWith } from "@minutewell/domain/ruleError";
import { z } from "zod";

import { defineEndpoint } from "../endpoint";
import { credentialsSchema } from "./credentials";

const params = z.object({ id: idSchema });

export const receivedInvitationSchema = z.object({
  id: idSchema,
  companyName: z.string(),
  inviterName: z.string(),
  /** Verified, unlike the names, which anyone may choose. */
  inviterEmail: z.string(),
});

export type ReceivedInvitation = z.output<typeof receivedInvitationSchema>;

export const inviteEndpoint = defineEndpoint({
  method: "post",
  path: "/company/invitations",
  summary:
    "Invite people by mail; inviting someone again renews their invitation",
  body: z.object({
    emails: z
      .array(emailSchema)
      .min(1, failsWith("emailInvalid"))
      .max(limits.invitationsAtOnce, failsWith("tooManyInvitations")),
  }),
  reply: z.object({
    invited: z.array(z.string()),
    alreadyMembers: z.array(z.string()),
  }),
});

export const withdrawInvitationEndpoint = defineEndpoint({
  method: "delete",
  path: "/company/invitations/{id}",
  summary: "Withdraw an invitation (admin only)",
  params,
});

export const receivedInvitationsEndpoint = defineEndpoint({
  method: "get",
  path: "/account/invitations",
  summary: "List the open invitations to the caller's address",
  reply: z.array(receivedInvitationSchema),
});

export const acceptInvitationEndpoint = defineEndpoint({
  method: "post",
  path: "/account/invitations/{id}/accept",
  summary: "Join the inviting company; the reply replaces all earlier tokens",
  params,
  reply: credentialsSchema,
});

export const declineInvitationEndpoint = defineEndpoint({
  method: "delete",
  path: "/account/invitations/{id}",
  summary: "Decline an invitation",
  params,
});
