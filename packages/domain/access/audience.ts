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

export function without(audience: Audience, others: Audience): string[] {
  return [...audience].filter((userId) => !others.has(userId));
}

async function usersAmong(
  reader: RecordReader,
  personIds: string[],
): Promise<string[]> {
  const people = await reader.getMany("person", personIds);
  return [...people.values()].flatMap(({ userId }) => userId ?? []);
}

/** Who sees what in their own right. `borrowing.ts` adds those who see more by reference. */
export type Audiences = {
  ofRoom(room: Room): Promise<Audience>;
  of(entity: EntityName, record: AnyRecord | undefined): Promise<Audience>;
};

/** Remembers each room, so it holds only while `reader` does not change. */
export function createAudiences(
  reader: RecordReader,
  companyId: string,
): Audiences {
  const rooms = new Map<string, Promise<Audience>>();

  async function readRoom({ entity, id }: Room): Promise<Audience> {
    const room = await reader.get(entity, id);
    if (!room) return NOBODY;
    const invited = await reader.list(peopleOfRoom[entity], { key: id });
    const personIds = invited.flatMap(({ personId, removed }) =>
      removed ? [] : personId,
    );
    return new Set(await usersAmong(reader, [room.creatorId, ...personIds]));
  }

  function ofRoom(room: Room): Promise<Audience> {
    const key = recordKey(room.entity, room.id);
    const audience = rooms.get(key) ?? readRoom(room);
    rooms.set(key, audience);
    return audience;
  }

  async function of(
    entity: EntityName,
    record: AnyRecord | undefined,
  ): Promise<Audience> {
    if (!record) return NOBODY;
    const room = roomOf(entity, record);
    if (room) return ofRoom(room);
    if (entity === "company" || (entity === "person" && !record.creatorId)) {
      return new Set((await reader.get("company", companyId))?.memberIds);
    }

    // An action item, a guest or a task link: whoever it names, and its meetings' people.
    const named = [...idsIn(record, "creatorId"), ...idsIn(record, "ownerId")];
    const groups = await Promise.all([
      idsIn(record, "userId"),
      usersAmong(reader, named),
      ...idsIn(record, "meetingIds").map((id) =>
        ofRoom({ entity: "meeting", id }),
      ),
    ]);
    return new Set(groups.flatMap((group) => [...group]));
  }

  return { ofRoom, of };
}
