import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { fetchInProcess } from "@minutewell/dev/testing/fetchInProcess";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { afterAll, expect, test } from "vitest";

import { precompress } from "../../../scripts/precompress";
import { createBackend } from "../backend";

const root = mkdtempSync(join(tmpdir(), "minutewell-web-"));
afterAll(() => rmSync(root, { recursive: true }));
mkdirSync(join(root, "_expo/static"), { recursive: true });
for (const name of ["index.html", "sw.js", "_expo/static/app-1f2e.js"]) {
  writeFileSync(join(root, name), name);
}
await precompress(root);
const { ports, config } = openMemoryBackend();
const { app } = createBackend(ports, { ...config, WEB_ROOT: root });
const fetch = fetchInProcess(app);

test.each([
  ["/", 200, "index.html", "no-cache"],
  ["/meetings/42/minutes", 200, "index.html", "no-cache"],
  ["/sw.js", 200, "sw.js", "no-cache"],
  [
    "/_expo/static/app-1f2e.js",
    200,
    "app-1f2e.js",
    "public, max-age=31536000, immutable",
  ],
  ["/_expo/static/app-old.js", 404, "notFound", "no-store"],
  ["/health", 200, "minutewell", "no-store"],
  ["/company", 401, "signedOut", "no-store"],
])("GET %s answers %d with %s", async (path, status, content, caching) => {
  const response = await fetch(path);
  expect(response.status).toBe(status);
  expect(await response.text()).toContain(content);
  expect(response.headers.get("Cache-Control")).toBe(caching);
  expect(response.headers.get("Content-Security-Policy")).toContain(
    "default-src 'self'",
  );
});

test.each(["br", "gzip"])(
  "a browser that takes %s gets it",
  async (encoding) => {
    const { headers } = await fetch("/sw.js", {
      method: "HEAD",
      headers: { "Accept-Encoding": encoding },
    });
    expect([headers.get("Content-Encoding"), headers.get("Vary")]).toEqual([
      encoding,
      "Accept-Encoding",
    ]);
  },
);
