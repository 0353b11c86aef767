import type { Write } from "../change/change";
import { mergeFields } from "../change/mergeFields";
import type { WorkingSet } from "../change/workingSet";
import type { EntityName } from "../record/entityDefinition";
import type { AnyRecord } from "../record/entityRegistry";
import { pairIdOf } from "../record/pairId";
import type { RecordReader } from "../record/recordReader";
import { reservedId } from "../record/reservedId";
import { audienceOf } from "./audience";
import type { CompanyState } from "./companyState";

// A new address makes a guest someone else. A teammate who had not heard of it
// meant the old one, so their writes say which they saw.

const GUEST_FIELDS: { [Entity in EntityName]?: string } = {
  participant: "personId",
  seriesInvitee: "personId",
  actionItem: "ownerId",
};

/** On a device: sets the `guestAddress` of each write that invites a guest, or gives them an item. */
export async function noteGuestAddresses(
  reader: RecordReader,
  writes: readonly Write[],
): Promise<void> {
  const named = new Map<Write, string>();
  for (const write of writes) {
    const { entity, id, fields } = write;
    const field = GUEST_FIELDS[entity];
    if (!field) continue;
    if (field in fields) named.set(write, String(fields[field]));
    else if (entity === "participant" || entity === "seriesInvitee") {
      named.set(write, (await reader.require(entity, id)).personId);
    }
  }
  if (named.size === 0) return;
  const people = await reader.getMany("person", named.values());
  for (const [write, personId] of named) {
    const person = people.get(personId);
    if (!person?.creatorId || person.userId) continue;
    write.guestAddress = person.email;
    write.guestAddressAt = person.editTimes.email;
  }
}

/**
 * On the server, after a change is applied to `draft`: where a write would bring
 * a new address into something that its giver cannot see, or rests on a refused
 * correction, the writer gets a guest of their own with the address that they saw.
 */
export async function keepGuestAsSeen(
  { companyId, records }: CompanyState,
  draft: WorkingSet,
  write: Write,
  { editedAt, personId }: { editedAt: number; personId: string },
): Promise<void> {
  const { action, entity, id, fields, guestAddress: email = null } = write;
  const field = GUEST_FIELDS[entity];
  const after: AnyRecord | undefined = await draft.get(entity, id);
  if (!field || !after) return;
  const guest = await draft.require("person", String(after[field]));
  if (!guest.creatorId || guest.email === email) return;

  const ownId = reservedId({ personId }, guest.id, email ?? "");
  const meant: AnyRecord = { ...after, [field]: ownId };
  meant.id = pairIdOf(entity, meant) ?? id;
  const held = meant.id !== id && (await draft.get(entity, meant.id));
  if (!held) {
    const before: AnyRecord | undefined = await records.get(entity, id);
    const wasNamed = before?.[field] === guest.id && !before.removed;
    if (wasNamed || after.removed) return;
    const { userId } = await draft.require("person", guest.creatorId);
    const audience = await audienceOf(
      { companyId, reader: draft },
      entity,
      after,
    );
    // With their own address on the guest, its creator would be in through this very write.
    const isGiverIn = userId && userId !== guest.userId && audience.has(userId);
    const isNewer = (guest.editTimes.email ?? 0) >= (write.guestAddressAt ?? 0);
    if (isGiverIn && isNewer) return;

    if (!(await draft.get("person", ownId))) {
      const own = { id: ownId, email, userId: null, creatorId: personId };
      await draft.put("person", { ...guest, ...own, editTimes: {} });
    }
    await draft.putAny(entity, meant);
  } else if (action === "update") {
    await draft.putAny(entity, mergeFields(entity, held, fields, editedAt));
  }

  if (meant.id === id) return;
  // Withdrawn and not erased, since the writer's next changes may name it.
  const withdrawal =
    entity === "seriesInvitee"
      ? { removed: true, appliesFrom: 0 }
      : { removed: true };
  const at = Math.max(1, editedAt, ...Object.values(after.editTimes));
  await draft.putAny(entity, mergeFields(entity, after, withdrawal, at));
}
