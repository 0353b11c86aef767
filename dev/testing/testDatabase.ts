import { randomBytes } from "node:crypto";

import { createDatabaseIfMissing, dropDatabase } from "../server/databases";
import { devEnvironment } from "../server/devEnvironment";

/** An empty throwaway database on the PostgreSQL server at DATABASE_URL. */
export async function createTestDatabase() {
  const url = new URL(devEnvironment.DATABASE_URL);
  url.pathname = `/minutewell_test_${randomBytes(8).toString("hex")}`;
  await createDatabaseIfMissing(url.href);
  return { url: url.href, drop: () => dropDatabase(url.href) };
}
