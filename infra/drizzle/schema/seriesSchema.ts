import { kpiValueTypes } from "@minutewell/domain/kpi/kpiRules";
import { limits } from "@minutewell/domain/limits";
import { meetingSources } from "@minutewell/domain/meeting/meetingSchema";
import {
  boolean,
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

export const meetingSource = pgEnum("meeting_source", meetingSources);

export const series = pgTable(
  "series",
  {
    ...recordColumns,
    title: text().notNull(),
    creatorId: uuid().notNull(),
    source: meetingSource().notNull(),
    recurrenceRule: text(),
    firstStart: text(),
    timeZone: text().notNull(),
    lengthMinutes: integer().notNull(),
    titleFrom: instant().notNull(),
    scheduleFrom: date(),
    generated: jsonb(),
  },
  (table) => [
    recordPrimaryKey(table),
    index().on(table.companyId),
    ...refersTo("series_creator", table, table.creatorId, people),
    oneLine("series_title", table.title),
  ],
);

export const seriesInvitees = pgTable(
  "series_invitees",
  {
    ...recordColumns,
    seriesId: uuid().notNull(),
    personId: uuid().notNull(),
    order: integer().notNull(),
    removed: boolean().notNull(),
    appliesFrom: instant().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    ...refersTo("series_invitees_series", table, table.seriesId, series),
    ...refersTo("series_invitees_person", table, table.personId, people),
  ],
);

export const seriesTopics = pgTable(
  "series_topics",
  {
    ...recordColumns,
    seriesId: uuid().notNull(),
    order: integer().notNull(),
    title: text().notNull(),
    plannedMinutes: integer().notNull(),
    removed: boolean().notNull(),
    appliesFrom: instant().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    ...refersTo("series_topics_series", table, table.seriesId, series),
    oneLine("series_topics_title", table.title),
    between(
      "series_topics_minutes",
      table.plannedMinutes,
      1,
      limits.topicMinutes,
    ),
  ],
);

export const kpiValueType = pgEnum("kpi_value_type", kpiValueTypes);

export const kpis = pgTable(
  "kpis",
  {
    ...recordColumns,
    seriesId: uuid().notNull(),
    order: integer().notNull(),
    name: text().notNull(),
    valueType: kpiValueType().notNull(),
    currency: text(),
    yellowTarget: text().notNull(),
    greenTarget: text().notNull(),
    higherIsBetter: boolean().notNull(),
    archived: boolean().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    ...refersTo("kpis_series", table, table.seriesId, series),
    oneLine("kpis_name", table.name),
  ],
);
