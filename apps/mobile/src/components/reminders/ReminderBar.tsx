import { describeReminder } from "@minutewell/i18n/describeReminder";
import Bell from "lucide-react-native/icons/bell";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useShowFailure } from "../../hooks/useShowFailure";
import { Banner } from "../common/Banner";
import { IconButton } from "../common/IconButton";
import { useAnnouncement } from "../common/useAnnouncement";
import { useReminders } from "./RemindersProvider";
import { useOpenOwed } from "./useOpenOwed";

/** Shows the reminders that the system would not. */
export function ReminderBar(): ReactNode {
  const { t } = useTranslation("reminders");
  const openOwed = useOpenOwed();
  const reminders = useReminders();
  const showFailure = useShowFailure();

  const message = reminders?.inApp
    .map((reminder) => describeReminder(t, reminder))
    .join("\n");
  useAnnouncement(message);
  if (!reminders || !message) return null;

  const dismiss = (): Promise<void> => reminders.dismiss().catch(showFailure);
  return (
    <View className="flex-row items-center justify-center bg-accent-tint">
      <Banner
        strip
        tone="accent"
        icon={Bell}
        message={message}
        className="shrink pr-0"
        action={{
          label: t("view"),
          onPress() {
            openOwed();
            return dismiss();
          },
        }}
      />
      <IconButton
        icon={X}
        tone="accent"
        label={t("dismiss")}
        onPress={dismiss}
      />
    </View>
  );
}
