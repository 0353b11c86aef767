import { readOwnPersonIds, readSameHuman } from "../people/identity";
import { selectByIndex } from "../record/indexKeys";
import type { IndexedRecord, IndexName } from "../record/recordIndexes";
import type { RecordReader } from "../record/recordReader";
import type { ActionItem } from "./actionItemSchema";
import { readCreditors, readPromisees } from "./readCreditors";

export const itemSides = ["iOwe", "owedToMe"] as const;

export type ItemSide = (typeof itemSides)[number];

export type ItemFilter = {
  side: ItemSide;
  status: ActionItem["status"];
  /** Whom I owe, or who owes me. */
  otherId?: string;
};

const LARGEST_PAGE = 1_000;
// Each meeting takes a read of its own, so more than this are no shorter way.
const MOST_INVOLVEMENTS = 2_000;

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
  const keepOwed = async (items: ActionItem[]): Promise<ActionItem[]> =>
    owedTo ? keepOwedTo(reader, items, owedTo, side) : items;

  async function readOwnedBy(key: string | undefined): Promise<ActionItem[]> {
    const query = { key, descending: status === "done" };
    const found: ActionItem[] = [];
    let after: ActionItem | undefined;
    for (let searched = 0; ;) {
      const size = Math.min(searched + limit, LARGEST_PAGE);
      const page = await reader.list(index, { ...query, after, limit: size });
      found.push(...(await keepOwed(page)));
      after = page[size - 1];
      if (!after || found.length >= limit) return found;

      // Where matches are rare, starting from the other party is the shorter way.
      searched += size;
      const theirs =
        owedTo &&
        searched <= MOST_INVOLVEMENTS &&
        (await readAllInvolving(reader, owedTo, side, searched));
      if (theirs) {
        return keepOwed(selectByIndex(index, query, theirs) as ActionItem[]);
      }
    }
  }

  const lists = await Promise.all((owners ?? [undefined]).map(readOwnedBy));
  return lists.flat().sort(inListOrder).slice(0, limit);
}

/**
 * Every item that may be owed to these people: their own, and those of their meetings.
 * Null if they have `limit` or more of either.
 */
async function readAllInvolving(
  reader: RecordReader,
  personIds: string[],
  side: ItemSide,
  limit: number,
): Promise<ActionItem[] | null> {
  async function listTheirs<Index extends IndexName>(
    index: Index,
  ): Promise<IndexedRecord<Index>[] | null> {
    const lists = personIds.map((key) => reader.list(index, { key, limit }));
    const found = (await Promise.all(lists)).flat();
    return found.length < limit ? found : null;
  }

  const attended =
    side === "iOwe" ? await listTheirs("participationsOfPerson") : [];
  const organised = attended && (await listTheirs("meetingsOfCreator"));
  const created = organised && (await listTheirs("itemsOfCreator"));
  if (!attended || !organised || !created) return null;

  const meetingIds = new Set([
    ...attended.map(({ meetingId }) => meetingId),
    ...organised.map(({ id }) => id),
  ]);
  const inMeetings = await Promise.all(
    [...meetingIds].map((key) => reader.list("itemsOfMeeting", { key })),
  );
  const items = [...created, ...inMeetings.flat()];
  return [...new Map(items.map((item) => [item.id, item])).values()];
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
