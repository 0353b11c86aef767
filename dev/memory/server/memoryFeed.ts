import type {
  FeedNews,
  FeedPage,
} from "@minutewell/backend/feature/record/feedPage";
import type {
  FeedOwner,
  FeedRepository,
} from "@minutewell/backend/feature/record/feedRepository";
import {
  type EntityName,
  entityNames,
} from "@minutewell/domain/record/entityDefinition";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import { idsIn } from "@minutewell/domain/record/references";
import { toWireJson } from "@minutewell/protocol/sync/wireRecords";

import { clockTable, recordTable } from "./memoryRecords";
import type { MemoryStore, MemoryTable } from "./memoryTables";

type Entry = { stamp: number; weight: number; removed: boolean };
type Named = { entity: EntityName; id: string };
type Place = Named & { stamp: number };

function compare(a: Place, b: Place): number {
  return (
    a.stamp - b.stamp ||
    entityNames.indexOf(a.entity) - entityNames.indexOf(b.entity) ||
    Number(a.id > b.id) - Number(a.id < b.id)
  );
}

type FeedTable = MemoryTable<Named & { users: Record<string, Entry> }>;

export function feedTable(store: MemoryStore, companyId: string): FeedTable {
  return store.table(`feed of ${companyId}`);
}

export function createMemoryFeed(store: MemoryStore): FeedRepository {
  const table = (companyId: string): FeedTable => feedTable(store, companyId);

  function entriesOf({ companyId, userId }: FeedOwner): (Named & Entry)[] {
    return table(companyId)
      .where()
      .flatMap(({ entity, id, users: { [userId]: entry } }) =>
        entry ? { entity, id, ...entry } : [],
      );
  }

  function holdersOf(companyId: string, { entity, id }: Named): string[] {
    const users = table(companyId).get(recordKey(entity, id))?.users ?? {};
    return Object.keys(users).filter((userId) => !users[userId]?.removed);
  }

  function changedAmong(
    companyId: string,
    userIds: string[],
    since: number,
  ): string[] {
    return userIds.filter((userId) =>
      entriesOf({ companyId, userId }).some(({ stamp }) => stamp > since),
    );
  }

  const readPage: FeedRepository["page"] = async (owner, cursor, size) => {
    const clock = clockTable(store).get(owner.companyId);
    if (!clock) return;
    const [entity, id] = cursor.after?.split("/") ?? [];
    const start = { stamp: cursor.since, entity, id } as Place;
    const ahead = entriesOf(owner)
      .filter((row) => (id ? compare(row, start) : row.stamp - start.stamp) > 0)
      .sort(compare);

    const { stamp, epoch } = clock;
    const page: FeedPage = {
      stamp,
      epoch,
      recordsJson: {},
      removals: [],
      next: null,
    };
    let weight = 0;
    for (const [place, { entity, id, ...entry }] of ahead.entries()) {
      if (place >= size.rows || weight >= size.weight) return page;
      weight += entry.weight;
      page.next = { since: entry.stamp, after: recordKey(entity, id) };
      const record = recordTable(store, owner.companyId, entity).get(id);
      if (entry.removed || !record) {
        page.removals.push({ entity, id, updatedAt: entry.stamp });
        continue;
      }
      const sent = toWireJson(entity, { ...record, updatedAt: entry.stamp });
      const earlier = page.recordsJson[entity];
      page.recordsJson[entity] = (earlier ? `${earlier},` : "") + sent;
    }
    return { ...page, next: null };
  };

  return {
    holders: async (companyId, entity, ids) =>
      new Map(
        ids.map((id) => [id, new Set(holdersOf(companyId, { entity, id }))]),
      ),
    async holdersOfReferrers(companyId, { entity, field }, ids) {
      const usersNaming = (named: string): string[] =>
        recordTable(store, companyId, entity)
          .where((record) => idsIn(record, field).includes(named))
          .flatMap(({ id }) => holdersOf(companyId, { entity, id }));
      return new Map(ids.map((id) => [id, new Set(usersNaming(id))]));
    },
    heldOnlyBy: async (owner) =>
      entriesOf(owner)
        .filter(
          (row) => holdersOf(owner.companyId, row).join() === owner.userId,
        )
        .map(({ entity, id }) => ({ entity, id })),
    page: (...request) => store.statement(() => readPage(...request)),
    news: (companyId, userIds, since, size) =>
      store.statement(async () => {
        const clock = clockTable(store).get(companyId);
        const pages: FeedNews["pages"] = [];
        for (const userId of changedAmong(companyId, userIds, since)) {
          const page = await readPage({ companyId, userId }, { since }, size);
          if (page) pages.push({ ...page, userIds: [userId] });
        }
        return clock && { stamp: clock.stamp, epoch: clock.epoch, pages };
      }),
    count: async (owner) =>
      entriesOf(owner).filter((row) => !row.removed).length,
    changedSince: (companyId, asked, since) =>
      store.statement(async () => {
        const clock = clockTable(store).get(companyId);
        const userIds = changedAmong(companyId, asked, since);
        return clock && { stamp: clock.stamp, epoch: clock.epoch, userIds };
      }),
    async clear({ companyId, userId }) {
      for (const { entity, id, users } of table(companyId).where()) {
        const { [userId]: _cleared, ...others } = users;
        table(companyId).update(recordKey(entity, id), { users: others });
      }
    },
  };
}
