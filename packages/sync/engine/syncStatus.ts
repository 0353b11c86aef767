import { ApiError } from "@minutewell/protocol/apiError";

import {
  type SyncState,
  type SyncStep,
  unsentLeftovers,
} from "../ledger/syncState";

export type SyncProblem =
  | "offline"
  | "serverTrouble"
  | "cannotStore"
  | "trialExpired"
  | "signedOut"
  | "membershipEnded";

/** How the syncing tab's requests have gone, which it tells the other tabs. */
export type Connection = {
  sending: SyncProblem | null;
  receiving: SyncProblem | null;
  syncedAt: number | null;
};

export const UNTRIED: Connection = {
  sending: null,
  receiving: null,
  syncedAt: null,
};

export type SyncStatus = {
  problem: SyncProblem | null;
  /** Changes that the server has not answered, and records that must go up once more. */
  unsent: number;
  /** Null once the store is whole. */
  step: SyncStep | null;
  /** Records of the present upload or download. */
  done: number;
  total: number;
  /** The store holds records that it brought along and the server lacks. */
  bringing: boolean;
  readOnly: boolean;
  trialEndsAt: number | null;
  /** Refused changes that the user has not dismissed. */
  refused: number;
  syncedAt: number | null;
};

export function problemOf(error: unknown): SyncProblem {
  if (!(error instanceof ApiError)) return "cannotStore";
  switch (error.code) {
    case "unreachable":
      return "offline";
    case "trialExpired":
    case "signedOut":
    case "membershipEnded":
      return error.code;
    default:
      return "serverTrouble";
  }
}

/** Only a new sign-in helps. */
export function isFinal(problem: SyncProblem | null): boolean {
  return problem === "signedOut" || problem === "membershipEnded";
}

export function statusOf(
  state: SyncState,
  { sending, receiving, syncedAt }: Connection,
  now: number,
): SyncStatus {
  const { steps, trialEndsAt, refused } = state;
  const [step = null] = steps;
  const { done, total } = step === "download" ? state.download : state.upload;
  return {
    problem: isFinal(sending) ? sending : (receiving ?? sending),
    unsent: state.queued - state.answered + unsentLeftovers(state),
    step,
    done,
    total,
    bringing: steps.includes("upload") && steps.at(-1) === "claim",
    readOnly:
      sending === "trialExpired" ||
      (trialEndsAt !== null && trialEndsAt <= now),
    trialEndsAt,
    refused,
    syncedAt,
  };
}
