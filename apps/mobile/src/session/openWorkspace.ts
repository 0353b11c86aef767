import { create } from "@minutewell/domain/change/change";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { createApiClient } from "@minutewell/sync/api/apiClient";
import { openSyncEngine } from "@minutewell/sync/engine/syncEngine";
import { openAttachmentFiles } from "@minutewell/sync/files/attachmentFiles";
import { returnRecordings } from "@minutewell/sync/files/keptRecordings";
import { openReplica } from "@minutewell/sync/replica/replica";
import type { QueryClient } from "@tanstack/react-query";

import type { Profile, Profiles } from "./profiles";
import { createRecordQueries } from "./recordQueries";
import type { SessionDialogs } from "./sessionDialogs";
import type { Workspace } from "./WorkspaceContext";

/** The signed-in account's workspace, else the local user's if it is in use. Waits for no network. */
export async function openWorkspace(
  ports: DevicePorts,
  { account, local }: Profiles,
  options: { queryClient: QueryClient; dialogs: SessionDialogs },
): Promise<Workspace | null> {
  const { clock, credentials, ids, keyValues, network } = ports;
  const { queryClient, dialogs } = options;

  function assemble(
    { storeName, personId }: Profile,
    parts: Pick<Workspace, "account" | "clock" | "replica">,
  ): Workspace {
    return {
      ...parts,
      storeName,
      personId,
      files: openAttachmentFiles(
        ports,
        { ...parts, storeName, personId },
        dialogs,
      ),
      queries: createRecordQueries(queryClient, parts.replica, ids.next()),
      keyValues: {
        getItem: (key) => keyValues.getItem(`${storeName}/${key}`),
        setItem: (key, value) =>
          keyValues.setItem(`${storeName}/${key}`, value),
        removeItem: (key) => keyValues.removeItem(`${storeName}/${key}`),
        getAllKeys: async () =>
          (await keyValues.getAllKeys())
            .filter((key) => key.startsWith(`${storeName}/`))
            .map((key) => key.slice(storeName.length + 1)),
      },
    };
  }

  await ports.audio.recover().catch(console.error);
  const signIn = account && (await credentials.read());
  if (account && signIn?.user.id === account.userId) {
    await returnRecordings(ports.files, account);
    const sync = await openSyncEngine(ports, {
      ...account,
      account: signIn,
    });
    const api = createApiClient({ ...signIn, transport: network.transport });
    const companyId = signIn.company.id;
    return assemble(account, {
      account: { userId: account.userId, companyId, signIn, api, sync },
      clock: sync.clock,
      replica: sync.replica,
    });
  }
  if (!local?.inUse) return null;
  const replica = await openReplica(ports, local);
  return assemble(local, { account: null, clock, replica });
}

export async function createLocalProfile(
  ports: DevicePorts,
  name: string,
): Promise<Profile> {
  const profile = { storeName: ports.ids.next(), personId: ports.ids.next() };
  const replica = await openReplica(ports, profile);
  await replica
    .edit((editor) =>
      editor.change([create("person", editor.personId, { name })]),
    )
    .finally(replica.close);
  return profile;
}
