import type { CompanyState } from "@minutewell/domain/access/companyState";
import { createWorkingSet } from "@minutewell/domain/change/workingSet";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import { recordIndexes } from "@minutewell/domain/record/recordIndexes";
import {
  createRecordReader,
  type RecordSource,
} from "@minutewell/domain/record/recordReader";

import type { Repositories } from "../../port/database";
import type { FeedOwner, FeedRepository } from "./feedRepository";
import type { RecordCache } from "./recordCache";

export function companySource(
  { records }: Pick<Repositories, "records">,
  companyId: string,
): RecordSource {
  return {
    async getMany(entity, ids) {
      const found = await records.matching(companyId, entity, "id", ids);
      const byId = new Map(found.map((record) => [record.id, record]));
      return ids.map((id) => byId.get(id));
    },
    list: (index, query) => records.list(companyId, index, query),
  };
}

/** Holds what that user's devices hold. */
export function visibleSource(
  repositories: Repositories,
  { companyId, userId }: FeedOwner,
): RecordSource {
  const source = companySource(repositories, companyId);

  async function sightOf(
    entity: EntityName,
    ids: readonly string[],
  ): Promise<(id: string) => boolean> {
    const holders = await repositories.feed.holders(companyId, entity, ids);
    return (id) => holders.get(id)?.has(userId) ?? false;
  }

  return {
    async getMany(entity, ids) {
      const [records, sees] = await Promise.all([
        source.getMany(entity, ids),
        sightOf(entity, ids),
      ]);
      return records.map((found) =>
        found && sees(found.id) ? found : undefined,
      );
    },
    async list(index, { limit, ...query }) {
      const records = await source.list(index, query);
      const ids = records.map(({ id }) => id);
      const sees = await sightOf(recordIndexes[index].entity, ids);
      return records.filter(({ id }) => sees(id)).slice(0, limit);
    },
  };
}

export type StateReads = Pick<Repositories, "records"> & {
  feed: Pick<FeedRepository, "holders" | "holdersOfReferrers">;
};

export function openCompanyState(
  tx: StateReads,
  companyId: string,
  cache: RecordCache,
): CompanyState {
  const source = cache.over(companySource(tx, companyId));
  return {
    companyId,
    records: createWorkingSet(source),
    stored: createRecordReader(source),
    storedRooms: cache.rooms,
    async referrers({ entity, field }, ids) {
      const found = await tx.records.matching(companyId, entity, field, ids);
      cache.remember(entity, found);
      return found;
    },
    holders: (entity, ids) => tx.feed.holders(companyId, entity, ids),
    holdersOfReferrers: (reference, ids) =>
      tx.feed.holdersOfReferrers(companyId, reference, ids),
  };
}
