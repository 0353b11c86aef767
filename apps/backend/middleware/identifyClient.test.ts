import { Hono } from "hono";
import { expect, test } from "vitest";

import { identifyClient } from "./identifyClient";

test.each([
  [0, "peer"],
  [1, "client"],
  [5, "peer"],
])(
  "behind %d trusted proxies the caller is the %s",
  async (proxies, expected) => {
    const app = new Hono()
      .use(identifyClient(proxies))
      .get("/", (c) => c.text(c.var.clientAddress));
    const response = await app.request(
      "/",
      { headers: { "X-Forwarded-For": "invented, client" } },
      { peerAddress: "peer" },
    );
    expect(await response.text()).toBe(expected);
  },
);
