import type { RecordReader } from "../record/recordReader";
import type { ActionItem } from "./actionItemSchema";

/** The items that began in this meeting. */
export async function readRaisedItems(
  reader: RecordReader,
  meetingId: string,
): Promise<ActionItem[]> {
  const items = await reader.list("itemsOfMeeting", { key: meetingId });
  return items.filter(
    (item) => !item.removed && item.originMeetingId === meetingId,
  );
}
