import {
  type EntityName,
  entityNames,
} from "@minutewell/domain/record/entityDefinition";
import { tableLayouts } from "@minutewell/drizzle/recordTables";

/** One write of a statement. It takes the rows of those companies that `ticked` holds. */
export type StepWrite = (rowsJson: string) => string;

function rowsIn(json: string, shape: string): string {
  return `json_to_recordset(${json}::text::json) as r("companyId" uuid, ${shape})`;
}

function tickedRowsIn(json: string, shape: string): string {
  return `(select * from ${rowsIn(json, shape)}
    where "companyId" = any(array(select company_id from ticked))) r`;
}

/** For a transaction that holds the clock. $1 is the company. */
export const TICKED_ALREADY = "select $1::uuid as company_id";

/** Likewise. */
export const MARK_NON_NOTE =
  "update company_clocks set non_note_stamp = stamp where company_id = $1";

/**
 * $1 is the ticks. It never waits for a clock, so one company cannot hold up
 * the others. Unlike an update, an upsert always goes by the index.
 */
export const TICK_IF_NEXT = `insert into company_clocks (company_id, previous, stamp, non_note_stamp)
  select "companyId", free.stamp, r.stamp, case when "editsOnlyNotes" then non_note_stamp else r.stamp end
  from ${rowsIn("$1", 'previous bigint, stamp bigint, epoch uuid, "editsOnlyNotes" bool, "onlyAddsNotes" bool')}, lateral (
    select clock.stamp, non_note_stamp from company_clocks clock
    where company_id = "companyId" and clock.epoch = r.epoch
      and clock.stamp >= r.previous and clock.stamp < r.stamp
      and r.previous >= case when "onlyAddsNotes" then non_note_stamp else clock.stamp end
    for no key update skip locked
  ) free
  on conflict (company_id) do update
  set previous = excluded.previous, stamp = excluded.stamp, non_note_stamp = excluded.non_note_stamp
  returning company_id, previous::float8`;

export const writeFeed: StepWrite = (json) =>
  `insert into feed (company_id, user_id, record_id, stamp, entity, weight, removed)
  select "companyId", user_id, id, stamp, entity, weight, removed
  from ${tickedRowsIn(json, "stamp bigint, removed bool, users uuid[], entities entity[], ids uuid[], weights int[]")},
    unnest(entities, ids, weights) as record(entity, id, weight), unnest(users) as user_id
  on conflict (record_id, entity, user_id, company_id) do update
  set stamp = excluded.stamp, weight = excluded.weight, removed = excluded.removed`;

export const insertReceipts: StepWrite = (json) =>
  `insert into receipts (company_id, user_id, change_id, outcome)
  select "companyId", "userId", unnest(ids), unnest(outcomes)
  from ${tickedRowsIn(json, '"userId" uuid, ids uuid[], outcomes change_outcome[]')}`;

type RecordWrites = Record<"insert" | "replace" | "erase", StepWrite>;

function writesOf(entity: EntityName): RecordWrites {
  const { table, columns } = tableLayouts[entity];
  const names = columns.map(({ name }) => name);
  const shape = columns.map(({ field, type }) => `"${field}" ${type}`).join();
  const insert: StepWrite = (json) =>
    `insert into ${table} (company_id, ${names}) select * from ${tickedRowsIn(json, shape)}`;
  return {
    insert,
    replace: (json) => `${insert(json)} on conflict (id, company_id)
      do update set ${names.map((name) => `${name} = excluded.${name}`)}`,
    erase: (json) => `delete from ${table} where ctid = any(array(
      select (select ctid from ${table} where id = r.id and company_id = "companyId")
      from ${tickedRowsIn(json, "id uuid")}
    ))`,
  };
}

export const recordWrites = Object.fromEntries(
  entityNames.map((entity) => [entity, writesOf(entity)]),
) as Record<EntityName, RecordWrites>;

/** Parents are written before their children, and erased after them. */
export const writesInOrder: StepWrite[] = [
  ...Object.values(recordWrites).flatMap(({ insert, replace }) => [
    insert,
    replace,
  ]),
  ...Object.values(recordWrites)
    .map(({ erase }) => erase)
    .reverse(),
  writeFeed,
  insertReceipts,
];

/** From $2 on, its parameters are each write's rows. It answers with the companies that ticked. */
export function stepStatement(ticked: string, writes: StepWrite[]): string {
  const parts = writes.map(
    (write, place) => `, write${place} as (${write(`$${place + 2}`)})`,
  );
  return `with ticked as (${ticked})${parts.join("")} select * from ticked`;
}
