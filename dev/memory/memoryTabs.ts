import type { Tabs } from "@minutewell/ports/tabs";

type Member = { name: string; onMessage(message: unknown): void };

/** Apps that share this are the tabs of one browser. */
export function createMemoryTabs(): Tabs {
  const lastTasks = new Map<string, Promise<unknown>>();
  const members = new Set<Member>();
  return {
    exclusive(name, task) {
      const result = Promise.allSettled([lastTasks.get(name)]).then(task);
      lastTasks.set(name, result);
      return result;
    },
    channel(name, onMessage) {
      const self: Member = { name, onMessage };
      members.add(self);
      return {
        post: (message) =>
          queueMicrotask(() => {
            for (const other of members) {
              if (other !== self && other.name === name)
                other.onMessage(message);
            }
          }),
        close: () => void members.delete(self),
      };
    },
  };
}
