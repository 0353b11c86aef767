import { readTopics } from "../agenda/agenda";
import { create, update } from "../change/change";
import type { Editor } from "../change/editor";
import { requireOwnMeeting } from "../meeting/requireMeeting";
import { readInvitedIds } from "../people/invitedIds";
import { reservedId } from "../record/reservedId";
import { RuleError } from "../ruleError";
import { generateOccurrences } from "./generateOccurrences";
import { timesOn } from "./occurrence";
import { firstDateOf } from "./recurrence";
import type { Repeat } from "./repeat";
import { scheduleOf } from "./scheduleOf";
import { seriesInviteeId } from "./seriesSchema";

/** Makes a single meeting the first of a series, with its people and topics as the standing ones. */
export async function repeatMeeting(
  editor: Editor,
  meetingId: string,
  repeat: Repeat,
  timeZone: string,
): Promise<string> {
  const meeting = await requireOwnMeeting(editor, meetingId);
  if (meeting.seriesId) throw new RuleError("notAllowed");

  const { title, creatorId } = meeting;
  const seriesId = reservedId({ personId: creatorId }, meetingId);
  const schedule = scheduleOf(meeting, repeat, timeZone);
  const slot = firstDateOf(schedule);
  const times = timesOn(schedule, slot);
  // A meeting that has begun keeps its time, and so takes no slot on a later day.
  const place =
    meeting.status === "scheduled"
      ? { slot, ...times }
      : { slot: times.startAt <= meeting.startAt ? slot : null };
  const topics = await readTopics(editor, meetingId);
  const personIds = new Set([
    creatorId,
    ...(await readInvitedIds(editor, "participantsOfMeeting", meetingId)),
  ]);

  await editor.change([
    create("series", seriesId, {
      title,
      creatorId,
      source: "manual",
      ...schedule,
    }),
    ...[...personIds].map((personId, order) =>
      create("seriesInvitee", seriesInviteeId(seriesId, personId), {
        seriesId,
        personId,
        order,
      }),
    ),
    update("meeting", meetingId, { seriesId, ...place }),
    ...topics.flatMap(({ id, order, title, plannedMinutes }) => {
      const seriesTopicId = reservedId({ roomId: seriesId }, id);
      return [
        create("seriesTopic", seriesTopicId, {
          seriesId,
          order,
          title,
          plannedMinutes,
        }),
        update("agendaTopic", id, { seriesTopicId }),
      ];
    }),
  ]);
  await generateOccurrences(editor, seriesId);
  return seriesId;
}
