import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";

import { useWorkspace, type Workspace } from "../session/WorkspaceContext";
import { useShowFailure } from "./useShowFailure";

const storesOfReplica = new WeakMap<object, Map<string, unknown>>();

/** State that screens share by name. It survives a restart, and goes with the workspace's records. */
export function useKeptStore<State extends object>(
  name: string,
  initial: State,
): StoreApi<State> {
  const { replica, keyValues } = useWorkspace();
  const showFailure = useShowFailure();
  const stores = storesOfReplica.get(replica) ?? new Map<string, unknown>();
  storesOfReplica.set(replica, stores);

  if (!stores.has(name)) {
    const untouched = JSON.stringify({ state: initial, version: 0 });
    const storage = createJSONStorage<State>(() => ({
      ...keyValues,
      setItem: (key, value) =>
        (value === untouched
          ? keyValues.removeItem(key)
          : keyValues.setItem(key, value)
        ).catch(showFailure),
    }));
    // The default makes a new state, and so a render, also where nothing was stored.
    const merge = (stored: unknown, state: State): State =>
      stored ? { ...state, ...stored } : state;
    stores.set(
      name,
      createStore(persist(() => initial, { name, storage, merge })),
    );
  }
  return stores.get(name) as StoreApi<State>;
}

export async function readKeptStore<State>(
  { keyValues }: Workspace,
  name: string,
): Promise<State | undefined> {
  return (await createJSONStorage<State>(() => keyValues)?.getItem(name))
    ?.state;
}

export function clearKeptStore(
  { replica, keyValues }: Workspace,
  name: string,
): Promise<void> {
  storesOfReplica.get(replica)?.delete(name);
  return keyValues.removeItem(name);
}
