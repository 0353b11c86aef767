import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import {
  type ItemFilter,
  type ItemSide,
  readCreditors,
  readItemList,
} from "@minutewell/domain/actionItem/readItemList";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { identityOf } from "@minutewell/domain/people/identity";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

/** Counting stops here, so that a count costs no more than a page. */
export const COUNT_LIMIT = 100;

export function formatCount(count: number): string {
  return count < COUNT_LIMIT ? String(count) : `${COUNT_LIMIT - 1}+`;
}

/** `meeting` is where the item is, or else the last of its meetings that this user can open. */
export type ListedItem = { item: ActionItem; meeting: Meeting | undefined };

export async function readListedItems(
  reader: RecordReader,
  personId: string,
  filter: ItemFilter,
  limit: number,
): Promise<ListedItem[]> {
  const items = await readItemList(reader, personId, filter, limit);
  return readItemMeetings(reader, items);
}

export async function readItemMeetings(
  reader: RecordReader,
  items: ActionItem[],
): Promise<ListedItem[]> {
  const places = await reader.getMany(
    "meeting",
    items.map(({ meetingId }) => meetingId),
  );
  return Promise.all(
    items.map(async (item) => {
      const place = places.get(item.meetingId);
      if (place && !place.deleted) return { item, meeting: place };
      const earlier = await reader.getMany("meeting", item.meetingIds);
      const remaining = [...earlier.values()].filter(({ deleted }) => !deleted);
      return { item, meeting: remaining.at(-1) };
    }),
  );
}

/** `byPerson` is keyed by the identity of the other party, and empty where counting stopped. */
export type OpenCounts = { total: number; byPerson: Record<string, number> };

export async function readOpenCounts(
  reader: RecordReader,
  personId: string,
  side: ItemSide,
): Promise<OpenCounts> {
  const filter = { side, status: "open" } as const;
  const items = await readItemList(reader, personId, filter, COUNT_LIMIT);
  const counts: OpenCounts = { total: items.length, byPerson: {} };
  if (items.length === COUNT_LIMIT) return counts;

  const othersOf =
    side === "iOwe"
      ? await readCreditors(reader, items)
      : ({ ownerId }: ActionItem) => [ownerId];
  const people = await reader.getMany("person", items.flatMap(othersOf));
  for (const item of items) {
    const others = othersOf(item).flatMap((id) => people.get(id) ?? []);
    for (const identity of new Set(others.map(identityOf))) {
      counts.byPerson[identity] = (counts.byPerson[identity] ?? 0) + 1;
    }
  }
  return counts;
}
