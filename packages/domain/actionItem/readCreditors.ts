import { readPair } from "../people/invitedIds";
import type { RecordReader } from "../record/recordReader";
import type { ActionItem } from "./actionItemSchema";

/** An item is owed to its creator and to the organiser of the meeting it began in, unless they own it. */
export async function readCreditors(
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
