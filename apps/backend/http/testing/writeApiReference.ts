import type { OpenAPIHono } from "@hono/zod-openapi";
import { entityNames } from "@minutewell/domain/record/entityDefinition";
import { definitionOf } from "@minutewell/domain/record/entityRegistry";
import { ruleCodes } from "@minutewell/domain/ruleError";
import { statusOfError } from "@minutewell/protocol/apiError";
import { writeSchema } from "@minutewell/protocol/sync/syncEndpoints";
import { z } from "zod";

import {
  listRoutes,
  type Payload,
  parametersOf,
  type Route,
  type Schema,
} from "./listRoutes";

const code = (text: unknown) => `\`${text}\``;

function remarksOn(schema: Schema): string[] {
  const range = (least?: number, most?: number, unit = "") =>
    most !== undefined &&
    most < 2 ** 31 - 1 &&
    `${least ?? 0} to ${most}${unit}`;
  return [
    ...(schema.anyOf ?? []).flatMap(remarksOn),
    schema.format,
    range(schema.minimum, schema.maximum),
    range(schema.minLength, schema.maxLength, " characters"),
    range(schema.minItems, schema.maxItems, " items"),
    "default" in schema && `default ${JSON.stringify(schema.default)}`,
  ].flatMap((remark) => remark || []);
}

function typeOf(schema: Schema, indent = ""): string {
  const { type = "unknown", properties, required = [], items } = schema;
  const options = schema.oneOf ?? schema.anyOf;
  if (options) return options.map((one) => typeOf(one, indent)).join(" | ");
  if (String(schema.enum) === String(ruleCodes)) return "RuleCode";
  if (schema.enum) return schema.enum.map((v) => JSON.stringify(v)).join(" | ");
  if (items) return `Array<${typeOf(items as Schema, indent)}>`;
  if (!properties) return [type].flat().join(" | ");

  const inner = `${indent}  `;
  const fields = Object.entries(properties as Record<string, Schema>);
  const lines = fields.map(([name, field]) => {
    const remarks = remarksOn(field).join(", ");
    const mark = required.includes(name) ? "" : "?";
    return `${inner}${name}${mark}: ${typeOf(field, inner)}${remarks && ` // ${remarks}`}\n`;
  });
  return `{\n${lines.join("")}${indent}}${type.includes("null") ? " | null" : ""}`;
}

const block = (schema: Schema) => `\`\`\`ts\n${typeOf(schema)}\n\`\`\``;

function describePayload(label: string, { content = {} }: Payload): string[] {
  const schema = content["application/json"]?.schema;
  const types = Object.keys(content).map(code).join(", ");
  return schema
    ? [`${label}:`, block(schema)]
    : [`${label}: ${types || "no body"}.`];
}

function describeRoute(route: Route): string[] {
  const { default: _, ...replies } = route.responses;
  return [
    `### ${route.method} ${route.path}`,
    `${route.summary}.${route.security ? "" : " Needs no token."}`,
    ...(route.parameters ? ["Parameters:", block(parametersOf(route))] : []),
    ...(route.requestBody ? describePayload("Request", route.requestBody) : []),
    ...Object.entries(replies).flatMap(([status, reply]) =>
      describePayload(`Reply ${status}`, reply),
    ),
  ];
}

function describeEntities(): string[] {
  return entityNames.flatMap((entity) => {
    const {
      fields,
      fixed = [],
      managed = [],
      serverOnly = [],
    } = definitionOf(entity);
    const kept =
      serverOnly === "all" ? ["all"] : [...managed, ...serverOnly].map(code);
    return [
      `### ${entity}`,
      block(z.toJSONSchema(fields)).replaceAll(" body:", " bodyCiphertext:"),
      fixed.length > 0
        ? `Fixed on creation: ${fixed.map(code).join(", ")}.`
        : [],
      kept.length > 0 ? `Written by the server: ${kept.join(", ")}.` : [],
    ].flat();
  });
}

export function writeApiReference(app: OpenAPIHono): string {
  const routes = listRoutes(app);
  const table = (head: string, rows: string[]) =>
    [head, "--- | ---", ...rows].map((row) => `| ${row} |`).join("\n");
  const contents = routes.map(({ method, path, summary }) => {
    const anchor = `${method}-${path}`.toLowerCase().replace(/[^\w-]/g, "");
    return `[${method} ${path}](#${anchor}) | ${summary}`;
  });
  const errors = Object.entries(statusOfError).map(
    ([name, status]) => `${code(name)} | ${status}`,
  );

  return `${[
    "# API reference",
    "`npm run docs:api` writes this page from the server's routes and their schemas. Calls carry `Authorization: Bearer <token>` unless they need no token. Instants are milliseconds since 1970. [Sync](sync.md) explains the protocol.",
    table("Call | Does", contents),
    "## Errors",
    "A refusal is `{ code, field?, retryAfterSeconds? }`.",
    table("Code | Status", [...errors, "A `RuleCode` | 400 or 422"]),
    `A \`RuleCode\` names a broken rule: ${ruleCodes.map(code).join(", ")}.`,
    "## Calls",
    ...routes.flatMap(describeRoute),
    "## Records",
    "Each record also has its `id`, the server's stamp `updatedAt`, and `editTimes` by field. Each of a change's `writes` is:",
    block(z.toJSONSchema(writeSchema)),
    ...describeEntities(),
  ].join("\n\n")}\n`;
}
