import type { Meeting } from "../meeting/meetingSchema";
import { mergeNote } from "../note/mergeNote";
import type { NoteBlock } from "../note/noteBlockSchema";
import type { EntityName } from "../record/entityDefinition";
import type { AnyRecord } from "../record/entityRegistry";
import type { Update } from "./change";
import { mergeFields } from "./mergeFields";

/** The record after the update, or null where it comes too late to count. */
export function mergeUpdate(
  entity: EntityName,
  record: AnyRecord,
  update: Update,
): AnyRecord | null {
  if (record.deleted) return record;
  if (entity === "noteBlock") return mergeNote(record as NoteBlock, update);
  if (entity === "meeting" && "timer" in update.fields) {
    return mergeTimerMove(record as Meeting, update);
  }
  return mergeFields(entity, record, update.fields, update.editedAt);
}

// A move counts only from the state it left, so two people pressing Next move one topic.
function mergeTimerMove(meeting: Meeting, update: Update): AnyRecord | null {
  if (meeting.status === "ended" || update.from !== meeting.timerRevision) {
    return null;
  }
  const { timer, ...others } = update.fields;
  return {
    ...mergeFields("meeting", meeting, others, update.editedAt),
    timer,
    timerRevision: update.changeId,
  };
}
