import { resources } from "@minutewell/i18n/resources";
import type { Notice, Notifier } from "@minutewell/ports/notifier";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";

const channelId = "reminders";

// Android asks for permission only once a channel exists. On iOS this does nothing.
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: resources.reminders.settings.heading,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createNotifier(): Notifier {
  let channel: Promise<void> | undefined;
  const prepare = (): Promise<void> => (channel ??= createChannel());

  // Without a handler, nothing is shown while the app is in front.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Whoever has the app open may well be in a meeting.
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function request(
    { key, ...text }: Notice,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    await prepare();
    await Notifications.scheduleNotificationAsync({
      identifier: key,
      content: { ...text, sound: true },
      trigger,
    });
  }

  return {
    async permission() {
      const { status, granted, canAskAgain, ios } =
        await Notifications.getPermissionsAsync();
      const { PROVISIONAL } = Notifications.IosAuthorizationStatus;
      if (status === "granted" || ios?.status === PROVISIONAL) return "granted";
      // Android reports `granted` also where notifications are switched off.
      return canAskAgain && !granted ? "unasked" : "denied";
    },
    async askPermission() {
      await prepare();
      await Notifications.requestPermissionsAsync();
    },
    openSettings,
    show: (notice) => request(notice, { channelId }),
    scheduler: {
      schedule: (notice, date) =>
        request(notice, {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId,
        }),
      cancel: (key) => Notifications.cancelScheduledNotificationAsync(key),
    },
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    onTap(listener) {
      function tapped(): void {
        Notifications.clearLastNotificationResponse();
        listener();
      }
      if (Notifications.getLastNotificationResponse()) tapped();
      const taps =
        Notifications.addNotificationResponseReceivedListener(tapped);
      return () => taps.remove();
    },
  };
}
