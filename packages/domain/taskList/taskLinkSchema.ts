import { z } from "zod";

import { defineEntity } from "../record/entityDefinition";
import { idSchema } from "../record/fieldSchemas";

export const taskProviders = ["googleTasks", "msTodo"] as const;

export const taskLinkEntity = defineEntity({
  fields: z.object({
    userId: idSchema,
    provider: z.enum(taskProviders),
    connected: z.boolean(),
  }),
  defaults: {},
  serverOnly: "all",
});
