import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createPinoLogger } from "@minutewell/backend/infra/logger";
import { startDevBackend } from "@minutewell/dev/server/devBackend";
import { createTestDatabase } from "@minutewell/dev/testing/testDatabase";
import { createApiClient } from "@minutewell/sync/api/apiClient";

/** The real backend on a throwaway database, serving the dev build of the app. */
export async function startServer(environment = {}) {
  const database = await createTestDatabase();
  const mediaFolder = await mkdtemp(join(tmpdir(), "minutewell-media-"));
  let offset = 0;
  const clock = {
    now: () => Date.now() + offset,
    /** The server's time runs on from there, until the test ends. */
    set(time: string | number) {
      offset = new Date(time).getTime() - Date.now();
    },
  };
  const logLines: string[] = [];
  const logger = createPinoLogger("trace", {
    write(line) {
      logLines.push(line);
      if (JSON.parse(line).level >= logger.levels.values.warn)
        console.warn(line);
    },
  });
  const backend = await startDevBackend({
    environment: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: "5",
      MEDIA_FOLDER: mediaFolder,
      WEB_ROOT: "dev/dist",
      ...environment,
    },
    standIns: { logger, clock },
  });
  return {
    ...backend,
    clock,
    logLines,
    dumpDatabase: database.dump,
    client: (token?: string) =>
      createApiClient({ serverUrl: backend.url, token }),
    async stop() {
      await backend.stop();
      await database.drop();
      await rm(mediaFolder, { recursive: true });
    },
  };
}
