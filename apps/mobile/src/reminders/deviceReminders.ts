import {
  comingDigests,
  DIGEST_DAYS,
  reminderTime,
} from "@minutewell/domain/reminder/digest";
import type { Reminder } from "@minutewell/domain/reminder/reminder";
import { addDays } from "@minutewell/domain/time/calendarDate";
import { SECOND } from "@minutewell/domain/time/duration";
import { dateAt } from "@minutewell/domain/time/wallClock";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import type { NotificationPermission } from "@minutewell/ports/notifier";
import { createWorker } from "@minutewell/sync/engine/worker";

import { REMINDERS_LOCK } from "../session/clearReminders";
import type { Workspace } from "../session/WorkspaceContext";
import { createDeviceReporter } from "./deviceReporter";
import { followDueItems } from "./followDueItems";
import { type ReminderLog, readLog, writeLog } from "./reminderLog";
import { announce, catchUp, type Moment, replan } from "./reminderSteps";

const CLOCK_CHECK = 20 * SECOND;

export type ReminderStatus = {
  enabled: boolean;
  permission: NotificationPermission;
  inApp: Reminder[];
};

export type DeviceReminders = {
  setEnabled(enabled: boolean): Promise<void>;
  askPermission(): Promise<void>;
  dismiss(): Promise<void>;
  stop(): void;
};

type Step = (moment: Moment, log: ReminderLog) => Promise<ReminderLog>;

/** Keeps a workspace's reminders scheduled, and shows each one once, until it is stopped. */
export function startDeviceReminders(
  ports: DevicePorts,
  { account, keyValues, personId, replica }: Workspace,
  view: Pick<Moment, "noticeOf"> & { onStatus(status: ReminderStatus): void },
): DeviceReminders {
  const { clock, foreground, notifier, region, tabs } = ports;
  const gateway = ports.openPushGateway({
    keyValues,
    onPush: account?.sync.onPush,
  });
  const reporter = account && createDeviceReporter(account.api, gateway);
  const dueItems = followDueItems(replica, personId, () => refresher.wake());
  let plannedWith: NotificationPermission | undefined;
  let stopped = false;

  async function readMoment(permitted: boolean): Promise<Moment> {
    const { timeZone } = region.current();
    const now = clock.now();
    const today = dateAt(now, timeZone);
    const items = await dueItems.read(addDays(today, DIGEST_DAYS));
    // Once the trial has ended nothing can be completed, so nothing is urged.
    const readOnly = account?.sync.status.getState().readOnly;
    const digests = readOnly ? [] : comingDigests(today, items);
    return { ...view, notifier, permitted, now, today, timeZone, digests };
  }

  function advance(step?: Step): Promise<void> {
    return tabs.exclusive(REMINDERS_LOCK, async () => {
      if (stopped) return;
      const permission = await notifier.permission();
      const moment = await readMoment(permission === "granted");
      const before = await readLog(keyValues);
      let log = await catchUp(moment, before);
      if (step) log = await step(moment, log);
      log = await replan(moment, log, permission !== plannedWith);
      plannedWith = permission;
      if (stopped) return;

      if (JSON.stringify(log) !== JSON.stringify(before)) {
        otherTabs.post(null);
        await writeLog(keyValues, log);
      }
      const { enabled, inApp } = log;
      const { timeZone, digests } = moment;
      view.onStatus({ enabled, permission, inApp: inApp?.reminders ?? [] });
      reporter?.report({ enabled, timeZone, digests });
    });
  }

  const refresher = createWorker(() => advance(), console.error);
  const otherTabs = tabs.channel<null>(REMINDERS_LOCK, refresher.wake);

  function partOfDay(): string {
    const { timeZone } = region.current();
    const at = reminderTime(dateAt(clock.now(), timeZone), timeZone);
    return `${clock.now() < at ? "before" : "after"} ${at}`;
  }
  let lastPart = partOfDay();
  const ticker = setInterval(() => {
    const part = partOfDay();
    if (part !== lastPart) refresher.wake();
    lastPart = part;
  }, CLOCK_CHECK);

  const subscriptions = [
    dueItems.stop,
    account?.sync.status.subscribe(({ readOnly }, previous) => {
      if (readOnly !== previous.readOnly) refresher.wake();
    }),
    foreground.onReturn(() => {
      reporter?.claimTimeZone();
      refresher.wake();
    }),
    gateway.onMessage((reminder) => {
      advance((moment, log) => announce(moment, log, reminder))
        .then(() => reporter?.confirm(reminder.key))
        .catch(console.error);
    }),
  ];
  refresher.wake();

  return {
    setEnabled: (enabled) => advance(async (_, log) => ({ ...log, enabled })),
    askPermission: () => notifier.askPermission().then(() => advance()),
    dismiss: () => advance(async (_, log) => ({ ...log, inApp: null })),
    stop() {
      stopped = true;
      clearInterval(ticker);
      for (const unsubscribe of subscriptions) unsubscribe?.();
      otherTabs.close();
      refresher.stop();
      reporter?.stop();
    },
  };
}
