import { limits } from "@minutewell/domain/limits";
import { meetingStatuses } from "@minutewell/domain/meeting/meetingSchema";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { people } from "./peopleSchema";
import {
  between,
  oneLine,
  recordColumns,
  recordPrimaryKey,
  refersTo,
} from "./recordColumns";
import { meetingSource, series, seriesTopics } from "./seriesSchema";

export const meetingStatus = pgEnum("meeting_status", meetingStatuses);

export const meetings = pgTable(
  "meetings",
  {
    ...recordColumns,
    seriesId: uuid(),
    slot: date(),
    source: meetingSource().notNull(),
    externalEventId: text(),
    creatorId: uuid().notNull(),
    title: text().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    status: meetingStatus().notNull(),
    startedAt: instant(),
    endedAt: instant(),
    minutesSentAt: instant(),
    mailing: jsonb(),
    timer: jsonb(),
    timerRevision: uuid(),
    cancelled: boolean().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    index().on(table.status, table.companyId, table.startAt),
    ...refersTo("meetings_series", table, table.seriesId, series),
    ...refersTo("meetings_creator", table, table.creatorId, people),
    oneLine("meetings_title", table.title),
    check("meetings_length", sql`${table.endAt} > ${table.startAt}`),
  ],
);

export const participants = pgTable(
  "participants",
  {
    ...recordColumns,
    meetingId: uuid().notNull(),
    personId: uuid().notNull(),
    order: integer().notNull(),
    attended: boolean().notNull(),
    removed: boolean().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    ...refersTo("participants_meeting", table, table.meetingId, meetings),
    ...refersTo("participants_person", table, table.personId, people),
  ],
);

export const agendaTopics = pgTable(
  "agenda_topics",
  {
    ...recordColumns,
    meetingId: uuid().notNull(),
    seriesTopicId: uuid(),
    order: integer().notNull(),
    title: text().notNull(),
    plannedMinutes: integer().notNull(),
    actualSeconds: integer().notNull(),
    parked: boolean().notNull(),
    removed: boolean().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    ...refersTo("agenda_topics_meeting", table, table.meetingId, meetings),
    ...refersTo(
      "agenda_topics_origin",
      table,
      table.seriesTopicId,
      seriesTopics,
    ),
    oneLine("agenda_topics_title", table.title),
    between(
      "agenda_topics_minutes",
      table.plannedMinutes,
      1,
      limits.topicMinutes,
    ),
  ],
);
