import {
  idSchema,
  instantSchema,
  nameSchema,
} from "@minutewell/domain/record/fieldSchemas";
import { z } from "zod";

import { defineEndpoint } from "../endpoint";
import { companySummarySchema } from "./credentials";

export const readTeamEndpoint = defineEndpoint({
  method: "get",
  path: "/company",
  summary: "Read the company, its members and its open invitations",
  reply: z.object({
    company: companySummarySchema,
    members: z.array(
      z.object({ id: idSchema, name: z.string(), email: z.string() }),
    ),
    invitations: z.array(
      z.object({ id: idSchema, email: z.string(), expiresAt: instantSchema }),
    ),
  }),
});

export type Team = z.output<typeof readTeamEndpoint.reply>;

export const renameCompanyEndpoint = defineEndpoint({
  method: "patch",
  path: "/company",
  summary: "Rename the company (admin only)",
  body: z.object({ name: nameSchema }),
});

export const handOnAdminEndpoint = defineEndpoint({
  method: "put",
  path: "/company/admin",
  summary: "Hand the admin role to another member (admin only)",
  body: z.object({ userId: idSchema }),
});
