import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../common/EmptyState";

export function MeetingGone(): ReactNode {
  const { t } = useTranslation("live");
  return (
    <EmptyState
      icon={CalendarX}
      title={t("gone.title")}
      body={t("gone.body")}
    />
  );
}
