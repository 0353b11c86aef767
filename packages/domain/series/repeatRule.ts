import { limits } from "../limits";
import type { RuleCode } from "../ruleError";
import { addDays, weekdayOf } from "../time/calendarDate";
import {
  datesOf,
  joinRule,
  type Recurrence,
  ruleParts,
  untilEndOf,
  untilOf,
} from "./recurrence";
import {
  dayOfMonth,
  monthlyPatternOf,
  type Repeat,
  type RepeatEnd,
  repeatEvery,
  weekdaysOf,
  weekOfMonth,
} from "./repeat";

const DAY_CODES = ["SU", "MO", "TU", "WE", "TH", "FR", "SA"];
const WORKING_DAYS = "MO,TU,WE,TH,FR";

function monthlyPart(repeat: Repeat, date: string): string {
  const pattern = monthlyPatternOf(repeat, date);
  if (pattern !== "date") {
    const week = pattern === "weekday" ? weekOfMonth(date) : -1;
    return `BYDAY=${week}${DAY_CODES[weekdayOf(date)]}`;
  }
  const day = dayOfMonth(date);
  if (day <= 28) return `BYMONTHDAY=${day}`;
  // A month too short for the date meets on its last day rather than not at all.
  const days = [28, 29, 30, 31].filter((candidate) => candidate <= day);
  return `BYMONTHDAY=${days.join()};BYSETPOS=-1`;
}

function endlessRule(repeat: Repeat, date: string): string {
  const days = weekdaysOf(repeat, date);
  const codes = DAY_CODES.filter((_, day) => days.includes(day)).join();
  switch (repeat.frequency) {
    case "daily":
      return "FREQ=DAILY";
    case "weekdays":
      return `FREQ=WEEKLY;BYDAY=${WORKING_DAYS}`;
    case "weekly":
      return `FREQ=WEEKLY;BYDAY=${codes}`;
    case "fortnightly":
      return `FREQ=WEEKLY;INTERVAL=2;BYDAY=${codes}`;
    case "monthly":
      return `FREQ=MONTHLY;${monthlyPart(repeat, date)}`;
  }
}

/** `date`, or the next day that the repeat falls on: Weekdays set on a Saturday begin on Monday. */
export function firstDateOfRepeat(repeat: Repeat, date: string): string {
  const recurrence = {
    recurrenceRule: endlessRule(repeat, date),
    firstStart: `${date}T00:00`,
    timeZone: "UTC",
  };
  return datesOf(recurrence, { from: date, limit: 1 })[0] ?? date;
}

export function checkRepeat(repeat: Repeat, date: string): RuleCode | null {
  const { end } = repeat;
  if (end.kind === "on" && end.date < firstDateOfRepeat(repeat, date)) {
    return "repeatEndsTooSoon";
  }
  if (end.kind !== "after") return null;
  const fits =
    Number.isInteger(end.count) &&
    end.count >= 1 &&
    end.count <= limits.repeatCount;
  return fits ? null : "repeatCountRange";
}

/** `start` is wall-clock time. Without a repeat, the rule gives that one meeting. */
export function toRecurrence(
  repeat: Repeat | null,
  start: string,
  timeZone: string,
): Recurrence {
  if (!repeat) {
    return {
      recurrenceRule: "FREQ=DAILY;COUNT=1",
      firstStart: start,
      timeZone,
    };
  }
  const date = start.slice(0, 10);
  const { end } = repeat;
  return {
    recurrenceRule: joinRule({
      ...ruleParts(endlessRule(repeat, date)),
      UNTIL: end.kind === "on" ? untilEndOf(end.date, timeZone) : undefined,
      COUNT: end.kind === "after" ? String(end.count) : undefined,
    }),
    firstStart: firstDateOfRepeat(repeat, date) + start.slice(10),
    timeZone,
  };
}

export function isSameRepeat(
  one: Repeat | null,
  other: Repeat | null,
  date: string,
): boolean {
  const ruleOf = (repeat: Repeat | null): string =>
    toRecurrence(repeat, `${date}T00:00`, "UTC").recurrenceRule;
  return ruleOf(one) === ruleOf(other);
}

function endFrom(recurrence: Recurrence, date: string): RepeatEnd {
  const until = untilOf(recurrence);
  if (until) return { kind: "on", date: until.slice(0, 10) };
  if (!ruleParts(recurrence.recurrenceRule).COUNT) return { kind: "never" };
  const left = datesOf(recurrence, { from: date, limit: limits.repeatCount });
  return { kind: "after", count: left.length };
}

/** The rule as seen from the occurrence on `date`; null if none follows it. */
export function toRepeat(recurrence: Recurrence, date: string): Repeat | null {
  const following = datesOf(recurrence, { from: addDays(date, 1), limit: 1 });
  if (following.length === 0) return null;

  const { FREQ, INTERVAL, BYDAY = "" } = ruleParts(recurrence.recurrenceRule);
  const end = endFrom(recurrence, date);
  if (FREQ === "DAILY") return { ...repeatEvery("daily"), end };
  if (FREQ === "MONTHLY") {
    const byWeekday = BYDAY.startsWith("-") ? "lastWeekday" : "weekday";
    return {
      ...repeatEvery("monthly"),
      monthly: BYDAY ? byWeekday : "date",
      end,
    };
  }
  if (!INTERVAL && BYDAY === WORKING_DAYS) {
    return { ...repeatEvery("weekdays"), end };
  }
  const days = BYDAY.split(",").map((code) => DAY_CODES.indexOf(code));
  const followsDate = days.length === 1 && days[0] === weekdayOf(date);
  return {
    ...repeatEvery(INTERVAL ? "fortnightly" : "weekly"),
    weekdays: followsDate ? [] : days,
    end,
  };
}
