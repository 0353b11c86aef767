import { connect } from "@minutewell/drizzle/connection";

type Client = ReturnType<typeof connect>["$client"];

async function onServerOf(
  databaseUrl: string,
  work: (sql: Client, name: string) => Promise<unknown>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const name = decodeURIComponent(url.pathname.slice(1));
  url.pathname = "/postgres";
  const sql = connect(url.href, 1).$client;
  await work(sql, name).finally(() => sql.end());
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return onServerOf(databaseUrl, async (sql, name) => {
    const found = await sql`select from pg_database where datname = ${name}`;
    if (found.length > 0) return;
    await sql`create database ${sql(name)} template template0 encoding 'UTF8'`;
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return onServerOf(
    databaseUrl,
    (sql, name) => sql`drop database if exists ${sql(name)} with (force)`,
  );
}
