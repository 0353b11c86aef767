import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";
import { DAY } from "@minutewell/domain/time/duration";
import { expect, test } from "vitest";

import { readListedSeries } from "./kpiRepository";

test("a series that has ended is listed only for its KPIs, and costs no read", async () => {
  const device = await openTestDevice();
  const now = 100 * DAY;
  async function addSeries(title, startAt, kpis = 0) {
    const series = sample.series(device);
    Object.assign(series.fields, { title, recurrenceRule: null });
    await device.edit((editor) =>
      editor.change([
        series,
        sample.invitee(series, device, 0),
        sample.meeting(device, { seriesId: series.id, startAt }),
        ...Array.from({ length: kpis }, () => sample.kpi(series)),
      ]),
    );
  }
  async function read() {
    const subjects = new Set();
    const reader = device.track(subjects);
    const listed = await readListedSeries(reader, device.personId, now);
    return {
      reads: subjects.size,
      listed: listed.map((each) => [each.series.title, each.activeKpis]),
    };
  }

  await addSeries("Tracked", DAY, 2);
  await addSeries("Coming", now + DAY);
  const before = await read();
  expect(before.listed).toEqual([
    ["Coming", 0],
    ["Tracked", 2],
  ]);
  await addSeries("Over", DAY);
  expect(await read()).toEqual(before);
});
