import type { Change } from "@minutewell/domain/change/change";
import type { KeyValueStore } from "@minutewell/ports/keyValueStore";

export type QueuedChange = Change & { sequence: number };

/** Unanswered changes, one key each. The sync state says which sequence numbers count. */
export type ChangeQueue = {
  add(changes: QueuedChange[]): Promise<void>;
  /** The changes after one sequence number, up to and including another. */
  read(after: number, upTo: number): Promise<QueuedChange[]>;
  remove(after: number, upTo: number): Promise<void>;
  /** The end of the unbroken run of changes that follows this sequence number. */
  endAfter(sequence: number): Promise<number>;
  /** Removes whatever is left up to a sequence number. */
  prune(upTo: number): Promise<void>;
};

// A browser shows a tab the writes of another a moment late.
const REREADS = 20;
const REREAD_DELAY = 25;

function sequencesIn(after: number, upTo: number): number[] {
  return Array.from({ length: upTo - after }, (_, place) => after + place + 1);
}

export function createChangeQueue(
  keyValues: KeyValueStore,
  storeName: string,
): ChangeQueue {
  const prefix = `queue/${storeName}/`;
  const keyOf = (sequence: number): string => prefix + sequence;
  const known = new Map<number, QueuedChange | null>();

  async function load(sequences: number[], rereads: number): Promise<void> {
    if (sequences.length === 0) return;
    for (const [, json] of await keyValues.multiGet(sequences.map(keyOf))) {
      const change: QueuedChange | null = json ? JSON.parse(json) : null;
      if (change) known.set(change.sequence, change);
    }
    const missing = sequences.filter((sequence) => !known.has(sequence));
    if (missing.length > 0 && rereads > 0) {
      await new Promise((resolve) => setTimeout(resolve, REREAD_DELAY));
      return load(missing, rereads - 1);
    }
    for (const sequence of missing) known.set(sequence, null);
  }

  return {
    async add(changes) {
      await keyValues.multiSet(
        changes.map((change) => [
          keyOf(change.sequence),
          JSON.stringify(change),
        ]),
      );
      for (const change of changes) known.set(change.sequence, change);
    },
    async read(after, upTo) {
      const sequences = sequencesIn(after, upTo);
      const unknown = sequences.filter((sequence) => !known.has(sequence));
      await load(unknown, REREADS);
      return sequences.flatMap((sequence) => known.get(sequence) ?? []);
    },
    async remove(after, upTo) {
      const sequences = sequencesIn(after, upTo);
      for (const sequence of sequences) known.delete(sequence);
      if (upTo > after) await keyValues.multiRemove(sequences.map(keyOf));
    },
    async endAfter(sequence) {
      let end = sequence;
      while (await keyValues.getItem(keyOf(end + 1))) end += 1;
      return end;
    },
    async prune(upTo) {
      const keys = (await keyValues.getAllKeys()).filter(
        (key) =>
          key.startsWith(prefix) && Number(key.slice(prefix.length)) <= upTo,
      );
      if (keys.length > 0) await keyValues.multiRemove(keys);
    },
  };
}
