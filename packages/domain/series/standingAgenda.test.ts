import { expect, test } from "vitest";

import { update } from "../change/change";
import { editStandingAgenda, setTopicRepeats } from "./standingAgenda";
import { ana, driveSeries, openTestSeries } from "./testing/testSeries";
import { createTestStore } from "./testing/testStore";

test("topics repeat by default until the first meeting starts", async () => {
  const series = await openTestSeries();
  const [first, second] = [await series.on("02-01"), await series.on("02-08")];
  await series.addTopic(first, "Scorecard");
  await series.start(first);
  await series.addTopic(second, "Budget");

  expect(await series.agenda(second)).toEqual(["Scorecard", "Budget"]);
  expect(await series.agenda(await series.on("02-15"))).toEqual(["Scorecard"]);
});

test("the switch adds a topic to later meetings and takes it off again", async () => {
  const series = await openTestSeries();
  await series.hold(await series.on("02-01"));
  const topic = await series.addTopic(await series.on("02-15"), "Budget");
  async function agendaSizesWith(repeats: boolean) {
    await series.edit((editor) => setTopicRepeats(editor, topic, repeats));
    await series.generate();
    return Promise.all(
      (await series.meetings()).map(
        async ({ id }) => (await series.agenda(id)).length,
      ),
    );
  }

  expect(await agendaSizesWith(true)).toEqual([0, 0, 1, 1, 1]);
  expect(await agendaSizesWith(false)).toEqual([0, 0, 1, 0, 0]);
  expect(await agendaSizesWith(true)).toEqual([0, 0, 1, 1, 1]);
});

test("renaming and reordering hold for later meetings, but not for a week that dropped the topic", async () => {
  const series = await openTestSeries();
  const [first, third] = [await series.on("02-01"), await series.on("02-15")];
  const scorecard = await series.addTopic(first, "Scorcard");
  const risks = await series.addTopic(first, "Risks");
  const [dropped] = await series.reader.list("topicsOfMeeting", { key: third });
  await series.change(
    update("agendaTopic", String(dropped?.id), { removed: true }),
  );

  await series.edit((editor) =>
    editStandingAgenda(editor, first, () =>
      editor.change([
        update("agendaTopic", scorecard, { title: "Scorecard", order: 1 }),
        update("agendaTopic", risks, { order: 0 }),
      ]),
    ),
  );
  const uploaded = driveSeries(
    createTestStore(ana, series.now()),
    series.seriesId,
  );
  for (const change of series.asUpload()) await uploaded.receive([change]);
  await uploaded.generate();

  for (const store of [series, uploaded]) {
    expect(await store.agenda(await store.on("02-08"))).toEqual([
      "Risks",
      "Scorecard",
    ]);
    expect(await store.agenda(third)).toEqual(["Risks"]);
  }
});
