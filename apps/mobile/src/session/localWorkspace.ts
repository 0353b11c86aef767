import { create } from "@minutewell/domain/change/change";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { openReplica } from "@minutewell/sync/replica/replica";
import type { QueryClient } from "@tanstack/react-query";

import { createRecordQueries } from "./recordQueries";
import type { Workspace } from "./WorkspaceContext";

const STORE_NAME = "local";
const PERSON_KEY = `${STORE_NAME}/personId`;

export async function openLocalWorkspace(
  ports: DevicePorts,
  queryClient: QueryClient,
): Promise<Workspace | null> {
  const { keyValues, clock, ids } = ports;
  const personId = await keyValues.getItem(PERSON_KEY);
  if (!personId) return null;
  const replica = await openReplica(ports, { storeName: STORE_NAME, personId });
  return {
    personId,
    account: null,
    replica,
    queries: createRecordQueries(queryClient, replica, ids.next()),
    clock,
    keyValues: {
      getItem: (key) => keyValues.getItem(`${STORE_NAME}/${key}`),
      setItem: (key, value) => keyValues.setItem(`${STORE_NAME}/${key}`, value),
      removeItem: (key) => keyValues.removeItem(`${STORE_NAME}/${key}`),
    },
  };
}

export async function createLocalUser(
  ports: DevicePorts,
  name: string,
): Promise<void> {
  const personId =
    (await ports.keyValues.getItem(PERSON_KEY)) ?? ports.ids.next();
  const replica = await openReplica(ports, { storeName: STORE_NAME, personId });
  await replica
    .edit((editor) => editor.change([create("person", personId, { name })]))
    .finally(replica.close);
  await ports.keyValues.setItem(PERSON_KEY, personId);
}

export async function deleteLocalWorkspace(
  { keyValues, recordStores }: DevicePorts,
  workspace: Workspace,
): Promise<void> {
  workspace.queries.close();
  await workspace.replica.close();
  await recordStores.destroy(STORE_NAME);
  const keys = await keyValues.getAllKeys();
  await keyValues.multiRemove(
    keys.filter((key) => key.startsWith(`${STORE_NAME}/`)),
  );
}
