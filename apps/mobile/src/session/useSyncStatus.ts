import type { SyncStatus } from "@minutewell/sync/engine/syncStatus";
import { useSyncExternalStore } from "react";

import { useWorkspace } from "./WorkspaceContext";

const neverChanges = (): (() => void) => () => {};

/** A part of the account's sync status; undefined for a local user. `pick` must return no new object. */
export function useSyncStatus<Part>(
  pick: (status: SyncStatus) => Part,
): Part | undefined {
  const status = useWorkspace().account?.sync.status;
  return useSyncExternalStore(
    status?.subscribe ?? neverChanges,
    () => status && pick(status.getState()),
  );
}

export function useReadOnly(): boolean {
  return useSyncStatus(({ readOnly }) => readOnly) ?? false;
}

/** The app derives records, such as occurrences, only from a store that is whole and writable. */
export function useMayGenerate(): boolean {
  return useSyncStatus(({ step, readOnly }) => !step && !readOnly) ?? true;
}
