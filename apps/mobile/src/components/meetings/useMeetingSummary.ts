import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import {
  type MeetingSummary,
  readMeetingSummary,
} from "../../repositories/meetingRepository";
import { useWorkspace } from "../../session/WorkspaceContext";

/** Read row by row, so that only the meetings in view cost anything. */
export function useMeetingSummary({ id: meetingId, deviceOnly }: Meeting): {
  summary: MeetingSummary | null | undefined;
  /** Blank, but a line high, until it has been read. */
  agenda: string;
} {
  const { t } = useTranslation(["meetings", "calendars"]);
  const { clock } = useWorkspace();
  const { today } = useFormats();
  const { data: summary } = useRecords(
    ["meetingSummary", meetingId, today],
    (reader) => readMeetingSummary(reader, meetingId, clock.now()),
  );
  if (deviceOnly) return { summary, agenda: t("calendars:fromCalendar") };
  return {
    summary,
    agenda: summary ? t("row.topics", { count: summary.topics }) : "\u00a0",
  };
}
