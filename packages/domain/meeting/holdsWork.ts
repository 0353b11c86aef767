import type { RecordReader } from "../record/recordReader";
import { countContents } from "./countContents";

/** Whether anything would go missing with this meeting. Standing topics and carried items live on in the series. */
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
      ({ removed, seriesTopicId }) => !removed && !seriesTopicId,
    ) ||
    (await reader.list("itemsOfMeeting", query)).some(
      ({ removed, originMeetingId }) =>
        !removed && originMeetingId === meetingId,
    )
  );
}
