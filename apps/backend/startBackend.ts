import { once } from "node:events";
import { createServer, type Server } from "node:http";

import { HOUR, SECOND } from "@minutewell/domain/time/duration";

import { type Backend, createBackend } from "./backend";
import type { Config } from "./config";
import { checkMasterKey } from "./feature/company/checkMasterKey";
import { createRequestListener } from "./http/requestListener";
import { migrateDatabase } from "./infra/postgres/migrateDatabase";
import { superviseJobs } from "./infra/postgres/superviseJobs";
import type { BackendPorts } from "./port/backendPorts";

const SHUTDOWN_GRACE = 8 * SECOND;
// Meetings begin on the hour, and past Node's 511 waiting connections some are reset.
const BACKLOG = 4_096;

export type RunningBackend = Backend & {
  /** Lets requests and jobs under way finish, then closes everything. */
  stop(): Promise<void>;
};

async function drain(server: Server): Promise<void> {
  const sweep = setInterval(() => server.closeIdleConnections(), 50);
  const deadline = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_GRACE,
  );
  await once(server.close(), "close");
  clearInterval(sweep);
  clearTimeout(deadline);
}

/** Migrates the database, then runs jobs and answers requests. */
export async function startBackend(
  ports: BackendPorts,
  config: Config,
  server: Server = createServer(),
): Promise<RunningBackend> {
  const { database, logger } = ports;
  await migrateDatabase(config.DATABASE_URL, logger);
  await checkMasterKey(ports);
  const backend = createBackend(ports, config);
  const worker = await superviseJobs(config.DATABASE_URL, backend.jobs, logger);

  // Longer than proxies keep idle connections, or they would reuse one as it closes.
  server.keepAliveTimeout = 125 * SECOND;
  // The default of five minutes would cut off a large upload on a slow connection.
  server.requestTimeout = HOUR;
  server.on("request", createRequestListener(backend.app));
  if (!server.listening) {
    await once(server.listen(config.PORT, config.HOST, BACKLOG), "listening");
  }
  logger.info({ address: server.address() }, "listening");

  return {
    ...backend,
    async stop() {
      await Promise.all([drain(server), backend.close(), worker.stop()]);
      await database.close();
      logger.info("stopped");
    },
  };
}
