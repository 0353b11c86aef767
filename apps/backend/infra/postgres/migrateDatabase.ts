import { connect } from "@minutewell/drizzle/connection";
import { migrationsFolder } from "@minutewell/drizzle/migrationsFolder";
import { migrate } from "drizzle-orm/postgres-js/migrator";
import { runMigrations } from "graphile-worker";
import type { Logger } from "pino";

import { SetupError } from "../../config";
import { workerOptions } from "./jobWorker";

export async function migrateDatabase(
  databaseUrl: string,
  logger: Logger,
): Promise<void> {
  const db = connect(databaseUrl, 1);
  try {
    // Processes that start together take turns. Closing the connection unlocks.
    await db.$client`select pg_advisory_lock(hashtext('minutewell migrations'))`.catch(
      (error: NodeJS.ErrnoException) => {
        throw new SetupError(
          `Cannot open the database at DATABASE_URL: ${error.message || error.code}`,
        );
      },
    );
    await migrate(db, { migrationsFolder });
    await runMigrations(workerOptions(databaseUrl, logger));
  } finally {
    await db.$client.end();
  }
}
