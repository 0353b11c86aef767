import type { Write } from "@minutewell/domain/change/change";
import { UNREADABLE_BODY } from "@minutewell/domain/note/unreadableBody";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  definitionOf,
  recordKey,
} from "@minutewell/domain/record/entityRegistry";
import { prefixRange } from "@minutewell/domain/record/indexKeys";

import { sendableFields } from "../replica/sendableFields";
import type { SharedStore } from "../store/sharedStore";

const PREFIX = "lost/";

/** What this device knows of a record, and the server's older copy does not. */
export type LostEdit = {
  write: Write;
  editedAt: number;
  /** Who made it, where the record says so. */
  editorId: unknown;
};

export function lostEditKey({ write }: LostEdit): string {
  return PREFIX + recordKey(write.entity, write.id);
}

function isEqual(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

export function findLostEdit(
  entity: EntityName,
  ours: AnyRecord,
  theirs: AnyRecord,
): LostEdit | null {
  const { merge } = definitionOf(entity);
  const timeOf = (field: string): number => ours.editTimes[field] ?? 0;
  const lost = sendableFields(entity, "update").filter((field) => {
    if (ours[field] === UNREADABLE_BODY) return false;
    if (isEqual(ours[field], theirs[field])) return false;
    const rule = merge?.[field];
    return rule
      ? !isEqual(rule(theirs[field], ours[field]), theirs[field])
      : timeOf(field) > (theirs.editTimes[field] ?? 0);
  });
  if (lost.length === 0) return null;

  const fields = Object.fromEntries(lost.map((field) => [field, ours[field]]));
  const write: Write = { action: "update", entity, id: ours.id, fields };
  const editedAt = Math.max(...lost.map(timeOf));
  if (!lost.includes("body")) return { write, editedAt, editorId: null };
  fields.kind = ours.kind;
  write.from = theirs.revision as string | null;
  return { write, editedAt, editorId: ours.editorId };
}

export async function readLostEdits(store: SharedStore): Promise<LostEdit[]> {
  return (await store.rows.scan(prefixRange(PREFIX))) as LostEdit[];
}
