import { expect, test } from "vitest";

import { update } from "../change/change";
import { openTestSeries, ZONE } from "../series/testing/testSeries";
import { readSeriesInsights } from "./readSeriesInsights";

test("tells how meetings ended, which topics overran and which items were done in time", async () => {
  const series = await openTestSeries();
  const read = (today: string) =>
    readSeriesInsights(series.reader, series.seriesId, today, ZONE);
  const first = await series.on("02-01");
  await series.addTopic(first, "Scorecard");
  await series.addTopic(first, "Risks");

  for (const [day, end, seconds] of [
    ["02-01", "09:45:00", [300, 420]],
    ["02-08", "09:45:01", [200, 540]],
    ["02-15", "09:40:00", [0, 60]],
  ] as const) {
    const key = await series.on(day);
    const topics = await series.reader.list("topicsOfMeeting", { key });
    await series.change(
      update("meeting", key, {
        status: "ended",
        endedAt: Date.parse(`2027-${day}T${end}Z`),
      }),
      ...topics.map(({ id }, place) =>
        update("agendaTopic", id, { actualSeconds: seconds[place] }),
      ),
    );
  }
  // Due on 12 February, which ends at 23:00 UTC in Berlin.
  for (const time of ["2027-02-12T22:30Z", "2027-02-12T23:30Z"]) {
    series.setClock(time);
    await series.complete(await series.addItem(first, "Done"));
  }
  await series.addItem(first, "Open");

  expect(await read("2027-02-16")).toMatchObject({
    endings: [{ minutesOver: 0 }, { minutesOver: 1 }, { minutesOver: -5 }],
    overruns: [{ title: "Risks", timesHeld: 3, timesOver: 2, minutesOver: 3 }],
    followThrough: { onTime: 1, late: 1, overdue: 1 },
  });
  expect((await read("2027-02-12")).followThrough.overdue).toBe(0);
});
