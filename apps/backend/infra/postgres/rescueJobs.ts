import type { Sql } from "postgres";

/**
 * Says that these workers are alive, and frees the jobs of any that has been
 * silent for a minute. On its own, graphile-worker would wait four hours.
 */
export async function rescueJobs(sql: Sql, busyIds: string[]): Promise<void> {
  for (const id of busyIds) {
    await sql`insert into worker_heartbeats (worker_id) values (${id})
      on conflict (worker_id) do update set seen_at = now()`;
  }
  await sql`delete from worker_heartbeats where seen_at < now() - interval '1 minute'`;
  await sql`select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '1 minute'
      and locked_by not in (select worker_id from worker_heartbeats)
    having count(*) > 0`;
}
