import type { WorkingSet } from "../change/workingSet";
import { recordIndexes } from "../record/recordIndexes";

// Participants stay: they decide whose devices keep the tombstone.
const CONTENTS = [
  "notesOfMeeting",
  "topicsOfMeeting",
  "attachmentsOfMeeting",
  "valuesOfMeeting",
] as const;

/** A deleted meeting loses its topics, notes, attachments and KPI values, and no action item. */
export async function clearDeletedMeetings(records: WorkingSet): Promise<void> {
  for (const { after: meeting } of records.editsOf("meeting")) {
    if (!meeting?.deleted) continue;
    for (const index of CONTENTS) {
      for (const { id } of await records.list(index, { key: meeting.id })) {
        await records.erase(recordIndexes[index].entity, id);
      }
    }
    const items = await records.list("itemsOfMeeting", { key: meeting.id });
    for (const item of items) {
      if (item.originMeetingId === meeting.id && item.topicId) {
        await records.put("actionItem", { ...item, topicId: null });
      }
    }
  }
}
