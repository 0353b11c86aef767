import { expect, test } from "vitest";

import { randomSecrets } from "./infra/crypto/randomSecrets";
import { openInstallation } from "./testing/installation";
import { runProcess } from "./testing/runProcess";

test("the server answers, and on SIGTERM ends its streams and exits cleanly", async () => {
  const { startServer, logins } = await openInstallation();
  const [{ token }] = logins;
  const server = await startServer();
  const { serverUrl } = server.connection;
  expect((await server.fetch(`${serverUrl}/health`)).status).toBe(200);
  const stream = await server.fetch(`${serverUrl}/sync/stream`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  expect(stream.status).toBe(200);

  const ended = server.end("SIGTERM");
  await expect(stream.text()).resolves.toBeTypeOf("string");
  expect(await ended).toEqual([0, null]);
  expect(server.output()).not.toContain(token);
});

test("the server refuses to start under another master key", async () => {
  const { databaseUrl } = await openInstallation();
  const server = runProcess("server", {
    DATABASE_URL: databaseUrl,
    MASTER_KEY: randomSecrets.key(),
  });
  expect(await server.ended).toEqual([1, null]);
  expect(server.output).toContain("MASTER_KEY is not the key");
});
