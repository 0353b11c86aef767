import { once } from "node:events";
import { networkInterfaces } from "node:os";

import { getRequestListener } from "@hono/node-server";
import { SetupError } from "@minutewell/backend/config";
import { runProgram, untilAskedToStop } from "@minutewell/backend/lifecycle";

import { spawnExpo } from "../../scripts/expo";
import { TEST_PASSWORD } from "./createTeam";
import { createDatabaseIfMissing } from "./databases";
import { startDevBackend } from "./devBackend";
import { devEnvironment } from "./devEnvironment";
import { type Host, listen } from "./http/listen";
import { createInboxPage } from "./inbox/inboxPage";
import { seedTestLogins, testLogins } from "./testLogins";

const {
  APP_PORT = "8081",
  API_PORT = "3000",
  INBOX_PORT = "8025",
} = process.env;
const forPhone = process.argv.includes("--phone");

function chooseHost(): Host {
  if (!forPhone) return { bind: "127.0.0.1", name: "localhost" };
  const name =
    process.env.LAN_ADDRESS ??
    Object.values(networkInterfaces())
      .flat()
      .find((each) => each?.family === "IPv4" && !each.internal)?.address;
  if (!name) throw new SetupError("Found no local network. Set LAN_ADDRESS.");
  return { bind: "0.0.0.0", name };
}

runProgram(async () => {
  await createDatabaseIfMissing(devEnvironment.DATABASE_URL).catch(
    (error: NodeJS.ErrnoException) => {
      throw new SetupError(
        `Cannot use PostgreSQL (${error.message || error.code}). Start it, or set DATABASE_URL to postgres://user:password@host:5432/minutewell_dev`,
      );
    },
  );
  const host = chooseHost();
  const appUrl = `http://${host.name}:${APP_PORT}`;
  const backend = await startDevBackend({
    host,
    port: Number(API_PORT),
    // Browsers give Web Crypto and Web Locks to localhost, but not to a network address.
    environment: { APP_URL: `http://localhost:${APP_PORT}` },
  });
  await seedTestLogins(backend);
  const inboxPage = getRequestListener(
    createInboxPage(backend.inbox.mails).fetch,
  );
  const inbox = await listen(host, Number(INBOX_PORT), inboxPage);

  const lines = [
    `App    http://localhost:${APP_PORT}`,
    ...(forPhone ? [`Phone  ${appUrl.replace("http", "exp")}`] : []),
    `API    ${backend.url}`,
    `Inbox  ${inbox.url}`,
    "",
    `Google stand-in     ${backend.providers.google.url}`,
    `Microsoft stand-in  ${backend.providers.microsoft.url}`,
    "",
    `Test logins, all with the password ${TEST_PASSWORD}`,
    ...Object.entries(testLogins).map(
      ([role, { email }]) => `${email.padEnd(18)} ${role}`,
    ),
  ];
  console.log(`\n  ${lines.join("\n  ")}\n`);

  const expo = spawnExpo(
    "dev",
    ["start", forPhone ? "--lan" : "--localhost", "--port", APP_PORT],
    {
      EXPO_NO_TYPESCRIPT_SETUP: "1",
      EXPO_PUBLIC_SERVER_URL: backend.url,
      REACT_NATIVE_PACKAGER_HOSTNAME: host.name,
    },
  );
  await Promise.race([untilAskedToStop(), once(expo, "exit")]);
  process.exitCode = expo.exitCode ?? 0;
  expo.kill();
  inbox.close();
  await backend.stop();
});
