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

const schemas = new Map<string, z.ZodType<AnyFields>>();

/** The write with its text cleaned; a RuleError if a field breaks its rule. */
export function parseWrite(write: Write): Write {
  const key = `${write.action} ${write.entity}`;
  const schema =
    schemas.get(key) ??
    z.strictObject(writableShape(write.entity, write.action));
  schemas.set(key, schema);

  const given = Object.entries(write.fields).filter(
    ([, value]) => value !== undefined,
  );
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return { ...write, fields: result.data };
  const message = result.error.issues[0]?.message;
  throw new RuleError(isRuleCode(message) ? message : "invalidValue");
}
