import { setTimeout } from "node:timers/promises";

import { SECOND } from "@minutewell/domain/time/duration";
import { connect } from "@minutewell/drizzle/connection";
import type { Job, Runner } from "graphile-worker";
import type { Logger } from "pino";

import type { JobHandler } from "../../port/jobs";
import { startJobWorker } from "./jobWorker";
import { handlePruning } from "./pruneTables";
import { rescueJobs } from "./rescueJobs";

const CHECK_INTERVAL = 10 * SECOND;

/** Runs jobs, also those of a process that died, and also after the database was away. */
export async function superviseJobs(
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
): Promise<{ stop(): Promise<void> }> {
  const sql = connect(databaseUrl, 1).$client;
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = new Set<Job>();
  let runner: Runner | undefined;

  async function check(): Promise<void> {
    const busyIds = [...running].flatMap((job) => job.locked_by ?? []);
    await rescueJobs(sql, [...new Set(busyIds)]);
    if (runner) return;
    const all = [...handlers, handlePruning(sql)];
    runner = await startJobWorker(databaseUrl, all, logger, running);
    // It stops by itself when it cannot store a job's result.
    const forget = (): void => {
      runner = undefined;
    };
    runner.promise.then(forget, forget);
  }

  async function keepChecking(): Promise<void> {
    const wait = (): Promise<boolean> =>
      setTimeout(CHECK_INTERVAL, true, { signal }).catch(() => false);
    while (await wait()) {
      await check().catch((err) => logger.warn({ err }, "jobs are held up"));
    }
  }

  await check();
  const checking = keepChecking();
  return {
    async stop() {
      stopping.abort();
      await checking;
      await runner?.stop().catch((err) => logger.warn({ err }));
      await sql.end();
    },
  };
}
