import { setImmediate } from "node:timers/promises";

import { bearsOnBorrowed } from "@minutewell/domain/access/borrowing";
import { type Write, writesIn } from "@minutewell/domain/change/change";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";

import { createBatcher } from "../../lib/batcher";
import type { BackendPorts } from "../../port/backendPorts";
import { type Tick, tickAfter } from "../record/clockRepository";
import type { CompanyRecords } from "../record/companyRecords";
import { openCompanyState, type StateReads } from "../record/recordSources";
import type { Step } from "../record/step";
import { type Push, preload } from "./applyPush";
import {
  type Known,
  type PlayedRound,
  playRound,
  reportRound,
  type StoredRound,
} from "./round";

type QuickRound = (
  companyId: string,
  pushes: Push[],
  known: Known,
) => Promise<StoredRound | undefined>;

const LIVE_WRITES: Record<Write["action"], EntityName[]> = {
  create: ["noteBlock", "agendaTopic", "kpiValue"],
  update: ["noteBlock", "agendaTopic", "kpiValue", "meeting", "participant"],
};

// Until a step is committed, the database would answer without it.
const refuse = (): Promise<never> => Promise.reject(new Error("Not known"));
const NO_READS: StateReads = {
  records: { matching: refuse, list: refuse },
  feed: { holders: refuse, holdersOfReferrers: refuse },
};

/** Whether a quick round is worth trying: it is for what live meetings write. */
export function isLikelyQuick({ changes }: Push): boolean {
  return changes.every(({ writes }) =>
    writes.every(({ action, entity }) => LIVE_WRITES[action].includes(entity)),
  );
}

/**
 * Decides a round from what is known, without the clock, and stores it in one
 * statement that also checks what was assumed: that nothing it rests on has been
 * written since, and that its changes and new notes are new. Gives nothing if that
 * cannot be done. After an error, what was known must not be used again.
 */
export function createQuickRound(
  { clock, database }: BackendPorts,
  records: CompanyRecords,
): QuickRound {
  // Under load, many companies share the statement and its wait for the disk.
  const commit = createBatcher<Step, Tick | undefined>({
    lanes: 2,
    sizeOf: ({ edits = [] }) => edits.length + 1,
    fullSize: 200,
    run: (_, steps) => database.steps.commitIfNext(steps),
  });

  function isOneStatement({ step, results }: PlayedRound): boolean {
    const changes = [...results.keys()].reduce(
      (sum, push) => sum + push.changes.length,
      0,
    );
    return (
      // A refusal leaves no receipt, so nothing would show that it was a retry.
      step.receipts.length === changes &&
      !step.edits.some(({ entity }) => records.isFollowed(entity)) &&
      !bearsOnBorrowed(step.shifts)
    );
  }

  async function decide(
    reads: StateReads,
    companyId: string,
    pushes: Push[],
    { tick: last, cache }: Known,
  ): Promise<StoredRound | undefined> {
    for (const { changes } of pushes) {
      for (const { action, entity, id } of writesIn(changes)) {
        if (action === "create" && entity === "noteBlock") {
          cache.assumeNewNote(id);
        }
      }
    }
    const now = clock.now();
    const tick = tickAfter(last, now);
    const state = openCompanyState(reads, companyId, cache);
    await preload(state.records, pushes);
    const round = await playRound(state, pushes, { now, tick, receipts: [] });
    if (!isOneStatement(round)) return;
    return reportRound(round, round.step.deliveries, cache);
  }

  /** Uses the wait for a step's commit to decide the push's next part. */
  async function decideAhead(
    { step, cache: earlier }: StoredRound,
    next: () => Push,
  ): Promise<StoredRound["ahead"]> {
    await setImmediate();
    const push = next();
    if (!isLikelyQuick(push)) return;
    const known = { tick: step.tick, cache: earlier.copy() };
    known.cache.absorb(step.edits);
    const round = await decide(NO_READS, step.companyId, [push], known);
    return round && { push, round };
  }

  return async (companyId, pushes, known) => {
    const only = pushes.length === 1 ? pushes[0] : undefined;
    const round =
      only && only === known.ahead?.push
        ? known.ahead.round
        : await decide(database, companyId, pushes, known);
    if (!round) return;
    const [tick, ahead] = await Promise.all([
      commit("", round.step),
      only?.next && decideAhead(round, only.next).catch(() => undefined),
    ]);
    return tick && { ahead, ...round, step: { ...round.step, tick } };
  };
}
