import type { ActionItem } from "../actionItem/actionItemSchema";
import type { RecordReader } from "../record/recordReader";
import { peopleOfRoom, type Room } from "./audience";

/** The person under whom a member signs, if this person is a member's. */
async function findSigner(
  reader: RecordReader,
  personIds: string[],
): Promise<string | undefined> {
  const people = await reader.getMany("person", personIds);
  const key = personIds.map((id) => people.get(id)?.userId).find(Boolean);
  if (!key) return;
  const own = await reader.list("peopleOfUser", { key });
  return own.find(({ creatorId }) => !creatorId)?.id;
}

/** Who takes over a leaver's meeting or series: its earliest remaining member. */
export async function findRoomHeir(
  reader: RecordReader,
  { entity, id }: Room,
): Promise<string | undefined> {
  const invited = await reader.list(peopleOfRoom[entity], { key: id });
  return findSigner(
    reader,
    invited
      .sort((a, b) => a.order - b.order)
      .flatMap(({ personId, removed }) => (removed ? [] : personId)),
  );
}

/** Who takes over a leaver's open item: the creator of its meeting, or else its own. */
export async function findItemHeir(
  reader: RecordReader,
  item: ActionItem,
): Promise<string | undefined> {
  const meeting = await reader.require("meeting", item.meetingId);
  return findSigner(reader, [meeting.creatorId, item.creatorId]);
}
