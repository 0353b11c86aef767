import { createTestDatabase } from "@minutewell/dev/testing/testDatabase";
import { connect } from "@minutewell/drizzle/connection";
import { beforeAll, expect, test, vi } from "vitest";
import { z } from "zod";

import { handleJob } from "../../port/jobs";
import { createPinoLogger } from "../logger";
import { migrateDatabase } from "./migrateDatabase";
import { superviseJobs } from "./superviseJobs";

vi.mock("node:timers/promises", async (original) => {
  const { setTimeout } = await original();
  return { setTimeout: (_delay, ...rest) => setTimeout(20, ...rest) };
});

const logger = createPinoLogger("warn");
let url;
let sql;
beforeAll(async () => {
  const database = await createTestDatabase();
  ({ url } = database);
  await migrateDatabase(url, logger);
  sql = connect(url, 3).$client;
  return () => sql.end().then(database.drop);
});

const untilFound = (query) =>
  expect
    .poll(async () => (await query()).length, { timeout: 20_000 })
    .toBeGreaterThan(0);

test.each([
  { when: "its process is stopping", job: "readReceipts", stops: true },
  { when: "tables are being pruned", job: "pruneTables", stops: false },
])(
  "a busy worker is not taken for dead while $when",
  async ({ job, stops }) => {
    const readReceipts = handleJob(
      { name: "readReceipts", payload: z.unknown() },
      () => sql`select from receipts`,
    );
    const jobs = await superviseJobs(url, [readReceipts], logger);
    let stopping;
    await sql
      .begin(async (tx) => {
        await tx`lock table receipts`;
        await sql`select graphile_worker.add_job(${job})`;
        await untilFound(
          () =>
            sql`select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`,
        );
        if (stops) stopping = jobs.stop();
        // The first may have been on its way.
        for (let beats = 0; beats < 2; beats++) {
          await sql`delete from worker_heartbeats`;
          await untilFound(() => sql`select from worker_heartbeats`);
        }
      })
      .finally(() => stopping ?? jobs.stop());
  },
);
