import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type {
  AnyFields,
  AnyRecord,
} from "@minutewell/domain/record/entityRegistry";

function renameBody(note: AnyFields, from: string, to: string): AnyFields {
  const { [from]: body, ...renamed } = note;
  renamed[to] = body;
  if (Array.isArray(note.replaced)) {
    renamed.replaced = note.replaced.map((old) => renameBody(old, from, to));
  }
  return renamed;
}

/** A record as it is sent and stored. A note's `body` must be sealed already. */
export function toWireRecord(entity: EntityName, record: AnyRecord): AnyRecord {
  if (entity !== "noteBlock") return record;
  return renameBody(record, "body", "bodyCiphertext") as AnyRecord;
}

/** A record as the rules know it. A note's `body` is still sealed. */
export function fromWireRecord(
  entity: EntityName,
  record: AnyRecord,
): AnyRecord {
  if (entity !== "noteBlock") return record;
  return renameBody(record, "bodyCiphertext", "body") as AnyRecord;
}
