import { groupBy } from "@minutewell/domain/groupBy";
import { isTypeLocked } from "@minutewell/domain/kpi/checkKpiEdit";
import type { Kpi, KpiValue } from "@minutewell/domain/kpi/kpiSchema";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { RecordReader } from "@minutewell/domain/record/recordReader";
import { readCurrentSeries } from "@minutewell/domain/series/currentSeries";
import type { Series } from "@minutewell/domain/series/seriesSchema";
import { isStandingInvitee } from "@minutewell/domain/series/standing";

export type SeriesKpis = {
  series: Series;
  active: Kpi[];
  archived: Kpi[];
  /** False for a guest of single meetings, who only logs values. */
  editable: boolean;
};

export async function readSeriesKpis(
  reader: RecordReader,
  seriesId: string,
  personId: string,
): Promise<SeriesKpis | null> {
  const [series, kpis, editable] = await Promise.all([
    reader.get("series", seriesId),
    reader.list("kpisOfSeries", { key: seriesId }),
    isStandingInvitee(reader, seriesId, personId),
  ]);
  if (!series) return null;
  const active = kpis.filter((kpi) => !kpi.archived);
  const archived = kpis.filter((kpi) => kpi.archived);
  return { series, active, archived, editable };
}

export type ListedSeries = { series: Series; activeKpis: number };

/** The series that have KPIs or could get some, by title. */
export async function readListedSeries(
  reader: RecordReader,
  personId: string,
  now: number,
): Promise<ListedSeries[]> {
  const [all, current, kpis] = await Promise.all([
    reader.list("series"),
    readCurrentSeries(reader, now),
    reader.list("kpis"),
  ]);
  const kpisOf = groupBy(kpis, ({ seriesId }) => seriesId);
  const without = current.filter(({ id }) => !kpisOf.has(id));
  const editable = await Promise.all(
    without.map(({ id }) => isStandingInvitee(reader, id, personId)),
  );
  const { compare } = new Intl.Collator();
  return [
    ...all.filter(({ id }) => kpisOf.has(id)),
    ...without.filter((_, place) => editable[place]),
  ]
    .sort((one, other) => compare(one.title, other.title))
    .map((series) => ({
      series,
      activeKpis:
        kpisOf.get(series.id)?.filter(({ archived }) => !archived).length ?? 0,
    }));
}

export type KpiInSeries = {
  kpi: Kpi;
  series: Series;
  editable: boolean;
  hasValues: boolean;
};

export async function readKpi(
  reader: RecordReader,
  kpiId: string,
  personId: string,
): Promise<KpiInSeries | null> {
  const kpi = await reader.get("kpi", kpiId);
  if (!kpi) return null;
  const [series, editable, hasValues] = await Promise.all([
    reader.get("series", kpi.seriesId),
    isStandingInvitee(reader, kpi.seriesId, personId),
    isTypeLocked(reader, kpiId),
  ]);
  return series ? { kpi, series, editable, hasValues } : null;
}

/** Oldest first. Without a limit, all of them. */
export async function readLatestValues(
  reader: RecordReader,
  kpiId: string,
  range: { limit?: number; before?: number } = {},
): Promise<KpiValue[]> {
  const query = { ...range, key: kpiId, descending: true };
  return [...(await reader.list("valuesOfKpi", query))].reverse();
}

/** A meeting at which a value was, or could have been, logged. */
export type Occasion = Pick<KpiValue, "meetingId" | "meetingStartAt">;

function latestOccasions(
  meetings: Meeting[],
  values: KpiValue[],
  limit: number,
): Occasion[] {
  const times = new Map([
    ...values.map((value) => [value.meetingId, value.meetingStartAt] as const),
    ...meetings.map(({ id, startAt }) => [id, startAt] as const),
  ]);
  return [...times]
    .map(([meetingId, meetingStartAt]) => ({ meetingId, meetingStartAt }))
    .sort((one, other) => other.meetingStartAt - one.meetingStartAt)
    .slice(0, limit);
}

/** A quarter of weekly meetings. */
export const SCORECARD_LENGTH = 13;

export type Trend = { kpi: Kpi; values: KpiValue[] };
export type Scores = { trends: Trend[]; occasions: Occasion[] };

export async function readScores(
  reader: RecordReader,
  key: string,
): Promise<Scores> {
  const limit = SCORECARD_LENGTH;
  const [kpis, held] = await Promise.all([
    reader.list("kpisOfSeries", { key }),
    reader.list("heldMeetingsOfSeries", { key, limit, descending: true }),
  ]);
  const trends = await Promise.all(
    kpis
      .filter(({ archived }) => !archived)
      .map(async (kpi) => ({
        kpi,
        values: await readLatestValues(reader, kpi.id, { limit }),
      })),
  );
  const values = trends.flatMap((trend) => trend.values);
  return { trends, occasions: latestOccasions(held, values, limit) };
}

export type HistoryEntry = Occasion & {
  value: string | null;
  skipped: boolean;
};

// A holiday week can be filled in, but a series left alone must not bury its values.
const SKIPPED_MEETINGS = 4;

/** A KPI's values and the meetings that lack one, latest first. */
export async function readHistory(
  reader: RecordReader,
  kpiId: string,
  { limit, now }: { limit: number; now: number },
): Promise<HistoryEntry[]> {
  const kpi = await reader.get("kpi", kpiId);
  if (!kpi) return [];
  const latest = { key: kpi.seriesId, descending: true };
  const [values, held, unended] = await Promise.all([
    readLatestValues(reader, kpiId, { limit }),
    reader.list("heldMeetingsOfSeries", { ...latest, limit }),
    reader.list("unendedMeetingsOfSeries", {
      ...latest,
      before: now,
      limit: SKIPPED_MEETINGS,
    }),
  ]);
  const skipped = unended.filter(
    ({ status, endAt }) => status === "scheduled" && endAt < now,
  );
  const logged = new Map(values.map((each) => [each.meetingId, each.value]));
  const meetings = kpi.archived ? [] : [...held, ...skipped];
  return latestOccasions(meetings, values, limit).map((occasion) => ({
    ...occasion,
    value: logged.get(occasion.meetingId) ?? null,
    skipped: skipped.some(({ id }) => id === occasion.meetingId),
  }));
}
