import type { RunStatement } from "@minutewell/drizzle/preparedStatements";

import type { JobQueue } from "../../port/jobs";

export function createJobQueue(run: RunStatement): JobQueue {
  return {
    async enqueue(type, payload, { runAt, key, keepsTime, queue } = {}) {
      await run(
        `select from graphile_worker.add_job(
          $1, payload := $2::text::json, queue_name := $3,
          run_at := to_timestamp($4::float8 / 1000),
          max_attempts := $5, priority := $6, job_key := $7, job_key_mode := $8
        )`,
        [
          type.name,
          JSON.stringify(payload),
          queue ?? null,
          runAt ?? null,
          type.maxAttempts ?? null,
          type.isBulk ? 1 : 0,
          key ?? null,
          keepsTime ? "preserve_run_at" : "replace",
        ],
      );
    },
  };
}
