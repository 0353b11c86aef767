import type { Meeting } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";
import type { Kpi } from "./kpiSchema";

export type MeetingKpi = { kpi: Kpi; value: string | null };

/** The series' KPIs with this meeting's values. An archived one shows only where it was logged. */
export async function readMeetingKpis(
  reader: RecordReader,
  { id, seriesId }: Pick<Meeting, "id" | "seriesId">,
): Promise<MeetingKpi[]> {
  if (!seriesId) return [];
  const [kpis, logged] = await Promise.all([
    reader.list("kpisOfSeries", { key: seriesId }),
    reader.list("valuesOfMeeting", { key: id }),
  ]);
  const values = new Map(
    logged.map(({ kpiId, value, removed }) => [kpiId, removed ? null : value]),
  );
  return kpis
    .map((kpi) => ({ kpi, value: values.get(kpi.id) ?? null }))
    .filter(({ kpi, value }) => !kpi.archived || value !== null);
}
