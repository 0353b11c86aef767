import { peopleOfRoom, type Room } from "../access/audience";
import type { CompanyState } from "../access/companyState";
import type { EntityName } from "../record/entityDefinition";
import type { FieldsOf, RecordOf } from "../record/entityRegistry";
import type { RecordReader } from "../record/recordReader";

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

async function findHeir(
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
    await records.put("person", { ...person, userId: null });
  }
  for (const entity of ["series", "meeting"] as const) {
    for (const room of await naming(entity, "creatorId")) {
      const creatorId = await findHeir(records, { entity, id: room.id });
      if (creatorId) await records.putAny(entity, { ...room, creatorId });
    }
  }
  for (const item of await naming("actionItem", "ownerId")) {
    if (item.status !== "open") continue;
    const meeting = await records.require("meeting", item.meetingId);
    const ownerId = await findSigner(records, [
      meeting.creatorId,
      item.creatorId,
    ]);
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
