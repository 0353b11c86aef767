import { randomBytes } from "node:crypto";

import { connect } from "@minutewell/drizzle/connection";

import { createDatabaseIfMissing, dropDatabase } from "../server/databases";
import { devEnvironment } from "../server/devEnvironment";

/** An empty throwaway database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const url = new URL(devEnvironment.DATABASE_URL);
  url.pathname = `/minutewell_test_${randomBytes(8).toString("hex")}`;
  await createDatabaseIfMissing(url.href);
  return {
    url: url.href,
    drop: () => dropDatabase(url.href),
    /** Every row of every table, as text. */
    async dump(): Promise<string> {
      const sql = connect(url.href, 1).$client;
      const [dumped] =
        await sql`select database_to_xml(true, false, '')::text as rows`.finally(
          () => sql.end(),
        );
      return dumped?.rows;
    },
  };
}
