import { DAY } from "@minutewell/domain/time/duration";
import { v7 } from "uuid";
import { expect, test } from "vitest";

import { openInstallation } from "../../testing/installation";
import { handlePruning } from "./pruneTables";
import { rescueJobs } from "./rescueJobs";

test("only a silent worker's jobs are freed", async () => {
  const { query } = await openInstallation();
  await query(async (sql) => {
    const lockedFor = { dead: "2 minutes", slow: "2 hours", new: "1 second" };
    for (const [worker, age] of Object.entries(lockedFor)) {
      await sql`select graphile_worker.add_job('mail', job_key := ${worker})`;
      await sql`update graphile_worker._private_jobs
        set locked_by = key, locked_at = now() - ${age}::interval where key = ${worker}`;
    }
    await rescueJobs(sql, ["slow"]);
    await rescueJobs(sql, []);
    const locked =
      await sql`select key from graphile_worker.jobs where locked_by is not null order by key`;
    expect(locked.map(({ key }) => key)).toEqual(["new", "slow"]);
  });
});

test("pruning takes only what no device or retry can still need", async () => {
  const { logins, query } = await openInstallation();
  const [{ user }] = logins;
  const ago = (days) => Date.now() - days * DAY;
  await query(async (sql) => {
    await sql`delete from sessions`;
    await sql`insert into sessions (id, user_id, token_hash, created_at, expires_at) values
      (${v7()}, ${user.id}, 'in use', ${ago(900)}, ${ago(-30)}),
      (${v7()}, ${user.id}, 'lapsed', ${ago(900)}, ${ago(300)}),
      (${v7()}, ${user.id}, 'long lapsed', ${ago(900)}, ${ago(400)}),
      (${v7()}, null, 'of a former member', ${ago(900)}, ${ago(400)})`;
    await sql`insert into receipts (company_id, user_id, change_id, outcome, stored_on)
      select ${user.companyId}, ${user.id}, gen_random_uuid(), 'applied', current_date - age
      from unnest(array[0, 300, 400]) age`;
    await sql`select graphile_worker.add_job('mail', job_key := key, run_at := now() - interval '40 days')
      from unnest(array['failed', 'waiting']) key`;
    await sql`select graphile_worker.permanently_fail_jobs(array(select id from graphile_worker.jobs where key = 'failed'))`;

    await handlePruning(sql).run({});
    const [left] = await sql`select
      array(select token_hash from sessions order by 1) as sessions,
      (select count(*)::int from receipts) as receipts,
      array(select key from graphile_worker.jobs where task_identifier = 'mail') as jobs`;
    expect(left).toEqual({
      sessions: ["in use", "lapsed", "of a former member"],
      receipts: 2,
      jobs: ["waiting"],
    });
  });
});
