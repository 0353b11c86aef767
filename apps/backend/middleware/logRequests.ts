import { pushEndpoint } from "@minutewell/protocol/sync/syncEndpoints";
import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";

export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startedAt = performance.now();
    await next();
    // Every note and poll is a sync call, and they would drown the rest.
    const routine = c.req.path === pushEndpoint.path && c.res.status === 200;
    // Never the query: a provider's callback carries its code there.
    logger[routine ? "debug" : "info"](
      {
        method: c.req.method,
        path: c.req.path,
        status: c.res.status,
        ms: Math.round(performance.now() - startedAt),
        userId: c.get("caller")?.userId,
      },
      "request",
    );
  };
}
