import { z } from "zod";

import { limits } from "../limits";
import { defineEntity, type Stored } from "../record/entityDefinition";
import { countSchema, idSchema, titleSchema } from "../record/fieldSchemas";
import { failsWith } from "../ruleError";

const outOfRange = failsWith("topicMinutesRange");

export const topicMinutesSchema = z
  .int(outOfRange)
  .min(1, outOfRange)
  .max(limits.topicMinutes, outOfRange);

export const agendaTopicEntity = defineEntity({
  fields: z.object({
    meetingId: idSchema,
    /** The standing topic that this is a copy of. */
    seriesTopicId: idSchema.nullable(),
    order: countSchema,
    title: titleSchema,
    plannedMinutes: topicMinutesSchema,
    actualSeconds: countSchema,
    parked: z.boolean(),
    removed: z.boolean(),
  }),
  defaults: {
    seriesTopicId: null,
    actualSeconds: 0,
    parked: false,
    removed: false,
  },
  references: { meetingId: "meeting", seriesTopicId: "seriesTopic" },
  partOf: "meeting",
  fixed: ["meetingId"],
});

export type AgendaTopic = Stored<typeof agendaTopicEntity>;
