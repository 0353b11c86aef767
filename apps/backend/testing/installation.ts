import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { devEnvironment } from "@minutewell/dev/server/devEnvironment";
import { startSmtpInbox } from "@minutewell/dev/server/inbox/smtpInbox";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { connect } from "@minutewell/drizzle/connection";
import type { Credentials } from "@minutewell/protocol/account/credentials";
import { createApiClient } from "@minutewell/sync/api/apiClient";
import { closing, planMeeting } from "@minutewell/sync/testing/syncScene";
import type { Sql } from "postgres";
import { onTestFinished, vi } from "vitest";

import { runProcess } from "./runProcess";

const serverUrl = devEnvironment.PUBLIC_URL;

/** For tests that start several processes on a busy machine. */
export const PROCESS_TIMEOUT = 180_000;

export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, 90_000);

/** An address that stays, like a proxy's, while the process behind it is replaced. */
async function startServer(settings: Record<string, string>) {
  let child = runProcess("server", settings);
  let address = await child.address();
  const reach: typeof fetch = (input, init) => {
    const request = new Request(input, init);
    return fetch(new Request(request.url.replace(serverUrl, address), request));
  };
  const transport = { adapter: "fetch", env: { fetch: reach } };
  const connection = { serverUrl, transport };
  return {
    connection,
    fetch: reach,
    client: ({ token }: Credentials) =>
      createApiClient({ ...connection, token }),
    output: () => child.output,
    end(signal: "SIGTERM" | "SIGKILL") {
      // Its port may pass to another test's server.
      address = "down:";
      return child.end(signal);
    },
    async start(changed: Record<string, string> = {}) {
      child = runProcess("server", { ...settings, ...changed });
      address = await child.address();
    },
  };
}

type Server = Awaited<ReturnType<typeof startServer>>;

/** A throwaway database with Ana's and Ben's company, for real processes to serve. */
export async function openInstallation() {
  const backend = await closing(openPostgresBackend());
  backend.clock.set(new Date().toISOString());
  const trialEndsAt = Date.parse("2999-01-01");
  const logins = await backend.createTeam(["Ana", "Ben"], { trialEndsAt });
  await backend.ports.database.close();

  const inbox = await closing(startSmtpInbox());
  const mediaFolder = await mkdtemp(join(tmpdir(), "minutewell-"));
  onTestFinished(() => rm(mediaFolder, { recursive: true }));
  const databaseUrl = backend.config.DATABASE_URL;
  const settings = {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: "3",
    SMTP_URL: inbox.smtpUrl,
    MEDIA_FOLDER: mediaFolder,
  };

  return {
    logins,
    inbox,
    databaseUrl,
    mediaFolder,
    startServer: (changed = {}) => startServer({ ...settings, ...changed }),
    async admin(command: string, changed = {}) {
      const admin = runProcess("admin", { ...settings, ...changed }, [command]);
      const [code] = await admin.ended;
      return { code, output: admin.output };
    },
    query<Result>(work: (sql: Sql) => Promise<Result>) {
      const sql = connect(databaseUrl, 2).$client;
      return work(sql).finally(() => sql.end());
    },
    /** Ana and Ben, each on a synced device, in a meeting of Ana's. */
    async meet(anasServer: Server, bensServer = anasServer) {
      const ana = await closing(openTestEngine(anasServer, logins[0]));
      const ben = await closing(openTestEngine(bensServer, logins[1]));
      await ana.syncNow();
      const meeting = await planMeeting(ana, [ben.personId]);
      await ana.syncNow();
      await ben.syncNow();
      return { ana, ben, ...meeting };
    },
  };
}
