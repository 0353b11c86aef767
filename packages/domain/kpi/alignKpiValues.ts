import type { WorkingSet } from "../change/workingSet";
import { bandOf } from "./kpiRules";
import type { KpiValue } from "./kpiSchema";

async function findAffected(records: WorkingSet): Promise<KpiValue[]> {
  const groups = [records.editsOf("kpiValue").flatMap((e) => e.after ?? [])];
  for (const { id, before } of records.editsOf("kpi")) {
    if (before) groups.push(await records.list("valuesOfKpi", { key: id }));
  }
  for (const { id, before, after } of records.editsOf("meeting")) {
    if (before?.seriesId && after && before.startAt !== after.startAt) {
      groups.push(await records.list("valuesOfMeeting", { key: id }));
    }
  }
  return groups.flat();
}

/**
 * Keeps each value's band true to its KPI's targets, and its time to its
 * meeting's, also where it was logged on a device that knew older ones.
 */
export async function alignKpiValues(records: WorkingSet): Promise<void> {
  const values = await findAffected(records);
  if (values.length === 0) return;
  const kpiIds = values.map(({ kpiId }) => kpiId);
  const meetingIds = values.map(({ meetingId }) => meetingId);
  const kpis = await records.getMany("kpi", kpiIds);
  const meetings = await records.getMany("meeting", meetingIds);

  for (const logged of values) {
    const kpi = kpis.get(logged.kpiId);
    const meetingStartAt = meetings.get(logged.meetingId)?.startAt;
    if (!kpi || meetingStartAt === undefined) continue;
    const band = bandOf(kpi, logged.value);
    if (band !== logged.band || meetingStartAt !== logged.meetingStartAt) {
      await records.put("kpiValue", { ...logged, band, meetingStartAt });
    }
  }
}
