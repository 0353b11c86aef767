import { z } from "zod";

import { defineEntity, type Stored } from "../record/entityDefinition";
import { emailSchema, idSchema, nameSchema } from "../record/fieldSchemas";

/**
 * Whom an owner, author or participant refers to. One user may be several
 * people: guests with their verified address are linked to them on joining.
 */
export const personEntity = defineEntity({
  fields: z.object({
    name: nameSchema,
    email: emailSchema.nullable(),
    userId: idSchema.nullable(),
    /** Who added this guest; null for someone's own person. */
    creatorId: idSchema.nullable(),
  }),
  defaults: { email: null, userId: null, creatorId: null },
  references: { creatorId: "person" },
  fixed: ["creatorId"],
  serverOnly: ["userId"],
});

export type Person = Stored<typeof personEntity>;
