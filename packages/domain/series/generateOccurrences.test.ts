import { expect, test } from "vitest";

import { update } from "../change/change";
import { participantId } from "../people/participantSchema";
import { wallClockAt } from "../time/wallClock";
import { repeatEvery } from "./repeat";
import {
  ana,
  at,
  ben,
  cleo,
  driveSeries,
  goOffline,
  invitation,
  openTestSeries,
} from "./testing/testSeries";
import { createTestStore } from "./testing/testStore";

test("10:00 in Berlin stays 10:00 across daylight saving", async () => {
  const series = await openTestSeries(
    repeatEvery("weekly"),
    "2027-03-09T10:00",
  );
  const march = (await series.meetings()).slice(0, 4);
  const timesIn = (zone: string) =>
    march.map(({ startAt }) => wallClockAt(startAt, zone).slice(11));

  expect(timesIn("UTC")).toEqual(["09:00", "09:00", "09:00", "08:00"]);
  expect(timesIn("America/New_York")).toEqual([
    "04:00",
    "05:00",
    "05:00",
    "04:00",
  ]);
});

test("covers the next 30 days once, and leaves a long gap behind it empty", async () => {
  const series = await openTestSeries(repeatEvery("fortnightly"));
  series.setClock("2027-06-01T08:00Z");
  await series.generate();
  const made = series.changes.length;
  await series.generate();

  expect(series.changes).toHaveLength(made);
  expect(await series.starts()).toEqual([
    "02-01T10:00",
    "02-15T10:00",
    "03-01T10:00",
    "06-07T10:00",
    "06-21T10:00",
  ]);
  expect(await series.people(await series.on("06-21"))).toEqual([ana, ben]);
});

test("keeps one meeting ahead when the next is deleted or held early", async () => {
  const series = await openTestSeries(
    repeatEvery("monthly"),
    "2027-03-01T10:00",
  );
  await series.start(await series.on("03-01"));
  await series.generate();
  await series.remove(await series.on("04-01"));
  await series.generate();

  expect(await series.starts()).toEqual(["03-01T10:00", "05-01T10:00"]);
});

test("two devices generate the same occurrences", async () => {
  const server = await openTestSeries();
  await server.addTopic(await server.on("02-01"), "Scorecard");
  for (const device of [goOffline(server), goOffline(server, ben)]) {
    device.setClock("2027-02-08T08:00Z");
    await device.generate();
    await server.receive(device.changes);
  }

  expect(await server.meetings()).toHaveLength(6);
  expect(await server.agenda(await server.on("03-08"))).toEqual(["Scorecard"]);
});

test("a guest of one week neither generates nor edits the series", async () => {
  const series = await openTestSeries();
  const week = await series.on("02-08");
  await series.change(invitation(week, cleo));
  const guest = goOffline(series, cleo);
  guest.setClock("2027-02-20T08:00Z");
  await guest.generate();

  expect(guest.changes).toEqual([]);
  await expect(guest.changeFollowing(week, [], null)).rejects.toThrow(
    "notAllowed",
  );
  await guest.addTopic(week, "Demo");
  expect(await guest.agenda(await guest.on("02-15"))).toEqual([]);
});

test("does not bring back a week that this device may not see", async () => {
  const series = await openTestSeries();
  const tables = series.copyTables();
  delete tables.meeting?.[await series.on("02-15")];
  const device = driveSeries(
    createTestStore(ben, series.now(), tables),
    series.seriesId,
  );
  await device.generate();

  expect(device.changes).toEqual([]);
});

test.each(["before", "after"])(
  "what an outdated device generated is corrected, arriving %s the edits",
  async (order) => {
    const server = await openTestSeries();
    const week = await server.on("02-08");
    await server.addTopic(week, "Scorecard");
    const [editor, outdated] = [goOffline(server), goOffline(server, ben)];
    await editor.addTopic(week, "Risks");
    await editor.changeFollowing(week, [
      update("meeting", week, { title: "Board", ...at("2027-02-08T14:00") }),
      update("participant", participantId(week, ben), { removed: true }),

      invitation(week, cleo),
    ]);
    outdated.setClock("2027-02-08T08:00Z");
    await outdated.generate();

    const pushes = [outdated.changes, editor.changes];
    for (const push of order === "before" ? pushes : pushes.reverse())
      await server.receive(push);
    await server.generate();

    const late = await server.on("03-08T14:00");
    expect(await server.reader.get("meeting", late)).toMatchObject({
      title: "Board",
    });
    expect(await server.people(late)).toEqual([ana, cleo]);
    expect(await server.agenda(late)).toEqual(["Scorecard", "Risks"]);
  },
);

test("days of an outdated rule go, unless a meeting was prepared on them", async () => {
  const server = await openTestSeries();
  const outdated = goOffline(server, ben);
  const last = await server.on("03-01");
  await server.changeFollowing(last, [
    update("meeting", last, at("2027-03-02T10:00")),
  ]);
  outdated.setClock("2027-02-15T08:00Z");
  await outdated.generate();
  await outdated.addItem(await outdated.on("03-15"), "Book the room");

  await server.receive(outdated.changes);
  server.setClock("2027-02-15T08:00Z");
  await server.generate();

  expect((await server.starts()).slice(4)).toEqual([
    "03-02T10:00",
    "03-09T10:00",
    "03-15T10:00",
    "03-16T10:00",
  ]);
});

test("an outdated device cannot put a removed invitee into a week that exists", async () => {
  const server = await openTestSeries();
  const outdated = goOffline(server);
  const week = await server.on("02-08");
  await server.changeFollowing(week, [
    update("participant", participantId(week, ben), { removed: true }),
  ]);
  for (const device of [server, outdated]) {
    device.setClock("2027-02-08T08:00Z");
    await device.generate();
  }

  await server.receive(outdated.changes);

  expect(await server.people(await server.on("03-08"))).toEqual([ana]);
});
