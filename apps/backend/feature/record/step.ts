import type { Delivery } from "@minutewell/domain/access/companyState";
import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import type { NoteBlock } from "@minutewell/domain/note/noteBlockSchema";
import type { toWireJson } from "@minutewell/protocol/sync/wireRecords";

import type { Tick } from "./clockRepository";
import type { Receipt } from "./receiptRepository";

/** What a company stores under one tick of its clock. */
export type Step = {
  companyId: string;
  tick: Tick;
  edits?: RecordEdit[];
  deliveries?: Delivery[];
  receipts?: Receipt[];
  /** For a caller who sends the records on, and so keeps their JSON. */
  jsonOf?: typeof toWireJson;
};

export function editsOnlyNotes({ edits = [] }: Step): boolean {
  return edits.every(({ entity }) => entity === "noteBlock");
}

/** No other note bears on a new one, so such a step may follow notes that it has not seen. */
export function onlyAddsNotes({ edits = [] }: Step): boolean {
  return edits.every(({ entity, before }) => entity === "noteBlock" && !before);
}

export function weightOf({ entity, record }: Delivery): number {
  if (entity !== "noteBlock" || !record) return 0;
  const { body, replaced } = record as NoteBlock;
  return replaced.reduce((sum, old) => sum + old.body.length, body.length);
}
