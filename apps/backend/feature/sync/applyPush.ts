import type { CompanyState } from "@minutewell/domain/access/companyState";
import { createGate } from "@minutewell/domain/access/gate";
import { hasTrialEnded } from "@minutewell/domain/company/trial";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import { groupIds } from "@minutewell/domain/record/groupIds";
import type { RecordReader } from "@minutewell/domain/record/recordReader";
import { idsIn, referencesFrom } from "@minutewell/domain/record/references";
import { RuleError } from "@minutewell/domain/ruleError";
import { ApiError } from "@minutewell/protocol/apiError";
import type { ChangeResult } from "@minutewell/protocol/sync/syncMessages";

import type { Caller } from "../session/caller";
import type { IncomingChange } from "./readChanges";
import type { Receipt } from "./receiptRepository";

export type Push = { caller: Caller; changes: IncomingChange[] };

/** What the pushes of one transaction share. */
export type PushRound = {
  state: CompanyState;
  now: number;
  stamp: number;
  /** By `receiptKey`: those from before, and the `newReceipts`. */
  receipts: Map<string, Receipt>;
  newReceipts: Receipt[];
  /** By `recordKey`: the user who last edited a record by hand. */
  editors: Map<string, string>;
};

export function receiptKey(change: Omit<Receipt, "outcome">): string {
  return change.userId + change.changeId;
}

/** Reads all that the pushes write or name at once, instead of change by change. */
export async function preload(
  reader: RecordReader,
  pushes: Push[],
): Promise<void> {
  const writes = pushes.flatMap(({ changes }) =>
    changes.flatMap((change) => change.writes),
  );
  const named = writes.flatMap(({ entity, fields }) =>
    referencesFrom(entity).flatMap(({ field, target }) =>
      idsIn(fields, field).map((id) => ({ entity: target, id })),
    ),
  );
  await Promise.all(
    groupIds([...writes, ...named]).map((group) => reader.getMany(...group)),
  );
}

/** Each change's result, or why the caller may make none. */
export async function applyPush(
  { state, now, stamp, receipts, newReceipts, editors }: PushRound,
  { caller, changes }: Push,
): Promise<ChangeResult[] | ApiError> {
  const { userId } = caller;
  const company = await state.records.get("company", state.companyId);
  // The membership changed after the token was checked. A retry learns how.
  if (!company?.memberIds.includes(userId)) return new ApiError("conflict");
  if (hasTrialEnded(company, now)) return new ApiError("trialExpired");
  const admit = createGate(state, caller);

  async function apply(change: IncomingChange): Promise<ChangeResult> {
    const { id, writes, fault } = change;
    const key = { userId, changeId: id };
    const known = receipts.get(receiptKey(key));
    if (known) return { id, outcome: known.outcome };
    if (fault) throw new RuleError(fault);

    const editedAt = Math.min(change.editedAt, stamp);
    const outcome = await admit({ id, editedAt, writes });
    receipts.set(receiptKey(key), { ...key, outcome });
    newReceipts.push({ ...key, outcome });
    for (const write of editedAt > 0 && outcome === "applied" ? writes : []) {
      editors.set(recordKey(write.entity, write.id), userId);
    }
    return { id, outcome };
  }

  const results: ChangeResult[] = [];
  for (const change of changes) {
    try {
      results.push(await apply(change));
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      results.push({ id: change.id, outcome: "refused", code: error.code });
    }
  }
  return results;
}
