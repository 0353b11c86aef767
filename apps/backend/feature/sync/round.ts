import type {
  CompanyState,
  Delivery,
} from "@minutewell/domain/access/companyState";
import { ApiError } from "@minutewell/protocol/apiError";
import type { ChangeResult } from "@minutewell/protocol/sync/syncMessages";

import type { Tick } from "../record/clockRepository";
import { type PlannedStep, planStep } from "../record/plannedStep";
import type { Receipt } from "../record/receiptRepository";
import type { RecordCache } from "../record/recordCache";
import { applyPush, type Push, type PushRound } from "./applyPush";
import { type Parcel, parcelsByUser, rememberJson } from "./batchJson";
import { type Answer, unchangedParcels } from "./pushReply";

// A round is the pushes of one company that are stored together.

/** What a process knows of a company as of its last round. */
export type Known = Pick<StoredRound, "cache" | "ahead"> & { tick: Tick };

export type PlayedRound = {
  state: CompanyState;
  step: Required<PlannedStep>;
  results: Map<Push, ChangeResult[] | ApiError>;
};

export type StoredRound = {
  step: PlannedStep;
  /** As it was before the step. */
  cache: RecordCache;
  parcels: Map<string, Parcel>;
  answers: (Answer | ApiError)[];
  /** Decided already, in case that this push alone comes next. */
  ahead?: { push: Push; round: StoredRound };
};

/** Decides every change, and stores nothing. */
export async function playRound(
  state: CompanyState,
  pushes: Push[],
  { now, tick, receipts }: { now: number; tick: Tick; receipts: Receipt[] },
): Promise<PlayedRound> {
  const round: PushRound = {
    state,
    now,
    stamp: tick.stamp,
    outcomes: new Map(),
    newReceipts: [],
  };
  for (const { userId, changeId, outcome } of receipts) {
    const known = round.outcomes.get(userId) ?? new Map();
    round.outcomes.set(userId, known.set(changeId, outcome));
  }

  const results: PlayedRound["results"] = new Map();
  for (const push of pushes) results.set(push, await applyPush(round, push));
  const step = {
    receipts: round.newReceipts,
    jsonOf: rememberJson(),
    ...(await planStep(state, tick)),
  };
  return { state, step, results };
}

/** What the streams and the callers are told once the round is stored. */
export async function reportRound(
  { state, step, results }: PlayedRound,
  deliveries: Delivery[],
  cache: RecordCache,
): Promise<StoredRound> {
  const { stamp, epoch } = step.tick;
  const parcels = parcelsByUser(deliveries, stamp, step.jsonOf);
  const answers: StoredRound["answers"] = [];
  for (const [push, own] of results) {
    if (own instanceof ApiError) {
      answers.push(own);
      continue;
    }
    const answer = {
      parcels: await unchangedParcels(state, push),
      results: own,
      epoch,
    };
    answers.push(answer);
    const { userId } = push.caller;
    const parcel = parcels.get(userId);
    if (!parcel) continue;
    answer.parcels.push(parcel);
    // Streams are served in this order, and the writer has least need.
    parcels.delete(userId);
    parcels.set(userId, parcel);
  }
  return { step, cache, parcels, answers };
}
