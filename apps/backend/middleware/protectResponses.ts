import { pushEndpoint } from "@minutewell/protocol/sync/syncEndpoints";
import type { MiddlewareHandler } from "hono";
import { secureHeaders } from "hono/secure-headers";

const OWN = ["'self'"];
const OWN_OR_LOCAL = [...OWN, "blob:", "data:"];

/** Security headers, and no caching unless a route allows it. */
export function protectResponses(): MiddlewareHandler {
  const addSecurityHeaders = secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: OWN,
      // React Native for Web writes its styles at run time.
      styleSrc: [...OWN, "'unsafe-inline'"],
      imgSrc: OWN_OR_LOCAL,
      mediaSrc: OWN_OR_LOCAL,
      connectSrc: OWN_OR_LOCAL,
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: OWN,
      frameAncestors: ["'none'"],
    },
    // It would cut the sign-in pop-up off from the window that waits for it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: "max-age=31536000",
    xFrameOptions: "DENY",
  });
  return (c, next) => {
    // On every note, these would take a tenth of the server's time. Sync sets those that JSON needs.
    if (c.req.method === "POST" && c.req.path === pushEndpoint.path)
      return next();
    c.header("Cache-Control", "no-store");
    return addSecurityHeaders(c, next);
  };
}
