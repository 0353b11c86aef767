import { z } from "zod";

import { defineEntity, type Stored } from "../record/entityDefinition";
import {
  calendarDateSchema,
  countSchema,
  idSchema,
  instantSchema,
  titleSchema,
} from "../record/fieldSchemas";
import { mailingSchema } from "./mailingSchema";

export const meetingSources = [
  "device",
  "m365",
  "google",
  "huddle",
  "manual",
] as const;

export const meetingStatuses = ["scheduled", "live", "ended"] as const;

const timerSchema = z.object({
  /** Null while a meeting without topics counts down its scheduled length. */
  topicId: idSchema.nullable(),
  /** When the topic was last entered, resumed or paused. */
  startedAt: instantSchema,
  /** Time spent on the topic before `startedAt`. */
  bankedSeconds: countSchema,
  paused: z.boolean(),
});

export const meetingEntity = defineEntity({
  fields: z.object({
    seriesId: idSchema.nullable(),
    /** The day that the series' rule gave this occurrence; moving it keeps the slot. */
    slot: calendarDateSchema.nullable(),
    source: z.enum(meetingSources),
    externalEventId: z
      .string()
      .regex(/^[ -~]{1,1024}$/)
      .nullable(),
    creatorId: idSchema,
    title: titleSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    status: z.enum(meetingStatuses),
    startedAt: instantSchema.nullable(),
    endedAt: instantSchema.nullable(),
    minutesSentAt: instantSchema.nullable(),
    mailing: mailingSchema.nullable(),
    timer: timerSchema.nullable(),
    /** The change that last moved the timer. */
    timerRevision: idSchema.nullable(),
    /** Its event has left the calendar, or its day the series' rule. Unlike deleting, this loses nothing and can be undone. */
    cancelled: z.boolean(),
    deleted: z.boolean(),
  }),
  defaults: {
    seriesId: null,
    slot: null,
    externalEventId: null,
    status: "scheduled",
    startedAt: null,
    endedAt: null,
    minutesSentAt: null,
    mailing: null,
    timer: null,
    timerRevision: null,
    cancelled: false,
    deleted: false,
  },
  references: { seriesId: "series", creatorId: "person" },
  fixed: ["source", "externalEventId", "creatorId"],
  managed: ["timerRevision"],
  serverOnly: ["minutesSentAt", "mailing"],
  merge: {
    seriesId: (current, incoming) => current ?? incoming,
    startedAt: (current, incoming) => current ?? incoming,
    endedAt: (current, incoming) => current ?? incoming,
    status: (current, incoming) =>
      meetingStatuses.indexOf(incoming) > meetingStatuses.indexOf(current)
        ? incoming
        : current,
    deleted: (current, incoming) => current || incoming,
  },
  check: ({ startAt, endAt }) => (endAt > startAt ? null : "endBeforeStart"),
});

export type Meeting = Stored<typeof meetingEntity>;
export type Timer = z.output<typeof timerSchema>;

/** Starting a meeting overrules its calendar. */
export function isCalledOff({ cancelled, status }: Meeting): boolean {
  return cancelled && status === "scheduled";
}
