import { idSchema } from "@minutewell/domain/record/fieldSchemas";
import { z } from "zod";

import { defineEndpoint } from "../endpoint";

export const removeMemberEndpoint = defineEndpoint({
  method: "delete",
  path: "/company/members/{userId}",
  summary: "Remove a member, as the admin",
  params: z.object({ userId: idSchema }),
});

export const deleteAccountEndpoint = defineEndpoint({
  method: "delete",
  path: "/account",
  summary: "Delete the account, and what nobody else can see",
});
