import {
  type EntityName,
  entityNames,
} from "@minutewell/domain/record/entityDefinition";
import type { RunStatement } from "@minutewell/drizzle/preparedStatements";
import { tableLayouts } from "@minutewell/drizzle/recordTables";
import type { Cursor, Removal } from "@minutewell/protocol/sync/syncMessages";

import type { ClockReading } from "./clockRepository";

/** A page ends after this many rows, or once its notes weigh this much. */
export type PageSize = { rows: number; weight: number };

type PageContent = {
  /** JSON objects with commas between them, which go from the database to the device without being parsed. */
  recordsJson: { [Entity in EntityName]?: string | null };
  removals: Removal[];
  /** Where the next page starts; null on the last. */
  next: Cursor | null;
};

export type FeedPage = ClockReading & PageContent;

/** Users with the same news, as the people of a meeting have, share one page. */
export type FeedNews = ClockReading & {
  pages: (PageContent & { userIds: string[] })[];
};

function recordsColumn(entity: EntityName): string {
  const { table, fields } = tableLayouts[entity];
  return `(select string_agg(row_to_json(r)::text, ',') from page, lateral (
    select ${fields.replace('t."updated_at"', "page.stamp")} from ${table} t
    where t.id = page.record_id and t.company_id = $1 offset 0
  ) r where page.entity = '${entity}' and not page.removed) as "${entity}"`;
}

// $1 is the company, $3 to $5 the cursor, and $6 and $7 the size. A value that the
// planner could see would make it plan each call, which takes longer than a poll does.
function rowsAhead(user: string): string {
  return `select stamp, entity, record_id, weight, removed from feed
    where user_id = (select ${user}::uuid) and company_id = (select $1::uuid)
      and (stamp, entity, record_id) > ((select $3::bigint), $4, $5)
    order by stamp, entity, record_id limit (select $6::int + 1)`;
}

function selectPage(user: string): string {
  return `with ahead as materialized (
    select *, count(*) over earlier < $6 and coalesce(sum(weight) over earlier, 0) < $7 as fits
    from (${rowsAhead(user)}) f
    window earlier as (
      order by stamp, entity, record_id rows between unbounded preceding and 1 preceding
    )
  ), page as materialized (select * from ahead where fits)
  select ${entityNames.map(recordsColumn)},
    to_json(array(
      select json_build_object('entity', entity, 'id', record_id, 'updatedAt', page.stamp)
      from page where removed
    )) as removals,
    (select json_build_object('since', page.stamp, 'after', entity || '/' || record_id)
      from page where exists (select from ahead where not fits)
      order by page.stamp desc, entity desc, record_id desc limit 1) as next`;
}

// Each is one statement, so one snapshot: the clock and every table as of the same commit.
const PAGE = `${selectPage("$2")}, stamp::float8, epoch
  from company_clocks where company_id = $1`;

const NEWS = `select stamp::float8, epoch, to_json(users) as "userIds", content.*
  from company_clocks left join ((
    select array_agg(asked) as users from unnest((select $2::uuid[])) as asked, lateral (
      select string_agg(f::text, '') as news from (${rowsAhead("asked")}) f
    ) found where news is not null group by news
  ) alike cross join lateral (${selectPage("users[1]")}) content) on true
  where company_id = $1`;

const AFTER_EVERY_RECORD = `${entityNames.at(-1)}/ffffffff-ffff-ffff-ffff-ffffffffffff`;

type PageRow = Omit<FeedPage, "recordsJson"> & FeedPage["recordsJson"];

function boundsOf(
  { since, after = AFTER_EVERY_RECORD }: Cursor,
  size: PageSize,
): unknown[] {
  return [since, ...after.split("/"), size.rows, size.weight];
}

function toPage(row: PageRow): FeedPage {
  const { stamp, epoch, removals, next, ...recordsJson } = row;
  return { stamp, epoch, removals, next, recordsJson };
}

export async function readFeedPage(
  run: RunStatement,
  owner: [companyId: string, userId: string],
  cursor: Cursor,
  size: PageSize,
): Promise<FeedPage | undefined> {
  const [row] = await run<PageRow>(PAGE, [...owner, ...boundsOf(cursor, size)]);
  return row && toPage(row);
}

export async function readFeedNews(
  run: RunStatement,
  owners: [companyId: string, userIds: string[]],
  since: number,
  size: PageSize,
): Promise<FeedNews | undefined> {
  const rows = await run<PageRow & { userIds: string[] | null }>(NEWS, [
    ...owners,
    ...boundsOf({ since }, size),
  ]);
  const pages = rows.flatMap(({ userIds, ...row }) =>
    userIds ? { ...toPage(row), userIds } : [],
  );
  return rows[0] && { stamp: rows[0].stamp, epoch: rows[0].epoch, pages };
}
