import { checkKpiEdit } from "../kpi/checkKpiEdit";
import type { EntityName } from "../record/entityDefinition";
import {
  type AnyRecord,
  definitionOf,
  recordKey,
} from "../record/entityRegistry";
import { RuleError } from "../ruleError";
import { alignFollowing } from "../series/alignOccurrences";
import type { Change, Write } from "./change";
import { mergeUpdate } from "./mergeUpdate";
import type { WorkingSet } from "./workingSet";

export type ChangeOutcome = "applied" | "superseded";

/**
 * The merge rule of devices and the server alike. Applies all of a change made
 * by `personId`, or none of it: superseded, or refused with a RuleError.
 */
export async function applyChange(
  records: WorkingSet,
  change: Change,
  personId: string,
): Promise<ChangeOutcome> {
  const staged = new Map<string, [EntityName, AnyRecord]>();

  async function read(
    entity: EntityName,
    id: string,
  ): Promise<AnyRecord | undefined> {
    return staged.get(recordKey(entity, id))?.[1] ?? records.get(entity, id);
  }

  for (const write of change.writes) {
    const { entity, id, fields, from = null } = write;
    const { partOf, check } = definitionOf(entity);
    const current = await read(entity, id);
    if (write.action === "create" && current) continue;
    if (write.action === "update" && !current) {
      throw new RuleError("recordGone");
    }

    const next = current
      ? mergeUpdate(entity, current, {
          fields,
          from,
          changeId: change.id,
          editedAt: change.editedAt,
          personId,
        })
      : newRecord(write);
    if (!next) return "superseded";

    const broken =
      check?.(next) ??
      (await checkKpiEdit({ read, list: records.list }, entity, current, next));
    if (broken) throw new RuleError(broken);
    if (!current && partOf === "meeting" && entity !== "participant") {
      const meeting = await read("meeting", String(next.meetingId));
      if (meeting?.deleted) throw new RuleError("meetingDeleted");
    }
    staged.set(recordKey(entity, id), [entity, next]);
  }

  for (const [entity, record] of staged.values()) {
    await records.putAny(entity, record);
  }
  // Not left to `settle`: an action's next change may hold from another occurrence on.
  await alignFollowing(records, change);
  return "applied";
}

function newRecord({ entity, id, fields }: Write): AnyRecord {
  return {
    id,
    ...definitionOf(entity).defaults,
    ...fields,
    updatedAt: 0,
    editTimes: {},
  };
}
