import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createTestDatabase } from "@minutewell/dev/testing/testDatabase";
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
  vi,
} from "vitest";
import { z } from "zod";

import { handleJob } from "../../port/jobs";
import { createPinoLogger } from "../logger";
import { migrateDatabase } from "./migrateDatabase";
import { createPostgresDatabase } from "./postgresDatabase";

test("processes that start together migrate one after another", async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const logger = createPinoLogger("warn");
  await Promise.all([1, 2, 3].map(() => migrateDatabase(url, logger)));

  const database = createPostgresDatabase(url, 2);
  expect(await database.companies.list()).toEqual([]);
  await database.close();
});

describe.each(testBackends)("$name", ({ open }) => {
  let backend;
  beforeAll(async () => {
    backend = await open();
  });
  afterAll(() => backend.close());

  test("a job that is enqueued again while it waits runs once, at its first time", async () => {
    const job = { name: "poll", payload: z.object({}) };
    const run = vi.fn(async () => {});
    backend.jobs.push(handleJob(job, run));
    for (const runAt of [0, Date.UTC(2200, 0)]) {
      const options = { key: "poll", keepsTime: true, runAt };
      await backend.ports.database.jobs.enqueue(job, {}, options);
    }
    await backend.runJobs();
    expect(run).toHaveBeenCalledOnce();
  });

  test("jobs and signals exist only if their transaction commits", async () => {
    const { database } = backend.ports;
    const job = { name: "count", payload: z.object({ word: z.string() }) };
    const ran = [];
    const heard = [];
    backend.jobs.push(handleJob(job, async ({ word }) => void ran.push(word)));
    await database.listen("words", (word) => heard.push(word));
    const announce = (word) =>
      database.transaction(async (tx) => {
        await tx.jobs.enqueue(job, { word });
        await tx.signals.send("words", word);
        if (word === "lost") throw new Error("rolled back");
      });

    await expect(announce("lost")).rejects.toThrow("rolled back");
    await announce("kept");
    await backend.runJobs();

    expect(ran).toEqual(["kept"]);
    await vi.waitFor(() => expect(heard).toEqual(["kept"]), 10_000);
  });

  test("a failing job is tried as often as its type allows", async () => {
    const job = { name: "fail", payload: z.object({}), maxAttempts: 2 };
    const attempt = vi.fn().mockRejectedValue(new Error("not yet"));
    backend.ports.logger.level = "silent";
    backend.jobs.push(handleJob(job, attempt));
    await backend.ports.database.jobs.enqueue(
      job,
      {},
      { runAt: backend.clock.now() },
    );
    for (let round = 0; round < 3; round++) await backend.runJobs();
    expect(attempt).toHaveBeenCalledTimes(2);
  });

  test("the health check answers without a token", async () => {
    const response = await backend.fetch("/health");
    expect(await response.json()).toEqual({ service: "minutewell" });
  });
});
