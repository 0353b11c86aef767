import type { MiddlewareHandler } from "hono";
import type { Logger } from "pino";

export function logRequests(logger: Logger): MiddlewareHandler {
  return async (c, next) => {
    const startedAt = performance.now();
    await next();
    // Never the query: a provider's callback carries its code there.
    logger.info(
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
