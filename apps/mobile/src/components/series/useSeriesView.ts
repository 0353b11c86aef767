import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import type { UseQueryResult } from "@tanstack/react-query";

import { useRecords } from "../../hooks/useRecords";
import {
  readSeriesView,
  type SeriesView,
} from "../../repositories/seriesRepository";
import { useWorkspace } from "../../session/WorkspaceContext";

/** Null for a meeting that does not repeat. */
export function useSeriesView(
  meetingId: string,
): UseQueryResult<SeriesView | null> {
  const { personId } = useWorkspace();
  return useRecords(["seriesView", meetingId], (reader) =>
    readSeriesView(reader, meetingId, personId),
  );
}

export function topicRepeats(
  { seriesTopicId }: AgendaTopic,
  view: SeriesView | null | undefined,
): boolean {
  return view?.standingTopicIds.some((id) => id === seriesTopicId) ?? false;
}
