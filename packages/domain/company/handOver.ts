import type { CompanyState } from "../access/companyState";
import { findItemHeir, findRoomHeir } from "../access/heirs";
import type { EntityName } from "../record/entityDefinition";
import type { FieldsOf, RecordOf } from "../record/entityRegistry";

/**
 * Someone has left: their meetings and series pass to the earliest remaining
 * participant, and their open items to each meeting's creator.
 */
export async function handOver(
  { records, referrers }: CompanyState,
  userId: string,
  now: number,
): Promise<void> {
  const people = await records.list("peopleOfUser", { key: userId });

  async function naming<E extends EntityName>(
    entity: E,
    field: keyof FieldsOf<E> & string,
    ids = people.map(({ id }) => id),
  ): Promise<Iterable<RecordOf<E>>> {
    const found = await referrers({ entity, field }, ids);
    return (
      await records.getMany(
        entity,
        found.map(({ id }) => id),
      )
    ).values();
  }

  for (const person of people) {
    const editTimes = { ...person.editTimes, userId: now };
    await records.put("person", { ...person, userId: null, editTimes });
  }
  for (const entity of ["series", "meeting"] as const) {
    for (const room of await naming(entity, "creatorId")) {
      const creatorId = await findRoomHeir(records, { entity, id: room.id });
      if (creatorId) await records.putAny(entity, { ...room, creatorId });
    }
  }
  for (const item of await naming("actionItem", "ownerId")) {
    if (item.status !== "open") continue;
    const ownerId = await findItemHeir(records, item);
    if (ownerId) await records.put("actionItem", { ...item, ownerId });
  }

  // They stay in the minutes of what was held, and are expected at nothing more.
  for (const invitee of await naming("seriesInvitee", "personId")) {
    await records.put("seriesInvitee", {
      ...invitee,
      removed: true,
      appliesFrom: now,
      editTimes: { ...invitee.editTimes, removed: now, appliesFrom: now },
    });
  }
  for (const participant of await naming("participant", "personId")) {
    const meeting = await records.require("meeting", participant.meetingId);
    if (meeting.status === "scheduled" && meeting.startAt >= now) {
      await records.put("participant", { ...participant, removed: true });
    }
  }
  for (const { id } of await naming("taskLink", "userId", [userId])) {
    await records.erase("taskLink", id);
  }
}
