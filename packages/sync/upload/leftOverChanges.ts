import type { Change } from "@minutewell/domain/change/change";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import type { ChangeResult } from "@minutewell/protocol/sync/syncMessages";

import type { Ledger } from "../ledger/ledger";
import { isMissing } from "./ownWork";

/** The changes that were refused because what they name goes up only after the claim. */
export async function findLeftOverChanges(
  { store, state }: Ledger,
  sent: Change[],
  results: ChangeResult[],
): Promise<Change[] | undefined> {
  const { steps, leftovers } = state.getState();
  if (leftovers === 0 || !steps.includes("claim")) return;
  const goneIds = new Set(
    results
      .filter((one) => one.outcome === "refused" && one.code === "recordGone")
      .map(({ id }) => id),
  );
  const leftOver: Change[] = [];
  for (const change of sent.filter(({ id }) => goneIds.has(id))) {
    const keys = change.writes.map(({ entity, id }) => recordKey(entity, id));
    const written = (await store.rows.get(keys)) as (AnyRecord | undefined)[];
    if (written.every((one) => one && isMissing(one))) leftOver.push(change);
  }
  return leftOver;
}
