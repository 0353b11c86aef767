import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { mergeFields } from "@minutewell/domain/change/mergeFields";
import { mergeNote } from "@minutewell/domain/note/mergeNote";
import type { NoteBlock } from "@minutewell/domain/note/noteBlockSchema";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  definitionOf,
} from "@minutewell/domain/record/entityRegistry";

/** As between two devices: where both changed a note, the losing text is kept with it. */
function mergeText(here: NoteBlock, saved: NoteBlock): NoteBlock {
  const { body, kind } = saved;
  const isKnown = [here, ...here.replaced].some(
    (text) => text.body === body && text.kind === kind,
  );
  const editedAt = saved.editTimes.body ?? 0;
  if (isKnown || saved.removed || (editedAt === 0 && !here.removed))
    return here;
  return mergeNote(here, {
    fields: { body, kind },
    from: null,
    changeId: saved.revision ?? saved.id,
    editedAt,
    personId: saved.editorId ?? saved.authorId,
  });
}

/** Carry-over leaves no edit time. An item that has gone further in the backup does so here. */
function mergeRoute(here: ActionItem, saved: ActionItem): ActionItem {
  const meetingIds = [...new Set([...here.meetingIds, ...saved.meetingIds])];
  if (meetingIds.length === here.meetingIds.length) return here;
  const isAhead = saved.meetingIds.includes(here.meetingId);
  const { meetingId } = isAhead ? saved : here;
  return { ...here, meetingId, meetingIds };
}

/** A record that both the device and the backup have. The later edit of each field wins. */
export function mergeRestored(
  entity: EntityName,
  here: AnyRecord,
  saved: AnyRecord,
): AnyRecord {
  const { merge = {}, fields, check } = definitionOf(entity);
  let merged = here;
  for (const field of Object.keys(fields.shape)) {
    const editedAt = saved.editTimes[field] ?? 0;
    const isLater = editedAt > (here.editTimes[field] ?? 0);
    if (field === "body" || field === "deleted") continue;
    if (isLater || (field in merge && saved[field] !== here[field])) {
      merged = mergeFields(entity, merged, { [field]: saved[field] }, editedAt);
    }
  }
  // Such as a start from one side that lies after the end from the other.
  if (check?.(merged)) merged = here;
  if (entity === "noteBlock") {
    return mergeText(merged as NoteBlock, saved as NoteBlock);
  }
  if (entity === "actionItem") {
    return mergeRoute(merged as ActionItem, saved as ActionItem);
  }
  if (entity === "meeting" && merged.status !== here.status) {
    const { timer, timerRevision } = saved;
    merged = { ...merged, timer, timerRevision };
  }
  // Deletions are undone and never repeated. A date that left its series stays out.
  const isUnheldDate = saved.slot && saved.status === "scheduled";
  const returns = here.deleted && !saved.deleted && !isUnheldDate;
  return returns ? { ...merged, deleted: false } : merged;
}
