import type { Write } from "@minutewell/domain/change/change";
import { writableShape } from "@minutewell/domain/change/writeSchemas";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  definitionOf,
} from "@minutewell/domain/record/entityRegistry";

const known = new Map<string, string[]>();

/** The fields that a device may send in a create or an update of this entity. */
export function sendableFields(
  entity: EntityName,
  action: Write["action"],
): string[] {
  const { serverOnly = [] } = definitionOf(entity);
  const key = `${action} ${entity}`;
  const fields =
    known.get(key) ??
    Object.keys(writableShape(entity, action)).filter(
      (field) => serverOnly !== "all" && !serverOnly.includes(field),
    );
  known.set(key, fields);
  return fields;
}

/** With no edit time, so that it notifies nobody. */
export function creationOf(
  entity: EntityName,
  record: AnyRecord,
): { write: Write; editedAt: 0 } {
  const fields = Object.fromEntries(
    sendableFields(entity, "create").map((field) => [field, record[field]]),
  );
  return {
    write: { action: "create", entity, id: record.id, fields },
    editedAt: 0,
  };
}
