import { RuleError } from "../ruleError";
import { applyChange } from "./applyChange";
import type { Change } from "./change";
import { settle } from "./settle";
import { createWorkingSet, type WorkingSet } from "./workingSet";

/** What the server will make of these changes, if their maker has the right to them. */
export async function replayChanges(
  records: WorkingSet,
  changes: readonly Change[],
  personId: string,
): Promise<void> {
  const draft = createWorkingSet(records.source);
  for (const change of changes) {
    try {
      await applyChange(draft, change, personId);
      await settle(draft);
      records.absorb(draft.edits());
      draft.accept();
    } catch (error) {
      // The server will refuse it too, and its answer reports that.
      if (!(error instanceof RuleError)) throw error;
      draft.discard();
    }
  }
}
