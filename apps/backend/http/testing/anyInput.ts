import { awkwardText } from "@minutewell/dev/testing/awkwardText";
import fc from "fast-check";

import type { Schema } from "./listRoutes";

type Anything = fc.Arbitrary<unknown>;

const awkwardNumber = fc.constantFrom(
  ...[0, 1, -1, 0.5, 240, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[Date.UTC(2027, 1, 8), Date.UTC(10_000, 0) - 1],
);

const junk: Anything = fc.oneof(
  awkwardText,
  awkwardNumber,
  fc.jsonValue({ maxDepth: 2 }),
);

function fittingText(schema: Schema, ids: string[]): Anything {
  if (schema.format === "uuid") return fc.constantFrom(...ids);
  if (schema.format === "email") return fc.emailAddress();
  if (schema.format === "date") {
    return fc.constantFrom("1970-01-01", "2027-02-09", "9999-12-31");
  }
  const { minLength, maxLength, pattern } = schema;
  return pattern
    ? fc.stringMatching(new RegExp(pattern))
    : fc.oneof(awkwardText, fc.string({ minLength, maxLength }));
}

function fitting(schema: Schema, ids: string[]): Anything {
  const options = schema.oneOf ?? schema.anyOf;
  if (options) return fc.oneof(...options.map((one) => fitting(one, ids)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const { items, properties, required = [] } = schema;
  if (items) return fc.array(anyInput(items as Schema, ids), { maxLength: 3 });
  if (properties) {
    const fields = Object.entries(properties as Record<string, Schema>).map(
      ([name, field]) => [name, anyInput(field, ids)],
    );
    return fc.record(Object.fromEntries(fields), { requiredKeys: required });
  }
  const [type = ""] = [schema.type].flat();
  if (type === "string") return fittingText(schema, ids);
  if (type === "number" || type === "integer") return awkwardNumber;
  if (type === "null") return fc.constant(null);
  return type === "boolean" ? fc.boolean() : junk;
}

/** Mostly fits the schema and names things that exist, so that it gets past validation. */
export function anyInput(schema: Schema, ids: string[]): Anything {
  return fc.oneof(
    { weight: 15, arbitrary: fitting(schema, ids) },
    { weight: 1, arbitrary: junk },
  );
}
