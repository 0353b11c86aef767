import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { readPromisees } from "@minutewell/domain/actionItem/readCreditors";
import {
  type ItemFilter,
  type ItemSide,
  readItemList,
} from "@minutewell/domain/actionItem/readItemList";
import {
  isCalledOff,
  type Meeting,
} from "@minutewell/domain/meeting/meetingSchema";
import { distinctPeople, identityOf } from "@minutewell/domain/people/identity";
import type { Person } from "@minutewell/domain/people/personSchema";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

/** Counting stops here, so that a count costs no more than a page. */
export const COUNT_LIMIT = 100;

/** `meeting` is where the item is, or else the last of its meetings that this user can open. */
export type ListedItem = {
  item: ActionItem;
  owner: Person | undefined;
  meeting: Meeting | undefined;
};

export async function readListedItems(
  reader: RecordReader,
  personId: string,
  filter: ItemFilter,
  limit: number,
): Promise<ListedItem[]> {
  const items = await readItemList(reader, personId, filter, limit);
  return readItemDetails(reader, items);
}

export async function readItemDetails(
  reader: RecordReader,
  items: ActionItem[],
): Promise<ListedItem[]> {
  const [owners, places] = await Promise.all([
    reader.getMany(
      "person",
      items.map(({ ownerId }) => ownerId),
    ),
    reader.getMany(
      "meeting",
      items.map(({ meetingId }) => meetingId),
    ),
  ]);
  return Promise.all(
    items.map(async (item) => {
      const owner = owners.get(item.ownerId);
      const place = places.get(item.meetingId);
      // No list shows a cancelled meeting for what was only carried into it.
      const isShown = (meeting: Meeting): boolean =>
        !meeting.deleted &&
        (!isCalledOff(meeting) || meeting.id === item.originMeetingId);
      if (place && isShown(place)) return { item, owner, meeting: place };
      const earlier = await reader.getMany("meeting", item.meetingIds);
      const remaining = [...earlier.values()].filter(isShown);
      return { item, owner, meeting: remaining.at(-1) };
    }),
  );
}

export function readCountedItems(
  reader: RecordReader,
  personId: string,
  side: ItemSide,
): Promise<ActionItem[]> {
  return readItemList(reader, personId, { side, status: "open" }, COUNT_LIMIT);
}

type OpenByPerson = Record<string, { person: Person; count: number }>;

/** Keyed by the identity of the other party, and empty where counting stopped. */
export async function countOpenByPerson(
  reader: RecordReader,
  personId: string,
  side: ItemSide,
): Promise<OpenByPerson> {
  const items = await readCountedItems(reader, personId, side);
  const counts: OpenByPerson = {};
  if (items.length === COUNT_LIMIT) return counts;

  const othersOf =
    side === "iOwe"
      ? await readPromisees(reader, items)
      : ({ ownerId }: ActionItem) => [ownerId];
  const people = await reader.getMany("person", items.flatMap(othersOf));
  for (const item of items) {
    const others = othersOf(item).flatMap((id) => people.get(id) ?? []);
    for (const person of distinctPeople(others)) {
      const identity = identityOf(person);
      counts[identity] = { person, count: (counts[identity]?.count ?? 0) + 1 };
    }
  }
  return counts;
}
