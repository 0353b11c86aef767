import CalendarDays from "lucide-react-native/icons/calendar-days";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListCard } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";
import { useCalendars } from "./useCalendars";

export function CalendarsSection(): ReactNode {
  const { t } = useTranslation("calendars");
  const calendars = useCalendars();
  if (!calendars) return null;
  const { permission, all } = calendars;

  return (
    <Section title={t("settings.heading")}>
      <ListCard>
        {permission === "unasked" && (
          <ListRow
            icon={CalendarDays}
            tone="accent"
            title={t("allow")}
            caption={t("unasked.message")}
            onPress={calendars.askPermission}
          />
        )}
        {permission === "denied" && (
          <ListRow
            icon={CalendarOff}
            tone="accent"
            title={t("denied.action")}
            caption={t("denied.message")}
            onPress={calendars.openSettings}
          />
        )}
        {permission === "granted" && all.length === 0 && (
          <ListRow
            icon={CalendarOff}
            title={t("settings.none")}
            caption={t("settings.noneHint")}
          />
        )}
        {all.map(({ id, title, account, color, chosen }) => (
          <SwitchRow
            key={id}
            leading={
              <View
                className="mx-1 h-3 w-3 rounded-full bg-muted"
                style={color ? { backgroundColor: color } : undefined}
              />
            }
            title={title}
            caption={account === title ? undefined : account}
            value={chosen}
            onChange={(on) => calendars.choose(id, on)}
          />
        ))}
      </ListCard>
      <Text variant="caption" tone="muted" className="px-1 pt-2">
        {t("privacy")}
      </Text>
    </Section>
  );
}
