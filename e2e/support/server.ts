import { startDevBackend } from "@minutewell/dev/server/devBackend";
import { createTestDatabase } from "@minutewell/dev/testing/testDatabase";
import { createApiClient } from "@minutewell/sync/api/apiClient";

/** The real backend on a throwaway database, serving the dev build of the app. */
export async function startServer() {
  const database = await createTestDatabase();
  let offset = 0;
  const clock = {
    now: () => Date.now() + offset,
    /** The server's time runs on from there, until the test ends. */
    set(time: string | number) {
      offset = new Date(time).getTime() - Date.now();
    },
  };
  const backend = await startDevBackend({
    environment: {
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: "5",
      WEB_ROOT: "dev/dist",
    },
    standIns: { clock },
  });
  return {
    ...backend,
    clock,
    client: (token?: string) =>
      createApiClient({ serverUrl: backend.url, token }),
    async stop() {
      await backend.stop();
      await database.drop();
    },
  };
}
