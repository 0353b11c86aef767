import { z } from "zod";

import type { EntityName } from "../record/entityDefinition";
import { type AnyFields, definitionOf } from "../record/entityRegistry";
import { isRuleCode, RuleError } from "../ruleError";
import type { Write } from "./change";

/** The fields that a create or an update of this entity may carry. */
export function writableShape(
  entity: EntityName,
  action: Write["action"],
): Record<string, z.ZodType> {
  const { fields, defaults, fixed = [], managed = [] } = definitionOf(entity);
  const closed = action === "create" ? managed : [...managed, ...fixed];
  return Object.fromEntries(
    Object.entries<z.ZodType>(fields.shape)
      .filter(([field]) => !closed.includes(field))
      .map(([field, schema]) => [
        field,
        action === "update" || field in defaults
          ? z.exactOptional(schema)
          : schema,
      ]),
  );
}

const schemas = {
  create: new Map<EntityName, z.ZodType<AnyFields>>(),
  update: new Map<EntityName, z.ZodType<AnyFields>>(),
};

/** The write with its text cleaned; a RuleError if a field breaks its rule. */
export function parseWrite(write: Write): Write {
  const { action, entity, fields } = write;
  const schema =
    schemas[action].get(entity) ??
    z.strictObject(writableShape(entity, action));
  schemas[action].set(entity, schema);

  const given = { ...fields };
  for (const field in given)
    if (given[field] === undefined) delete given[field];
  const result = schema.safeParse(given);
  if (result.success) return { ...write, fields: result.data };
  const message = result.error.issues[0]?.message;
  throw new RuleError(isRuleCode(message) ? message : "invalidValue");
}
