import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { signOutEndpoint } from "@minutewell/protocol/account/signInEndpoints";
import { keepRecordings } from "@minutewell/sync/files/keptRecordings";
import { eraseStore, releaseStore } from "@minutewell/sync/ledger/closedStores";

import { clearReminders } from "./clearReminders";
import { type Profiles, writeProfiles } from "./profiles";
import type { Workspace } from "./WorkspaceContext";

/** After a sign-out, what exists only on this device is kept for the user's return. */
export type Parting = "signOut" | "membershipEnded" | "delete";

/** Clears what a feature keeps for a workspace outside its store and key values. The replica is closed by then. */
type CleanUp = (
  ports: DevicePorts,
  workspace: Workspace,
  parting: Parting,
) => Promise<void>;

const forgetSignIn: CleanUp = async ({ credentials }, { account }) => {
  if (!account) return;
  // Signing out works offline too: the token then lapses unused.
  account.api.call(signOutEndpoint, {}).catch(() => {});
  await credentials.clear();
};

const setRecordingsAside: CleanUp = async (
  { files },
  { account, storeName },
  parting,
) => {
  if (!account || parting !== "signOut") return;
  await keepRecordings(files, { storeName, userId: account.userId });
};

const cleanUps: CleanUp[] = [setRecordingsAside, forgetSignIn, clearReminders];

/** Gives up a closed workspace, and returns the profiles that remain. */
export async function leaveWorkspace(
  ports: DevicePorts,
  { account, local }: Profiles,
  workspace: Workspace,
  parting: Parting,
): Promise<Profiles> {
  const { storeName, personId } = workspace;
  const bringing = workspace.account?.sync.status.getState().bringing;
  if (bringing && parting !== "delete") {
    // Until their upload is whole, this is the only copy of the user's own records.
    await forgetSignIn(ports, workspace, parting);
    if (local) return { account, local };
    await releaseStore(ports, storeName);
    return { local: { storeName, personId, inUse: true } };
  }
  for (const cleanUp of cleanUps) await cleanUp(ports, workspace, parting);
  return {
    ...(workspace.account ? { local } : { account }),
    discarded: storeName,
  };
}

/** Also run at launch, in case the app was killed halfway. */
export async function eraseDiscarded(
  ports: DevicePorts,
  { discarded, ...profiles }: Profiles,
): Promise<void> {
  if (!discarded) return;
  const { files, keyValues } = ports;
  await eraseStore(ports, discarded);
  for (const path of await files.list(discarded)) await files.remove(path);
  const keys = await keyValues.getAllKeys();
  const own = keys.filter((key) => key.startsWith(`${discarded}/`));
  if (own.length > 0) await keyValues.multiRemove(own);
  await writeProfiles(keyValues, profiles);
}
