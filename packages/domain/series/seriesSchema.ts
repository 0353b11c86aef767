import { z } from "zod";

import { topicMinutesSchema } from "../agenda/agendaTopicSchema";
import { meetingSources } from "../meeting/meetingSchema";
import { derivedId } from "../record/derivedId";
import { defineEntity, type Stored } from "../record/entityDefinition";
import { countSchema, idSchema, titleSchema } from "../record/fieldSchemas";

export const seriesEntity = defineEntity({
  fields: z.object({
    title: titleSchema,
    creatorId: idSchema,
    source: z.enum(meetingSources),
    /** An RFC 5545 RRULE value; null where a calendar supplies the occurrences. */
    recurrenceRule: z
      .string()
      .regex(/^[\w=;,+-]{1,200}$/)
      .nullable(),
    /** The rule's DTSTART as wall-clock time in `timeZone`: `2027-03-09T10:00`. */
    firstStart: z.iso.datetime({ local: true, precision: -1 }).nullable(),
    timeZone: z.string().regex(/^[\w/+-]{1,64}$/),
    lengthMinutes: countSchema.min(1),
  }),
  defaults: { recurrenceRule: null, firstStart: null },
  references: { creatorId: "person" },
  fixed: ["creatorId", "source"],
});

export const seriesInviteeEntity = defineEntity({
  fields: z.object({
    seriesId: idSchema,
    personId: idSchema,
    order: countSchema,
    removed: z.boolean(),
  }),
  defaults: { removed: false },
  references: { seriesId: "series", personId: "person" },
  partOf: "series",
  fixed: ["seriesId", "personId"],
});

export const seriesTopicEntity = defineEntity({
  fields: z.object({
    seriesId: idSchema,
    order: countSchema,
    title: titleSchema,
    plannedMinutes: topicMinutesSchema,
    removed: z.boolean(),
  }),
  defaults: { removed: false },
  references: { seriesId: "series" },
  partOf: "series",
  fixed: ["seriesId"],
});

export type Series = Stored<typeof seriesEntity>;

export function seriesInviteeId(seriesId: string, personId: string): string {
  return derivedId("seriesInvitee", seriesId, personId);
}
