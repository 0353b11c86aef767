import type { WorkingSet } from "../change/workingSet";
import { holdsWork } from "../meeting/holdsWork";
import type { Meeting } from "../meeting/meetingSchema";
import { addDays } from "../time/calendarDate";
import { inherit } from "./inherit";
import { hasRule, isWaiting, placeOf, readPlaced, timesOn } from "./occurrence";
import { datesOf } from "./recurrence";
import type { Series } from "./seriesSchema";

/**
 * After a change of schedule, each of the rule's days keeps one occurrence, at
 * the new time. Any other goes, unless someone has prepared something for it;
 * then it takes its day back under a later rule that has that day.
 */
export async function alignSchedule(
  records: WorkingSet,
  series: Series,
  fromSlot = "",
): Promise<void> {
  if (!hasRule(series) || !series.scheduleFrom) return;
  const from = fromSlot > series.scheduleFrom ? fromSlot : series.scheduleFrom;
  const meetings = await readPlaced(records, series, from);
  const claimed = new Set<string>();

  for (const meeting of meetings.sort((a, b) => claimOf(b) - claimOf(a))) {
    if (meeting.deleted) continue;
    const { id } = meeting;
    const slot = placeOf(meeting, series);
    const isFree = !claimed.has(slot);
    claimed.add(slot);
    if (!isWaiting(meeting)) continue;
    if (isFree && datesOf(series, { from: slot, through: slot }).length > 0) {
      if (!meeting.slot) await records.put("meeting", { ...meeting, slot });
      await inherit(
        records,
        "meeting",
        id,
        timesOn(series, slot),
        series.editTimes.firstStart,
      );
    } else if (meeting.slot) {
      const deleted = !(await holdsWork(records, id));
      await records.put("meeting", { ...meeting, slot: null, deleted });
    }
  }
}

// A day goes to the meeting held on it, or else to the one last put there.
function claimOf({ slot, status, editTimes }: Meeting): number {
  if (status !== "scheduled") return Number.MAX_SAFE_INTEGER;
  return slot ? (editTimes.slot ?? 0) : -1;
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
