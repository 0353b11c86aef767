import {
  isCalledOff,
  type Meeting,
} from "@minutewell/domain/meeting/meetingSchema";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useWorkspace } from "../../session/WorkspaceContext";
import { Banner } from "../common/Banner";

/** Says why a meeting is cancelled, or what the first edit of an untouched one will do. */
export function CalendarNotice({ meeting }: { meeting: Meeting }): ReactNode {
  const { t } = useTranslation("calendars");
  const { account } = useWorkspace();
  if (isCalledOff(meeting)) {
    return (
      <Banner
        icon={CalendarX}
        tone="amber"
        className="mt-2"
        message={t(
          meeting.externalEventId ? "notice.cancelled" : "notice.leftSeries",
        )}
      />
    );
  }
  if (!account || !meeting.deviceOnly) return null;
  return (
    <Banner
      icon={Smartphone}
      className="mt-2"
      message={t("notice.untouched")}
    />
  );
}
