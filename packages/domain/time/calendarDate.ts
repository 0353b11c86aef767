import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

// Dates are `YYYY-MM-DD`. Counting them in UTC keeps daylight saving out of it.

export function addDays(date: string, days: number): string {
  return dayjs.utc(date).add(days, "day").format("YYYY-MM-DD");
}

export function daysBetween(from: string, to: string): number {
  return dayjs.utc(to).diff(dayjs.utc(from), "day");
}

/** 0 for Sunday to 6 for Saturday. */
export function weekdayOf(date: string): number {
  return dayjs.utc(date).day();
}
