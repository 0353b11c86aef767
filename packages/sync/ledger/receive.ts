import type { Change } from "@minutewell/domain/change/change";
import type { StoreRow } from "@minutewell/ports/recordStore";
import type {
  Cursor,
  RecordBatch,
} from "@minutewell/protocol/sync/syncMessages";

import { readKeptCopies } from "./keptCopies";
import type { Ledger } from "./ledger";
import { findLostEdit, lostEditKey } from "./lostEdits";
import { rebase, type ServerCopies } from "./rebase";
import { type Refusal, refusalRow } from "./refusals";
import { collectsLostEdits, restoredState, type SyncState } from "./syncState";

/** What a reply means besides its records. */
type Reading = { next: SyncState; refusals?: Refusal[]; leftOver?: Change[] };

/**
 * Stores a reply's records and what `read` makes of it, in one write. False if
 * nothing was stored: `read` returned null, or the server has been restored.
 */
export function receive(
  ledger: Ledger,
  batch: RecordBatch,
  read: (state: SyncState) => Reading | null,
): Promise<boolean> {
  const { store, queue, personId } = ledger;
  return ledger.transact(async (state) => {
    if (state.epoch !== null && state.epoch !== batch.epoch) {
      await ledger.save(restoredState(state, batch.epoch));
      return false;
    }
    const reading = read(state);
    if (!reading) return false;

    const { next, refusals = [], leftOver } = reading;
    const incoming = beyond(state.cursor, batch);
    const rows: StoreRow[] = refusals.map(refusalRow);
    const update = await rebase(store, {
      kept: state.queued > state.answered ? await readKeptCopies(store) : [],
      incoming,
      unanswered: await queue.read(next.answered, next.queued),
      leftOver,
      personId,
      onUnstamped(entity, ours, theirs) {
        if (!collectsLostEdits(state)) return;
        const value = findLostEdit(entity, ours, theirs);
        if (value) rows.push({ key: lostEditKey(value), value, indexKeys: [] });
      },
    });
    const company = update.edits.find(({ entity }) => entity === "company");
    await ledger.save(
      {
        ...next,
        epoch: batch.epoch,
        refused: next.refused + refusals.length,
        trialEndsAt: company?.after
          ? Number(company.after.trialEndsAt)
          : next.trialEndsAt,
      },
      { ...update, puts: [...update.puts, ...rows] },
    );
    await queue.remove(state.answered, next.answered);
    return true;
  });
}

// A slow reply must not bring back what the feed has removed since.
function beyond({ since, after }: Cursor, batch: ServerCopies): ServerCopies {
  const seen = after === undefined ? since : since - 1;
  const isNew = ({ updatedAt }: { updatedAt: number }): boolean =>
    updatedAt > seen;
  return {
    records: Object.fromEntries(
      Object.entries(batch.records).map(([entity, records]) => [
        entity,
        records.filter(isNew),
      ]),
    ),
    removals: batch.removals.filter(isNew),
  };
}
