import { z } from "zod";

import { titleSchema } from "../record/fieldSchemas";
import { parseDuration } from "../time/parseDuration";
import { topicMinutesSchema } from "./agendaTopicSchema";

/** A topic as it is typed. */
export const topicFormSchema = z.object({
  title: titleSchema,
  plannedMinutes: z
    .string()
    .transform((text) => parseDuration(text) ?? 0)
    .pipe(topicMinutesSchema),
});
