import type { OpenAPIHono } from "@hono/zod-openapi";
import type { z } from "zod";

export type Schema = z.core.JSONSchema.JSONSchema;

export type Payload = { content?: Record<string, { schema?: Schema }> };

export type Route = {
  method: string;
  path: string;
  summary: string;
  security?: unknown;
  parameters?: {
    name: string;
    in: string;
    required: boolean;
    schema: Schema;
  }[];
  requestBody?: Payload;
  responses: Record<string, Payload & { description: string }>;
};

export function listRoutes(app: OpenAPIHono): Route[] {
  const { paths = {} } = app.getOpenAPI31Document({
    openapi: "3.1.0",
    info: { title: "Minutewell", version: "1" },
  });
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );
}

/** The path's and the query's parameters as one object. */
export function parametersOf({ parameters = [] }: Route): Schema {
  return {
    type: "object",
    properties: Object.fromEntries(parameters.map((p) => [p.name, p.schema])),
    required: parameters.flatMap(({ name, required }) =>
      required ? name : [],
    ),
  };
}
