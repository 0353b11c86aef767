import { MINUTE } from "@minutewell/domain/time/duration";
import { dateAt } from "@minutewell/domain/time/wallClock";
import {
  readLastActivity,
  seemsForgotten,
} from "@minutewell/domain/timer/forgottenMeeting";
import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import { useTick } from "../../hooks/useTick";
import { useWorkspace } from "../../session/WorkspaceContext";

/** The last activity of a meeting that was left running; otherwise null. */
export function useForgottenSince(
  position: TimerPosition,
): { at: number; time: string } | null {
  const { timeZone, time, weekdayDate } = useFormats();
  const now = useTick(useWorkspace().clock, MINUTE);
  const { meeting, timer } = position;
  const { data: at } = useRecords(
    ["lastActivity", meeting.id, timer.startedAt],
    (reader) => readLastActivity(reader, position),
    { enabled: seemsForgotten(position, timer.startedAt, now) },
  );
  if (at === undefined || !seemsForgotten(position, at, now)) return null;
  return {
    at,
    time:
      dateAt(at, timeZone) === dateAt(now, timeZone)
        ? time(at)
        : `${weekdayDate(at)}, ${time(at)}`,
  };
}
