import type { Write } from "@minutewell/domain/change/change";
import { limits } from "@minutewell/domain/limits";

import { receive } from "../ledger/receive";
import { refusalsAmong } from "../ledger/refusals";
import type { SyncState } from "../ledger/syncState";
import { type Exchange, pushSome } from "./pushChanges";

export type Work = { write: Write; editedAt: number; alongWith?: Write[] };

/**
 * Sends as many of the writes as one request takes, each a change of its own,
 * and notes the progress. Returns how many the server answered.
 */
export async function sendWrites(
  exchange: Exchange,
  work: Work[],
  placeAfter?: (count: number) => SyncState["upload"]["last"],
): Promise<number> {
  const { ledger, ids } = exchange;
  const [step] = ledger.state.getState().steps;
  const { sent, reply } = await pushSome(
    exchange,
    work
      .slice(0, limits.changesPerPush)
      .map(({ write, editedAt, alongWith = [] }, place) => ({
        id: ids.next(),
        sequence: place + 1,
        editedAt,
        writes: [write, ...alongWith],
      })),
  );
  // The feed brings the server's copies.
  const answer = { ...reply, records: {}, removals: [] };
  const stored = await receive(ledger, answer, (state) => {
    if (state.steps[0] !== step) return null;
    const { done, total } = state.upload;
    const last = placeAfter?.(sent.length);
    const upload = { done: Math.min(done + sent.length, total), total, last };
    const refusals = refusalsAmong(sent, reply.results);
    if (step === "upload" && state.steps.includes("claim")) {
      const leftovers = state.leftovers + refusals.length;
      return { next: { ...state, upload, leftovers } };
    }
    return {
      next: { ...state, upload },
      refusals: refusals.filter(({ texts }) => texts.length > 0),
    };
  });
  return stored ? sent.length : 0;
}
