import {
  type ClockRepository,
  type HeldTick,
  tickAfter,
} from "@minutewell/backend/feature/record/clockRepository";
import type {
  Receipt,
  ReceiptRepository,
} from "@minutewell/backend/feature/record/receiptRepository";
import type { RecordRepository } from "@minutewell/backend/feature/record/recordRepository";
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
): MemoryTable<HeldTick & { companyId: string }> {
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
  };
}

export function createMemoryClocks(store: MemoryStore): ClockRepository {
  const clocks = clockTable(store);
  return {
    async advance(companyId, now) {
      if (!store.table("companies").get(companyId)) return;
      const { nonNoteStamp, ...last } = clocks.get(companyId) ?? {
        stamp: 0,
        nonNoteStamp: 0,
        epoch: v4(),
      };
      const tick = { ...tickAfter(last, now), nonNoteStamp };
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

export function receiptTable(
  store: MemoryStore,
  companyId: string,
  userId: string,
): MemoryTable<Receipt> {
  return store.table(`receipts of ${userId} in ${companyId}`);
}

export function createMemoryReceipts(store: MemoryStore): ReceiptRepository {
  return {
    find: async (companyId, changes) =>
      changes.flatMap(
        ({ userId, changeId }) =>
          receiptTable(store, companyId, userId).get(changeId) ?? [],
      ),
    async clear({ companyId, userId }) {
      const receipts = receiptTable(store, companyId, userId);
      for (const { changeId } of receipts.where()) receipts.delete(changeId);
    },
  };
}
