import { dropDatabase } from "@minutewell/dev/server/databases";
import { devEnvironment } from "@minutewell/dev/server/devEnvironment";
import { v7 } from "uuid";
import { expect, onTestFinished, test, vi } from "vitest";

import { createMasterKeyVault } from "./infra/crypto/masterKeyVault";
import { randomSecrets } from "./infra/crypto/randomSecrets";
import { wrappedColumns } from "./infra/postgres/rewrapSecrets";
import { openInstallation, PROCESS_TIMEOUT } from "./testing/installation";

vi.setConfig({ testTimeout: PROCESS_TIMEOUT });

test("after a restore and new-epoch, devices bring back their users' missing work", async () => {
  const { admin, databaseUrl, meet, query, startServer } =
    await openInstallation();
  const server = await startServer();
  const { ana, ben, write, notes } = await meet(server);
  await write(ana, "In the backup");
  await ana.syncNow();

  // A database is copied only while nobody else is connected.
  await server.end("SIGTERM");
  const older = { DATABASE_URL: databaseUrl.replace("_test_", "_test_copy_") };
  const nameOf = (url) => new URL(url).pathname.slice(1);
  onTestFinished(() => dropDatabase(older.DATABASE_URL));
  await query(
    (sql) =>
      sql`create database ${sql(nameOf(older.DATABASE_URL))} template ${sql(nameOf(databaseUrl))}`,
  );
  await server.start();
  await write(ana, "Ana's later note");
  await write(ben, "Ben's later note");
  for (const device of [ana, ben, ana]) await device.syncNow();
  const all = await notes(ana);
  expect(all).toHaveLength(3);

  await server.end("SIGKILL");
  expect(await admin("new-epoch", older)).toMatchObject({ code: 0 });
  await server.start(older);
  for (const device of [ana, ben]) {
    void device.syncNow();
    await device.until(({ step }) => step === "offer");
    await device.answerOffer(true);
  }
  for (const device of [ana, ben, ana]) await device.syncNow();
  expect([await notes(ana), await notes(ben)]).toEqual([all, all]);
});

test("rotate-master-key moves every secret to the new key, or none", async () => {
  const { admin, logins, query } = await openInstallation();
  const [{ user, company, companyKey }] = logins;
  const [oldKey, newKey] = [devEnvironment.MASTER_KEY, randomSecrets.key()];
  const id = v7();
  const token = createMasterKeyVault(oldKey).wrap("refresh token", id);
  await query(
    (
      sql,
    ) => sql`insert into connections (id, user_id, service, subject, wrapped_token, attempts, held_until)
      values (${id}, ${user.id}, 'google', 'ana', ${token}, 0, 0), (${v7()}, ${user.id}, 'm365', 'ana', null, 0, 0)`,
  );

  expect(await admin("rotate-master-key", { MASTER_KEY: newKey })).toEqual({
    code: 1,
    output: expect.stringContaining("Nothing was changed"),
  });
  const both = { MASTER_KEY: newKey, SECOND_MASTER_KEY: oldKey };
  expect(await admin("rotate-master-key", both)).toMatchObject({ code: 0 });

  const [stored] = await query(
    (sql) => sql`select wrapped_key, wrapped_token from companies, connections
      where companies.id = ${company.id} and connections.id = ${id}`,
  );
  const vault = createMasterKeyVault(newKey);
  expect(vault.unwrap(stored.wrapped_key, company.id)).toBe(companyKey.base64);
  expect(vault.unwrap(stored.wrapped_token, id)).toBe("refresh token");
  const columns = await query(
    (sql) => sql`select table_name as table, column_name as column
      from information_schema.columns where column_name like 'wrapped%' order by 1`,
  );
  expect([...columns]).toEqual(wrappedColumns);
});
