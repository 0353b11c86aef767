import { sample } from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

describe.each(testBackends)("on $name", ({ open }) => {
  let backend;
  beforeAll(async () => {
    backend = await open();
  });
  afterAll(() => backend.close());

  /** Ana's KPI, yellow from 50, and a value of 65.5 that her guest Ben has not sent yet. */
  async function meetWithGuest() {
    const [ana, ben] = await createSyncTeam(backend, ["Ana", "Ben"]);
    const series = sample.series(ana);
    const kpi = sample.kpi(series);
    const meeting = sample.meeting(ana, { seriesId: series.id });
    await ana.write(series, kpi, meeting, sample.participant(meeting, ben));
    const edit = (fields) => update("kpi", kpi.id, fields);
    return { ana, ben, edit, value: sample.value(kpi, meeting) };
  }

  test.each(["value", "target"])(
    "a value and a new target that cross end in one band, the %s arriving first",
    async (first) => {
      const { ana, ben, edit, value } = await meetWithGuest();
      if (first === "value") await ben.write(value);
      await ana.write(edit({ yellowTarget: "70" }));
      if (first === "target") await ben.write(value);

      for (const member of [ana, ben]) {
        expect((await member.get("kpiValue", value.id)).band).toBe("red");
      }
    },
  );

  test("a guest logs a value but edits no KPI, and that value locks the type", async () => {
    const { ana, ben, edit, value } = await meetWithGuest();
    await ben.write(value);
    expect(await ben.attempt([edit({ archived: true })])).toBe("notAllowed");
    expect(await ana.attempt([edit({ valueType: "percent" })])).toBe(
      "kpiTypeLocked",
    );
  });

  test("the server holds the form's rules", async () => {
    const { ana, edit, value } = await meetWithGuest();
    await ana.write(edit({ valueType: "percent" }), value);
    const tooMuch = update("kpiValue", value.id, { value: "120" });
    expect(await ana.attempt([tooMuch])).toBe("percentRange");
    expect(await ana.attempt([edit({ greenTarget: "120" })])).toBe(
      "percentRange",
    );
    expect(await ana.attempt([edit({ greenTarget: "50" })])).toBe(
      "greenNotAboveYellow",
    );
  });
});
