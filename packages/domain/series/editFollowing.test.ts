import { expect, test } from "vitest";

import { update } from "../change/change";
import { participantId } from "../people/participantSchema";
import { deleteFollowing } from "./deleteFollowing";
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

test("a new day and time move the later meetings with their agendas and items", async () => {
  const series = await openTestSeries();
  const [first, second, third] = [
    await series.on("02-01"),
    await series.on("02-08"),
    await series.on("02-15"),
  ];
  await series.addItem(first, "Send quote");
  await series.hold(first);
  await series.addTopic(third, "Budget");

  await series.changeFollowing(second, [
    update("meeting", second, at("2027-02-09T14:00")),
  ]);

  expect(await series.starts()).toEqual([
    "02-01T10:00",
    "02-09T14:00",
    "02-16T14:00",
    "02-23T14:00",
    "03-02T14:00",
  ]);
  expect(await series.carried(await series.on("02-09"))).toEqual([
    "Send quote",
  ]);
  expect(await series.agenda(await series.on("02-16"))).toEqual(["Budget"]);
});

test("a rule can be changed and changed back", async () => {
  const series = await openTestSeries(repeatEvery("weekdays"));
  const before = await series.starts();
  const first = await series.on("02-01");

  for (let round = 0; round < 2; round++) {
    await series.changeFollowing(first, [], repeatEvery("monthly"));
    expect(await series.starts()).toEqual(["02-01T10:00", "03-01T10:00"]);
    await series.changeFollowing(first, [], repeatEvery("weekdays"));
    expect(await series.starts()).toEqual(before);
  }
});

test.each([
  ["is added again", [], [1, 2]],
  ["is moved to", [at("2027-02-02T10:00")], [2]],
])(
  "a prepared meeting that left the rule stays the only one when its day %s",
  async (_, moves, weekdays) => {
    const on = (days) => ({ ...repeatEvery("weekly"), weekdays: days });
    const series = await openTestSeries(on([1, 2]));
    const [first, prepared] = [
      await series.on("02-01"),
      await series.on("02-09"),
    ];
    await series.addTopic(prepared, "Budget");
    await series.changeFollowing(first, [], on([1]));
    await series.changeFollowing(
      first,
      moves.map((times) => update("meeting", first, times)),
      on(weekdays),
    );

    const starts = await series.starts();
    expect(starts.filter((start) => start.startsWith("02-09"))).toHaveLength(1);
    expect(starts).toContain("02-16T10:00");
    expect(await series.on("02-09")).toBe(prepared);
  },
);

test("a day that comes back has missed no edit of the series", async () => {
  const series = await openTestSeries();
  const [first, second] = [await series.on("02-01"), await series.on("02-08")];
  await series.changeFollowing(first, [], repeatEvery("fortnightly"));
  await series.changeFollowing(first, [
    update("meeting", first, { title: "Board", ...at("2027-02-01T14:00") }),
    update("participant", participantId(first, ben), { removed: true }),
    invitation(first, cleo),
  ]);
  await series.changeFollowing(first, [], repeatEvery("weekly"));

  expect(await series.reader.get("meeting", second)).toMatchObject({
    cancelled: false,
    title: "Board",
    ...at("2027-02-08T14:00"),
  });
  expect(await series.people(second)).toEqual([ana, cleo]);
});

test("a series can be moved to the day on which it has just met", async () => {
  const series = await openTestSeries();
  const second = await series.on("02-08");
  await series.hold(await series.on("02-01"));
  await series.changeFollowing(second, [
    update("meeting", second, at("2027-02-01T16:00")),
  ]);

  expect((await series.starts()).slice(0, 3)).toEqual([
    "02-01T10:00",
    "02-01T16:00",
    "02-08T16:00",
  ]);
});

test("postponing by a week leaves one meeting on that day, and a cancelled week cancelled", async () => {
  const series = await openTestSeries();
  const first = await series.on("02-01");
  await series.remove(await series.on("02-22"));
  await series.changeFollowing(first, [
    update("meeting", first, at("2027-02-08T10:00")),
  ]);

  expect(await series.starts()).toEqual([
    "02-08T10:00",
    "02-15T10:00",
    "03-01T10:00",
  ]);
  expect(await series.on("02-08")).toBe(first);
});

test("an upload keeps both meetings of a day, wherever it is cut", async () => {
  const series = await openTestSeries();
  const moved = await series.on("02-15");
  await series.addItem(await series.on("02-08"), "Send quote");
  await series.changeFollowing(moved, [
    update("meeting", moved, at("2027-02-08T14:00")),
  ]);
  const starts = await series.starts();
  expect(starts.slice(1, 3)).toEqual(["02-08T10:00", "02-08T14:00"]);

  const upload = series.asUpload();
  for (const cut of upload.keys()) {
    const server = createTestStore(ana, series.now());
    await server.receive(upload.slice(0, cut));
    for (const change of upload.slice(cut)) await server.receive([change]);
    expect(await driveSeries(server, series.seriesId).starts()).toEqual(starts);
  }
});

test("invitees change from the chosen meeting on, also when both edits reach the server together", async () => {
  const server = await openTestSeries();
  const device = goOffline(server);
  const [second, fifth] = [await device.on("02-08"), await device.on("03-01")];
  await device.changeFollowing(second, [
    update("participant", participantId(second, ben), { removed: true }),
    invitation(second, cleo),
  ]);
  await device.changeFollowing(fifth, [
    update("participant", participantId(fifth, ben), { removed: false }),
  ]);
  await server.receive(device.changes);

  const people = await Promise.all(
    (await server.meetings()).map(({ id }) => server.people(id)),
  );
  expect(people).toEqual([
    [ana, ben],
    [ana, cleo],
    [ana, cleo],
    [ana, cleo],
    [ana, ben, cleo],
  ]);
});

test("a new title names the series and the later meetings only", async () => {
  const series = await openTestSeries(repeatEvery("fortnightly"));
  const second = await series.on("02-15");
  await series.changeFollowing(second, [
    update("meeting", second, { title: "Board" }),
  ]);

  expect((await series.meetings()).map(({ title }) => title)).toEqual([
    "Leadership",
    "Board",
    "Board",
  ]);
  expect(await series.reader.get("series", series.seriesId)).toMatchObject({
    title: "Board",
  });
});

test("no repeat makes this meeting the last", async () => {
  const series = await openTestSeries();
  await series.changeFollowing(await series.on("02-08"), [], null);
  series.setClock("2027-02-20T08:00Z");
  await series.generate();

  expect(await series.starts()).toEqual(["02-01T10:00", "02-08T10:00"]);
});

test("deleting this and following ends the series, also on an outdated device, and keeps every item", async () => {
  const server = await openTestSeries();
  const [first, second] = [await server.on("02-01"), await server.on("02-08")];
  await server.addTopic(first, "Scorecard");
  const item = await server.addItem(first, "Send quote");
  await server.hold(first);
  const outdated = goOffline(server, ben);
  await expect(
    outdated.edit((editor) => deleteFollowing(editor, second)),
  ).rejects.toThrow("notAllowed");

  await server.edit((editor) => deleteFollowing(editor, second));
  outdated.setClock("2027-02-20T08:00Z");
  await outdated.generate();
  await server.receive(outdated.changes);
  await server.generate();

  expect(await server.starts()).toEqual(["02-01T10:00"]);
  expect(await server.agenda(second)).toEqual([]);
  expect(await server.reader.get("actionItem", item)).toMatchObject({
    status: "open",
    removed: false,
  });
});

test("a zone that this runtime does not know stops generation and nothing else", async () => {
  const series = await openTestSeries();
  await series.change(
    update("series", series.seriesId, {
      timeZone: "Mars/Olympus",
      scheduleFrom: "2027-02-01",
    }),
  );
  series.setClock("2027-02-20T08:00Z");
  await series.generate();

  expect(await series.meetings()).toHaveLength(5);
});
