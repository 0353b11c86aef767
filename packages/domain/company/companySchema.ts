import { z } from "zod";

import { defineEntity } from "../record/entityDefinition";
import { idSchema, instantSchema, nameSchema } from "../record/fieldSchemas";

export const companyEntity = defineEntity({
  fields: z.object({
    name: nameSchema,
    trialEndsAt: instantSchema,
    /** User ids. */
    memberIds: z.array(idSchema),
    adminId: idSchema,
  }),
  defaults: {},
  serverOnly: "all",
});
