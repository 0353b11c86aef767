import { spawn } from "node:child_process";
import { once } from "node:events";

import { devEnvironment } from "@minutewell/dev/server/devEnvironment";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";

import { randomSecrets } from "./infra/crypto/randomSecrets";

const backend = await openPostgresBackend();
afterAll(() => backend.close());
backend.clock.set(new Date().toISOString());
const [ana] = await backend.createTeam(["Ana"]);

function startProcess(settings = {}) {
  const { DATABASE_URL } = backend.config;
  const child = spawn(
    process.execPath,
    ["--import", "tsx", "apps/backend/server.ts"],
    {
      env: {
        ...process.env,
        ...devEnvironment,
        DATABASE_URL,
        HOST: "127.0.0.1",
        PORT: "0",
        LOG_LEVEL: "info",
        ...settings,
      },
    },
  );
  onTestFinished(() => void child.kill("SIGKILL"));
  const server = { child, output: "", ended: once(child, "close") };
  for (const stream of [child.stdout, child.stderr]) {
    stream.on("data", (chunk) => {
      server.output += chunk;
    });
  }
  return server;
}

test("the server answers, and on SIGTERM ends its streams and exits cleanly", async () => {
  const server = startProcess();
  const port = await vi.waitUntil(
    () => server.output.match(/"port":(\d+)/)?.[1],
    50_000,
  );
  const url = `http://127.0.0.1:${port}`;
  expect((await fetch(`${url}/health`)).status).toBe(200);
  const stream = await fetch(`${url}/sync/stream`, {
    headers: { Authorization: `Bearer ${ana.token}` },
  });
  expect(stream.status).toBe(200);

  server.child.kill("SIGTERM");
  await expect(stream.text()).resolves.toBeTypeOf("string");
  expect(await server.ended).toEqual([0, null]);
  expect(server.output).not.toContain(ana.token);
});

test("the server refuses to start under another master key", async () => {
  const server = startProcess({ MASTER_KEY: randomSecrets.key() });
  expect(await server.ended).toEqual([1, null]);
  expect(server.output).toContain("MASTER_KEY is not the key");
});
