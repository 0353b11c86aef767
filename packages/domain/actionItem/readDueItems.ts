import { readOwnPersonIds } from "../people/identity";
import type { RecordReader } from "../record/recordReader";
import { addDays } from "../time/calendarDate";
import type { ActionItem } from "./actionItemSchema";

/** The user's open items that are due by `lastDate`. */
export async function readDueItems(
  reader: RecordReader,
  personId: string,
  lastDate: string,
  limit?: number,
): Promise<ActionItem[]> {
  const before = addDays(lastDate, 1);
  const lists = await Promise.all(
    (await readOwnPersonIds(reader, personId)).map((key) =>
      reader.list("openItemsOfOwner", { key, before, limit }),
    ),
  );
  return lists.flat();
}
