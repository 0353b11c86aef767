import * as Notifications from "expo-notifications";

import { createNotifier } from "./notifier";

jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual(
    "expo-notifications/build/NotificationPermissions.types",
  ),
  ...jest.requireActual(
    "expo-notifications/build/NotificationChannelManager.types",
  ),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notice = {
  key: "digest-2027-02-09",
  title: "1 action item due today",
  body: "",
};

test("a notice is scheduled under its key, on a channel that exists", async () => {
  const { scheduler, show } = createNotifier();
  await scheduler.schedule(notice, 1_000);
  await show(notice);

  const [[later], [now]] = Notifications.scheduleNotificationAsync.mock.calls;
  const [[channelId]] = Notifications.setNotificationChannelAsync.mock.calls;
  expect(later.identifier).toBe(notice.key);
  expect(later.trigger).toEqual({ type: "date", date: 1_000, channelId });
  expect(now.trigger).toEqual({ channelId });
});

test.each([
  [{ status: "granted", granted: true }, "granted"],
  [
    {
      status: "undetermined",
      ios: { status: Notifications.IosAuthorizationStatus.PROVISIONAL },
    },
    "granted",
  ],
  [{ status: "denied", granted: false, canAskAgain: true }, "unasked"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "denied", granted: true, canAskAgain: true }, "denied"],
])("the permission %j is %s", async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await createNotifier().permission()).toBe(permission);
});
