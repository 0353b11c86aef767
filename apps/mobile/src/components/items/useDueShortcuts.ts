import { readNextMeeting } from "@minutewell/domain/series/neighbours";
import { addDays } from "@minutewell/domain/time/calendarDate";
import { dateAt } from "@minutewell/domain/time/wallClock";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import { useWorkspace } from "../../session/WorkspaceContext";

/** The usual due dates, in order and each once. */
export function useDueShortcuts(
  meetingId: string,
): { date: string; label: string }[] {
  const { t } = useTranslation(["items", "common"]);
  const { today, timeZone } = useFormats();
  const { clock } = useWorkspace();
  const { data: next } = useRecords(
    ["meetingAfter", meetingId, today],
    async (reader) => {
      const meeting = await reader.get("meeting", meetingId);
      return meeting ? readNextMeeting(reader, meeting, clock.now()) : null;
    },
  );

  const labels = new Map<string, string>([[today, t("common:today")]]);
  if (next) {
    const date = dateAt(next.startAt, timeZone);
    if (date !== today) labels.set(date, t("due.nextMeeting"));
  }
  if (next !== undefined && labels.size === 1) {
    labels.set(addDays(today, 1), t("common:tomorrow"));
    labels.set(addDays(today, 7), t("due.inAWeek"));
  }
  return [...labels].map(([date, label]) => ({ date, label }));
}
