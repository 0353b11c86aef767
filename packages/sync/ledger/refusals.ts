import type { Change } from "@minutewell/domain/change/change";
import { prefixRange } from "@minutewell/domain/record/indexKeys";
import type { RuleCode } from "@minutewell/domain/ruleError";
import type { StoreRow } from "@minutewell/ports/recordStore";
import type { ChangeResult } from "@minutewell/protocol/sync/syncMessages";

import type { Ledger } from "./ledger";

const PREFIX = "refused/";
const TYPED_FIELDS = ["body", "title", "name", "value"];

/** A change that the server would not take, with what the user typed in it. */
export type Refusal = { id: string; code: RuleCode; texts: string[] };

function textsOf({ writes }: Change): string[] {
  const texts = writes
    .flatMap(({ fields }) => TYPED_FIELDS.map((field) => fields[field]))
    .filter((text) => typeof text === "string")
    .filter((text) => text !== "");
  return [...new Set(texts)];
}

export function refusalsAmong(
  changes: Change[],
  results: ChangeResult[],
): Refusal[] {
  const byId = new Map(changes.map((change) => [change.id, change]));
  return results.flatMap((result) => {
    const change = byId.get(result.id);
    return change && result.outcome === "refused"
      ? { id: change.id, code: result.code, texts: textsOf(change) }
      : [];
  });
}

export function refusalRow(refusal: Refusal): StoreRow {
  return { key: PREFIX + refusal.id, value: refusal, indexKeys: [] };
}

export async function readRefusals(
  { store }: Ledger,
  limit: number,
): Promise<Refusal[]> {
  return (await store.rows.scan({
    ...prefixRange(PREFIX),
    limit,
  })) as Refusal[];
}

export function dismissRefusals(ledger: Ledger, ids: string[]): Promise<void> {
  return ledger.transact(async (state) => {
    const deletes = ids.map((id) => PREFIX + id);
    const found = (await ledger.store.rows.get(deletes)).filter(Boolean);
    const refused = state.refused - found.length;
    await ledger.save({ ...state, refused }, { deletes });
  });
}
