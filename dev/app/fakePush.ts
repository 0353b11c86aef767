import type { Reminder } from "@minutewell/domain/reminder/reminder";
import type { PushGateway } from "@minutewell/ports/pushGateway";

type FakePush = {
  /** A gateway that gets what is emitted, and also what the real one gets, if given. */
  open(real?: PushGateway): PushGateway;
  /** Without a message, sends a digest under a key that is new each time. */
  emit(reminder?: Reminder): void;
};

function testDigest(): Reminder {
  const sentAt = new Date().toISOString();
  const date = sentAt.slice(0, 10);
  return {
    key: `test-${sentAt}`,
    kind: "digest",
    date,
    dueToday: 2,
    overdue: 1,
  };
}

export function createFakePush(): FakePush {
  const handlers = new Set<(reminder: Reminder) => void>();
  return {
    open: (real) => ({
      register: async () => real?.register() ?? "fake-push-token",
      onMessage(handler) {
        handlers.add(handler);
        const unsubscribe = real?.onMessage(handler);
        return () => {
          handlers.delete(handler);
          unsubscribe?.();
        };
      },
    }),
    emit(reminder = testDigest()) {
      for (const handler of handlers) handler(reminder);
    },
  };
}
