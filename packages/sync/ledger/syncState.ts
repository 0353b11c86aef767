import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { Cursor } from "@minutewell/protocol/sync/syncMessages";

/** Work that stands between a store and being whole. */
export type SyncStep =
  /** Forget the stamps of a server that no longer holds these records. */
  | "unstamp"
  /** Send every record that has no stamp. */
  | "upload"
  | "download"
  /** Send the edits that the server's copies of those records turned out to lack. */
  | "resend"
  /** Make the user's own what the server would not take as it was. */
  | "claim"
  /** Count the user's work that a restored server lacks. */
  | "review"
  /** Wait for the user to say whether that work is uploaded. */
  | "offer"
  /** Drop what the server still lacks. */
  | "sweep";

export const STATE_KEY = "meta/sync";

type Progress = { done: number; total: number };

/** Stored with the records, and in the same write as those it describes. */
export type SyncState = {
  companyId: string;
  /** The last change that the records reflect, and the last that the server answered. */
  queued: number;
  answered: number;
  cursor: Cursor;
  epoch: string | null;
  /** The server's clock minus this device's. */
  clockOffset: number;
  trialEndsAt: number | null;
  steps: SyncStep[];
  download: Progress;
  upload: Progress & { last?: { entity: EntityName; id: string } };
  /** Records that an upload could not place, and that go up once more after the claim. */
  leftovers: number;
  refused: number;
};

const NO_PROGRESS: Progress = { done: 0, total: 0 };

const FROM_THE_START = {
  cursor: { since: 0 },
  download: NO_PROGRESS,
  upload: NO_PROGRESS,
  leftovers: 0,
};

// The server brings a user's records to their new company, so the device only reads them anew.
const MOVING_STEPS: SyncStep[] = ["unstamp", "download", "sweep"];

function joiningSteps(holdsRecords: boolean, previous?: SyncState): SyncStep[] {
  if (previous?.steps.every((step) => MOVING_STEPS.includes(step)))
    return MOVING_STEPS;
  return holdsRecords
    ? ["unstamp", "upload", "download", "resend", "claim"]
    : ["download"];
}

/** The state in which a store first meets a company. Records that it already holds go along. */
export function joiningState(
  companyId: string,
  holdsRecords: boolean,
  previous?: SyncState,
): SyncState {
  return {
    queued: 0,
    answered: 0,
    clockOffset: 0,
    refused: 0,
    ...previous,
    ...FROM_THE_START,
    companyId,
    epoch: null,
    trialEndsAt: null,
    steps: joiningSteps(holdsRecords, previous),
  };
}

/** The server was restored from a backup, so its stamps and its records have gone back. */
export function restoredState(state: SyncState, epoch: string): SyncState {
  return {
    ...state,
    ...FROM_THE_START,
    epoch,
    steps: ["unstamp", "download", "review"],
  };
}

export function unsentLeftovers({ steps, leftovers }: SyncState): number {
  return steps.includes("claim") || steps.includes("upload") ? leftovers : 0;
}

/** Whether a later step needs the edits that the server's copies turn out to lack. */
export function collectsLostEdits({ steps }: SyncState): boolean {
  return steps.includes("review", 1) || steps.includes("resend", 1);
}

const HOLDING_STEPS: SyncStep[] = ["upload", "review", "offer"];

/** Queued changes wait while the server may lack the records that they edit. */
export function maySend({ steps }: SyncState): boolean {
  return !steps.some((step) => HOLDING_STEPS.includes(step));
}

/** Nothing comes in during an upload, so a store that gives up on it is as it was. */
export function mayReceive({ steps: [step] }: SyncState): boolean {
  return step !== "unstamp" && step !== "upload";
}
