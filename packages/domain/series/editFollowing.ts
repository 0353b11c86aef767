import { create, update, type Write } from "../change/change";
import type { Editor } from "../change/editor";
import type { Meeting } from "../meeting/meetingSchema";
import type { Participant } from "../people/participantSchema";
import { generateOccurrences } from "./generateOccurrences";
import { hasRule, placeOf } from "./occurrence";
import type { Repeat } from "./repeat";
import { toRepeat } from "./repeatRule";
import { reschedule } from "./reschedule";
import { scheduleOf } from "./scheduleOf";
import { type Series, seriesInviteeId } from "./seriesSchema";
import { requireOwnSeries } from "./standing";

/**
 * "This and following": runs an edit of one meeting, and makes what it did to
 * the title, time and invitees hold for the later ones. A `repeat` replaces the
 * rule; null ends the series with this meeting.
 */
export async function editFollowing<Result>(
  editor: Editor,
  meetingId: string,
  edit: () => Promise<Result>,
  repeat?: Repeat | null,
): Promise<Result> {
  const readPeople = (): Promise<Participant[]> =>
    editor.list("participantsOfMeeting", { key: meetingId });
  const before = await editor.require("meeting", meetingId);
  const series = await requireOwnSeries(editor, before);
  const peopleBefore = await readPeople();

  const result = await edit();

  const after = await editor.require("meeting", meetingId);
  const from = Math.min(before.startAt, after.startAt);
  if (after.title !== before.title) {
    const { title } = after;
    await editor.change([
      update("series", series.id, { title, titleFrom: from }),
    ]);
  }
  await passOnSchedule(editor, series, before, after, repeat);
  await editor.change(
    inviteeWrites(series.id, from, peopleBefore, await readPeople()),
  );
  await generateOccurrences(editor, series.id);
  return result;
}

async function passOnSchedule(
  editor: Editor,
  series: Series,
  before: Meeting,
  after: Meeting,
  repeat: Repeat | null | undefined,
): Promise<void> {
  const moved =
    after.startAt !== before.startAt || after.endAt !== before.endAt;
  if (!hasRule(series) || (!moved && repeat === undefined)) return;
  const wanted =
    repeat === undefined ? toRepeat(series, placeOf(before, series)) : repeat;
  await reschedule(
    editor,
    series,
    before,
    scheduleOf(after, wanted, series.timeZone),
  );
}

function inviteeWrites(
  seriesId: string,
  appliesFrom: number,
  before: Participant[],
  after: Participant[],
): Write[] {
  const wasRemoved = new Map(before.map(({ id, removed }) => [id, removed]));
  return after
    .filter(({ id, removed }) => removed !== (wasRemoved.get(id) ?? true))
    .flatMap(({ personId, order, removed }) => {
      const id = seriesInviteeId(seriesId, personId);
      return [
        create("seriesInvitee", id, { seriesId, personId, order, removed }),
        update("seriesInvitee", id, { removed, appliesFrom }),
      ];
    });
}
