import {
  workerOptions,
  workerTasks,
} from "@minutewell/backend/infra/postgres/jobWorker";
import type { BackendPorts } from "@minutewell/backend/port/backendPorts";
import type { JobHandler } from "@minutewell/backend/port/jobs";
import { connect } from "@minutewell/drizzle/connection";
import { runOnce } from "graphile-worker";

/** Runs the jobs that are due by the test's clock, and gives failed ones their next attempt. */
export async function runPostgresJobs(
  databaseUrl: string,
  handlers: JobHandler[],
  { clock, logger }: BackendPorts,
) {
  const sql = connect(databaseUrl, 1).$client;
  await sql`select graphile_worker.reschedule_jobs(array(
    select id from graphile_worker.jobs
    where attempts > 0 or run_at <= to_timestamp(${clock.now() / 1000})
  ), run_at := now())`.finally(() => sql.end());
  await runOnce({
    ...workerOptions(databaseUrl, logger),
    maxPoolSize: 2,
    noHandleSignals: true,
    taskList: workerTasks(handlers, logger),
  });
}
