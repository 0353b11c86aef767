import { limits } from "@minutewell/domain/limits";
import { RuleError } from "@minutewell/domain/ruleError";
import type { Ids } from "@minutewell/ports/ids";
import { ApiError } from "@minutewell/protocol/apiError";
import type {
  PushReply,
  WireChange,
} from "@minutewell/protocol/sync/syncMessages";

import type { Ledger } from "../ledger/ledger";
import { receive } from "../ledger/receive";
import { refusalsAmong } from "../ledger/refusals";
import { maySend } from "../ledger/syncState";
import type { SyncServer } from "../server/syncServer";
import { findLeftOverChanges } from "./leftOverChanges";

// A character is at most three bytes, and four once those are sealed.
const CHARACTERS_PER_PUSH = limits.bytesPerPush / 4;
const NAMES_AND_IDS = 300;

export type Exchange = {
  ledger: Ledger;
  server: SyncServer;
  ids: Ids;
  signal: AbortSignal;
};

function roughLength({ writes }: WireChange): number {
  let length = 0;
  for (const { fields } of writes) {
    length += NAMES_AND_IDS;
    for (const value of Object.values(fields)) length += String(value).length;
  }
  return length;
}

/** Sends as many of the first changes as one request takes. */
export async function pushSome(
  exchange: Exchange,
  changes: WireChange[],
): Promise<{ sent: WireChange[]; reply: PushReply }> {
  let characters = 0;
  const sent = changes.filter((change, place) => {
    characters += roughLength(change);
    return place === 0 || characters <= CHARACTERS_PER_PUSH;
  });
  try {
    return { sent, reply: await exchange.server.push(sent, exchange.signal) };
  } catch (error) {
    if (!isRejection(error)) throw error;
    // One change that the server cannot read must not hold up the others.
    if (sent.length > 1) {
      return pushSome(exchange, sent.slice(0, sent.length / 2));
    }
    const reply = await exchange.server.push([], exchange.signal);
    const refused = { outcome: "refused", code: "invalidValue" } as const;
    const results = sent.map(({ id }) => ({ id, ...refused }));
    return { sent, reply: { ...reply, results } };
  }
}

function isRejection(error: unknown): boolean {
  if (error instanceof RuleError) return true;
  return (
    error instanceof ApiError &&
    (error.code === "invalidRequest" || error.code === "bodyTooLarge")
  );
}

/** Sends the front of the queue and stores the answer. */
export async function pushQueued(exchange: Exchange): Promise<void> {
  const { ledger } = exchange;
  const state = ledger.state.getState();
  const upTo = Math.min(state.queued, state.answered + limits.changesPerPush);
  const changes = await ledger.queue.read(state.answered, upTo);
  const { sent, reply } = await pushSome(exchange, changes);

  const leftOver = await findLeftOverChanges(ledger, sent, reply.results);
  const madeByUser = sent.filter(
    (change) => change.editedAt > 0 && !leftOver?.includes(change),
  );
  await receive(ledger, reply, (current) => {
    // A restored server may refuse now what it will take after the upload.
    if (!maySend(current)) return null;
    return {
      next: { ...current, answered: sent.at(-1)?.sequence ?? upTo },
      refusals: refusalsAmong(madeByUser, reply.results),
      leftOver,
    };
  });
}
