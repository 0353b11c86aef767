import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type {
  AnyFields,
  AnyRecord,
} from "@minutewell/domain/record/entityRegistry";

/** A record as it is sent and stored. A note's `body` must be sealed already. */
export function toWireJson(entity: EntityName, record: AnyRecord): string {
  const json = JSON.stringify(record);
  // Quotes inside a value are escaped, so this matches keys alone.
  return entity === "noteBlock"
    ? json.replaceAll('"body":', '"bodyCiphertext":')
    : json;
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
