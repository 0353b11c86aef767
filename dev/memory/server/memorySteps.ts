import assert from "node:assert/strict";

import type { Tick } from "@minutewell/backend/feature/record/clockRepository";
import {
  editsOnlyNotes,
  onlyAddsNotes,
  type Step,
  weightOf,
} from "@minutewell/backend/feature/record/step";
import type { StepRepository } from "@minutewell/backend/feature/record/stepRepository";
import { recordKey } from "@minutewell/domain/record/entityRegistry";

import { feedTable } from "./memoryFeed";
import { clockTable, receiptTable, recordTable } from "./memoryRecords";
import type { MemoryStore } from "./memoryTables";

function write(store: MemoryStore, step: Step): void {
  const { companyId, tick, edits = [], deliveries = [], receipts = [] } = step;
  for (const { entity, id, before, after } of edits) {
    const table = recordTable(store, companyId, entity);
    assert.ok(before || !table.get(id), "The record is not new");
    if (after) table.set(id, after);
    else table.delete(id);
  }

  if (!editsOnlyNotes(step)) {
    clockTable(store).update(companyId, { nonNoteStamp: tick.stamp });
  }

  const feed = feedTable(store, companyId);
  for (const delivery of deliveries) {
    const { entity, id, sentTo, takenFrom } = delivery;
    const users = { ...feed.get(recordKey(entity, id))?.users };
    for (const userId of [...sentTo, ...takenFrom]) {
      const removed = takenFrom.has(userId);
      users[userId] = {
        stamp: tick.stamp,
        weight: weightOf(delivery),
        removed,
      };
    }
    feed.set(recordKey(entity, id), { entity, id, users });
  }

  for (const receipt of receipts) {
    const table = receiptTable(store, companyId, receipt.userId);
    assert.ok(!table.get(receipt.changeId), "The change is not new");
    table.set(receipt.changeId, receipt);
  }
}

function writeIfNext(store: MemoryStore, step: Step): Tick | undefined {
  const { previous, stamp, epoch } = step.tick;
  const clock = clockTable(store).get(step.companyId);
  if (clock?.epoch !== epoch) return;
  if (clock.stamp < previous || clock.stamp >= stamp) return;
  if (previous < (onlyAddsNotes(step) ? clock.nonNoteStamp : clock.stamp))
    return;

  const tick = { previous: clock.stamp, stamp, epoch };
  clockTable(store).update(step.companyId, tick);
  write(store, step);
  return tick;
}

export function createMemorySteps(store: MemoryStore): StepRepository {
  return {
    save: async (step) => write(store, step),
    commitIfNext: (steps) =>
      store.statement(async (tx) => steps.map((step) => writeIfNext(tx, step))),
  };
}
