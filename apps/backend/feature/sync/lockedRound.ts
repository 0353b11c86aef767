import { recordKey } from "@minutewell/domain/record/entityRegistry";
import { ApiError } from "@minutewell/protocol/apiError";

import type { BackendPorts } from "../../port/backendPorts";
import type { HeldTick } from "../record/clockRepository";
import type { CompanyRecords } from "../record/companyRecords";
import { saveStep } from "../record/plannedStep";
import { createRecordCache } from "../record/recordCache";
import { openCompanyState } from "../record/recordSources";
import { type Push, preload } from "./applyPush";
import {
  type Known,
  type PlayedRound,
  playRound,
  reportRound,
  type StoredRound,
} from "./round";

/** By `recordKey`: the user who last edited a record by hand. */
function editorsIn(round: PlayedRound): Map<string, string> {
  const editors = new Map<string, string>();
  const made = new Set(
    round.step.receipts
      .filter(({ outcome }) => outcome === "applied")
      .map(({ userId, changeId }) => userId + changeId),
  );
  for (const { caller, changes } of round.results.keys()) {
    for (const { id, editedAt, writes } of changes) {
      if (!made.delete(caller.userId + id) || editedAt === 0) continue;
      for (const write of writes) {
        editors.set(recordKey(write.entity, write.id), caller.userId);
      }
    }
  }
  return editors;
}

function holdsAt(now: HeldTick, { tick: { stamp, epoch } }: Known): boolean {
  return (
    epoch === now.epoch && stamp >= now.nonNoteStamp && stamp <= now.previous
  );
}

/** Stores any round, in a transaction that holds the company's clock throughout. */
export function createLockedRound(
  { clock, database }: BackendPorts,
  records: CompanyRecords,
): (companyId: string, pushes: Push[], known?: Known) => Promise<StoredRound> {
  return (companyId, pushes, known) =>
    database.transaction(async (tx) => {
      let cache = known?.cache ?? createRecordCache();
      let state = openCompanyState(tx, companyId, cache);
      const now = clock.now();
      const changeKeys = pushes.flatMap(({ caller, changes }) =>
        changes.map(({ id }) => ({ userId: caller.userId, changeId: id })),
      );
      // One round trip. The reads run after the clock is taken, so they miss no commit.
      const [tick, receipts] = await Promise.all([
        tx.clocks.advance(companyId, now),
        tx.receipts.find(companyId, changeKeys),
        preload(state.records, pushes),
      ]);
      if (!tick) throw new ApiError("conflict");

      if (known && !holdsAt(tick, known)) {
        cache = createRecordCache();
        state = openCompanyState(tx, companyId, cache);
        await preload(state.records, pushes);
      }

      const round = await playRound(state, pushes, { now, tick, receipts });
      const deliveries = await saveStep(tx, state, round.step);
      const editors = editorsIn(round);
      await records.react({
        tx,
        editorOf: (entity, id) => editors.get(recordKey(entity, id)),
        ...state,
      });
      return reportRound(round, deliveries, cache);
    });
}
