import type { Credentials } from "@minutewell/protocol/account/credentials";
import {
  openSyncEngine,
  type SyncEngine,
  type SyncPorts,
} from "@minutewell/sync/engine/syncEngine";
import type { SyncStatus } from "@minutewell/sync/engine/syncStatus";

import { createTestPorts } from "./testDevice";
import { createTestNetwork } from "./testNetwork";

/** A test backend, or just the address of a running one. */
type Server = { connection: { serverUrl: string }; fetch?: typeof fetch };

/** A device's in-memory ports, with a network that reaches this server. */
export function createSyncPorts(server: Server) {
  return {
    ...createTestPorts(),
    network: createTestNetwork(server.fetch ?? fetch),
  };
}

type TestSyncPorts = ReturnType<typeof createSyncPorts>;

export type TestEngine<Ports = TestSyncPorts> = Omit<SyncEngine, "replica"> &
  SyncEngine["replica"] & {
    ports: Ports;
    personId: string;
    until(reached: (status: SyncStatus) => boolean): Promise<void>;
    /** Kills the app and launches it on the same storage, with a new sign-in if given. */
    restart(credentials?: Credentials): Promise<TestEngine<Ports>>;
  };

/**
 * The app's sync engine in Node. It returns before its first sync: await
 * `syncNow()`. Given a local user's ports and person, it uploads their records.
 */
export async function openTestEngine<Ports extends SyncPorts = TestSyncPorts>(
  server: Server,
  credentials: Credentials,
  device: { ports?: Ports; personId?: string } = {},
): Promise<TestEngine<Ports>> {
  const ports = device.ports ?? (createSyncPorts(server) as unknown as Ports);
  const { personId = credentials.user.personId } = device;
  const { replica, ...engine } = await openSyncEngine(ports, {
    storeName: "local",
    personId,
    account: { ...credentials, serverUrl: server.connection.serverUrl },
  });
  return {
    ...engine,
    ...replica,
    ports,
    personId,
    until: (reached) =>
      new Promise((resolve) => {
        if (reached(engine.status.getState())) return resolve();
        engine.status.subscribe((status) => reached(status) && resolve());
      }),
    async restart(next = credentials) {
      await replica.close();
      return openTestEngine(server, next, { ports, personId });
    },
  };
}
