import { v7 } from "uuid";
import { expect, test } from "vitest";

import { create, update } from "../change/change";
import { repeatEvery } from "../series/repeat";
import { repeatMeeting } from "../series/repeatMeeting";
import {
  ana,
  at,
  driveSeries,
  goOffline,
  openTestSeries,
  ZONE,
} from "../series/testing/testSeries";
import { createTestStore } from "../series/testing/testStore";

async function openWithItems() {
  const series = await openTestSeries();
  const weeks = (await series.meetings()).map(({ id }) => id) as [
    string,
    string,
    string,
    string,
  ];
  await series.start(weeks[0]);
  const quote = await series.addItem(weeks[0], "Quote");
  await series.addItem(weeks[0], "Offices");
  const done = await series.addItem(weeks[0], "Roles");
  await series.complete(done);
  const readItem = (id: string) => series.reader.require("actionItem", id);
  return { series, weeks, quote, done, readItem };
}

test("open items pass over a cancelled and an ended meeting", async () => {
  const { series, weeks, quote, readItem } = await openWithItems();
  await series.remove(weeks[1]);
  await series.hold(weeks[2]);
  await series.end(weeks[0]);

  expect(await series.carried(weeks[3])).toEqual(["Quote", "Offices"]);
  expect(await readItem(quote)).toMatchObject({
    originMeetingId: weeks[0],
    meetingIds: [weeks[0], weeks[3]],
  });
});

test("two devices that end the same meeting carry each item once", async () => {
  const { series, weeks } = await openWithItems();
  for (const device of [goOffline(series), goOffline(series)]) {
    await device.end(weeks[0]);
    await device.generate();
    await series.receive(device.changes);
  }

  expect(await series.meetings()).toHaveLength(5);
  expect(await series.carried(weeks[1])).toEqual(["Quote", "Offices"]);
});

test("deleting a meeting passes its items on, and carried ones outlive their origin", async () => {
  const { series, weeks } = await openWithItems();
  await series.end(weeks[0]);
  await series.remove(weeks[1]);
  await series.remove(weeks[0]);

  expect(await series.carried(weeks[2])).toEqual(["Quote", "Offices"]);
});

test("items of a missed meeting show on the next one, which collects them by starting", async () => {
  const { series, weeks, quote, readItem } = await openWithItems();
  await series.end(weeks[0]);
  expect(await series.carried(weeks[2])).toEqual([]);

  series.setClock("2027-02-10T08:00Z");
  expect(await series.carried(weeks[2])).toEqual(["Quote", "Offices"]);
  expect(await series.carried(weeks[3])).toEqual([]);

  await series.start(weeks[2]);
  expect(await readItem(quote)).toMatchObject({ meetingId: weeks[2] });
  expect(await series.carried(weeks[1])).toEqual([]);
});

test("an item that arrives or reopens after the end skips the meetings held since", async () => {
  const { series, weeks, done, readItem } = await openWithItems();
  const offline = goOffline(series);
  const late = await offline.addItem(weeks[0], "Late");
  await series.end(weeks[0]);
  await series.hold(weeks[1]);

  await series.receive(offline.changes);
  await series.reopen(done);

  for (const id of [late, done]) {
    expect((await readItem(id)).meetingIds).toEqual([weeks[0], weeks[2]]);
  }
});

test("items of an imported series wait for a later occurrence", async () => {
  const series = driveSeries(
    createTestStore(ana, Date.parse("2027-02-01T08:00Z")),
    v7(),
  );
  const [first, second] = [v7(), v7()];
  const event = {
    title: "Pipeline",
    source: "google",
    creatorId: ana,
  } as const;
  const { seriesId } = series;
  await series.change(
    create("series", seriesId, { ...event, timeZone: ZONE, lengthMinutes: 45 }),
    create("meeting", first, { ...event, seriesId, ...at("2027-02-01T10:00") }),
  );
  const item = await series.addItem(first, "Quote");
  await series.hold(first);
  await series.change(
    create("meeting", second, {
      ...event,
      seriesId,
      ...at("2027-04-01T10:00"),
    }),
  );

  expect(await series.reader.get("actionItem", item)).toMatchObject({
    meetingId: second,
  });
});

test("a single meeting that begins to repeat carries the items it already had", async () => {
  const single = driveSeries(
    createTestStore(ana, Date.parse("2027-02-01T09:00Z")),
    v7(),
  );
  const id = v7();
  await single.change(
    create("meeting", id, {
      title: "Kick-off",
      source: "manual",
      creatorId: ana,
      ...at("2027-02-01T10:00"),
    }),
  );
  await single.addItem(id, "Quote");
  await single.hold(id);

  const seriesId = await single.edit((editor) =>
    repeatMeeting(editor, id, repeatEvery("weekly"), ZONE),
  );

  const series = driveSeries(single, seriesId);
  expect(await series.carried(await series.on("02-08"))).toEqual(["Quote"]);
});

test("moving the next meeting behind another hands its items to that one, and to no other's minutes", async () => {
  const { series, weeks, quote, readItem } = await openWithItems();
  await series.end(weeks[0]);
  await series.change(update("meeting", weeks[1], at("2027-02-17T10:00")));

  expect((await readItem(quote)).meetingIds).toEqual([weeks[0], weeks[2]]);
  expect(await series.carried(weeks[2])).toEqual(["Quote", "Offices"]);
  expect(await series.carried(weeks[1])).toEqual([]);
});

test("items on a day that leaves the rule go to the new rule's first day, also an earlier one", async () => {
  const series = await openTestSeries(
    repeatEvery("monthly"),
    "2027-03-09T10:00",
  );
  const first = await series.on("03-09");
  await series.addItem(first, "Quote");
  await series.hold(first);

  await series.changeFollowing(first, [], repeatEvery("weekly"));

  expect(await series.carried(await series.on("03-16"))).toEqual(["Quote"]);
});
