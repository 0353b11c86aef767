import fc from "fast-check";
import { expect, it, onTestFinished, vi } from "vitest";

import { addDays, daysBetween, weekdayOf } from "./calendarDate";
import { instantAt, isTimeZone, wallClockAt } from "./wallClock";

it.each([
  ["2027-03-23T10:00", "Europe/Berlin", "2027-03-23T09:00Z"],
  ["2027-03-30T10:00", "Europe/Berlin", "2027-03-30T08:00Z"],
  ["2027-03-28T02:30", "Europe/Berlin", "2027-03-28T01:30Z"],
  ["2027-10-31T02:30", "Europe/Berlin", "2027-10-31T00:30Z"],
  ["2027-03-14T00:00", "America/Havana", "2027-03-14T05:00Z"],
  ["2027-06-01T00:00", "Pacific/Chatham", "2027-05-31T11:15Z"],
])("%s in %s is %s", (wallClock, zone, instant) => {
  expect(instantAt(wallClock, zone)).toBe(Date.parse(instant));
});

it("finds an instant for every time that a clock shows", () => {
  const zone = fc.constantFrom(
    "America/Havana",
    "Australia/Lord_Howe",
    "Asia/Kathmandu",
  );
  const instant = fc.integer({
    min: Date.UTC(2020, 0),
    max: Date.UTC(2035, 0),
  });
  fc.assert(
    fc.property(zone, instant, (timeZone, at) => {
      const shown = wallClockAt(at, timeZone);
      expect(wallClockAt(instantAt(shown, timeZone), timeZone)).toBe(shown);
    }),
  );
});

it("counts days across a change of the clocks", () => {
  expect(addDays("2027-03-13", 2)).toBe("2027-03-15");
  expect(daysBetween("2027-03-13", "2027-04-05")).toBe(23);
  expect(weekdayOf("2027-03-14")).toBe(0);
});

it("tells time zones from other words", () => {
  expect(["Asia/Tokyo", "Mars/Olympus"].map(isTimeZone)).toEqual([true, false]);
});

it("keeps one format for all spellings of a zone", () => {
  isTimeZone("Asia/Tokyo");
  const made = vi.spyOn(Intl, "DateTimeFormat");
  onTestFinished(() => made.mockRestore());
  expect(["asia/tokyo", "ASIA/Tokyo"].map(isTimeZone)).toEqual([true, true]);
  expect(made).not.toHaveBeenCalled();
});
