import type { RouteConfig } from "@hono/zod-openapi";
import { errorReplySchema } from "@minutewell/protocol/apiError";
import type { Endpoint } from "@minutewell/protocol/endpoint";
import type { z } from "zod";

import { limitBody } from "../middleware/limitBody";

const DEFAULT_BODY_BYTES = 64 * 1024;

function json(schema: z.ZodType): Record<string, { schema: z.ZodType }> {
  return { "application/json": { schema } };
}

export const bearerSecurity = [{ bearer: [] }];

export const refusalResponse = {
  description: "A refusal, with its code",
  content: json(errorReplySchema),
};

export function describeEndpoint(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, params, query, body, reply } = endpoint;
  return {
    method,
    path,
    summary,
    middleware: body && limitBody(endpoint.maxBodyBytes ?? DEFAULT_BODY_BYTES),
    request: {
      params,
      query,
      body: body && { required: true, content: json(body) },
    },
    responses: {
      ...(reply
        ? { 200: { description: "Done", content: json(reply) } }
        : { 204: { description: "Done" } }),
      default: refusalResponse,
    },
  };
}
