import { z } from "zod";

import { derivedId } from "../record/derivedId";
import { defineEntity } from "../record/entityDefinition";
import { idSchema } from "../record/fieldSchemas";

export const taskProviders = ["googleTasks", "msTodo"] as const;

export type TaskProvider = (typeof taskProviders)[number];

export function isTaskProvider(name: string): name is TaskProvider {
  return taskProviders.some((provider) => provider === name);
}

export function taskLinkId(userId: string, provider: TaskProvider): string {
  return derivedId("taskLink", userId, provider);
}

export const taskLinkEntity = defineEntity({
  fields: z.object({
    userId: idSchema,
    provider: z.enum(taskProviders),
    connected: z.boolean(),
  }),
  defaults: {},
  serverOnly: "all",
});
