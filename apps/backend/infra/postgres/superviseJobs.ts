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
  // Pruning can take minutes, and heartbeats must not wait behind it.
  const sql = connect(databaseUrl, 2).$client;
  const checks = new AbortController();
  const { signal } = checks;
  const running = new Set<Job>();
  let runner: Promise<Runner> | undefined;
  let isStopping = false;

  async function check(): Promise<void> {
    const busyIds = [...running].flatMap((job) => job.locked_by ?? []);
    await rescueJobs(sql, [...new Set(busyIds)]);
    if (runner || isStopping) return;
    const all = [...handlers, handlePruning(sql)];
    runner = startJobWorker(databaseUrl, all, logger, running);
    // It stops by itself when it cannot store a job's result.
    const forget = (): void => {
      runner = undefined;
    };
    runner.then(({ promise }) => promise).then(forget, forget);
    await runner;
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
      isStopping = true;
      // Heartbeats go on meanwhile, or another process would run these jobs too.
      await runner
        ?.then((worker) => worker.stop())
        .catch((err) => logger.warn({ err }));
      checks.abort();
      await checking;
      await sql.end();
    },
  };
}
