import { z } from "zod";

import { defineEntity, type Stored } from "../record/entityDefinition";
import {
  calendarDateSchema,
  idSchema,
  instantSchema,
  titleSchema,
} from "../record/fieldSchemas";
import { failsWith } from "../ruleError";

export const actionItemStatuses = ["open", "done"] as const;

export const actionItemEntity = defineEntity({
  fields: z.object({
    /** Where the item is now. Only carry-over moves it. */
    meetingId: idSchema,
    originMeetingId: idSchema,
    /** Every meeting it has been in, each once, in order. */
    meetingIds: z.array(idSchema).min(1),
    seriesId: idSchema.nullable(),
    topicId: idSchema.nullable(),
    title: titleSchema,
    ownerId: z.string(failsWith("ownerRequired")).pipe(idSchema),
    creatorId: idSchema,
    createdAt: instantSchema,
    dueDate: z.string(failsWith("dueDateRequired")).pipe(calendarDateSchema),
    status: z.enum(actionItemStatuses),
    doneAt: instantSchema.nullable(),
    lastReminderAt: instantSchema.nullable(),
    removed: z.boolean(),
  }),
  defaults: {
    seriesId: null,
    topicId: null,
    status: "open",
    doneAt: null,
    lastReminderAt: null,
    removed: false,
  },
  references: {
    meetingId: "meeting",
    originMeetingId: "meeting",
    meetingIds: "meeting",
    seriesId: "series",
    topicId: "agendaTopic",
    ownerId: "person",
    creatorId: "person",
  },
  fixed: [
    "meetingId",
    "originMeetingId",
    "meetingIds",
    "seriesId",
    "creatorId",
    "createdAt",
  ],
  serverOnly: ["lastReminderAt"],
  check: ({ meetingId, originMeetingId, meetingIds }) =>
    meetingIds[0] === originMeetingId &&
    meetingIds.includes(meetingId) &&
    new Set(meetingIds).size === meetingIds.length
      ? null
      : "invalidValue",
});

export type ActionItem = Stored<typeof actionItemEntity>;
