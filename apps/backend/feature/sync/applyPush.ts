import type { CompanyState } from "@minutewell/domain/access/companyState";
import { createGate } from "@minutewell/domain/access/gate";
import type { ChangeOutcome } from "@minutewell/domain/change/applyChange";
import { writesIn } from "@minutewell/domain/change/change";
import { hasTrialEnded } from "@minutewell/domain/company/trial";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import { groupIds } from "@minutewell/domain/record/groupIds";
import type { RecordReader } from "@minutewell/domain/record/recordReader";
import { idsIn, referencesFrom } from "@minutewell/domain/record/references";
import { RuleError } from "@minutewell/domain/ruleError";
import { ApiError } from "@minutewell/protocol/apiError";
import type { ChangeResult } from "@minutewell/protocol/sync/syncMessages";

import type { Receipt } from "../record/receiptRepository";
import type { Caller } from "../session/caller";
import type { IncomingChange } from "./readChanges";

export type Push = {
  caller: Caller;
  changes: IncomingChange[];
  /** The part of a long push that follows this one. */
  next?(): Push;
};

/** What the pushes of one transaction share. */
export type PushRound = {
  state: CompanyState;
  now: number;
  stamp: number;
  /** By user and change: those from before, and the `newReceipts`. */
  outcomes: Map<string, Map<string, ChangeOutcome>>;
  newReceipts: Receipt[];
};

/** Reads all that the pushes write or name at once, instead of change by change. */
export async function preload(
  reader: RecordReader,
  pushes: Push[],
): Promise<void> {
  const named: { entity: EntityName; id: string }[] = [];
  for (const push of pushes) {
    for (const write of writesIn(push.changes)) {
      named.push(write);
      for (const { field, target } of referencesFrom(write.entity)) {
        for (const id of idsIn(write.fields, field)) {
          named.push({ entity: target, id });
        }
      }
    }
  }
  await Promise.all(groupIds(named).map((group) => reader.getMany(...group)));
}

/** Each change's result, or why the caller may make none. */
export async function applyPush(
  { state, now, stamp, outcomes, newReceipts }: PushRound,
  { caller, changes }: Push,
): Promise<ChangeResult[] | ApiError> {
  const { userId } = caller;
  const company = await state.records.get("company", state.companyId);
  // The membership changed after the token was checked. A retry learns how.
  if (!company?.memberIds.includes(userId)) return new ApiError("conflict");
  if (hasTrialEnded(company, now)) return new ApiError("trialExpired");
  const admit = createGate(state, caller);
  const known = outcomes.get(userId) ?? new Map<string, ChangeOutcome>();
  outcomes.set(userId, known);

  const results: ChangeResult[] = [];
  for (const { id, editedAt, writes, fault } of changes) {
    try {
      let outcome = known.get(id);
      if (!outcome) {
        if (fault) throw new RuleError(fault);
        outcome = await admit({
          id,
          editedAt: Math.min(editedAt, stamp),
          writes,
        });
        known.set(id, outcome);
        newReceipts.push({ userId, changeId: id, outcome });
      }
      results.push({ id, outcome });
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      results.push({ id, outcome: "refused", code: error.code });
    }
  }
  return results;
}
