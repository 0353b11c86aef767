import { expect, test } from "vitest";

import { readNextMeeting } from "./neighbours";
import { openTestSeries } from "./testing/testSeries";

test("the next meeting is the same during a meeting and for the items carried out of it", async () => {
  const series = await openTestSeries();
  const { reader, now } = series;
  const [first, second] = [await series.on("02-01"), await series.on("02-08")];
  const nextFrom = async (id: string) =>
    (await readNextMeeting(reader, await reader.require("meeting", id), now()))
      ?.id;

  await series.start(first);
  expect(await nextFrom(first)).toBe(second);
  await series.end(first);
  expect(await nextFrom(second)).toBe(second);
});
