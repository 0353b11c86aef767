import { applyChange, type ChangeOutcome } from "../change/applyChange";
import type { Change } from "../change/change";
import { settle } from "../change/settle";
import { createWorkingSet } from "../change/workingSet";
import { createActor, type Member } from "./actor";
import { amend } from "./amend";
import { checkCoherence } from "./coherence";
import type { CompanyState } from "./companyState";
import { keepGuestAsSeen } from "./guestAsSeen";
import { checkPermissions } from "./permissions";
import { createQuotaCounter } from "./quotas";

/** Applies a member's change if they may make it; a RuleError leaves no trace. */
export type Gate = (change: Change) => Promise<ChangeOutcome>;

/** For one member's changes in a row, with nobody else's between them. */
export function createGate(state: CompanyState, member: Member): Gate {
  const { records } = state;
  const actor = createActor(state, member);
  const draft = createWorkingSet(records.source);
  const countQuotas = createQuotaCounter(records);

  return async (change) => {
    await checkPermissions(state, actor, change.writes);
    draft.discard();
    const outcome = await applyChange(draft, change, actor.personId);
    for (const write of change.writes) {
      if (write.guestAddress === undefined) continue;
      await keepGuestAsSeen(state, draft, write, {
        editedAt: change.editedAt,
        personId: actor.personId,
      });
    }
    await amend(draft, member);

    const written = new Set(change.writes.map(({ id }) => id));
    // The others are the merge rule's own doing, as when a series' edit reaches its meetings.
    for (const edit of draft.edits().filter(({ id }) => written.has(id))) {
      await checkCoherence(draft, actor, edit);
    }
    // Change by change, so that it makes no difference how a queue is cut into pushes.
    await settle(draft);
    const edits = draft.edits();
    await countQuotas(edits);
    records.absorb(edits);
    draft.accept();
    return outcome;
  };
}
