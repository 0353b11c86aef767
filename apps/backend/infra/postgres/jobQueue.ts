import type { Queries } from "@minutewell/drizzle/connection";
import { sql } from "drizzle-orm";

import type { JobQueue } from "../../port/jobs";

export function createJobQueue(db: Queries): JobQueue {
  return {
    async enqueue(type, payload, { runAt, key, queue } = {}) {
      await db.execute(sql`select graphile_worker.add_job(
        ${type.name},
        payload := ${JSON.stringify(payload)}::json,
        queue_name := ${queue ?? null},
        run_at := to_timestamp(${runAt ?? null}::float8 / 1000),
        max_attempts := ${type.maxAttempts ?? null},
        priority := ${type.isBulk ? 1 : 0},
        job_key := ${key ?? null}
      )`);
    },
  };
}
