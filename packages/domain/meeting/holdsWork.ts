import { readTopics } from "../agenda/agenda";
import type { RecordReader } from "../record/recordReader";
import { countContents } from "./countContents";
import { isCalledOff, type Meeting } from "./meetingSchema";
import { readRaisedItems } from "./readRaisedItems";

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

  const hasOwnTopic = (await readTopics(reader, meetingId)).some(
    ({ seriesTopicId, editTimes }) =>
      !seriesTopicId || "seriesTopicId" in editTimes,
  );
  return hasOwnTopic || (await readRaisedItems(reader, meetingId)).length > 0;
}

/** A cancelled meeting is shown only for what it holds. */
export async function isUnlisted(
  reader: RecordReader,
  meeting: Meeting,
): Promise<boolean> {
  return isCalledOff(meeting) && !(await holdsWork(reader, meeting.id));
}
