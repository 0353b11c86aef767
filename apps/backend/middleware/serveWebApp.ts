import { existsSync } from "node:fs";
import { extname } from "node:path";

import { serveStatic } from "@hono/node-server/serve-static";
import type { MiddlewareHandler } from "hono";
import { matchedRoutes } from "hono/route";

// These names hold a hash of their content.
const IMMUTABLE = /^\/(_expo\/static|assets)\//;

/** Answers every GET that is not the API's: with a file of the build, or else with the app. */
export function serveWebApp(root: string): MiddlewareHandler {
  if (!existsSync(root)) return (_, next) => next();

  const serveFile = serveStatic({
    root,
    precompressed: true,
    onFound: (_, c) =>
      c.header(
        "Cache-Control",
        IMMUTABLE.test(c.req.path)
          ? "public, max-age=31536000, immutable"
          : "no-cache",
      ),
  });
  const serveApp = serveStatic({
    root,
    path: "index.html",
    precompressed: true,
    onFound: (_, c) => c.header("Cache-Control", "no-cache"),
  });

  return async (c, next) => {
    const isApi = matchedRoutes(c).some(({ method }) => method !== "ALL");
    if (isApi || !["GET", "HEAD"].includes(c.req.method)) return next();
    const serve = extname(c.req.path) ? serveFile : serveApp;
    return (await serve(c, async () => {})) ?? c.notFound();
  };
}
