import type { EntityName } from "../record/entityDefinition";
import {
  type AnyRecord,
  definitionOf,
  recordKey,
} from "../record/entityRegistry";
import type { RecordReader } from "../record/recordReader";
import { idsIn } from "../record/references";

/** A meeting or a series: something with people, who see all its parts. */
export type Room = { entity: "meeting" | "series"; id: string };

/** User ids. */
export type Audience = ReadonlySet<string>;

export const NOBODY: Audience = new Set();

export const peopleOfRoom = {
  meeting: "participantsOfMeeting",
  series: "inviteesOfSeries",
} as const;

export function roomOf(entity: EntityName, record: AnyRecord): Room | null {
  if (entity === "meeting" || entity === "series") {
    return { entity, id: record.id };
  }
  const { partOf } = definitionOf(entity);
  return partOf ? { entity: partOf, id: String(record[`${partOf}Id`]) } : null;
}

export function without(audience: Audience, others: Audience): Audience {
  if (others.size === 0) return audience;
  const rest = [...audience].filter((userId) => !others.has(userId));
  return rest.length > 0 ? new Set(rest) : NOBODY;
}

async function usersAmong(
  reader: RecordReader,
  personIds: string[],
): Promise<string[]> {
  const people = await reader.getMany("person", personIds);
  return [...people.values()]
    .map(({ userId }) => userId)
    .filter((userId) => userId !== null);
}

/** A state of one company. With `rooms`, each is worked out once, so `reader` must not change. */
export type View = {
  companyId: string;
  reader: RecordReader;
  rooms?: Map<string, Promise<Audience>>;
};

/** The entities that decide who is in a room. */
export const roomEntities: readonly EntityName[] = [
  "meeting",
  "participant",
  "series",
  "seriesInvitee",
  "person",
];

async function readRoom(
  reader: RecordReader,
  { entity, id }: Room,
): Promise<Audience> {
  const room = await reader.get(entity, id);
  if (!room) return NOBODY;
  const invited = await reader.list(peopleOfRoom[entity], { key: id });
  const personIds = invited
    .filter(({ removed }) => !removed)
    .map(({ personId }) => personId);
  return new Set(await usersAmong(reader, [room.creatorId, ...personIds]));
}

export function audienceOfRoom(
  { reader, rooms }: View,
  room: Room,
): Promise<Audience> {
  const key = recordKey(room.entity, room.id);
  const audience = rooms?.get(key) ?? readRoom(reader, room);
  rooms?.set(key, audience);
  return audience;
}

/** Who sees a record in their own right. `borrowing.ts` adds those who see it by reference. */
export async function audienceOf(
  view: View,
  entity: EntityName,
  record: AnyRecord | undefined,
): Promise<Audience> {
  if (!record) return NOBODY;
  const { companyId, reader } = view;
  const room = roomOf(entity, record);
  if (room) return audienceOfRoom(view, room);
  if (entity === "company" || (entity === "person" && !record.creatorId)) {
    return new Set((await reader.get("company", companyId))?.memberIds);
  }

  // An action item, a guest or a task link: whoever it names, and its meetings' people.
  const named = [...idsIn(record, "creatorId"), ...idsIn(record, "ownerId")];
  const groups = await Promise.all([
    idsIn(record, "userId"),
    usersAmong(reader, named),
    ...idsIn(record, "meetingIds").map((id) =>
      audienceOfRoom(view, { entity: "meeting", id }),
    ),
  ]);
  return new Set(groups.flatMap((group) => [...group]));
}
