import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import {
  type IndexName,
  recordIndexes,
} from "@minutewell/domain/record/recordIndexes";
import type { IndexQuery } from "@minutewell/domain/record/recordReader";
import type { RunStatement } from "@minutewell/drizzle/preparedStatements";
import { fromWireRecord } from "@minutewell/protocol/sync/wireRecords";

import { indexStatement, matchStatement } from "./recordStatements";

/** Reads every entity's table. Features write through `CompanyRecords`. */
export type RecordRepository = {
  /** The records whose `field` holds one of the ids, each once, in no order. */
  matching(
    companyId: string,
    entity: EntityName,
    field: string,
    ids: readonly string[],
  ): Promise<AnyRecord[]>;
  list(
    companyId: string,
    index: IndexName,
    query: IndexQuery,
  ): Promise<AnyRecord[]>;
};

export function createRecordRepository(run: RunStatement): RecordRepository {
  async function select(
    entity: EntityName,
    statement: string,
    parameters: unknown[],
  ): Promise<AnyRecord[]> {
    const rows = await run<{ record: AnyRecord }>(
      `select to_json(r) as record from (${statement}) r`,
      parameters,
    );
    return rows.map(({ record }) => fromWireRecord(entity, record));
  }

  return {
    async matching(companyId, entity, field, ids) {
      if (ids.length === 0) return [];
      const statement = matchStatement(entity, field);
      const found = await select(entity, statement, [companyId, ids]);
      return [...new Map(found.map((record) => [record.id, record])).values()];
    },

    list(companyId, name, query) {
      const index = recordIndexes[name];
      const parameters: unknown[] = [companyId];
      const statement = indexStatement(index, query, parameters);
      return select(index.entity, statement, parameters);
    },
  };
}
