import { once } from "node:events";

import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { test as base, expect } from "@playwright/test";
import { Hono } from "hono";

export const test = base.extend({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright requires the pattern
    async ({}, use) => {
      const app = new Hono()
        .use(serveStatic({ root: "dev/dist" }))
        .use(serveStatic({ path: "dev/dist/index.html" }));
      const server = serve({
        fetch: app.fetch,
        hostname: "127.0.0.1",
        port: 0,
      });
      await once(server, "listening");
      await use({ url: `http://127.0.0.1:${server.address().port}` });
      server.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const crashes = [];
    page.on("pageerror", (error) => crashes.push(error.stack));
    await use(page);
    expect(crashes).toEqual([]);
  },
});
