import type {
  Notice,
  NotificationPermission,
  Notifier,
} from "@minutewell/ports/notifier";

type MemoryNotifier = Notifier & {
  shown: Notice[];
  scheduled: Map<string, Notice & { at: number }>;
  /** Lets the system show what is scheduled up to then. */
  passTime(now: number): void;
  tap(): void;
};

/** A phone's notification centre, whose user says yes when asked. */
export function createMemoryNotifier(
  initial: NotificationPermission = "granted",
): MemoryNotifier {
  const shown: Notice[] = [];
  const scheduled: MemoryNotifier["scheduled"] = new Map();
  const tapListeners = new Set<() => void>();
  let permission = initial;

  return {
    shown,
    scheduled,
    permission: async () => permission,
    async askPermission() {
      if (permission === "unasked") permission = "granted";
    },
    async openSettings() {},
    show: async (notice) => void shown.push(notice),
    scheduler: {
      schedule: async (notice, at) =>
        void scheduled.set(notice.key, { ...notice, at }),
      cancel: async (key) => void scheduled.delete(key),
    },
    async clear() {
      scheduled.clear();
      shown.length = 0;
    },
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    passTime(now) {
      for (const { at, ...notice } of scheduled.values()) {
        if (at > now) continue;
        scheduled.delete(notice.key);
        if (permission === "granted") shown.push(notice);
      }
    },
    tap() {
      for (const listener of tapListeners) listener();
    },
  };
}
