import {
  type Digest,
  digestDates,
  reminderTime,
} from "@minutewell/domain/reminder/digest";
import {
  digestKey,
  digestReminder,
  type Reminder,
} from "@minutewell/domain/reminder/reminder";
import type { Notice, Notifier } from "@minutewell/ports/notifier";
import { shallow } from "zustand/vanilla/shallow";

import {
  type PlannedDigest,
  type ReminderLog,
  withInApp,
  withShown,
} from "./reminderLog";

/** The device at one moment, by its own clock, which is the one that the system goes by. */
export type Moment = {
  notifier: Notifier;
  noticeOf(reminder: Reminder): Notice;
  permitted: boolean;
  now: number;
  today: string;
  timeZone: string;
  /** From today on. */
  digests: Digest[];
};

function succeeds(attempt: Promise<void>): Promise<boolean> {
  return attempt.then(
    () => true,
    () => false,
  );
}

/** Shows a reminder unless its key has been shown: through the system, or else inside the app. */
export async function announce(
  { notifier, noticeOf, permitted, today }: Moment,
  log: ReminderLog,
  reminder: Reminder,
): Promise<ReminderLog> {
  if (!log.enabled || log.shownKeys.includes(reminder.key)) return log;
  const shown =
    permitted && (await succeeds(notifier.show(noticeOf(reminder))));
  return withShown(shown ? log : withInApp(log, reminder, today), reminder);
}

/** Counts as shown what the system has shown by now, and shows today's digest where it has not. */
export async function catchUp(
  moment: Moment,
  before: ReminderLog,
): Promise<ReminderLog> {
  const { now, today, permitted, digests } = moment;
  const passed = before.planned.filter(({ at }) => at <= now);
  let log = { ...before, planned: before.planned.filter(({ at }) => at > now) };

  for (const { digest, scheduled } of passed) {
    if (scheduled && permitted) log = withShown(log, digestReminder(digest));
  }
  const due = passed.some(({ digest }) => digest.date === today);
  const current = due && digests.find(({ date }) => date === today);
  return current ? announce(moment, log, digestReminder(current)) : log;
}

/** Brings the system's schedule in line with the items. `afresh` trusts nothing scheduled earlier. */
export async function replan(
  { notifier: { scheduler }, noticeOf, now, today, timeZone, digests }: Moment,
  log: ReminderLog,
  afresh: boolean,
): Promise<ReminderLog> {
  const earlier = new Map(log.planned.map((each) => [each.digest.date, each]));
  // Another of the device's workspaces may have scheduled any day to come.
  const unknown = afresh
    ? digestDates(today).filter((date) => reminderTime(date, timeZone) > now)
    : [];
  const stale = new Set([...earlier.keys(), ...unknown]);
  const planned: PlannedDigest[] = [];

  for (const digest of log.enabled ? digests : []) {
    const reminder = digestReminder(digest);
    const at = reminderTime(digest.date, timeZone);
    if (at <= now || log.shownKeys.includes(reminder.key)) continue;
    const old = earlier.get(digest.date);
    stale.delete(digest.date);
    const stands =
      !afresh && old?.scheduled && old.at === at && shallow(old.digest, digest);
    const scheduled =
      stands ||
      (scheduler !== null &&
        (await succeeds(scheduler.schedule(noticeOf(reminder), at))));
    planned.push({ digest, at, scheduled });
  }
  for (const date of stale) await scheduler?.cancel(digestKey(date));
  const inApp = log.enabled && log.inApp?.date === today ? log.inApp : null;
  return { ...log, planned, inApp };
}
