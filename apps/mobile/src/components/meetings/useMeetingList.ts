import { isOver } from "@minutewell/domain/carryOver/nextToCome";
import {
  type MeetingPage,
  readPast,
  readUpcoming,
} from "@minutewell/domain/meeting/meetingLists";
import { MINUTE } from "@minutewell/domain/time/duration";
import { startOfDate } from "@minutewell/domain/time/wallClock";
import type { UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import { useTick } from "../../hooks/useTick";
import { useWorkspace } from "../../session/WorkspaceContext";
import type { Period } from "./usePeriod";

const FIRST_PAGE = 40;
const reads = { upcoming: readUpcoming, past: readPast };

export function useMeetingList(period: Period): {
  query: UseQueryResult<MeetingPage>;
  /** The first meeting that has neither begun nor been missed. */
  nextId: string | undefined;
  loadMore(): void;
} {
  const { today, timeZone } = useFormats();
  const now = useTick(useWorkspace().clock, MINUTE);
  const [limit, setLimit] = useState(FIRST_PAGE);
  const query = useRecords(
    ["meetings", period, today, timeZone, limit],
    (reader) => reads[period](reader, startOfDate(today, timeZone), limit),
    { keepPrevious: true },
  );
  const { meetings = [], hasMore } = query.data ?? {};

  return {
    query,
    nextId:
      period === "upcoming"
        ? meetings.find(
            (meeting) =>
              meeting.status === "scheduled" && !isOver(meeting, now),
          )?.id
        : undefined,
    loadMore() {
      // One growing window has no gaps when meetings move, and doubling keeps rereading it cheap.
      if (hasMore) setLimit(2 * meetings.length);
    },
  };
}
