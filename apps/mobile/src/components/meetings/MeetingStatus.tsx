import {
  isCalledOff,
  type Meeting,
} from "@minutewell/domain/meeting/meetingSchema";
import { endedOnTime } from "@minutewell/domain/timer/punctuality";
import Repeat from "lucide-react-native/icons/repeat";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { MeetingSummary } from "../../repositories/meetingRepository";
import { Badge } from "../common/Badge";
import { Icon } from "../common/Icon";
import type { Period } from "./usePeriod";

type Props = {
  meeting: Meeting;
  period: Period;
  summary: MeetingSummary | null | undefined;
};

/** The one thing most worth knowing about a row. */
export function MeetingStatus({ meeting, period, summary }: Props): ReactNode {
  const { t } = useTranslation(["meetings", "calendars"]);
  if (meeting.status === "live") {
    return <Badge tone="accent" label={t("row.live")} />;
  }
  if (meeting.status === "ended") {
    return endedOnTime(meeting) ? (
      <Badge tone="green" label={t("row.onTime")} />
    ) : (
      <Badge tone="amber" label={t("row.ranOver")} />
    );
  }
  if (isCalledOff(meeting))
    return <Badge tone="amber" label={t("calendars:cancelled")} />;
  if (period === "past") return <Badge label={t("row.notHeld")} />;
  if (summary?.plan.over) {
    const label = t("row.over", { count: summary.plan.over });
    return <Badge tone="amber" label={label} />;
  }
  if (summary?.carried) {
    return <Badge label={t("row.carried", { count: summary.carried })} />;
  }
  const icon = meeting.seriesId ? Repeat : meeting.deviceOnly && Smartphone;
  return icon && <Icon icon={icon} tone="muted" size={16} />;
}
