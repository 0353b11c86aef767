import type { RunStatement } from "@minutewell/drizzle/preparedStatements";

/** The present day in one time zone. */
export type LocalDay = {
  timeZone: string;
  date: string;
  startsAt: number;
  remindsAt: number;
  endsAt: number;
};

export type DueItem = {
  userId: string;
  companyId: string;
  id: string;
  dueDate: string;
};

export type ReminderRepository = {
  timeZones(): Promise<string[]>;
  /**
   * Users who had an account at their day's reminder time and have not been
   * claimed that day, by company. Those whose trial has ended can complete
   * nothing, and are left alone.
   */
  listWaiting(
    days: LocalDay[],
    now: number,
  ): Promise<{ timeZone: string; userIds: string[] }[]>;
  /** Sets `lastReminderAt`, and gives the users for whom nobody had done so that day. */
  claim(userIds: string[], day: LocalDay, now: number): Promise<string[]>;
  /** The users' open items that are due by that date. */
  listDueItems(userIds: string[], date: string): Promise<DueItem[]>;
};

export function createReminderRepository(
  run: RunStatement,
): ReminderRepository {
  return {
    async timeZones() {
      const rows = await run<{ zone: string }>(
        "select distinct time_zone as zone from users",
        [],
      );
      return rows.map(({ zone }) => zone);
    },

    listWaiting: (days, now) =>
      run(
        `select u.time_zone as "timeZone", json_agg(u.id order by u.company_id, u.id) as "userIds"
        from json_to_recordset($1::text::json) as d("timeZone" text, "startsAt" bigint, "remindsAt" bigint)
        join users u on u.time_zone = d."timeZone" and u.created_at <= d."remindsAt"
        join companies c on c.id = u.company_id and c.trial_ends_at > $2
        left join reminded_owners r on r.user_id = u.id
        where coalesce(r.last_reminder_at, 0) < d."startsAt"
        group by u.time_zone`,
        [JSON.stringify(days), now],
      ),

    async claim(userIds, { startsAt }, now) {
      // In one order, and each user before their claim: else two runs, or a run and a removal, deadlock.
      const rows = await run<{ id: string }>(
        `insert into reminded_owners as r (user_id, last_reminder_at)
        select id, $2 from users where id = any($1::uuid[]) order by id for key share
        on conflict (user_id) do update set last_reminder_at = excluded.last_reminder_at
        where r.last_reminder_at < $3
        returning user_id as id`,
        [userIds, now, startsAt],
      );
      return rows.map(({ id }) => id);
    },

    listDueItems: (userIds, date) =>
      run(
        `select u.id as "userId", u.company_id as "companyId", due.*
        from users u, lateral (
          select i.id, i.due_date::text as "dueDate"
          from people p join action_items i on i.owner_id = p.id and i.company_id = p.company_id
          where p.user_id = u.id and p.company_id = u.company_id
            and i.status = 'open' and not i.removed and i.due_date <= $2::text::date
          offset 0
        ) due
        where u.id = any($1::uuid[])`,
        [userIds, date],
      ),
  };
}
