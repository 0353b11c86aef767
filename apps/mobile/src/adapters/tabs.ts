import type { Tabs } from "@minutewell/ports/tabs";
import { Mutex } from "async-mutex";

/** A phone runs one copy of the app, so locks are local and nobody else listens. */
export function createTabs(): Tabs {
  const locks = new Map<string, Mutex>();
  return {
    exclusive(name, task) {
      const lock = locks.get(name) ?? new Mutex();
      locks.set(name, lock);
      return lock.runExclusive(task);
    },
    channel: () => ({ post() {}, close() {} }),
  };
}
