import { readTopics } from "../agenda/agenda";
import { addTopics } from "../agenda/agendaCommands";
import type { AgendaTopic } from "../agenda/agendaTopicSchema";
import type { Editor } from "../change/editor";
import type { Meeting } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";
import { readPreviousEnded } from "../series/neighbours";
import { isNextToCome } from "./nextToCome";

/** What the previous meeting parked or never reached, and this agenda lacks. */
export async function readOfferedTopics(
  reader: RecordReader,
  meeting: Meeting,
  now: number,
): Promise<AgendaTopic[]> {
  const isNext =
    meeting.status === "live" || (await isNextToCome(reader, meeting, now));
  const previous = isNext ? await readPreviousEnded(reader, meeting) : null;
  if (!previous) return [];

  const earlier = await readTopics(reader, previous.id);
  const agenda = await readTopics(reader, meeting.id);
  const planned = new Set(
    agenda.flatMap(({ title, seriesTopicId }) => [
      title,
      seriesTopicId ?? title,
    ]),
  );
  return earlier.filter(
    ({ id, parked, actualSeconds, title, seriesTopicId }) =>
      (parked || (actualSeconds === 0 && previous.timer?.topicId !== id)) &&
      !planned.has(title) &&
      !planned.has(seriesTopicId ?? title),
  );
}

/** Adds it to this agenda only, and only once. */
export async function takeOfferedTopic(
  editor: Editor,
  meetingId: string,
  topicId: string,
): Promise<void> {
  const meeting = await editor.require("meeting", meetingId);
  const offered = await readOfferedTopics(editor, meeting, editor.now);
  const taken = offered.filter(({ id }) => id === topicId);
  await addTopics(editor, meetingId, taken, false);
}
