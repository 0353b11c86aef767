import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import {
  type MeetingSummary,
  readMeetingSummary,
} from "../../repositories/meetingRepository";
import { useWorkspace } from "../../session/WorkspaceContext";

/** Read row by row, so that only the meetings in view cost anything. */
export function useMeetingSummary(meetingId: string): {
  summary: MeetingSummary | null | undefined;
  /** Blank, but a line high, until it has been read. */
  agenda: string;
} {
  const { t } = useTranslation("meetings");
  const { clock } = useWorkspace();
  const { today } = useFormats();
  const { data: summary } = useRecords(
    ["meetingSummary", meetingId, today],
    (reader) => readMeetingSummary(reader, meetingId, clock.now()),
  );
  return {
    summary,
    agenda: summary ? t("row.topics", { count: summary.topics }) : "\u00a0",
  };
}
