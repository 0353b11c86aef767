import type { WorkingSet } from "../change/workingSet";
import type { Meeting } from "../meeting/meetingSchema";
import { addDays } from "../time/calendarDate";
import { inherit } from "./inherit";
import { hasRule, isUnbegun, placeOf, timesOn } from "./occurrence";
import { datesOf } from "./recurrence";
import type { Series } from "./seriesSchema";

/**
 * After a change of schedule, each of the rule's days keeps one occurrence, at
 * the new time. Any other is cancelled until a later rule has its day. None is
 * deleted: a teammate's notes may still be on their way.
 */
export async function alignSchedule(
  records: WorkingSet,
  series: Series,
  fromSlot = "",
  throughSlot?: string,
): Promise<void> {
  const { id: key, scheduleFrom, editTimes } = series;
  if (!scheduleFrom || !editTimes.scheduleFrom || !hasRule(series)) return;
  const from = fromSlot > scheduleFrom ? fromSlot : scheduleFrom;
  const before = throughSlot && addDays(throughSlot, 1);
  if (before && before <= from) return;
  const meetings = await records.list("slotsOfSeries", { key, from, before });
  const claimed = new Set<string>();

  for (const meeting of meetings.sort((a, b) => claimOf(b) - claimOf(a))) {
    const { id } = meeting;
    const slot = placeOf(meeting, series);
    const isTaken = claimed.has(slot);
    claimed.add(slot);
    if (!isUnbegun(meeting)) continue;

    const cancelled =
      isTaken || datesOf(series, { from: slot, through: slot }).length === 0;
    await inherit(
      records,
      "meeting",
      id,
      { cancelled },
      editTimes.scheduleFrom,
    );
    if (cancelled) continue;
    const times = timesOn(series, slot);
    await inherit(records, "meeting", id, times, editTimes.firstStart);
  }
}

// A day goes to the meeting last put there, or else to the one that has it.
function claimOf({ cancelled, editTimes }: Meeting): number {
  return editTimes.slot ?? (cancelled ? -1 : 0);
}

/**
 * Every change of schedule counts a revision, also one that loses. After two
 * that crossed, neither device's progress stands, and the days are filled anew.
 */
export async function restartGeneration(
  records: WorkingSet,
  series: Series,
): Promise<void> {
  if (!series.scheduleFrom) return;
  const eve = addDays(series.scheduleFrom, -1);
  const { revision = 0, through = eve } = series.generated ?? {};
  const generated = {
    revision: revision + 1,
    through: through < series.scheduleFrom ? through : eve,
  };
  await records.put("series", { ...series, generated });
}
