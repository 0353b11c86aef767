import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type {
  AnyFields,
  AnyRecord,
} from "@minutewell/domain/record/entityRegistry";

function withCiphertext({ body, ...version }: AnyFields): AnyFields {
  version.bodyCiphertext = body;
  return version;
}

/** A record as it is sent and stored. A note's `body` must be sealed already. */
export function toWireJson(entity: EntityName, record: AnyRecord): string {
  if (entity !== "noteBlock") return JSON.stringify(record);
  const note = withCiphertext(record);
  note.replaced = (record.replaced as AnyFields[]).map(withCiphertext);
  return JSON.stringify(note);
}

function withBody({ bodyCiphertext, ...version }: AnyFields): AnyFields {
  version.body = bodyCiphertext;
  return version;
}

/** A record as the rules know it. A note's `body` is still sealed. */
export function fromWireRecord(
  entity: EntityName,
  record: AnyRecord,
): AnyRecord {
  if (entity !== "noteBlock") return record;
  const replaced = (record.replaced as AnyFields[]).map(withBody);
  return withBody({ ...record, replaced }) as AnyRecord;
}
