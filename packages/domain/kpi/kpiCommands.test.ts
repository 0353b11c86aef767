import { expect, test } from "vitest";

import { update } from "../change/change";
import { at, openTestSeries } from "../series/testing/testSeries";
import { addKpis, editKpi, logKpiValue, setKpiArchived } from "./kpiCommands";
import { readMeetingKpis } from "./readMeetingKpis";

const replies = {
  name: "Replies",
  valueType: "percent",
  currency: null,
  yellowTarget: "50",
  greenTarget: "80",
  higherIsBetter: true,
};

async function openKpi() {
  const series = await openTestSeries();
  const { edit, reader, seriesId } = series;
  const add = (count) =>
    edit((editor) => addKpis(editor, seriesId, Array(count).fill(replies)));
  const [kpiId] = await add(1);
  const shown = await reader.require("kpi", kpiId);
  return {
    series,
    add,
    kpi: () => reader.require("kpi", kpiId),
    async log(day, value) {
      const meetingId = await series.on(day);
      await edit((editor) => logKpiValue(editor, { kpiId, meetingId }, value));
    },
    save: (fields) =>
      edit((editor) => editKpi(editor, shown, { ...replies, ...fields })),
    archive: (archived) =>
      edit((editor) => setKpiArchived(editor, kpiId, archived)),
    values: async () =>
      (await reader.list("valuesOfKpi", { key: kpiId })).map(
        ({ value, band }) => `${value} ${band}`,
      ),
    asked: async (day) =>
      (
        await readMeetingKpis(reader, { id: await series.on(day), seriesId })
      ).map(({ value }) => value),
  };
}

test("logging again replaces the value, and blank is not zero", async () => {
  const { log, values, asked } = await openKpi();
  await log("02-01", "65");
  await log("02-01", "0");
  expect(await values()).toEqual(["0 red"]);
  await log("02-01", null);
  expect(await values()).toEqual([]);
  expect(await asked("02-01")).toEqual([null]);
  await log("02-01", "0");
  expect(await asked("02-01")).toEqual(["0"]);
});

test("values are in the order of their meetings, also when filled in later or moved", async () => {
  const { series, log, values } = await openKpi();
  await log("02-08", "85");
  await log("02-01", "65");
  expect(await values()).toEqual(["65 yellow", "85 green"]);
  await series.change(
    update("meeting", await series.on("02-01"), at("2027-02-09T10:00")),
  );
  expect(await values()).toEqual(["85 green", "65 yellow"]);
});

test("new targets or a new direction re-band every value", async () => {
  const { log, save, values } = await openKpi();
  await log("02-01", "65");
  await log("02-08", "85");
  await save({ yellowTarget: "70", greenTarget: "90" });
  expect(await values()).toEqual(["65 red", "85 yellow"]);
  await save({ yellowTarget: "80", greenTarget: "65", higherIsBetter: false });
  expect(await values()).toEqual(["65 green", "85 red"]);
});

test("renaming from an older form keeps the targets that were set meanwhile", async () => {
  const { kpi, save } = await openKpi();
  await save({ greenTarget: "90" });
  await save({ name: "Answers" });
  expect(await kpi()).toMatchObject({ name: "Answers", greenTarget: "90" });
});

test("a percentage stays in range, and the type is locked while a value exists", async () => {
  const { log, save, values } = await openKpi();
  await expect(log("02-01", "120")).rejects.toThrow("percentRange");
  await log("02-01", "100");
  await expect(save({ valueType: "number" })).rejects.toThrow("kpiTypeLocked");
  await log("02-01", null);
  await save({ valueType: "number" });
  await log("02-01", "120");
  expect(await values()).toEqual(["120 green"]);
});

test("an archived KPI stays only in the meetings that logged it", async () => {
  const { log, archive, asked } = await openKpi();
  await log("02-01", "65");
  await archive(true);
  expect(await asked("02-01")).toEqual(["65"]);
  expect(await asked("02-08")).toEqual([]);
});

test("a series has at most 100 KPIs, archived ones aside", async () => {
  const { add, archive } = await openKpi();
  await add(99);
  await expect(add(1)).rejects.toThrow("tooManyKpis");
  await archive(true);
  await add(1);
  await expect(archive(false)).rejects.toThrow("tooManyKpis");
});
