import { create, type Write } from "../change/change";
import type { Editor } from "../change/editor";
import { limits } from "../limits";
import type { Meeting } from "../meeting/meetingSchema";
import { readOwnPersonIds } from "../people/identity";
import { createParticipant } from "../people/participantWrites";
import type { RecordReader } from "../record/recordReader";
import { reservedId } from "../record/reservedId";
import { RuleError } from "../ruleError";
import {
  type Series,
  type SeriesInvitee,
  type SeriesTopic,
  seriesInviteeId,
} from "./seriesSchema";

/** What every occurrence of a series begins with. */
export type Standing = { invitees: SeriesInvitee[]; topics: SeriesTopic[] };

export async function readStanding(
  reader: RecordReader,
  seriesId: string,
): Promise<Standing> {
  const invitees = await reader.list("inviteesOfSeries", { key: seriesId });
  const topics = await reader.list("topicsOfSeries", { key: seriesId });
  return {
    invitees: invitees.filter(({ removed }) => !removed),
    topics: topics.filter(({ removed }) => !removed),
  };
}

/** Only they edit the series and its KPIs, or generate its occurrences. */
export async function isStandingInvitee(
  reader: RecordReader,
  seriesId: string,
  personId: string,
): Promise<boolean> {
  const ownIds = await readOwnPersonIds(reader, personId);
  return hasStandingInvitee(reader, seriesId, ownIds);
}

export async function hasStandingInvitee(
  reader: RecordReader,
  seriesId: string,
  amongIds: string[],
): Promise<boolean> {
  const invitees = await reader.getMany(
    "seriesInvitee",
    amongIds.map((id) => seriesInviteeId(seriesId, id)),
  );
  return [...invitees.values()].some(({ removed }) => !removed);
}

export async function requireOwnSeries(
  editor: Editor,
  { seriesId }: Meeting,
): Promise<Series> {
  if (
    !seriesId ||
    !(await isStandingInvitee(editor, seriesId, editor.personId))
  ) {
    throw new RuleError("notAllowed");
  }
  return editor.require("series", seriesId);
}

export function topicCopyId(meetingId: string, seriesTopicId: string): string {
  return reservedId({ roomId: meetingId }, seriesTopicId);
}

export function standingCopies(
  meetingId: string,
  { invitees, topics }: Standing,
): Write[] {
  return [
    ...invitees
      .slice(0, limits.participantsPerMeeting)
      .map(({ personId, order }) =>
        createParticipant(meetingId, personId, order),
      ),
    ...topics
      .slice(0, limits.topicsPerMeeting)
      .map(({ id, order, title, plannedMinutes }) =>
        create("agendaTopic", topicCopyId(meetingId, id), {
          meetingId,
          seriesTopicId: id,
          order,
          title,
          plannedMinutes,
        }),
      ),
  ];
}

function roomLeft(records: { removed: boolean }[], limit: number): number {
  return Math.max(0, limit - records.filter(({ removed }) => !removed).length);
}

/** Gives occurrences the standing invitees and topics that they never had. */
export async function addMissingCopies(
  editor: Editor,
  seriesId: string,
  meetings: Meeting[],
): Promise<void> {
  if (meetings.length === 0) return;
  const standing = await readStanding(editor, seriesId);
  const sources = [...standing.invitees, ...standing.topics];
  for (const { id, startAt } of meetings) {
    if (sources.every(({ appliesFrom }) => appliesFrom > startAt)) continue;
    const people = await editor.list("participantsOfMeeting", { key: id });
    const agenda = await editor.list("topicsOfMeeting", { key: id });
    const invited = new Set(people.map(({ personId }) => personId));
    const copied = new Set(agenda.map(({ seriesTopicId }) => seriesTopicId));

    const invitees = standing.invitees
      .filter((one) => one.appliesFrom <= startAt && !invited.has(one.personId))
      .slice(0, roomLeft(people, limits.participantsPerMeeting));
    const topics = standing.topics
      .filter((one) => one.appliesFrom <= startAt && !copied.has(one.id))
      .slice(0, roomLeft(agenda, limits.topicsPerMeeting));
    await editor.generate(standingCopies(id, { invitees, topics }));
  }
}
