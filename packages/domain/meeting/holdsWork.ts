import type { RecordReader } from "../record/recordReader";
import { countContents } from "./countContents";

/** Whether anything would go missing with this meeting. Topics and items that it only inherited do not count. */
export async function holdsWork(
  reader: RecordReader,
  meetingId: string,
): Promise<boolean> {
  const { notes, files, values, topics, items } = await countContents(
    reader,
    meetingId,
  );
  if (notes + files + values > 0) return true;
  if (topics + items === 0) return false;

  const query = { key: meetingId };
  return (
    (await reader.list("topicsOfMeeting", query)).some(
      ({ removed, seriesTopicId, editTimes }) =>
        !removed && (!seriesTopicId || "seriesTopicId" in editTimes),
    ) ||
    (await reader.list("itemsOfMeeting", query)).some(
      ({ removed, originMeetingId }) =>
        !removed && originMeetingId === meetingId,
    )
  );
}
