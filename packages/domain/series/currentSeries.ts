import type { RecordReader } from "../record/recordReader";
import { DAY } from "../time/duration";
import { dateAt } from "../time/wallClock";
import { hasRule } from "./occurrence";
import { datesOf } from "./recurrence";
import type { Series } from "./seriesSchema";

function hasDatesLeft(series: Series, now: number): boolean {
  if (!hasRule(series)) return false;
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
