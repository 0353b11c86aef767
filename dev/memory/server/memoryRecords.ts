import type {
  ClockRepository,
  Tick,
} from "@minutewell/backend/feature/record/clockRepository";
import type { RecordRepository } from "@minutewell/backend/feature/record/recordRepository";
import type {
  Receipt,
  ReceiptRepository,
} from "@minutewell/backend/feature/sync/receiptRepository";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { selectByIndex } from "@minutewell/domain/record/indexKeys";
import { recordIndexes } from "@minutewell/domain/record/recordIndexes";
import { idsIn } from "@minutewell/domain/record/references";
import { v4 } from "uuid";

import type { MemoryStore, MemoryTable } from "./memoryTables";

export function recordTable(
  store: MemoryStore,
  companyId: string,
  entity: EntityName,
): MemoryTable<AnyRecord> {
  return store.table(`${entity} of ${companyId}`);
}

export function clockTable(
  store: MemoryStore,
): MemoryTable<Tick & { companyId: string }> {
  return store.table("clocks");
}

export function createMemoryRecords(store: MemoryStore): RecordRepository {
  return {
    async matching(companyId, entity, field, ids) {
      const table = recordTable(store, companyId, entity);
      const wanted = new Set(ids);
      if (field === "id")
        return [...wanted].flatMap((id) => table.get(id) ?? []);
      return table.where((row) =>
        idsIn(row, field).some((id) => wanted.has(id)),
      );
    },
    async list(companyId, index, query) {
      const table = recordTable(store, companyId, recordIndexes[index].entity);
      return selectByIndex(index, query, table.where());
    },
    async save(companyId, edits) {
      for (const { entity, id, after } of edits) {
        const table = recordTable(store, companyId, entity);
        if (after) table.set(id, after);
        else table.delete(id);
      }
    },
  };
}

export function createMemoryClocks(store: MemoryStore): ClockRepository {
  const clocks = clockTable(store);
  return {
    async advance(companyId, now) {
      if (!store.table("companies").get(companyId)) return;
      const { stamp: previous = 0, epoch = v4() } = clocks.get(companyId) ?? {};
      const tick = { previous, epoch, stamp: Math.max(previous + 1, now) };
      clocks.set(companyId, { ...tick, companyId });
      return tick;
    },
    async renewEpochs() {
      for (const { companyId } of clocks.where()) {
        clocks.update(companyId, { epoch: v4() });
      }
    },
  };
}

export function createMemoryReceipts(store: MemoryStore): ReceiptRepository {
  const table = (companyId: string, userId: string): MemoryTable<Receipt> =>
    store.table(`receipts of ${userId} in ${companyId}`);
  return {
    find: async (companyId, changes) =>
      changes.flatMap(
        ({ userId, changeId }) => table(companyId, userId).get(changeId) ?? [],
      ),
    async insert(companyId, receipts) {
      for (const receipt of receipts) {
        table(companyId, receipt.userId).set(receipt.changeId, receipt);
      }
    },
    async clear({ companyId, userId }) {
      const receipts = table(companyId, userId);
      for (const { changeId } of receipts.where()) receipts.delete(changeId);
    },
  };
}
