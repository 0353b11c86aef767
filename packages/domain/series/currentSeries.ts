import type { RecordReader } from "../record/recordReader";
import { DAY } from "../time/duration";
import { dateAt } from "../time/wallClock";
import { hasRule } from "./occurrence";
import { datesOf, type Recurrence, ruleParts } from "./recurrence";
import type { Series } from "./seriesSchema";

// Expanding the rules of years of ended series would hold up each move of a timer.
function isLongOver(
  { recurrenceRule, firstStart }: Recurrence,
  now: number,
): boolean {
  const { FREQ, COUNT, UNTIL } = ruleParts(recurrenceRule);
  const pastInEveryZone = now - 2 * DAY;
  if (UNTIL) {
    return UNTIL < new Date(pastInEveryZone).toISOString().replace(/[-:]/g, "");
  }
  const longestGap = (FREQ === "MONTHLY" ? 35 : 14) * DAY;
  const longestRun = Number(COUNT ?? Infinity) * longestGap;
  return Date.parse(`${firstStart}:00Z`) + longestRun < pastInEveryZone;
}

function hasDatesLeft(series: Series, now: number): boolean {
  if (!hasRule(series) || isLongOver(series, now)) return false;
  const from = dateAt(now, series.timeZone);
  return datesOf(series, { from, limit: 1 }).length > 0;
}

/** The series with a meeting or a date still to come. One that has ended costs no read of its own. */
export async function readCurrentSeries(
  reader: RecordReader,
  now: number,
): Promise<Series[]> {
  const [all, ...unended] = await Promise.all([
    reader.list("series"),
    reader.list("meetingsWithStatus", { key: "live" }),
    reader.list("meetingsWithStatus", { key: "scheduled", from: now - DAY }),
  ]);
  const meet = new Set(
    unended.flat().map(({ cancelled, seriesId }) => !cancelled && seriesId),
  );
  return all.filter((each) => meet.has(each.id) || hasDatesLeft(each, now));
}

/** The series that go on, but have no occurrence after today yet. */
export async function readRunOutSeries(
  reader: RecordReader,
  now: number,
): Promise<Series[]> {
  return (await reader.list("series")).filter(
    (series) =>
      hasRule(series) &&
      (series.generated?.through ?? "") <= dateAt(now, series.timeZone) &&
      hasDatesLeft(series, now),
  );
}
