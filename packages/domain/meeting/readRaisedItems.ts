import type { RecordOf } from "../record/entityRegistry";
import type { RecordReader } from "../record/recordReader";

/** The items that began in this meeting. */
export async function readRaisedItems(
  reader: RecordReader,
  meetingId: string,
): Promise<RecordOf<"actionItem">[]> {
  const items = await reader.list("itemsOfMeeting", { key: meetingId });
  return items.filter(
    (item) => !item.removed && item.originMeetingId === meetingId,
  );
}
