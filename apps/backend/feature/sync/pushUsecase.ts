import { setImmediate } from "node:timers/promises";

import { limits } from "@minutewell/domain/limits";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import { ApiError } from "@minutewell/protocol/apiError";
import type {
  ChangeResult,
  PushReply,
} from "@minutewell/protocol/sync/syncMessages";
import { LRUCache } from "lru-cache";

import { createBatcher } from "../../lib/batcher";
import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import type { ClockReading, Tick } from "../record/clockRepository";
import type { CompanyRecords } from "../record/companyRecords";
import { createRecordCache, type RecordCache } from "../record/recordCache";
import { openCompanyState } from "../record/recordSources";
import { saveState } from "../record/saveState";
import type { Caller } from "../session/caller";
import {
  applyPush,
  type Push,
  type PushRound,
  preload,
  receiptKey,
} from "./applyPush";
import { batchJson, type Parcel, parcelsByUser } from "./batchJson";
import type { FeedRelay } from "./feedRelay";
import { replyParcel } from "./pushReply";
import { readChanges, type SentChanges } from "./readChanges";
import { createSharedTransactions } from "./sharedTransactions";

const MOST_CACHED_RECORDS = 50_000;
// A larger one would keep other companies waiting.
const LARGEST_SHARED_ROUND = 50;

/** Answers with a `PushReply` as JSON. */
export type PushUsecase = (
  caller: Caller,
  sent: SentChanges,
) => Promise<string>;

type Round = PushRound & { tick: Tick; cache: RecordCache };
type Answer = (Parcel & { results: ChangeResult[] }) | ApiError;
type Played = Round & { parcels: Map<string, Parcel>; answers: Answer[] };

function sizeOf({ changes }: Push): number {
  return changes.reduce((sum, { writes }) => sum + writes.length, 1);
}

export function createPushUsecase(
  { clock, database }: BackendPorts,
  records: CompanyRecords,
  relay: FeedRelay,
): PushUsecase {
  const caches = new LRUCache<string, ClockReading & { cache: RecordCache }>({
    maxSize: MOST_CACHED_RECORDS,
    sizeCalculation: ({ cache }) => cache.size() + 1,
  });

  async function openRound(
    tx: Repositories,
    companyId: string,
    pushes: Push[],
  ): Promise<Round> {
    const kept = caches.get(companyId);
    caches.delete(companyId);
    let cache = kept?.cache ?? createRecordCache();
    let state = openCompanyState(tx, companyId, cache);
    const now = clock.now();
    const changeKeys = pushes.flatMap(({ caller, changes }) =>
      changes.map(({ id }) => ({ userId: caller.userId, changeId: id })),
    );
    // One round trip. The reads run after the clock is taken, so they miss no commit.
    const [tick, receipts] = await Promise.all([
      tx.clocks.advance(companyId, now),
      tx.receipts.find(companyId, changeKeys),
      preload(state.stored, pushes),
    ]);
    if (!tick) throw new ApiError("conflict");

    if (kept && (kept.stamp !== tick.previous || kept.epoch !== tick.epoch)) {
      cache = createRecordCache();
      state = openCompanyState(tx, companyId, cache);
      await preload(state.stored, pushes);
    }
    return {
      state,
      cache,
      now,
      tick,
      stamp: tick.stamp,
      receipts: new Map(receipts.map((found) => [receiptKey(found), found])),
      newReceipts: [],
      editors: new Map(),
    };
  }

  async function playRound(
    tx: Repositories,
    companyId: string,
    pushes: Push[],
  ): Promise<Played> {
    const round = await openRound(tx, companyId, pushes);
    const { state, stamp, editors } = round;
    const applied: [Push, ChangeResult[] | ApiError][] = [];
    for (const push of pushes)
      applied.push([push, await applyPush(round, push)]);

    const [, deliveries] = await Promise.all([
      tx.receipts.insert(companyId, round.newReceipts),
      saveState(tx, state, stamp),
    ]);
    await records.react({
      ...state,
      tx,
      editorOf: (entity, id) => editors.get(recordKey(entity, id)),
    });

    const parcels = parcelsByUser(deliveries, stamp);
    const answers = await Promise.all(
      applied.map(async ([push, results]) => {
        if (results instanceof ApiError) return results;
        const parcel = parcels.get(push.caller.userId);
        return { ...(await replyParcel(state, push, stamp, parcel)), results };
      }),
    );
    return { ...round, parcels, answers };
  }

  const share = createSharedTransactions<Played>(database);

  function storeRound(companyId: string, pushes: Push[]): Promise<Played> {
    const play = (tx: Repositories): Promise<Played> =>
      playRound(tx, companyId, pushes);
    const size = pushes.reduce((sum, push) => sum + sizeOf(push), 0);
    return size > LARGEST_SHARED_ROUND
      ? database.transaction(play)
      : share(companyId, play);
  }

  const submit = createBatcher<Push, string | ApiError>({
    sizeOf,
    fullSize: limits.changesPerPush,
    async run(companyId, pushes) {
      const { state, cache, tick, parcels, answers } = await storeRound(
        companyId,
        pushes,
      );
      relay.publish(companyId, tick, parcels);
      cache.absorb(state.records.edits());
      caches.set(companyId, { ...tick, cache });

      const stamps = { serverTime: clock.now(), epoch: tick.epoch };
      return answers.map((answer) => {
        if (answer instanceof ApiError) return answer;
        const { records: json, ...rest } = answer;
        return batchJson<PushReply>(json, { ...rest, ...stamps });
      });
    },
  });

  return async (caller, sent) => {
    const changes = readChanges(sent);
    const reply = await submit(caller.companyId, { caller, changes });
    if (reply instanceof ApiError) throw reply;
    // The streams go first: unlike their readers, the writer has these records already.
    await setImmediate();
    return reply;
  };
}
