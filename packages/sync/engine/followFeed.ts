import type {
  PullReply,
  RecordBatch,
  StreamEvent,
} from "@minutewell/protocol/sync/syncMessages";

import type { Ledger } from "../ledger/ledger";
import { receive } from "../ledger/receive";
import { mayReceive, type SyncState } from "../ledger/syncState";
import type { Exchange } from "../upload/pushChanges";

function sizeOf({ records, removals }: RecordBatch): number {
  return Object.values(records).reduce(
    (size, { length }) => size + length,
    removals.length,
  );
}

function bringsNothing(page: PullReply, state: SyncState): boolean {
  return (
    sizeOf(page) === 0 &&
    page.epoch === state.epoch &&
    page.cursor.since <= state.cursor.since &&
    state.cursor.after === undefined &&
    state.steps[0] !== "download"
  );
}

function afterPage(state: SyncState, page: PullReply): SyncState {
  const { since, after } = state.cursor;
  // The stream may have gone further while the page was on its way.
  const overtaken = after === undefined && since >= page.cursor.since;
  const cursor = overtaken ? state.cursor : page.cursor;
  if (state.steps[0] !== "download") return { ...state, cursor };

  const done = state.download.done + sizeOf(page);
  const total = Math.max(done, page.total ?? state.download.total);
  const steps = page.hasMore ? state.steps : state.steps.slice(1);
  return { ...state, cursor, steps, download: { done, total } };
}

/** Stores all that the server has past the cursor. */
export function pullFeed({ ledger, server, signal }: Exchange): Promise<void> {
  const { cursor, steps } = ledger.state.getState();
  return server.pull(cursor, signal, async (page, from) => {
    if (bringsNothing(page, ledger.state.getState())) return true;
    return receive(ledger, page, (state) =>
      // A pull begun in an earlier step cannot say that this one is whole.
      state.steps[0] === steps[0] && from.since <= state.cursor.since
        ? { next: afterPage(state, page) }
        : null,
    );
  });
}

/** Stores an event that follows on from the cursor. False calls for a pull. */
export function takeEvent(
  ledger: Ledger,
  event: StreamEvent,
): Promise<boolean> {
  return receive(ledger, event, (state) => {
    const { since, after } = state.cursor;
    const paging = after !== undefined || state.steps[0] === "download";
    if (paging || event.previous > since || !mayReceive(state)) return null;
    const cursor = { since: Math.max(since, event.stamp) };
    return { next: { ...state, cursor } };
  });
}
