import { groupBy } from "@minutewell/domain/groupBy";
import type { RunStatement } from "@minutewell/drizzle/preparedStatements";
import { toWireJson } from "@minutewell/protocol/sync/wireRecords";

import type { Tick } from "./clockRepository";
import { editsOnlyNotes, onlyAddsNotes, type Step, weightOf } from "./step";
import {
  insertReceipts,
  MARK_NON_NOTE,
  recordWrites,
  type StepWrite,
  stepStatement,
  TICK_IF_NEXT,
  TICKED_ALREADY,
  writeFeed,
  writesInOrder,
} from "./stepStatements";

/** Both calls fail if a receipt or a new record is there already. */
export type StepRepository = {
  /** In the transaction that has advanced the clock. */
  save(step: Step): Promise<void>;
  /**
   * One statement for several companies. It stores each step whose clock is free and
   * still at its `previous`, or, if it `onlyAddsNotes`, was moved by notes alone and
   * is short of its stamp. Gives the tick that each stored step really was.
   */
  commitIfNext(steps: Step[]): Promise<(Tick | undefined)[]>;
};

type AddRow = (write: StepWrite, json: string) => void;

function addRecords(step: Step, add: AddRow): void {
  const { companyId, edits = [], jsonOf = toWireJson } = step;
  for (const { entity, id, before, after } of edits) {
    const { insert, replace, erase } = recordWrites[entity];
    const json = after ? jsonOf(entity, after) : JSON.stringify({ id });
    const write = after ? (before ? replace : insert) : erase;
    add(write, `{"companyId":"${companyId}",${json.slice(1)}`);
  }
}

function addFeeds(step: Step, add: AddRow): void {
  const { companyId, tick, deliveries = [] } = step;
  for (const side of ["sentTo", "takenFrom"] as const) {
    for (const [users, sent] of groupBy(deliveries, (one) => one[side])) {
      if (users.size === 0) continue;
      const row = {
        companyId,
        stamp: tick.stamp,
        removed: side === "takenFrom",
        users: [...users],
        entities: sent.map(({ entity }) => entity),
        ids: sent.map(({ id }) => id),
        weights: sent.map(weightOf),
      };
      add(writeFeed, JSON.stringify(row));
    }
  }
}

function addReceipts({ companyId, receipts = [] }: Step, add: AddRow): void {
  for (const [userId, own] of groupBy(receipts, (one) => one.userId)) {
    const ids = own.map(({ changeId }) => changeId);
    const outcomes = own.map(({ outcome }) => outcome);
    add(insertReceipts, JSON.stringify({ companyId, userId, ids, outcomes }));
  }
}

function rowsByWrite(steps: Step[]): Map<StepWrite, string> {
  const rows = new Map<StepWrite, string>();
  const add: AddRow = (write, json) => {
    const earlier = rows.get(write);
    rows.set(write, earlier ? `${earlier},${json}` : json);
  };
  for (const step of steps) {
    addRecords(step, add);
    addFeeds(step, add);
    addReceipts(step, add);
  }
  return new Map(
    writesInOrder
      .filter((write) => rows.has(write))
      .map((write) => [write, `[${rows.get(write)}]`]),
  );
}

export function createStepRepository(run: RunStatement): StepRepository {
  return {
    // A statement for each write, or every mix of entities would be prepared anew.
    async save(step) {
      await Promise.all([
        ...[...rowsByWrite([step])].map(([write, rows]) =>
          run(stepStatement(TICKED_ALREADY, [write]), [step.companyId, rows]),
        ),
        editsOnlyNotes(step) ? undefined : run(MARK_NON_NOTE, [step.companyId]),
      ]);
    },
    async commitIfNext(steps) {
      const rows = rowsByWrite(steps);
      const ticks = steps.map((step) => ({
        companyId: step.companyId,
        editsOnlyNotes: editsOnlyNotes(step),
        onlyAddsNotes: onlyAddsNotes(step),
        ...step.tick,
      }));
      const stored = await run<{ company_id: string; previous: number }>(
        stepStatement(TICK_IF_NEXT, [...rows.keys()]),
        [JSON.stringify(ticks), ...rows.values()],
      );
      const followed = new Map(
        stored.map((row) => [row.company_id, row.previous]),
      );
      return steps.map(({ companyId, tick: { stamp, epoch } }) => {
        const previous = followed.get(companyId);
        return previous === undefined ? undefined : { previous, stamp, epoch };
      });
    },
  };
}
