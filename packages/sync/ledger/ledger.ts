import type { Change } from "@minutewell/domain/change/change";
import type { RecordEdit } from "@minutewell/domain/change/workingSet";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { SharedStore, StoreUpdate } from "../store/sharedStore";
import type { ChangeQueue } from "./changeQueue";
import {
  awaitsServer,
  keepBefore,
  keptKey,
  readKeptCopies,
} from "./keptCopies";
import { rebase } from "./rebase";
import { joiningState, STATE_KEY, type SyncState } from "./syncState";

/** An account's store, queue and sync state, kept in step with each other. */
export type Ledger = {
  store: SharedStore;
  queue: ChangeQueue;
  personId: string;
  userId: string;
  /** The state as last seen. Only `transact` hands out one that is safe to write from. */
  state: StoreApi<SyncState>;
  transact<Result>(
    task: (state: SyncState) => Promise<Result>,
  ): Promise<Result>;
  /** Within `transact`: writes the state and the update as one. */
  save(state: SyncState, update?: StoreUpdate): Promise<void>;
  /** Within `transact`: queues the changes, then stores their edits. */
  enqueue(
    state: SyncState,
    changes: Change[],
    edits: RecordEdit[],
  ): Promise<void>;
};

export async function openLedger(
  store: SharedStore,
  queue: ChangeQueue,
  owner: { companyId: string; personId: string; userId: string },
): Promise<Ledger> {
  const { companyId, personId, userId } = owner;
  const latest = createStore(() => joiningState(companyId, false));
  let saving = false;

  async function readState(): Promise<SyncState | undefined> {
    const [state] = await store.rows.get([STATE_KEY]);
    return state as SyncState | undefined;
  }

  async function save(state: SyncState, update?: StoreUpdate): Promise<void> {
    const row = { key: STATE_KEY, value: state, indexKeys: [] };
    saving = true;
    try {
      await store.commit({ ...update, puts: [...(update?.puts ?? []), row] });
    } finally {
      saving = false;
    }
    latest.setState(state, true);
  }

  // The app, or another tab, was killed between the queue and the store.
  async function replayQueue(state: SyncState): Promise<SyncState> {
    const queued = await queue.endAfter(state.queued);
    if (queued === state.queued) return state;
    const update = await rebase(store, {
      kept: await readKeptCopies(store),
      incoming: { records: {}, removals: [] },
      unanswered: await queue.read(state.answered, queued),
      personId,
    });
    await save({ ...state, queued }, update);
    return { ...state, queued };
  }

  const transact: Ledger["transact"] = (task) =>
    store.exclusive(async () => {
      const state = await readState();
      if (state?.companyId !== companyId) {
        throw new Error("Another tab has left this account");
      }
      latest.setState(state, true);
      return task(await replayQueue(state));
    });

  const enqueue: Ledger["enqueue"] = async (state, changes, edits) => {
    const pending = edits.filter(awaitsServer);
    const kept = await store.rows.get(pending.map(keptKey));
    const puts = pending.filter((_, place) => !kept[place]).map(keepBefore);
    const queued = state.queued + changes.length;
    try {
      await queue.add(
        changes.map((change, place) => ({
          ...change,
          sequence: state.queued + place + 1,
        })),
      );
      await save({ ...state, queued }, { edits, puts });
    } catch (error) {
      // The user sees the edit fail and will make it again, so it must not be sent.
      await queue.remove(state.queued, queued);
      throw error;
    }
  };

  await store.exclusive(async () => {
    const stored = await readState();
    if (stored?.companyId === companyId) return;
    const [person] = await store.source.getMany("person", [personId]);
    await save(joiningState(companyId, person !== undefined, stored));
  });
  await transact(({ answered }) => queue.prune(answered));

  store.subscribe((subjects) => {
    if (saving || !subjects.has(STATE_KEY)) return;
    // Another tab saved. If this read fails, the next transaction makes up for it.
    transact(async () => {}).catch(() => {});
  });

  return {
    store,
    queue,
    personId,
    userId,
    state: latest,
    transact,
    save,
    enqueue,
  };
}
