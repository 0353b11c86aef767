import { z } from "zod";

import { topicMinutesSchema } from "../agenda/agendaTopicSchema";
import { meetingSources } from "../meeting/meetingSchema";
import { derivedId } from "../record/derivedId";
import { defineEntity, type Stored } from "../record/entityDefinition";
import {
  calendarDateSchema,
  countSchema,
  idSchema,
  instantSchema,
  titleSchema,
} from "../record/fieldSchemas";

// Only the rules that the form makes: others can take rrule forever to expand.
const DAY = "(MO|TU|WE|TH|FR|SA|SU)";
const PATTERNS = [
  "DAILY",
  `WEEKLY(;INTERVAL=2)?;BYDAY=${DAY}(,${DAY}){0,6}`,
  `MONTHLY;BYDAY=(-1|[1-4])${DAY}`,
  "MONTHLY;BYMONTHDAY=(1?[1-9]|10|2[0-8]|28,29(,30(,31)?)?;BYSETPOS=-1)",
];
const END = "COUNT=[1-9]\\d{0,2}|UNTIL=[12]\\d{7}T\\d{6}Z";
const RULE = new RegExp(`^FREQ=(${PATTERNS.join("|")})(;(${END}))?$`);

const progressSchema = z.object({
  /** Rises whenever the rule's dates change. */
  revision: instantSchema,
  through: calendarDateSchema,
});

type Progress = z.output<typeof progressSchema> | null;

// What a device generated from an outdated rule is no progress under the new one.
function furthest(current: Progress, incoming: Progress): Progress {
  if (!current || !incoming) return current ?? incoming;
  if (current.revision !== incoming.revision) {
    return incoming.revision > current.revision ? incoming : current;
  }
  return incoming.through > current.through ? incoming : current;
}

export const seriesEntity = defineEntity({
  fields: z.object({
    title: titleSchema,
    creatorId: idSchema,
    source: z.enum(meetingSources),
    /** An RFC 5545 RRULE value; null where a calendar supplies the occurrences. */
    recurrenceRule: z.string().regex(RULE).nullable(),
    /** The rule's DTSTART as wall-clock time in `timeZone`: `2027-03-09T10:00`. */
    firstStart: z.iso
      .datetime({ local: true, precision: -1 })
      .refine((start) => start >= "1970" && !start.endsWith("Z"))
      .nullable(),
    timeZone: z.string().regex(/^[\w/+-]{1,64}$/),
    lengthMinutes: countSchema.min(1),
    /** The last renaming holds for meetings that start from here on. */
    titleFrom: instantSchema,
    /** The last change of rule or time holds from this slot on. */
    scheduleFrom: calendarDateSchema.nullable(),
    /** How far occurrences exist, those that this device may not see included. */
    generated: progressSchema.nullable(),
  }),
  defaults: {
    recurrenceRule: null,
    firstStart: null,
    titleFrom: 0,
    scheduleFrom: null,
    generated: null,
  },
  references: { creatorId: "person" },
  fixed: ["creatorId", "source"],
  merge: { generated: furthest },
});

export const seriesInviteeEntity = defineEntity({
  fields: z.object({
    seriesId: idSchema,
    personId: idSchema,
    order: countSchema,
    removed: z.boolean(),
    /** The last edit holds for meetings that start from here on. */
    appliesFrom: instantSchema,
  }),
  defaults: { removed: false, appliesFrom: 0 },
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
    /** The last edit holds for meetings that start from here on. */
    appliesFrom: instantSchema,
  }),
  defaults: { removed: false, appliesFrom: 0 },
  references: { seriesId: "series" },
  partOf: "series",
  fixed: ["seriesId"],
});

export type Series = Stored<typeof seriesEntity>;
export type SeriesInvitee = Stored<typeof seriesInviteeEntity>;
export type SeriesTopic = Stored<typeof seriesTopicEntity>;

export function seriesInviteeId(seriesId: string, personId: string): string {
  return derivedId("seriesInvitee", seriesId, personId);
}
