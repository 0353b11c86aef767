import { expect, test } from "vitest";

import { readEarlierAgendas } from "../agendaSources/earlierAgendas";
import { fillAgenda, undoFillAgenda } from "../agendaSources/fillAgenda";
import { suggestedKpis, templates } from "../agendaSources/templates";
import { planMeeting } from "../meeting/testing/planMeeting";
import { repeatEvery } from "../series/repeat";
import { repeatMeeting } from "../series/repeatMeeting";
import { DAY } from "../time/duration";
import { planOf, readTopics } from "./agenda";
import {
  addTopics,
  editTopic,
  moveTopic,
  removeTopic,
  restoreTopic,
} from "./agendaCommands";

const topicsNamed = (titles) =>
  [...titles].map((title) => ({ title, plannedMinutes: 10 }));
const titlesOf = async (reader, meetingId) =>
  (await readTopics(reader, meetingId)).map(({ title }) => title).join("");

test("topics move both ways, and a removed one comes back to its place", async () => {
  const { run, reader, meetingId } = await planMeeting();
  const [a, b, c, d] = await run(addTopics, meetingId, topicsNamed("ABCD"));
  await run(moveTopic, a, c);
  expect(await titlesOf(reader, meetingId)).toBe("BCAD");
  await run(removeTopic, c);
  await run(moveTopic, d, b);
  expect(await titlesOf(reader, meetingId)).toBe("DBA");
  await run(restoreTopic, c);
  expect(await titlesOf(reader, meetingId)).toBe("DBCA");
});

test("the plan counts what does not fit, without parked topics", async () => {
  const { run, reader, meetingId } = await planMeeting();
  const [a] = await run(addTopics, meetingId, topicsNamed("ABC"));
  await run(editTopic, a, { plannedMinutes: 15 });
  const meeting = await reader.require("meeting", meetingId);
  const [first, ...rest] = await readTopics(reader, meetingId);

  expect(planOf(meeting, [first, ...rest])).toEqual({
    planned: 35,
    scheduled: 30,
    over: 5,
  });
  expect(planOf(meeting, [{ ...first, parked: true }, ...rest])).toMatchObject({
    planned: 20,
    over: 0,
  });
  expect(Object.keys(first.editTimes)).toEqual(["plannedMinutes"]);
});

test("neither adding nor Undo passes the limit of topics", async () => {
  const { run, meetingId } = await planMeeting();
  const [first] = await run(addTopics, meetingId, topicsNamed("x".repeat(200)));
  await expect(run(addTopics, meetingId, topicsNamed("y"))).rejects.toThrow(
    "tooManyTopics",
  );
  await run(removeTopic, first);
  await run(addTopics, meetingId, topicsNamed("y"));
  await expect(run(restoreTopic, first)).rejects.toThrow("tooManyTopics");
});

test.each(templates)(
  "the $key template reaches a whole series, and Undo takes it all back",
  async (template) => {
    const { run, reader, meetingId } = await planMeeting();
    const key = await run(
      repeatMeeting,
      meetingId,
      repeatEvery("weekly"),
      "UTC",
    );
    const [, next] = await reader.list("meetingsOfSeries", { key });
    const activeKpis = async () =>
      (await reader.list("kpisOfSeries", { key })).filter(
        ({ archived }) => !archived,
      );

    const kpis = suggestedKpis(template, String, "EUR");
    const filled = await run(fillAgenda, meetingId, {
      topics: topicsNamed("AB"),
      kpis,
    });
    expect(await titlesOf(reader, next.id)).toBe("AB");
    expect(await activeKpis()).toMatchObject(kpis);

    await run(undoFillAgenda, filled);
    expect(await titlesOf(reader, meetingId)).toBe("");
    expect(await titlesOf(reader, next.id)).toBe("");
    expect(await activeKpis()).toEqual([]);
  },
);

test("each earlier agenda is offered once, the latest first", async () => {
  const { run, plan, reader, clock, meetingId } = await planMeeting();
  for (const [days, titles] of [
    [-4, "AB"],
    [-3, "C"],
    [-2, "AB"],
    [-1, ""],
    [1, "D"],
  ]) {
    await run(
      addTopics,
      await plan({ startAt: clock.now() + days * DAY }),
      topicsNamed(titles),
    );
  }
  const meeting = await reader.require("meeting", meetingId);
  const { agendas } = await readEarlierAgendas(reader, meeting, 10);
  expect(agendas.map(({ topics }) => topics.map(({ title }) => title))).toEqual(
    [["A", "B"], ["C"]],
  );
});
