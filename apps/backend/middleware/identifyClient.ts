import type { MiddlewareHandler } from "hono";

import type { PublicContext } from "./requestContext";

/** Believes only the hops that the operator's own proxies added to X-Forwarded-For. */
export function identifyClient(
  trustedProxies: number,
): MiddlewareHandler<PublicContext> {
  return (c, next) => {
    const peer = c.env.peerAddress ?? "";
    const hops = [...(c.req.header("X-Forwarded-For")?.split(",") ?? []), peer];
    c.set("clientAddress", hops.at(-1 - trustedProxies)?.trim() ?? peer);
    return next();
  };
}
