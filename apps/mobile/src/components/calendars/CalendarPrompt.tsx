import CalendarDays from "lucide-react-native/icons/calendar-days";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { useCalendars } from "./useCalendars";

export function CalendarPrompt(): ReactNode {
  const { t } = useTranslation("calendars");
  const calendars = useCalendars();
  if (calendars?.permission !== "unasked") return null;
  return (
    <>
      <Button
        variant="secondary"
        icon={CalendarDays}
        label={t("allow")}
        onPress={calendars.askPermission}
      />
      <Text variant="caption" tone="muted" className="max-w-64 text-center">
        {t("privacy")}
      </Text>
    </>
  );
}
