import { actionItemStatuses } from "@minutewell/domain/actionItem/actionItemSchema";
import { attachmentKinds } from "@minutewell/domain/attachment/attachmentSchema";
import { kpiBands } from "@minutewell/domain/kpi/kpiRules";
import { noteKinds } from "@minutewell/domain/note/noteBlockSchema";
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
import { agendaTopics, meetings } from "./meetingSchema";
import { people } from "./peopleSchema";
import {
  oneLine,
  recordColumns,
  recordPrimaryKey,
  refersTo,
} from "./recordColumns";
import { kpis, series } from "./seriesSchema";

export const noteKind = pgEnum("note_kind", noteKinds);

export const noteBlocks = pgTable(
  "note_blocks",
  {
    ...recordColumns,
    meetingId: uuid().notNull(),
    topicId: uuid(),
    kind: noteKind().notNull(),
    bodyCiphertext: text().notNull(),
    revision: uuid(),
    authorId: uuid().notNull(),
    editorId: uuid(),
    createdAt: instant().notNull(),
    parked: boolean().notNull(),
    removed: boolean().notNull(),
    replaced: jsonb().notNull(),
    dismissedRevision: uuid(),
  },
  (table) => [
    recordPrimaryKey(table),
    ...refersTo("note_blocks_meeting", table, table.meetingId, meetings),
    ...refersTo("note_blocks_topic", table, table.topicId, agendaTopics),
    ...refersTo("note_blocks_author", table, table.authorId, people),
    ...refersTo("note_blocks_editor", table, table.editorId, people),
    check(
      "note_blocks_sealed",
      sql`case when ${table.removed} then ${table.bodyCiphertext} = '' else ${table.bodyCiphertext} like 'mw1.%' end`,
    ),
  ],
);

export const actionItemStatus = pgEnum(
  "action_item_status",
  actionItemStatuses,
);

export const actionItems = pgTable(
  "action_items",
  {
    ...recordColumns,
    meetingId: uuid().notNull(),
    originMeetingId: uuid().notNull(),
    meetingIds: uuid().array().notNull(),
    seriesId: uuid(),
    topicId: uuid(),
    title: text().notNull(),
    ownerId: uuid().notNull(),
    creatorId: uuid().notNull(),
    createdAt: instant().notNull(),
    dueDate: date().notNull(),
    status: actionItemStatus().notNull(),
    doneAt: instant(),
    lastReminderAt: instant(),
    removed: boolean().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    index().using("gin", table.meetingIds).with({ fastupdate: false }),
    ...refersTo("action_items_meeting", table, table.meetingId, meetings),
    ...refersTo("action_items_origin", table, table.originMeetingId, meetings),
    ...refersTo("action_items_series", table, table.seriesId, series),
    ...refersTo("action_items_topic", table, table.topicId, agendaTopics),
    ...refersTo("action_items_owner", table, table.ownerId, people),
    ...refersTo("action_items_creator", table, table.creatorId, people),
    oneLine("action_items_title", table.title),
  ],
);

export const attachmentKind = pgEnum("attachment_kind", attachmentKinds);

export const attachments = pgTable(
  "attachments",
  {
    ...recordColumns,
    meetingId: uuid().notNull(),
    kind: attachmentKind().notNull(),
    fileName: text().notNull(),
    mimeType: text().notNull(),
    sizeBytes: integer().notNull(),
    durationSeconds: integer(),
    remoteKey: text(),
    creatorId: uuid().notNull(),
    createdAt: instant().notNull(),
    deleted: boolean().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    ...refersTo("attachments_meeting", table, table.meetingId, meetings),
    ...refersTo("attachments_creator", table, table.creatorId, people),
    index("attachments_remote_key_index").on(table.remoteKey),
    oneLine("attachments_name", table.fileName),
    check(
      "attachments_audio_stays_local",
      sql`${table.kind} <> 'audio' or ${table.remoteKey} is null`,
    ),
  ],
);

export const kpiBand = pgEnum("kpi_band", kpiBands);

export const kpiValues = pgTable(
  "kpi_values",
  {
    ...recordColumns,
    kpiId: uuid().notNull(),
    meetingId: uuid().notNull(),
    meetingStartAt: instant().notNull(),
    value: text().notNull(),
    band: kpiBand().notNull(),
    removed: boolean().notNull(),
  },
  (table) => [
    recordPrimaryKey(table),
    ...refersTo("kpi_values_kpi", table, table.kpiId, kpis),
    ...refersTo("kpi_values_meeting", table, table.meetingId, meetings),
  ],
);
