import { update, type Write } from "../change/change";
import type { Editor } from "../change/editor";
import { isUnlisted } from "../meeting/holdsWork";
import type { Meeting } from "../meeting/meetingSchema";
import { addDays, daysBetween } from "../time/calendarDate";
import { isWaiting, placeOf, type Schedule, timesOn } from "./occurrence";
import { datesOf, firstDateOf } from "./recurrence";
import type { Series } from "./seriesSchema";

/**
 * Gives the series a new schedule that begins with `meeting`, as it was before
 * the edit. The series is not split, so its KPIs and carried items stay one.
 */
export async function reschedule(
  editor: Editor,
  series: Series,
  meeting: Meeting,
  schedule: Schedule,
): Promise<void> {
  const oldSlot = placeOf(meeting, series);
  const slot = firstDateOf(schedule);
  const days = daysBetween(oldSlot, slot);
  const scheduleFrom = days < 0 ? slot : oldSlot;
  const rescheduled = { ...series, ...schedule };
  const query = { key: series.id, from: scheduleFrom };
  const following: Meeting[] = [];
  for (const other of await editor.list("slotsOfSeries", query)) {
    if (other.id === meeting.id || (await isUnlisted(editor, other))) continue;
    following.push(other);
  }

  await editor.change([
    update("series", series.id, { ...schedule, scheduleFrom }),
    update("meeting", meeting.id, {
      slot,
      cancelled: false,
      ...timesOn(schedule, slot),
    }),
    ...shiftSlots(following, rescheduled, days),
  ]);
}

// Mondays that become Tuesdays move along, and keep what was prepared for them.
function shiftSlots(
  meetings: Meeting[],
  schedule: Series & Schedule,
  days: number,
): Write[] {
  const last = meetings.at(-1)?.slot;
  if (!last) return [];
  const from = addDays(firstDateOf(schedule), 1);
  const through = addDays(last, Math.max(days, 0));
  const dates = new Set(datesOf(schedule, { from, through }));
  const taken = new Set(meetings.map((one) => placeOf(one, schedule)));

  return meetings.filter(isWaiting).flatMap(({ id, slot }) => {
    if (!slot || dates.has(slot)) return [];
    const shifted = addDays(slot, days);
    return dates.has(shifted) && !taken.has(shifted)
      ? update("meeting", id, { slot: shifted, ...timesOn(schedule, shifted) })
      : [];
  });
}
