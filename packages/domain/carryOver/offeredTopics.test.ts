import { expect, test } from "vitest";

import { update } from "../change/change";
import { openTestSeries } from "../series/testing/testSeries";
import { readOfferedTopics, takeOfferedTopic } from "./offeredTopics";

test("the next agenda is offered what was parked or never reached, until it has it", async () => {
  const series = await openTestSeries();
  const [first, second] = [await series.on("02-01"), await series.on("02-08")];
  async function offeredTo(id: string) {
    const meeting = await series.reader.require("meeting", id);
    const topics = await readOfferedTopics(
      series.reader,
      meeting,
      series.now(),
    );
    return topics.map(({ title }) => title);
  }
  await series.addTopic(first, "Standing");
  await series.start(first);
  const sales = await series.addTopic(first, "Sales");
  const hiring = await series.addTopic(first, "Hiring");
  const office = await series.addTopic(first, "Office");
  await series.change(
    update("agendaTopic", sales, { actualSeconds: 90 }),
    update("agendaTopic", hiring, { actualSeconds: 20, parked: true }),
  );
  expect(await offeredTo(second)).toEqual([]);

  await series.end(first);
  expect(await offeredTo(second)).toEqual(["Hiring", "Office"]);
  expect(await offeredTo(await series.on("02-15"))).toEqual([]);

  for (let tap = 0; tap < 2; tap++) {
    await series.edit((editor) => takeOfferedTopic(editor, second, office));
  }
  expect(await series.agenda(second)).toEqual(["Standing", "Office"]);
  expect(await offeredTo(second)).toEqual(["Hiring"]);
  expect(await series.agenda(first)).toEqual([
    "Standing",
    "Sales",
    "Hiring",
    "Office",
  ]);
});
