import { readTopics } from "../agenda/agenda";
import type { AgendaTopic } from "../agenda/agendaTopicSchema";
import { readCarriedItems } from "../carryOver/readCarriedItems";
import { type Invitee, readInvitees } from "../meeting/invitees";
import type { Meeting } from "../meeting/meetingSchema";
import { type Minutes, withOwnerNames } from "../minutes/readMinutes";
import type { RecordReader } from "../record/recordReader";

/** What people need to know ahead of a meeting. */
export type Agenda = {
  meeting: Meeting;
  invitees: Invitee[];
  topics: AgendaTopic[];
  openItems: Minutes["items"];
};

export async function readAgenda(
  reader: RecordReader,
  meetingId: string,
  now: number,
): Promise<Agenda | null> {
  const meeting = await reader.get("meeting", meetingId);
  if (!meeting) return null;
  const [invitees, topics, carried] = await Promise.all([
    readInvitees(reader, meetingId),
    readTopics(reader, meetingId),
    readCarriedItems(reader, meeting, now),
  ]);
  const openItems = await withOwnerNames(
    reader,
    carried.flatMap(({ item }) => (item.status === "open" ? item : [])),
  );
  return { meeting, invitees, topics, openItems };
}
