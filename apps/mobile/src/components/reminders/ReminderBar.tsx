import { describeReminder } from "@minutewell/i18n/describeReminder";
import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { usePorts } from "../../contexts/PortsContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { Banner } from "../common/Banner";
import { IconButton } from "../common/IconButton";
import { useAnnouncement } from "../common/useAnnouncement";
import { useReminders } from "./RemindersProvider";

/** Shows the reminders that the system would not. Any reminder, when tapped, opens "I owe". */
export function ReminderBar(): ReactNode {
  const { t } = useTranslation("reminders");
  const { notifier } = usePorts();
  const navigation = useNavigation();
  const reminders = useReminders();
  const showFailure = useShowFailure();

  const openOwed = useCallback(
    () =>
      navigation.navigate(
        "Tabs",
        { screen: "Items", params: { side: "iOwe" } },
        { pop: true },
      ),
    [navigation],
  );
  // The tap that launched the app has to wait for the navigators to mount.
  const started = reminders !== null;
  useEffect(
    () => (started ? notifier.onTap(openOwed) : undefined),
    [started, notifier, openOwed],
  );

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
