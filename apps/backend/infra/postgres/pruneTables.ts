import type { Sql } from "postgres";
import { z } from "zod";

import { handleJob, type JobHandler } from "../../port/jobs";

const job = { name: "pruneTables", payload: z.unknown(), cron: "37 3 * * *" };

/** Deletes what is kept for devices that stay away long, and jobs that failed for good. */
export function handlePruning(sql: Sql): JobHandler {
  return handleJob(job, async () => {
    // One without a user stays: it tells a former member's device to wipe itself.
    await sql`delete from sessions where user_id is not null
      and to_timestamp(greatest(expires_at, created_at) / 1000) < now() - interval '1 year'`;
    await sql`delete from receipts where stored_on < current_date - interval '1 year'`;
    await sql`select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs
      where attempts >= max_attempts and run_at < now() - interval '30 days'
    ))`;
  });
}
