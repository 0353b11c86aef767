import type { EntityName } from "../record/entityDefinition";
import { type AnyRecord, recordKey } from "../record/entityRegistry";
import {
  audienceOf,
  audienceOfRoom,
  type Room,
  roomOf,
  type View,
} from "./audience";
import { canBeBorrowed } from "./borrowing";
import { type CompanyState, unchangedRooms } from "./companyState";

export type Member = { userId: string; personId: string };

/** A member who is making changes, and their standing so far. */
export type Actor = Member & {
  /** One user may be several people. */
  is(personId: unknown): Promise<boolean>;
  isIn(room: Room): Promise<boolean>;
  sees(entity: EntityName, record: AnyRecord): Promise<boolean>;
};

export function createActor(
  state: CompanyState,
  { userId, personId }: Member,
): Actor {
  const { companyId, records, holders } = state;
  const view = (): View => ({
    companyId,
    reader: records,
    rooms: unchangedRooms(state),
  });
  // Being in a meeting is settled once for all of the actor's changes.
  const entered = new Set<string>();

  async function is(id: unknown): Promise<boolean> {
    if (typeof id !== "string") return false;
    return (await records.get("person", id))?.userId === userId;
  }

  async function isIn(room: Room): Promise<boolean> {
    const key = recordKey(room.entity, room.id);
    if (entered.has(key)) return true;
    const found =
      (await is((await records.get(room.entity, room.id))?.creatorId)) ||
      (await audienceOfRoom(view(), room)).has(userId);
    if (found && room.entity === "meeting") entered.add(key);
    return found;
  }

  async function sees(entity: EntityName, record: AnyRecord): Promise<boolean> {
    if (record.userId === userId) return true;
    const room = roomOf(entity, record);
    const inOwnRight = room
      ? await isIn(room)
      : (await audienceOf(view(), entity, record)).has(userId);
    if (inOwnRight || !canBeBorrowed(entity, record)) return inOwnRight;
    const found = await holders(entity, [record.id]);
    return found.get(record.id)?.has(userId) ?? false;
  }

  return { userId, personId, is, isIn, sees };
}
