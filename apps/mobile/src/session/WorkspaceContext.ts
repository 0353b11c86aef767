import type { Clock } from "@minutewell/ports/clock";
import type { SavedSignIn } from "@minutewell/ports/credentialStore";
import type { KeyValueStore } from "@minutewell/ports/keyValueStore";
import type { ApiClient } from "@minutewell/sync/api/apiClient";
import type { SyncEngine } from "@minutewell/sync/engine/syncEngine";
import type { AttachmentFiles } from "@minutewell/sync/files/attachmentFiles";
import type { Replica } from "@minutewell/sync/replica/replica";
import { createContext } from "react";

import { useRequiredContext } from "../contexts/useRequiredContext";
import type { Profile } from "./profiles";
import type { RecordQueries } from "./recordQueries";

export type Account = {
  userId: string;
  companyId: string;
  signIn: SavedSignIn;
  api: ApiClient;
  sync: SyncEngine;
};

/** The records of whoever is using the app, and what goes with them. */
export type Workspace = Profile & {
  /** Null for a local user. */
  account: Account | null;
  replica: Replica;
  files: AttachmentFiles;
  queries: RecordQueries;
  /** The time that all of a team's devices agree on. */
  clock: Clock;
  /** Small values, such as drafts, that are deleted with the records. */
  keyValues: Pick<
    KeyValueStore,
    "getItem" | "setItem" | "removeItem" | "getAllKeys"
  >;
};

/** The changes, photos and files that the server lacks. */
export function countUnsent({ account, files }: Workspace): number {
  return account
    ? account.sync.status.getState().unsent + files.countWaiting()
    : 0;
}

export const WorkspaceContext = createContext<Workspace | null>(null);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext);
}

/** For parts that only a signed-in user is shown. */
export function useAccount(): Account {
  const { account } = useWorkspace();
  if (!account) throw new Error("A local user has no account");
  return account;
}
