import { readCarriedItems } from "@minutewell/domain/carryOver/readCarriedItems";
import { MINUTE } from "@minutewell/domain/time/duration";
import { expect, onTestFinished, test } from "vitest";

import { openMemoryBackend } from "../testing/testBackend";
import { seedDemoCompany } from "./seedDemoCompany";

test("the demo has a quarter of KPIs, carried items, a meeting about to start and a private one-to-one", async () => {
  const backend = openMemoryBackend();
  onTestFinished(backend.close);
  const team = await backend.createTeam(["Ana", "Ben", "Cleo"]);
  const now = backend.clock.now();
  await seedDemoCompany(backend, team, { now, timeZone: "America/New_York" });

  const [, ben, cleo] = team.map(({ user }) =>
    backend.records.readerFor({ companyId: user.companyId, userId: user.id }),
  );
  const [next] = await cleo.list("meetingsWithStatus", { key: "scheduled" });
  const [kpi] = await cleo.list("kpisOfSeries", { key: next.seriesId });
  expect(next.startAt - now).toBe(5 * MINUTE);
  expect(await readCarriedItems(cleo, next, now)).toHaveLength(3);
  expect(await cleo.list("valuesOfKpi", { key: kpi.id })).toHaveLength(13);
  expect(await cleo.list("meetingsWithStatus", { key: "ended" })).toHaveLength(
    13,
  );
  expect(await ben.list("meetingsWithStatus", { key: "ended" })).toHaveLength(
    15,
  );
});
