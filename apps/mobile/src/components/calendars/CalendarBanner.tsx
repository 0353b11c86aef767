import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePreference } from "../../hooks/usePreference";
import { Banner } from "../common/Banner";
import { useCalendars } from "./useCalendars";

/** Above the meetings: explains a refusal, or offers the calendar, until it is dismissed. */
export function CalendarBanner({ offers }: { offers?: boolean }): ReactNode {
  const { t } = useTranslation("calendars");
  const calendars = useCalendars();
  const [dismissed, dismiss] = usePreference<string | null>(
    "dismissedCalendarBanner",
    null,
  );
  if (!calendars || dismissed === undefined) return null;
  const { permission, askPermission, openSettings } = calendars;
  const isDenied = permission === "denied";
  if (permission === "granted" || permission === dismissed) return null;
  if (!isDenied && !offers) return null;

  return (
    <Banner
      icon={isDenied ? CalendarOff : CalendarDays}
      tone={isDenied ? "amber" : "accent"}
      className="mx-4 mt-2"
      message={t(`${permission}.message`)}
      action={{
        label: t(`${permission}.action`),
        onPress: isDenied ? openSettings : askPermission,
      }}
      dismiss={{ label: t("dismiss"), onPress: () => dismiss(permission) }}
    />
  );
}
