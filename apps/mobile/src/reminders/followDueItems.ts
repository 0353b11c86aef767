import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { readDueItems } from "@minutewell/domain/actionItem/readDueItems";
import { readOwnPersonIds } from "@minutewell/domain/people/identity";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import type { Replica } from "@minutewell/sync/replica/replica";

const ANY_ITEM = recordKey("actionItem", "");

type DueItems = {
  /** The user's open items that are due by `lastDate`. Calls must take turns. */
  read(lastDate: string): Promise<ActionItem[]>;
  stop(): void;
};

/**
 * Someone who never ticks an item off has thousands overdue. So all are
 * read once a day, and after that only those that have changed.
 */
export function followDueItems(
  replica: Pick<Replica, "reader" | "subscribe" | "track">,
  personId: string,
  onChange: () => void,
): DueItems {
  const watched = new Set<string>();
  const tracked = replica.track(watched);
  const changedIds = new Set<string>();
  let known: { question: string; items: ActionItem[] } | undefined;

  const stop = replica.subscribe((subjects) => {
    if (![...watched].some((each) => subjects.has(each))) return;
    for (const each of subjects) {
      if (each.startsWith(ANY_ITEM))
        changedIds.add(each.slice(ANY_ITEM.length));
    }
    onChange();
  });

  async function read(lastDate: string): Promise<ActionItem[]> {
    const ownIds = await readOwnPersonIds(tracked, personId);
    const question = [lastDate, ...ownIds].join();
    const earlier = known?.question === question && known.items;
    const changed = new Set(changedIds);
    changedIds.clear();
    // A read that fails is followed by a whole one.
    known = undefined;

    async function update(items: ActionItem[]): Promise<ActionItem[]> {
      const current = await replica.reader.getMany("actionItem", changed);
      const isDue = (item: ActionItem): boolean =>
        item.status === "open" &&
        !item.removed &&
        item.dueDate <= lastDate &&
        ownIds.includes(item.ownerId);
      return [
        ...items.filter(({ id }) => !changed.has(id)),
        ...[...current.values()].filter(isDue),
      ];
    }

    const items = await (earlier
      ? update(earlier)
      : readDueItems(tracked, personId, lastDate));
    known = { question, items };
    return items;
  }

  return { read, stop };
}
