import type { CompanyState } from "../access/companyState";
import type { Delivery } from "../meeting/mailingSchema";
import { withMailing } from "../minutes/mailing";
import type { Person } from "../people/personSchema";
import { type EntityName, entityNames } from "../record/entityDefinition";
import { type AnyFields, definitionOf } from "../record/entityRegistry";
import { groupIds } from "../record/groupIds";
import { idsIn, references } from "../record/references";

const BLANK = "…";

// What is left of a record that someone else's still names.
const husks: { [Entity in EntityName]?: AnyFields } = {
  person: { name: BLANK, email: null },
  series: { title: BLANK, recurrenceRule: null },
  meeting: { title: BLANK, externalEventId: null, deleted: true },
};

/** Clears the optional references to these records, and returns the ids that others still need. */
async function release(
  { records, referrers }: CompanyState,
  target: EntityName,
  ids: string[],
): Promise<Set<string>> {
  const named = new Set<string>();
  for (const reference of references) {
    if (reference.target !== target) continue;
    const { entity, field } = reference;
    const stored = await referrers(reference, ids);
    const kept = await records.getMany(
      entity,
      stored.map(({ id }) => id),
    );
    const isOptional =
      target !== "person" && field in definitionOf(entity).defaults;
    for (const record of kept.values()) {
      if (isOptional)
        await records.putAny(entity, { ...record, [field]: null });
      else for (const id of idsIn(record, field)) named.add(id);
    }
  }
  return named;
}

// A delivery that was made stays, since the minutes count as sent by it. No other is owed any more.
async function blankDeliveries(
  { records, referrers }: CompanyState,
  people: Person[],
): Promise<void> {
  const invitations = await referrers(
    { entity: "participant", field: "personId" },
    people.map(({ id }) => id),
  );
  const meetings = await records.getMany(
    "meeting",
    invitations.map(({ meetingId }) => String(meetingId)),
  );
  const isTheirs = ({ email }: Delivery): boolean =>
    people.some((person) => person.email === email);
  for (const meeting of meetings.values()) {
    const { mailing } = meeting;
    if (!mailing?.deliveries.some(isTheirs)) continue;
    const deliveries = mailing.deliveries.flatMap((delivery) => {
      if (!isTheirs(delivery)) return delivery;
      return delivery.status === "sent" ? { ...delivery, email: BLANK } : [];
    });
    await records.put(
      "meeting",
      deliveries.length > 0
        ? withMailing(meeting, { ...mailing, deliveries })
        : { ...meeting, mailing: null },
    );
  }
}

/** Erases a deleted account's address, and what only that account could see. */
export async function erasePrivateRecords(
  state: CompanyState,
  userId: string,
  privateRecords: { entity: EntityName; id: string }[],
): Promise<void> {
  const { records } = state;
  const people = await records.list("peopleOfUser", { key: userId });
  await blankDeliveries(state, people);
  const own = people.find(({ creatorId }) => !creatorId);
  // Without the address nothing ties a linked guest to them, so each becomes a former member too.
  for (const person of people) {
    const { name } = own ?? person;
    await records.put("person", {
      ...person,
      name,
      email: null,
      creatorId: null,
    });
  }
  const idsByEntity = new Map(groupIds(privateRecords));
  for (const entity of [...entityNames].reverse()) {
    const ids = idsByEntity.get(entity) ?? [];
    const stillNamed = await release(state, entity, ids);
    for (const [id, record] of await records.getMany(entity, ids)) {
      await (stillNamed.has(id)
        ? records.putAny(entity, { ...record, ...husks[entity] })
        : records.erase(entity, id));
    }
  }
}
