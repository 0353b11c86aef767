import { idSchema } from "@minutewell/domain/record/fieldSchemas";
import { z } from "zod";

import { defineEndpoint } from "../endpoint";
import { confirmCodeEndpoint, requestResetEndpoint } from "./signInEndpoints";

export const removeMemberEndpoint = defineEndpoint({
  method: "delete",
  path: "/company/members/{userId}",
  summary: "Remove a member, as the admin",
  params: z.object({ userId: idSchema }),
});

export const requestDeletionEndpoint = defineEndpoint({
  method: "post",
  path: "/account/deletion",
  summary: "Mail a code for deleting the account",
  reply: requestResetEndpoint.reply,
});

export const deleteAccountEndpoint = defineEndpoint({
  method: "post",
  path: "/account/deletion/confirm",
  summary: "Delete the account, and what nobody else can see",
  body: confirmCodeEndpoint.body,
});
