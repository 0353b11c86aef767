import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { Report, SyncLoop } from "./syncLoop";
import { type Connection, UNTRIED } from "./syncStatus";

type Message =
  | { kind: "connection"; connection: Connection }
  | { kind: "sync"; id: string }
  | { kind: "synced"; id: string; whole: boolean }
  | { kind: "takeover" };

/** The sync loop as any tab sees it, whether it runs here or in another. */
export type SharedLoop = SyncLoop & { connection: StoreApi<Connection> };

/** Starts the loop once this tab's turn comes: at once, or when the syncing tab closes. */
export function shareSyncLoop(
  { ids, tabs }: Pick<DevicePorts, "ids" | "tabs">,
  storeName: string,
  start: (report: Report) => SyncLoop,
): SharedLoop {
  const name = `sync/${storeName}`;
  const connection = createStore(() => UNTRIED);
  const waiting = new Map<string, (whole: boolean) => void>();
  let loop: SyncLoop | null = null;
  let stopped = false;
  let release = (): void => {};

  const otherTabs = tabs.channel<Message>(name, (message) => {
    if (message.kind === "connection") connection.setState(message.connection);
    if (message.kind === "sync" && loop) void ask(message.id);
    if (message.kind === "synced") answer(message.id, message.whole);
    if (message.kind === "takeover") askAgain();
  });

  function post(message: Message): void {
    if (!stopped) otherTabs.post(message);
  }

  const report: Report = (change) => {
    connection.setState(change);
    post({ kind: "connection", connection: connection.getState() });
  };

  function answer(id: string, whole: boolean): void {
    waiting.get(id)?.(whole);
    waiting.delete(id);
  }

  async function ask(id: string): Promise<void> {
    if (stopped) return answer(id, false);
    if (!loop) return post({ kind: "sync", id });
    const whole = await loop.syncNow();
    report({});
    answer(id, whole);
    post({ kind: "synced", id, whole });
  }

  function askAgain(): void {
    for (const id of waiting.keys()) void ask(id);
  }

  function syncNow(): Promise<boolean> {
    return new Promise((resolve) => {
      const id = ids.next();
      waiting.set(id, resolve);
      void ask(id);
    });
  }

  void tabs.exclusive(name, async () => {
    if (stopped) return;
    report({ sending: null, receiving: null });
    loop = start(report);
    post({ kind: "takeover" });
    askAgain();
    await new Promise<void>((resolve) => {
      release = resolve;
    });
  });
  void syncNow();

  return {
    connection,
    syncNow,
    reconnect: () => (loop ? loop.reconnect() : void syncNow()),
    stop() {
      stopped = true;
      loop?.stop();
      askAgain();
      otherTabs.close();
      release();
    },
  };
}
