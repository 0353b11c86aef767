import { addDays } from "../time/calendarDate";
import { instantAt } from "../time/wallClock";

/** iOS keeps no more than 64 of an app's scheduled notifications. */
export const DIGEST_DAYS = 30;

/** What an owner is reminded of on one day. */
export type Digest = { date: string; dueToday: number; overdue: number };

export function digestOn(
  date: string,
  items: readonly { dueDate: string }[],
): Digest {
  return {
    date,
    dueToday: items.filter(({ dueDate }) => dueDate === date).length,
    overdue: items.filter(({ dueDate }) => dueDate < date).length,
  };
}

export function digestSize({ dueToday, overdue }: Digest): number {
  return dueToday + overdue;
}

export function digestDates(today: string): string[] {
  return Array.from({ length: DIGEST_DAYS }, (_, days) => addDays(today, days));
}

/** Today's digest and those of the coming days, leaving out days with nothing due. */
export function comingDigests(
  today: string,
  items: readonly { dueDate: string }[],
): Digest[] {
  return digestDates(today)
    .map((date) => digestOn(date, items))
    .filter((digest) => digestSize(digest) > 0);
}

export function reminderTime(date: string, timeZone: string): number {
  return instantAt(`${date}T09:00`, timeZone);
}
