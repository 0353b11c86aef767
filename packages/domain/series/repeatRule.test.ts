import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays } from "../time/calendarDate";
import { datesOf, firstDateOf } from "./recurrence";
import { frequencies, type Repeat, repeatEvery } from "./repeat";
import { checkRepeat, toRecurrence, toRepeat } from "./repeatRule";
import { seriesEntity } from "./seriesSchema";

const weekly = repeatEvery("weekly");
const monthly = repeatEvery("monthly");

test.each<[string, Repeat, string, string]>([
  ["daily", repeatEvery("daily"), "02-27", "02-27 02-28 03-01 03-02"],
  [
    "weekdays set on a Saturday",
    repeatEvery("weekdays"),
    "02-06",
    "02-08 02-09 02-10 02-11",
  ],
  [
    "Tuesdays and Thursdays",
    { ...weekly, weekdays: [4, 2] },
    "02-04",
    "02-04 02-09 02-11 02-16",
  ],
  [
    "every 2 weeks",
    repeatEvery("fortnightly"),
    "02-01",
    "02-01 02-15 03-01 03-15",
  ],
  ["the 15th", monthly, "01-15", "01-15 02-15 03-15 04-15"],
  [
    "the 31st, or a shorter month's last day",
    monthly,
    "01-31",
    "01-31 02-28 03-31 04-30",
  ],
  [
    "the second Tuesday",
    { ...monthly, monthly: "weekday" },
    "01-12",
    "01-12 02-09 03-09 04-13",
  ],
  [
    "the last Friday",
    { ...monthly, monthly: "lastWeekday" },
    "02-26",
    "02-26 03-26 04-30 05-28",
  ],
  [
    "a fifth Friday as the last",
    { ...monthly, monthly: "weekday" },
    "01-29",
    "01-29 02-26 03-26 04-30",
  ],
  [
    "until a day, which counts",
    { ...weekly, end: { kind: "on", date: "2027-02-15" } },
    "02-01",
    "02-01 02-08 02-15",
  ],
  [
    "twice",
    { ...weekly, end: { kind: "after", count: 2 } },
    "02-01",
    "02-01 02-08",
  ],
])("repeats %s", (_, repeat, day, expected) => {
  for (const [time, zone] of [
    ["23:30", "America/Los_Angeles"],
    ["00:15", "Pacific/Auckland"],
  ] as const) {
    const recurrence = toRecurrence(repeat, `2027-${day}T${time}`, zone);
    const dates = datesOf(recurrence, { from: "2027-01-01", limit: 4 });
    expect(dates.map((date) => date.slice(5)).join(" ")).toBe(expected);
  }
});

test("stores an end date as the RFC's UNTIL, in UTC", () => {
  const repeat: Repeat = { ...weekly, end: { kind: "on", date: "2027-02-15" } };
  expect(
    toRecurrence(repeat, "2027-02-01T10:00", "Europe/Berlin").recurrenceRule,
  ).toBe("FREQ=WEEKLY;BYDAY=MO;UNTIL=20270215T225959Z");
});

test("a later occurrence counts only the meetings that are left", () => {
  const recurrence = toRecurrence(
    { ...weekly, end: { kind: "after", count: 5 } },
    "2027-02-01T10:00",
    "UTC",
  );
  expect(toRepeat(recurrence, "2027-02-15")?.end).toEqual({
    kind: "after",
    count: 3,
  });
  expect(toRepeat(recurrence, "2027-03-01")).toBeNull();
});

test("refuses an end before the first meeting, and a count out of range", () => {
  const end = { kind: "on", date: "2027-02-07" } as const;
  expect(checkRepeat({ ...repeatEvery("weekdays"), end }, "2027-02-06")).toBe(
    "repeatEndsTooSoon",
  );
  for (const count of [0, 1.5, 1_000, Number.NaN]) {
    expect(
      checkRepeat({ ...weekly, end: { kind: "after", count } }, "2027-02-01"),
    ).toBe("repeatCountRange");
  }
});

const isStorable = (rule: string) =>
  seriesEntity.fields.shape.recurrenceRule.safeParse(rule).success;

test.each([
  "JUNK",
  "FREQ=SECONDLY",
  "FREQ=WEEKLY;INTERVAL=0;BYDAY=MO",
  "FREQ=MONTHLY;BYMONTHDAY=40",
  "FREQ=DAILY;COUNT=1000000",
])("refuses to store %s", (rule) => {
  expect(isStorable(rule)).toBe(false);
});

const recurrences = fc
  .record({
    frequency: fc.constantFrom(...frequencies),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    monthly: fc.constantFrom("date", "weekday", "lastWeekday"),
    day: fc.nat(800),
  })
  .map(({ day, ...repeat }) =>
    toRecurrence(
      { ...repeat, end: { kind: "never" } },
      `${addDays("2027-01-01", day)}T00:30`,
      "America/Havana",
    ),
  );

test("a rule begins on its first day, and survives being read into the form", () => {
  fc.assert(
    fc.property(recurrences, (recurrence) => {
      const from = firstDateOf(recurrence);
      expect(datesOf(recurrence, { from, limit: 1 })).toEqual([from]);
      const { firstStart, timeZone, recurrenceRule } = recurrence;
      expect(isStorable(recurrenceRule)).toBe(true);
      expect(
        toRecurrence(toRepeat(recurrence, from), firstStart, timeZone),
      ).toEqual(recurrence);
    }),
  );
});

test("skipping ahead finds the days that walking from the start does", () => {
  fc.assert(
    fc.property(recurrences, fc.nat(400), (recurrence, days) => {
      const from = addDays(firstDateOf(recurrence), days);
      const through = addDays(from, 40);
      const walked = datesOf(recurrence, { from: "2027-01-01", through });
      expect(datesOf(recurrence, { from, through })).toEqual(
        walked.filter((date) => date >= from),
      );
    }),
  );
});
