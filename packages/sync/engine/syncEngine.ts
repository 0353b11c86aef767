import { RuleError } from "@minutewell/domain/ruleError";
import { MINUTE } from "@minutewell/domain/time/duration";
import type { Clock } from "@minutewell/ports/clock";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import type { Credentials } from "@minutewell/protocol/account/credentials";
import { createStore, type StoreApi } from "zustand/vanilla";
import { shallow } from "zustand/vanilla/shallow";

import { createChangeQueue } from "../ledger/changeQueue";
import { awaitsServer } from "../ledger/keptCopies";
import { type Ledger, openLedger } from "../ledger/ledger";
import {
  dismissRefusals,
  type Refusal,
  readRefusals,
} from "../ledger/refusals";
import { maySend, unsentLeftovers } from "../ledger/syncState";
import { planMirror } from "../replica/planCommand";
import { createReplica, type Replica } from "../replica/replica";
import { createNoteSeal } from "../server/noteSeal";
import { createServerClock } from "../server/serverClock";
import { createSyncServer } from "../server/syncServer";
import { openSharedStore } from "../store/sharedStore";
import { answerOffer } from "../upload/missingWork";
import { shareSyncLoop } from "./syncingTab";
import { startSyncLoop } from "./syncLoop";
import { type SyncStatus, statusOf } from "./syncStatus";

export type SyncPorts = Pick<
  DevicePorts,
  | "cipher"
  | "clock"
  | "foreground"
  | "ids"
  | "keyValues"
  | "network"
  | "recordStores"
  | "tabs"
>;

type SyncOptions = {
  /** If it holds a local user's records, or another company's, they are uploaded. */
  storeName: string;
  personId: string;
  account: Credentials & { serverUrl: string };
};

/** An account's replica, and what keeps it in step with the server. */
export type SyncEngine = {
  /** Closing it stops the engine. */
  replica: Replica;
  /** The server's time, as near as this device knows it. */
  clock: Clock;
  status: Omit<StoreApi<SyncStatus>, "setState">;
  /** Tries at once. True when device and server have each other's edits, false if that can't be done now. */
  syncNow(): Promise<boolean>;
  /** Waits, through any time offline, until the server has every edit so far. */
  whenSent(): Promise<void>;
  /** The push events of the stream, which only the syncing tab gets. */
  onPush(listener: (data: string) => void): () => void;
  readRefusals(limit: number): Promise<Refusal[]>;
  dismissRefusals(ids: string[]): Promise<void>;
  /** Says whether to upload the user's work that a restored server lacks. */
  answerOffer(upload: boolean): Promise<void>;
};

export async function openSyncEngine(
  ports: SyncPorts,
  { storeName, personId, account }: SyncOptions,
): Promise<SyncEngine> {
  const { cipher, foreground, ids, keyValues, network } = ports;
  const companyId = account.company.id;
  const notes = createNoteSeal(
    await cipher.withKey(account.companyKey.base64),
    {
      companyId,
      keyVersion: account.companyKey.version,
    },
  );
  const store = await openSharedStore(ports, storeName);
  const queue = createChangeQueue(keyValues, storeName);
  const ledger = await openLedger(store, queue, {
    companyId,
    personId,
    userId: account.user.id,
  });
  const clock = createServerClock(ports.clock, ledger);
  const pushListeners = new Set<(data: string) => void>();
  const server = createSyncServer(account, {
    network,
    notes,
    clock,
    onPush(data) {
      for (const listener of pushListeners) listener(data);
    },
  });
  const loop = shareSyncLoop(ports, storeName, (report) =>
    startSyncLoop({ ledger, server, clock, ids }, report),
  );

  const readStatus = (): SyncStatus =>
    statusOf(ledger.state.getState(), loop.connection.getState(), clock.now());
  const status = createStore(readStatus);
  function refreshStatus(): void {
    const next = readStatus();
    if (!shallow(next, status.getState())) status.setState(next);
  }

  // The trial can run out while nothing else happens.
  const ticker = setInterval(refreshStatus, MINUTE);
  const subscriptions = [
    ledger.state.subscribe(refreshStatus),
    loop.connection.subscribe(refreshStatus),
    network.onChange(loop.reconnect),
    foreground.onReturn(loop.reconnect),
  ];

  const replica = createReplica(store, (plan, command) =>
    ledger.transact(async (state) => {
      const author = { personId, now: clock.now(), newId: ids.next };
      const { result, changes, edits } = await plan(store, author, command);
      const own = edits.filter((edit) => !awaitsServer(edit));
      const { readOnly } = readStatus();
      // A read-only account still shows the phone's events.
      if (own.length === edits.length || (readOnly && plan === planMirror)) {
        await store.commit({ edits: own });
        return result;
      }
      if (readOnly) throw new RuleError("readOnly");
      await ledger.enqueue(state, changes, edits);
      return result;
    }),
  );

  return {
    replica: {
      ...replica,
      close() {
        clearInterval(ticker);
        for (const unsubscribe of subscriptions) unsubscribe();
        loop.stop();
        return store.close();
      },
    },
    clock,
    status,
    syncNow: loop.syncNow,
    whenSent: () => whenSent(ledger),
    onPush(listener) {
      pushListeners.add(listener);
      return () => pushListeners.delete(listener);
    },
    readRefusals: (limit) => readRefusals(ledger, limit),
    dismissRefusals: (refusalIds) => dismissRefusals(ledger, refusalIds),
    answerOffer: (upload) => answerOffer(ledger, upload),
  };
}

function whenSent({ state }: Ledger): Promise<void> {
  const { queued } = state.getState();
  return new Promise((resolve) => {
    function check(): void {
      const current = state.getState();
      if (current.answered < queued || !maySend(current)) return;
      if (unsentLeftovers(current) > 0) return;
      unsubscribe();
      resolve();
    }
    const unsubscribe = state.subscribe(check);
    check();
  });
}
