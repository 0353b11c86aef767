import { applyChange, type ChangeOutcome } from "../change/applyChange";
import type { Change } from "../change/change";
import { createWorkingSet, type WorkingSet } from "../change/workingSet";
import { type Actor, createActor, type Member } from "./actor";
import type { CompanyState } from "./companyState";
import { checkNaming } from "./naming";
import { checkPermission } from "./permissions";
import { createQuotaCounter } from "./quotas";

/** Applies a member's change if they may make it; a RuleError leaves no trace. */
export type Gate = (change: Change) => Promise<ChangeOutcome>;

// Corrects what an honest device can get wrong, where refusing would lose its work.
async function amend(draft: WorkingSet, actor: Actor): Promise<void> {
  for (const { entity, before, after } of draft.edits()) {
    const topicId = after?.topicId as string | null | undefined;
    if (after && topicId && !(await draft.get("agendaTopic", topicId))) {
      await draft.putAny(entity, { ...after, topicId: null });
    }
    if (entity === "person" && !before && after?.userId) {
      const { name, email } = await draft.require("person", actor.personId);
      await draft.putAny(entity, { ...after, name, email });
    }
  }
}

/** For one member's changes in a row, with nobody else's between them. */
export function createGate(state: CompanyState, member: Member): Gate {
  const { records } = state;
  const actor = createActor(state, member);
  const countQuotas = createQuotaCounter(records);

  return async (change) => {
    for (const write of change.writes) {
      await checkPermission(state, actor, write);
    }
    const draft = createWorkingSet(records.source);
    const outcome = await applyChange(draft, change, actor.personId);
    await amend(draft, actor);

    const edits = draft.edits();
    const written = new Set(change.writes.map(({ id }) => id));
    // The others are the merge rule's own doing, as when a series' edit reaches its meetings.
    for (const edit of edits.filter(({ id }) => written.has(id))) {
      await checkNaming({ earlier: records, later: draft }, actor, edit);
    }
    await countQuotas(edits);
    for (const { entity, id, after } of edits) {
      await (after ? records.putAny(entity, after) : records.erase(entity, id));
    }
    return outcome;
  };
}
