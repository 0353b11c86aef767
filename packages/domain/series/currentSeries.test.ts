import { expect, test, vi } from "vitest";

import { update } from "../change/change";
import { readCurrentSeries, readRunOutSeries } from "./currentSeries";
import { datesOf } from "./recurrence";
import { at, openTestSeries } from "./testing/testSeries";

vi.mock("./recurrence", { spy: true });

async function stateOn({ reader }, date) {
  const now = at(`${date}T08:00`).startAt;
  if ((await readCurrentSeries(reader, now)).length === 0) {
    expect(await readRunOutSeries(reader, now)).toEqual([]);
    return "ended";
  }
  return (await readRunOutSeries(reader, now)).length ? "run out" : "current";
}

test("a series runs out with its last occurrence, and stays current", async () => {
  const series = await openTestSeries();
  expect(await stateOn(series, "2027-02-28")).toBe("current");
  expect(await stateOn(series, "2027-03-01")).toBe("run out");
  expect(await stateOn(series, "2029-01-01")).toBe("run out");
});

test("a series ends with its last meeting, wherever that was moved", async () => {
  const series = await openTestSeries();
  const recurrenceRule = "FREQ=WEEKLY;BYDAY=MO;COUNT=2";
  await series.change(
    update("series", series.seriesId, {
      recurrenceRule,
      scheduleFrom: "2027-02-01",
    }),
  );
  expect(await stateOn(series, "2027-02-20")).toBe("ended");

  const last = await series.on("02-08");
  await series.change(update("meeting", last, at("2027-02-25T10:00")));
  expect(await stateOn(series, "2027-02-20")).toBe("current");
});

test.each([
  ["FREQ=DAILY;COUNT=1", "2027-02-01"],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;COUNT=10", "2027-06-07"],
  ["FREQ=MONTHLY;BYDAY=1MO;COUNT=10", "2027-11-01"],
  ["FREQ=WEEKLY;BYDAY=MO;UNTIL=20270608T105959Z", "2027-06-07"],
])(
  "%s is current through %s, and is not expanded in later years",
  async (recurrenceRule, lastDate) => {
    const series = {
      recurrenceRule,
      firstStart: "2027-02-01T10:00",
      timeZone: "Pacific/Pago_Pago",
    };
    const reader = {
      list: async (index) => (index === "series" ? [series] : []),
    };
    const currentAt = (time) => readCurrentSeries(reader, Date.parse(time));

    expect(await currentAt(`${lastDate}T23:59-11:00`)).toEqual([series]);
    datesOf.mockClear();
    expect(await currentAt("2028-03-01T00:00Z")).toEqual([]);
    expect(datesOf).not.toHaveBeenCalled();
  },
);
