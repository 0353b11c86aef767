import type { Audience } from "@minutewell/domain/access/audience";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { Reference } from "@minutewell/domain/record/references";
import type { RunStatement } from "@minutewell/drizzle/preparedStatements";
import { tableLayouts } from "@minutewell/drizzle/recordTables";
import type { Cursor } from "@minutewell/protocol/sync/syncMessages";

import type { ClockReading } from "./clockRepository";
import {
  type FeedNews,
  type FeedPage,
  type PageSize,
  readFeedNews,
  readFeedPage,
} from "./feedPage";
import { holds } from "./recordStatements";

export type FeedOwner = { companyId: string; userId: string };

/** Which records each user has, and when each last changed for them. */
export type FeedRepository = {
  holders(
    companyId: string,
    entity: EntityName,
    ids: readonly string[],
  ): Promise<Map<string, Audience>>;
  holdersOfReferrers(
    companyId: string,
    reference: Reference,
    ids: readonly string[],
  ): Promise<Map<string, Audience>>;
  heldOnlyBy(owner: FeedOwner): Promise<{ entity: EntityName; id: string }[]>;
  /** From one snapshot. Nothing if the company is gone. */
  page(
    owner: FeedOwner,
    cursor: Cursor,
    size: PageSize,
  ): Promise<FeedPage | undefined>;
  /** Likewise, the first pages of those users whose feeds have changed since a stamp. */
  news(
    companyId: string,
    userIds: string[],
    since: number,
    size: PageSize,
  ): Promise<FeedNews | undefined>;
  count(owner: FeedOwner): Promise<number>;
  /** The clock, and those of the users whose feeds have changed since a stamp. */
  changedSince(
    companyId: string,
    userIds: string[],
    since: number,
  ): Promise<(ClockReading & { userIds: string[] }) | undefined>;
  clear(owner: FeedOwner): Promise<void>;
};

export function createFeedRepository(run: RunStatement): FeedRepository {
  async function usersById(
    usersOfWanted: string,
    parameters: unknown[],
  ): Promise<Map<string, Audience>> {
    const rows = await run<{ wanted: string; users: string[] }>(
      `select wanted, to_json(array(${usersOfWanted})) as users
      from unnest($3::uuid[]) as wanted`,
      parameters,
    );
    return new Map(rows.map(({ wanted, users }) => [wanted, new Set(users)]));
  }

  return {
    holders: (companyId, entity, ids) =>
      usersById(
        `select user_id from feed
        where record_id = wanted and entity = $2 and company_id = $1 and not removed`,
        [companyId, entity, ids],
      ),

    holdersOfReferrers: (companyId, { entity, field }, ids) =>
      usersById(
        `select distinct f.user_id from ${tableLayouts[entity].table} t, lateral (
          select user_id from feed
          where record_id = t.id and entity = $2 and company_id = $1 and not removed offset 0
        ) f
        where t.company_id = $1 and ${holds(entity, field, "wanted")}`,
        [companyId, entity, ids],
      ),

    heldOnlyBy: ({ companyId, userId }) =>
      run(
        `select entity, record_id as id from feed own
        where company_id = $1 and user_id = $2 and not removed and not exists (
          select from feed where record_id = own.record_id and entity = own.entity
          and company_id = $1 and user_id <> $2 and not removed
        )`,
        [companyId, userId],
      ),

    page: ({ companyId, userId }, cursor, size) =>
      readFeedPage(run, [companyId, userId], cursor, size),

    news: (companyId, userIds, since, size) =>
      readFeedNews(run, [companyId, userIds], since, size),

    async count({ companyId, userId }) {
      const [row] = await run<{ count: number }>(
        `select count(*)::int from feed
        where company_id = $1 and user_id = $2 and not removed`,
        [companyId, userId],
      );
      return row?.count ?? 0;
    },

    async changedSince(companyId, userIds, since) {
      const [row] = await run<ClockReading & { userIds: string[] }>(
        `select stamp::float8, epoch, to_json(array(
          select asked from unnest($2::uuid[]) as asked
          where (select max(f.stamp) from feed f where f.user_id = asked and f.company_id = $1) > $3
        )) as "userIds" from company_clocks where company_id = $1`,
        [companyId, userIds, since],
      );
      return row;
    },

    async clear({ companyId, userId }) {
      await run("delete from feed where company_id = $1 and user_id = $2", [
        companyId,
        userId,
      ]);
    },
  };
}
