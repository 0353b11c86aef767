import { expect, it } from "vitest";

import { createFormats } from "./formats";

const formatsIn = (timeZone, settings = {}) =>
  createFormats({
    locale: "en-GB",
    timeZone,
    today: "2027-02-08",
    ...settings,
  });

it.each(["Pacific/Auckland", "America/Sao_Paulo"])(
  "shows a due date as the same day in %s",
  (zone) => {
    expect(formatsIn(zone).shortDate("2027-02-09")).toBe("9 Feb");
  },
);

it("names the year only when it is another", () => {
  expect(formatsIn("UTC").shortDate("2026-12-14")).toBe("14 Dec 2026");
});

it("shows an instant in the device's zone and clock style", () => {
  const instant = Date.parse("2027-02-08T23:05Z");
  expect(formatsIn("Europe/Berlin").shortDate(instant)).toBe("9 Feb");
  expect(
    formatsIn("UTC", { locale: "en-US", uses24HourClock: true }).time(instant),
  ).toBe("23:05");
});

it.each([
  ["en-US", true, /^00:30$/],
  ["en-GB", false, /^12:30\sam$/],
])(
  "writes half past midnight in %s by the phone's clock",
  (locale, uses24HourClock, written) => {
    const formats = formatsIn("UTC", { locale, uses24HourClock });
    expect(formats.timeOfDay("00:30")).toMatch(written);
    expect(formats.twelveHours).toBe(!uses24HourClock);
  },
);
