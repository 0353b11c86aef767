import type { WorkingSet } from "../change/workingSet";
import { holdsWork } from "../meeting/holdsWork";
import type { Meeting } from "../meeting/meetingSchema";
import { addDays } from "../time/calendarDate";
import { inherit } from "./inherit";
import { hasRule, isWaiting, timesOn } from "./occurrence";
import { datesOf } from "./recurrence";
import type { Series } from "./seriesSchema";

/**
 * After a change of schedule, each of the rule's days keeps one occurrence, at
 * the new time. Any other goes, unless someone has prepared something for it.
 */
export async function alignSchedule(
  records: WorkingSet,
  series: Series,
  fromSlot = "",
): Promise<void> {
  if (!hasRule(series) || !series.scheduleFrom) return;
  const from = fromSlot > series.scheduleFrom ? fromSlot : series.scheduleFrom;
  const meetings = await records.list("slotsOfSeries", {
    key: series.id,
    from,
  });
  const claimed = new Set<string>();

  for (const meeting of meetings.sort((a, b) => claimOf(b) - claimOf(a))) {
    const { id, slot } = meeting;
    if (!slot || meeting.deleted) continue;
    const isFree = !claimed.has(slot);
    claimed.add(slot);
    if (!isWaiting(meeting)) continue;
    if (isFree && datesOf(series, { from: slot, through: slot }).length > 0) {
      await inherit(
        records,
        "meeting",
        id,
        timesOn(series, slot),
        series.editTimes.firstStart,
      );
    } else {
      const deleted = !(await holdsWork(records, id));
      await records.put("meeting", { ...meeting, slot: null, deleted });
    }
  }
}

// A day goes to the meeting held on it, or else to the one last put there.
function claimOf({ status, editTimes }: Meeting): number {
  return status === "scheduled"
    ? (editTimes.slot ?? 0)
    : Number.MAX_SAFE_INTEGER;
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
