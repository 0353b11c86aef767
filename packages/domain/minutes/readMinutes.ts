import type { ActionItem } from "../actionItem/actionItemSchema";
import { scheduledMinutes } from "../agenda/agenda";
import type { AgendaTopic } from "../agenda/agendaTopicSchema";
import { bandOf } from "../kpi/kpiRules";
import type { Kpi, KpiValue } from "../kpi/kpiSchema";
import { readMeetingKpis } from "../kpi/readMeetingKpis";
import { type Invitee, readInvitees } from "../meeting/invitees";
import type { Meeting } from "../meeting/meetingSchema";
import { findMeeting } from "../meeting/requireMeeting";
import { type AuthoredNote, readNotes } from "../note/readNotes";
import type { RecordReader } from "../record/recordReader";
import { SECOND } from "../time/duration";
import { endedOnTime } from "../timer/punctuality";
import { readTimerPosition, spentSeconds } from "../timer/timerPosition";
import { groupByTopic } from "./groupByTopic";

export type MinutesTopic = AgendaTopic & {
  reached: boolean;
  notes: AuthoredNote[];
};

/** What a meeting's minutes say, before it is put into words. */
export type Minutes = {
  meeting: Meeting;
  startedAt: number;
  endedAt: number;
  onTime: boolean;
  plannedMinutes: number;
  actualSeconds: number;
  invitees: Invitee[];
  /** Those who attended and have an address, each address once. */
  recipients: { name: string; email: string }[];
  decisions: AuthoredNote[];
  /** Also those carried in from earlier meetings, or out to later ones. */
  items: (ActionItem & { ownerName: string })[];
  kpis: ({ kpi: Kpi } & Pick<KpiValue, "value" | "band">)[];
  topics: MinutesTopic[];
  /** Notes without a topic. */
  otherNotes: AuthoredNote[];
  parkedNotes: AuthoredNote[];
  /** Photos and files; never audio. */
  attachments: { id: string; fileName: string }[];
};

/** Null if the meeting is gone. One that is still running is taken to end at `now`. */
export async function readMinutes(
  reader: RecordReader,
  meetingId: string,
  now: number,
): Promise<Minutes | null> {
  const meeting = await findMeeting(reader, meetingId);
  if (!meeting) return null;
  const [position, invitees, notes, items, kpis, attachments] =
    await Promise.all([
      readTimerPosition(reader, meeting),
      readInvitees(reader, meetingId),
      readNotes(reader, meetingId),
      readOwnedItems(reader, meetingId),
      readMeetingKpis(reader, meeting),
      reader.list("attachmentsOfMeeting", { key: meetingId }),
    ]);

  const startedAt = meeting.startedAt ?? meeting.startAt;
  const endedAt = Math.max(meeting.endedAt ?? now, startedAt);
  const unparked = notes.filter(({ parked }) => !parked);
  const groups = groupByTopic(
    position.topics,
    unparked.filter(({ kind }) => kind === "note"),
  );
  const topics = groups.flatMap(({ topic, entries }) => {
    if (!topic) return [];
    const actualSeconds = spentSeconds(position, topic, endedAt);
    const reached =
      actualSeconds > 0 || entries.length > 0 || topic === position.topic;
    return { ...topic, actualSeconds, reached, notes: entries };
  });

  return {
    meeting,
    startedAt,
    endedAt,
    onTime: endedOnTime({ endedAt, endAt: meeting.endAt }),
    plannedMinutes: scheduledMinutes(meeting),
    actualSeconds: Math.floor((endedAt - startedAt) / SECOND),
    invitees,
    recipients: recipientsOf(invitees),
    decisions: unparked.filter(({ kind }) => kind === "decision"),
    items,
    kpis: kpis.flatMap(({ kpi, value }) =>
      value === null ? [] : { kpi, value, band: bandOf(kpi, value) },
    ),
    topics,
    otherNotes: groups.at(-1)?.entries ?? [],
    parkedNotes: notes.filter(({ parked }) => parked),
    attachments: attachments.flatMap(({ id, fileName, kind, deleted }) =>
      deleted || kind === "audio" ? [] : { id, fileName },
    ),
  };
}

export function recipientsOf(invitees: Invitee[]): Minutes["recipients"] {
  const byAddress = new Map<string, string>();
  for (const { participant, person } of invitees) {
    if (participant.attended && person.email)
      byAddress.set(person.email, person.name);
  }
  return [...byAddress].map(([email, name]) => ({ name, email }));
}

async function readOwnedItems(
  reader: RecordReader,
  meetingId: string,
): Promise<Minutes["items"]> {
  const all = await reader.list("itemsOfMeeting", { key: meetingId });
  return withOwnerNames(
    reader,
    all.filter(({ removed }) => !removed),
  );
}

export async function withOwnerNames(
  reader: RecordReader,
  items: ActionItem[],
): Promise<Minutes["items"]> {
  const owners = await reader.getMany(
    "person",
    items.map(({ ownerId }) => ownerId),
  );
  return items.map((item) => ({
    ...item,
    ownerName: owners.get(item.ownerId)?.name ?? "",
  }));
}
