import * as rrule from "rrule";

import { addDays, daysBetween } from "../time/calendarDate";
import { SECOND } from "../time/duration";
import { startOfDate, wallClockAt } from "../time/wallClock";

// Node sees rrule's exports only under `default`; bundlers see them directly.
const { RRule } = (rrule as { default?: typeof rrule }).default ?? rrule;

/** An RFC 5545 rule with its DTSTART, which is wall-clock time in `timeZone`. */
export type Recurrence = {
  recurrenceRule: string;
  firstStart: string;
  timeZone: string;
};

type RuleParts = Record<string, string | undefined>;

export function ruleParts(rule: string): RuleParts {
  return Object.fromEntries(rule.split(";").map((part) => part.split("=")));
}

export function joinRule(parts: RuleParts): string {
  return Object.entries(parts)
    .flatMap(([name, value]) => (value ? `${name}=${value}` : []))
    .join(";");
}

/** The UNTIL that takes in all of `date`. The RFC wants it in UTC. */
export function untilEndOf(date: string, timeZone: string): string {
  const lastSecond = startOfDate(addDays(date, 1), timeZone) - SECOND;
  return new Date(lastSecond).toISOString().replace(/[-:]|\.000/g, "");
}

/** The rule's UNTIL as wall-clock time. */
export function untilOf({
  recurrenceRule,
  timeZone,
}: Recurrence): string | null {
  const { until } = RRule.parseString(recurrenceRule);
  return until ? wallClockAt(until.getTime(), timeZone) : null;
}

export function firstDateOf({ firstStart }: Recurrence): string {
  return firstStart.slice(0, 10);
}

// rrule is right only without zones, so wall-clock time poses as UTC.
function asUtc(wallClock: string): Date {
  return new Date(`${wallClock}:00Z`);
}

// rrule walks from DTSTART, so the whole periods before `from` are skipped.
function lateStart(
  { freq, interval = 1, count }: Partial<rrule.Options>,
  firstDate: string,
  from: string,
): string {
  if (count || from.slice(0, 7) <= firstDate.slice(0, 7)) return firstDate;
  if (freq === RRule.MONTHLY) return `${from.slice(0, 7)}-01`;
  const days = daysBetween(firstDate, from);
  return addDays(firstDate, days - (days % (7 * interval)));
}

/** The days on which the rule falls, both bounds included. */
export function datesOf(
  recurrence: Recurrence,
  range: { from: string } & ({ through: string } | { limit: number }),
): string[] {
  const options = RRule.parseString(recurrence.recurrenceRule);
  const until = untilOf(recurrence);
  const firstDate = lateStart(options, firstDateOf(recurrence), range.from);

  const dates: string[] = [];
  new RRule({
    ...options,
    dtstart: asUtc(firstDate + recurrence.firstStart.slice(10)),
    until: until ? asUtc(until) : null,
  }).all((start) => {
    const date = start.toISOString().slice(0, 10);
    if (
      "through" in range ? date > range.through : dates.length >= range.limit
    ) {
      return false;
    }
    if (date >= range.from) dates.push(date);
    return true;
  });
  return dates;
}
