import { addDays, weekdayOf } from "../time/calendarDate";

export const frequencies = [
  "daily",
  "weekdays",
  "weekly",
  "fortnightly",
  "monthly",
] as const;

export type MonthlyPattern = "date" | "weekday" | "lastWeekday";

export type RepeatEnd =
  | { kind: "never" }
  | { kind: "on"; date: string }
  | { kind: "after"; count: number };

/** A rule as the form holds it. What it leaves open follows the meeting's date. */
export type Repeat = {
  frequency: (typeof frequencies)[number];
  /** 0 for Sunday to 6; none means the weekday of the meeting. */
  weekdays: number[];
  monthly: MonthlyPattern;
  end: RepeatEnd;
};

export function repeatEvery(frequency: Repeat["frequency"]): Repeat {
  return { frequency, weekdays: [], monthly: "date", end: { kind: "never" } };
}

export function dayOfMonth(date: string): number {
  return Number(date.slice(8));
}

export function weekOfMonth(date: string): number {
  return Math.ceil(dayOfMonth(date) / 7);
}

export function weekdaysOf(repeat: Repeat, date: string): number[] {
  return repeat.weekdays.length > 0 ? repeat.weekdays : [weekdayOf(date)];
}

/** The ways to say `date` that hold in every month. */
export function monthlyPatternsFor(date: string): MonthlyPattern[] {
  if (weekOfMonth(date) === 5) return ["date", "lastWeekday"];
  return weekOfMonth(addDays(date, 7)) === 1
    ? ["date", "weekday", "lastWeekday"]
    : ["date", "weekday"];
}

export function monthlyPatternOf(
  { monthly }: Repeat,
  date: string,
): MonthlyPattern {
  if (monthlyPatternsFor(date).includes(monthly)) return monthly;
  return monthly === "weekday" ? "lastWeekday" : "weekday";
}
