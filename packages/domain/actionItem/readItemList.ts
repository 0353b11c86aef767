import { readOwnPersonIds, readSameHuman } from "../people/identity";
import { readPair } from "../people/invitedIds";
import type { RecordReader } from "../record/recordReader";
import type { ActionItem } from "./actionItemSchema";

export const itemSides = ["iOwe", "owedToMe"] as const;

export type ItemSide = (typeof itemSides)[number];

export type ItemFilter = {
  side: ItemSide;
  status: ActionItem["status"];
  /** Whom I owe, or who owes me. */
  otherId?: string;
};

const LARGEST_PAGE = 1_000;

const indexes = {
  open: { ofAll: "openItems", ofOwner: "openItemsOfOwner" },
  done: { ofAll: "doneItems", ofOwner: "doneItemsOfOwner" },
} as const;

/** The first items on one side of a user's list: open ones by due date, done ones latest first. */
export async function readItemList(
  reader: RecordReader,
  personId: string,
  { side, status, otherId }: ItemFilter,
  limit: number,
): Promise<ActionItem[]> {
  const me = await readOwnPersonIds(reader, personId);
  const other = otherId ? await readSameHuman(reader, otherId) : undefined;
  const [owners, owedTo] = side === "iOwe" ? [me, other] : [other, me];
  const index = indexes[status][owners ? "ofOwner" : "ofAll"];

  async function readOwnedBy(key: string | undefined): Promise<ActionItem[]> {
    const query = { key, descending: status === "done" };
    const found: ActionItem[] = [];
    let after: ActionItem | undefined;
    let size = Math.min(limit, LARGEST_PAGE);
    do {
      const page = await reader.list(index, { ...query, after, limit: size });
      found.push(
        ...(owedTo ? await keepOwedTo(reader, page, owedTo, side) : page),
      );
      after = page[size - 1];
      size = Math.min(2 * size, LARGEST_PAGE);
    } while (after && found.length < limit);
    return found;
  }

  const lists = await Promise.all((owners ?? [undefined]).map(readOwnedBy));
  return lists.flat().sort(inListOrder).slice(0, limit);
}

/** An item is owed to its creator and to the organiser of the meeting it began in, unless they own it. */
async function readCreditors(
  reader: RecordReader,
  items: readonly ActionItem[],
): Promise<(item: ActionItem) => string[]> {
  const origins = await reader.getMany(
    "meeting",
    items.map(({ originMeetingId }) => originMeetingId),
  );
  return ({ creatorId, originMeetingId }) => [
    creatorId,
    origins.get(originMeetingId)?.creatorId ?? creatorId,
  ];
}

/** Whom its owner owes an item: its creditors, and the other side of the one-to-one that it began in. */
export async function readPromisees(
  reader: RecordReader,
  items: readonly ActionItem[],
): Promise<(item: ActionItem) => string[]> {
  const creditorsOf = await readCreditors(reader, items);
  const originIds = new Set(
    items.map(({ originMeetingId }) => originMeetingId),
  );
  const pairs = new Map(
    await Promise.all(
      [...originIds].map(
        async (id) =>
          [id, await readPair(reader, "participantsOfMeeting", id)] as const,
      ),
    ),
  );
  return (item) => [
    ...creditorsOf(item),
    ...(pairs.get(item.originMeetingId) ?? []),
  ];
}

async function keepOwedTo(
  reader: RecordReader,
  items: ActionItem[],
  personIds: string[],
  side: ItemSide,
): Promise<ActionItem[]> {
  const ofOthers = items.filter(({ ownerId }) => !personIds.includes(ownerId));
  const read = side === "iOwe" ? readPromisees : readCreditors;
  const creditorsOf = await read(reader, ofOthers);
  return ofOthers.filter((item) =>
    creditorsOf(item).some((id) => personIds.includes(id)),
  );
}

function inListOrder(a: ActionItem, b: ActionItem): number {
  if (a.status === "done") return (b.doneAt ?? 0) - (a.doneAt ?? 0);
  return Number(a.dueDate > b.dueDate) - Number(a.dueDate < b.dueDate);
}
