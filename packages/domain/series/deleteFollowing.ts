import { update, type Write } from "../change/change";
import type { Editor } from "../change/editor";
import type { Meeting } from "../meeting/meetingSchema";
import { requireOwnMeeting } from "../meeting/requireMeeting";
import { addDays } from "../time/calendarDate";
import { hasRule, placeOf, readUnbegun } from "./occurrence";
import { datesOf, joinRule, ruleParts, untilEndOf } from "./recurrence";
import type { Series } from "./seriesSchema";
import { requireOwnSeries } from "./standing";

/** Deletes a meeting and the later ones that have not begun. The series keeps its past and its KPIs. */
export async function deleteFollowing(
  editor: Editor,
  meetingId: string,
): Promise<void> {
  const meeting = await requireOwnMeeting(editor, meetingId);
  const series = await requireOwnSeries(editor, meeting);
  const later = await readUnbegun(editor, series.id, meeting.startAt + 1);
  await editor.change([
    ...endBefore(series, meeting),
    ...[meeting, ...later].map(({ id }) =>
      update("meeting", id, { deleted: true }),
    ),
  ]);
}

function endBefore(series: Series, meeting: Meeting): Write[] {
  if (!hasRule(series)) return [];
  const slot = placeOf(meeting, series);
  if (datesOf(series, { from: slot, limit: 1 }).length === 0) return [];
  const recurrenceRule = joinRule({
    ...ruleParts(series.recurrenceRule),
    COUNT: undefined,
    UNTIL: untilEndOf(addDays(slot, -1), series.timeZone),
  });
  return [update("series", series.id, { recurrenceRule, scheduleFrom: slot })];
}
