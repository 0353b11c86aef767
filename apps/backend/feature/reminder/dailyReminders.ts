import { groupBy } from "@minutewell/domain/groupBy";
import { digestOn, reminderTime } from "@minutewell/domain/reminder/digest";
import { digestReminder } from "@minutewell/domain/reminder/reminder";
import { addDays } from "@minutewell/domain/time/calendarDate";
import { DAY } from "@minutewell/domain/time/duration";
import { dateAt, startOfDate } from "@minutewell/domain/time/wallClock";
import { z } from "zod";

import { inLanes } from "../../lib/inLanes";
import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import { handleJob, type JobHandler } from "../../port/jobs";
import { holdMessages } from "../push/holdMessages";
import { queueDigestMailsJob } from "./digestMail";
import { acceptsMail, isKnownToDevice } from "./mailChoice";
import { markRemindedJob } from "./markReminded";
import type { LocalDay } from "./reminderRepository";

const OWNERS_PER_TRANSACTION = 1_000;
// Few enough to leave most of the pool to requests.
const TRANSACTIONS_AT_ONCE = 3;

const dailyRemindersJob = {
  name: "sendReminders",
  payload: z.unknown(),
  cron: "*/5 * * * *",
};

function localDay(now: number, timeZone: string): LocalDay {
  const date = dateAt(now, timeZone);
  return {
    timeZone,
    date,
    startsAt: startOfDate(date, timeZone),
    remindsAt: reminderTime(date, timeZone),
    endsAt: startOfDate(addDays(date, 1), timeZone),
  };
}

async function remind(
  tx: Repositories,
  userIds: string[],
  day: LocalDay,
  now: number,
): Promise<void> {
  const { date, endsAt: expiresAt } = day;
  const claimed = await tx.reminders.claim(userIds, day, now);
  const items = await tx.reminders.listDueItems(claimed, date);
  if (items.length === 0) return;

  const owners = [...groupBy(items, ({ userId }) => userId)].map(
    ([userId, due]) => ({ userId, digest: digestOn(date, due) }),
  );
  // Someone who flies west can meet the same date twice; its key lets it through once.
  const told = await holdMessages(
    tx,
    owners.map(({ userId, digest }) => ({
      userId,
      reminder: digestReminder(digest),
      expiresAt,
    })),
  );

  const devices = await tx.push.devicesOf([...told], now);
  const devicesByUser = groupBy(devices, ({ userId }) => userId);
  const mailed = owners.flatMap(({ userId, digest }) => {
    const own = devicesByUser.get(userId) ?? [];
    const needsMail = told.has(userId) && !isKnownToDevice(digest, own);
    return needsMail && acceptsMail(own) ? userId : [];
  });
  await tx.jobs.enqueue(queueDigestMailsJob, { date, userIds: mailed });

  const companies = [...groupBy(items, ({ companyId }) => companyId)].map(
    ([companyId, due]) => ({ companyId, itemIds: due.map(({ id }) => id) }),
  );
  await tx.jobs.enqueue(
    markRemindedJob,
    { at: now, companies },
    { queue: markRemindedJob.name },
  );
}

/** Reminds each owner once per local day, in the first run from 09:00 on. */
export function handleDailyReminders({
  clock,
  database,
}: BackendPorts): JobHandler {
  return handleJob(dailyRemindersJob, async () => {
    const now = clock.now();
    const days = (await database.reminders.timeZones())
      .map((timeZone) => localDay(now, timeZone))
      .filter(({ remindsAt }) => remindsAt <= now);

    const waiting = await database.reminders.listWaiting(days, now);
    for (const { timeZone, userIds } of waiting) {
      const day = localDay(now, timeZone);
      const slices: string[][] = [];
      while (userIds.length > 0) {
        slices.push(userIds.splice(0, OWNERS_PER_TRANSACTION));
      }
      await inLanes(TRANSACTIONS_AT_ONCE, slices, (some) =>
        database.transaction((tx) => remind(tx, some, day, now)),
      );
    }
    // A key is kept until its date has ended in every time zone.
    await database.push.deleteExpired(now - 2 * DAY);
  });
}
