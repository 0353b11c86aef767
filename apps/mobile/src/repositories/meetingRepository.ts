import {
  type Plan,
  planOf,
  readTopics,
} from "@minutewell/domain/agenda/agenda";
import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import { readCarriedItems } from "@minutewell/domain/carryOver/readCarriedItems";
import { readInvitees } from "@minutewell/domain/meeting/invitees";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { findMeeting } from "@minutewell/domain/meeting/requireMeeting";
import { isUndelivered } from "@minutewell/domain/minutes/undelivered";
import type { Person } from "@minutewell/domain/people/personSchema";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

import { readSeriesView, type SeriesView } from "./seriesRepository";

export type MeetingDetail = {
  meeting: Meeting;
  topics: AgendaTopic[];
  people: Person[];
  seriesView: SeriesView | null;
};

export type MeetingSummary = {
  topics: number;
  carried: number;
  plan: Plan;
  undelivered: boolean;
};

export async function readMeetingPeople(
  reader: RecordReader,
  meetingId: string,
): Promise<Person[]> {
  return (await readInvitees(reader, meetingId)).map(({ person }) => person);
}

/** Null for a meeting that was deleted, or that this user may no longer see. */
export async function readMeetingDetail(
  reader: RecordReader,
  meetingId: string,
  personId: string,
): Promise<MeetingDetail | null> {
  const [meeting, topics, people, seriesView] = await Promise.all([
    findMeeting(reader, meetingId),
    readTopics(reader, meetingId),
    readMeetingPeople(reader, meetingId),
    readSeriesView(reader, meetingId, personId),
  ]);
  return meeting ? { meeting, topics, people, seriesView } : null;
}

export async function readMeetingSummary(
  reader: RecordReader,
  meetingId: string,
  now: number,
): Promise<MeetingSummary | null> {
  const [meeting, topics] = await Promise.all([
    reader.get("meeting", meetingId),
    readTopics(reader, meetingId),
  ]);
  if (!meeting) return null;
  const carried =
    meeting.status === "ended"
      ? []
      : await readCarriedItems(reader, meeting, now);
  return {
    topics: topics.filter(({ parked }) => !parked).length,
    carried: carried.filter(({ item }) => item.status === "open").length,
    plan: planOf(meeting, topics),
    undelivered: await isUndelivered(reader, meeting, now),
  };
}
