import type { SavedSignIn } from "@minutewell/ports/credentialStore";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import type { Backup } from "@minutewell/sync/backup/openBackup";
import { restoreBackup } from "@minutewell/sync/backup/restoreBackup";
import type { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import { eraseDiscarded, leaveWorkspace, type Parting } from "./leaveWorkspace";
import { createLocalProfile, openWorkspace } from "./openWorkspace";
import { admitUser, hasLocalMeetings } from "./planSignIn";
import { type Profiles, readProfiles, writeProfiles } from "./profiles";
import type { SessionDialogs } from "./sessionDialogs";
import type { Workspace } from "./WorkspaceContext";

const NAME = "session";

export type SessionActions = {
  startWithoutAccount(): Promise<void>;
  /** `created`: the account is new, so a local user's records go into it unasked. */
  signIn(signIn: SavedSignIn, options?: { created?: boolean }): Promise<void>;
  /** Adds a backup to the local user's records, and opens those. */
  restore(backup: Backup): Promise<void>;
  signOut(): Promise<void>;
  /** Signs out too. Nothing on the server is deleted. */
  deleteLocalData(): Promise<void>;
};

type SessionController = SessionActions & {
  /** Null on Welcome, and undefined between two workspaces. */
  workspace: StoreApi<Workspace | null | undefined>;
  /** Null unless a backup is being restored. */
  percentRestored: StoreApi<number | null>;
  launch(): Promise<void>;
  close(): Promise<void>;
};

/** Opens and closes workspaces one at a time, and keeps every tab on the same one. */
export function createSessionController(
  ports: DevicePorts,
  queryClient: QueryClient,
  dialogs: SessionDialogs,
): SessionController {
  const { credentials, ids, keyValues, tabs } = ports;
  const current = createStore<Workspace | null | undefined>(() => undefined);
  const percentRestored = createStore<number | null>(() => null);

  async function close(): Promise<void> {
    const workspace = current.getState();
    if (!workspace) return;
    current.setState(undefined, true);
    workspace.queries.close();
    await workspace.files.close();
    await workspace.replica.close();
  }

  async function open(profiles: Profiles): Promise<void> {
    const options = { queryClient, dialogs };
    const workspace = await openWorkspace(ports, profiles, options);
    current.setState(workspace, true);
    workspace?.account?.sync.status.subscribe(({ problem }, previous) => {
      if (problem !== "membershipEnded" || problem === previous.problem) return;
      leave("membershipEnded").then(dialogs.tellMembershipEnded, console.error);
    });
  }

  const otherTabs = tabs.channel<Profiles>(NAME, (profiles) => {
    tabs
      .exclusive(NAME, () => close().then(() => open(profiles)))
      .catch(console.error);
  });

  /** Closes the workspace, changes whose the stores are, and opens the one in use then. */
  function rearrange(
    plan: (profiles: Profiles, closed?: Workspace | null) => Promise<Profiles>,
  ): Promise<void> {
    return tabs.exclusive(NAME, async () => {
      const workspace = current.getState();
      let profiles = await readProfiles(keyValues);
      try {
        await close();
        const planned = await plan(profiles, workspace);
        await writeProfiles(keyValues, planned);
        profiles = planned;
        otherTabs.post(profiles);
        await eraseDiscarded(ports, profiles);
      } finally {
        await open(profiles).catch((error) => {
          current.setState(null, true);
          throw error;
        });
      }
    });
  }

  function leave(parting: Parting): Promise<void> {
    const leaving = current.getState()?.storeName;
    return rearrange(async (profiles, closed) =>
      closed && closed.storeName === leaving
        ? leaveWorkspace(ports, profiles, closed, parting)
        : profiles,
    );
  }

  const signIn: SessionActions["signIn"] = async (next, { created } = {}) => {
    const previous = current.getState();
    const continues = previous?.account?.userId === next.user.id;
    const replaced = !continues && previous?.account && previous;
    if (replaced && !(await dialogs.confirmSwitch(replaced))) return;

    const agreed = created && previous?.account === null;
    const upload =
      !continues &&
      (await hasLocalMeetings(ports, previous)) &&
      (agreed || (await dialogs.confirmUpload(next)));

    await rearrange(async (profiles, closed) => {
      const remaining =
        replaced && closed
          ? await leaveWorkspace(ports, profiles, closed, "signOut")
          : profiles;
      await credentials.write(next);
      return admitUser(remaining, next.user, {
        upload,
        newStoreName: ids.next(),
      });
    });
  };

  function openLocal(backup?: Backup): Promise<void> {
    return rearrange(async (profiles) => {
      const local =
        profiles.local ?? (await createLocalProfile(ports, dialogs.localName));
      const planned = { ...profiles, local: { ...local, inUse: true } };
      if (backup) {
        // Welcome gives way to the progress too.
        current.setState(undefined, true);
        // First, so that a restore which is cut short leaves no store without an owner.
        await writeProfiles(keyValues, planned);
        await restoreBackup(ports, local, backup, (share) =>
          percentRestored.setState(Math.floor(share * 100)),
        );
      }
      return planned;
    });
  }

  return {
    workspace: current,
    percentRestored,
    restore(backup) {
      percentRestored.setState(0);
      return openLocal(backup).finally(() => percentRestored.setState(null));
    },
    launch: () =>
      tabs.exclusive(NAME, async () => {
        const profiles = await readProfiles(keyValues);
        await close();
        await eraseDiscarded(ports, profiles);
        await open(profiles);
      }),
    close,
    signIn,
    signOut: () => leave("signOut"),
    deleteLocalData: () => leave("delete"),
    startWithoutAccount: () => openLocal(),
  };
}
