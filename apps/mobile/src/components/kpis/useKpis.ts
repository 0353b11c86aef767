import {
  type MeetingKpi,
  readMeetingKpis,
} from "@minutewell/domain/kpi/readMeetingKpis";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import type { UseQueryResult } from "@tanstack/react-query";

import { useRecords } from "../../hooks/useRecords";
import {
  type KpiInSeries,
  readKpi,
  readSeriesKpis,
  type SeriesKpis,
} from "../../repositories/kpiRepository";
import { useWorkspace } from "../../session/WorkspaceContext";

export function useKpi(kpiId: string): UseQueryResult<KpiInSeries | null> {
  const { personId } = useWorkspace();
  return useRecords(["kpi", kpiId], (reader) =>
    readKpi(reader, kpiId, personId),
  );
}

export function useSeriesKpis(
  seriesId: string,
): UseQueryResult<SeriesKpis | null> {
  const { personId } = useWorkspace();
  return useRecords(["seriesKpis", seriesId], (reader) =>
    readSeriesKpis(reader, seriesId, personId),
  );
}

export function useMeetingKpis(meeting: Meeting): UseQueryResult<MeetingKpi[]> {
  return useRecords(["meetingKpis", meeting.id, meeting.seriesId], (reader) =>
    readMeetingKpis(reader, meeting),
  );
}
