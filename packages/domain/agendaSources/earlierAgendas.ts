import { type NewTopic, readTopics } from "../agenda/agenda";
import { readUpTo } from "../meeting/meetingLists";
import type { Meeting } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";

export type EarlierAgenda = { meeting: Meeting; topics: NewTopic[] };

/** The different agendas among the last `limit` meetings before this one; the latest first. */
export async function readEarlierAgendas(
  reader: RecordReader,
  { id, startAt }: Pick<Meeting, "id" | "startAt">,
  limit: number,
): Promise<{ agendas: EarlierAgenda[]; hasMore: boolean }> {
  const { meetings, hasMore } = await readUpTo(reader, startAt, limit);
  const candidates = await Promise.all(
    meetings
      .filter((meeting) => meeting.id !== id && meeting.source !== "huddle")
      .map(async (meeting) => ({
        meeting,
        topics: await readTopics(reader, meeting.id),
      })),
  );
  const agendas = new Map<string, EarlierAgenda>();
  for (const candidate of candidates) {
    const { meeting, topics } = candidate;
    const key = [meeting, ...topics].map(({ title }) => title).join("\n");
    if (topics.length > 0 && !agendas.has(key)) agendas.set(key, candidate);
  }
  return { agendas: [...agendas.values()], hasMore };
}
