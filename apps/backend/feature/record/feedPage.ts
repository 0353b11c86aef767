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

export type FeedPage = ClockReading & {
  /** JSON objects with commas between them, which go from the database to the device without being parsed. */
  recordsJson: { [Entity in EntityName]?: string | null };
  removals: Removal[];
  /** Where the next page starts; null on the last. */
  next: Cursor | null;
};

function recordsColumn(entity: EntityName): string {
  const { table, fields } = tableLayouts[entity];
  return `(select string_agg(row_to_json(r)::text, ',') from page, lateral (
    select ${fields.replace('t."updated_at"', "page.stamp")} from ${table} t
    where t.id = page.record_id and t.company_id = $1 offset 0
  ) r where page.entity = '${entity}' and not page.removed) as "${entity}"`;
}

// One statement, so one snapshot: the clock and every table as of the same commit.
const PAGE = `with ahead as materialized (
  select *, count(*) over earlier < $6 and coalesce(sum(weight) over earlier, 0) < $7 as fits
  from (
    select stamp, entity, record_id, weight, removed from feed
    where user_id = $2 and company_id = $1 and (stamp, entity, record_id) > ($3, $4, $5)
    order by stamp, entity, record_id limit $6 + 1
  ) f
  window earlier as (
    order by stamp, entity, record_id rows between unbounded preceding and 1 preceding
  )
), page as materialized (select * from ahead where fits)
select stamp::float8, epoch, ${entityNames.map(recordsColumn)},
  to_json(array(
    select json_build_object('entity', entity, 'id', record_id, 'updatedAt', page.stamp)
    from page where removed
  )) as removals,
  (select json_build_object('since', page.stamp, 'after', entity || '/' || record_id)
    from page where exists (select from ahead where not fits)
    order by page.stamp desc, entity desc, record_id desc limit 1) as next
from company_clocks where company_id = $1`;

const AFTER_EVERY_RECORD = `${entityNames.at(-1)}/ffffffff-ffff-ffff-ffff-ffffffffffff`;

export async function readFeedPage(
  run: RunStatement,
  owner: [companyId: string, userId: string],
  { since, after = AFTER_EVERY_RECORD }: Cursor,
  size: PageSize,
): Promise<FeedPage | undefined> {
  const [row] = await run<
    Omit<FeedPage, "recordsJson"> & FeedPage["recordsJson"]
  >(PAGE, [...owner, since, ...after.split("/"), size.rows, size.weight]);
  if (!row) return;
  const { stamp, epoch, removals, next, ...recordsJson } = row;
  return { stamp, epoch, removals, next, recordsJson };
}
