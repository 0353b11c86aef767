import { createBackend } from "@minutewell/backend/backend";
import { readConfig } from "@minutewell/backend/config";
import { migrateDatabase } from "@minutewell/backend/infra/postgres/migrateDatabase";
import { createProductionPorts } from "@minutewell/backend/infra/productionPorts";
import type { BackendPorts } from "@minutewell/backend/port/backendPorts";
import { createApiClient } from "@minutewell/sync/api/apiClient";

import { createMailRecorder } from "../memory/server/mailRecorder";
import { createMemoryDatabase } from "../memory/server/memoryDatabase";
import { runMemoryJobs } from "../memory/server/memoryJobs";
import { createMemoryMedia } from "../memory/server/memoryMedia";
import { createMemoryTables } from "../memory/server/memoryTables";
import {
  createTeam,
  type TeamMember,
  type TeamOptions,
} from "../server/createTeam";
import { devEnvironment } from "../server/devEnvironment";
import { fetchInProcess } from "./fetchInProcess";
import { runPostgresJobs } from "./runPostgresJobs";
import { createTestDatabase } from "./testDatabase";
import { createTestClock } from "./testDevice";

function assemble(standIns: Partial<BackendPorts>, environment = {}) {
  const config = readConfig({ ...devEnvironment, ...environment });
  const clock = createTestClock();
  const mailer = createMailRecorder();
  const ports = {
    ...createProductionPorts(config),
    clock,
    mailer,
    media: createMemoryMedia(clock),
    ...standIns,
  };
  const backend = createBackend(ports, config);
  const fetch = fetchInProcess(backend.app);
  const connection = {
    serverUrl: config.PUBLIC_URL,
    transport: { adapter: "fetch", env: { fetch } },
  };
  return {
    ...backend,
    config,
    ports,
    clock,
    mailer,
    fetch,
    connection,
    createTeam: <const Members extends readonly TeamMember[]>(
      members: Members,
      company?: TeamOptions,
    ) => createTeam(backend, ports.database, members, company),
    /** The app's API client, reaching this backend without a socket. */
    client: (token?: string) => createApiClient({ ...connection, token }),
  };
}

/** The real routes and use cases over in-memory repositories. */
export function openMemoryBackend(
  standIns: Partial<BackendPorts> = {},
  environment = {},
) {
  const tables = createMemoryTables();
  const database = createMemoryDatabase(tables);
  const backend = assemble({ database, ...standIns }, environment);
  return {
    ...backend,
    runJobs: () =>
      runMemoryJobs(tables, backend.jobs, backend.ports.clock.now()),
  };
}

export type TestBackend = ReturnType<typeof openMemoryBackend>;

/** The same on a throwaway PostgreSQL database, which `close` drops. */
export async function openPostgresBackend(
  standIns: Partial<BackendPorts> = {},
): Promise<TestBackend> {
  const { url, drop } = await createTestDatabase();
  const backend = assemble(standIns, {
    DATABASE_URL: url,
    DATABASE_POOL_SIZE: "5",
  });
  await migrateDatabase(url, backend.ports.logger);
  return {
    ...backend,
    runJobs: () => runPostgresJobs(url, backend.jobs, backend.ports),
    async close() {
      await backend.close();
      await backend.ports.database.close();
      await drop();
    },
  };
}

/** For `describe.each`, to hold both kinds of repository to the same tests. */
export const testBackends = [
  { name: "PostgreSQL", open: openPostgresBackend },
  { name: "memory", open: openMemoryBackend },
];
