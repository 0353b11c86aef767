import { create, type Write } from "../change/change";
import { groupBy } from "../groupBy";
import { findByEmail } from "../people/personCommands";
import { reservedId } from "../record/reservedId";
import type { Importer, Seen } from "./calendarPass";
import { addressOf, type CleanEvent, type EventGuest } from "./cleanEvent";

/** The person behind each guest, created if the user knows nobody with that address. */
export async function personIdsOf(
  { editor, personIds }: Importer,
  guests: EventGuest[],
): Promise<string[]> {
  const creatorId = editor.personId;
  const unmet = groupBy(
    guests.filter((guest) => !personIds.has(addressOf(guest))),
    addressOf,
  );
  const writes = await Promise.all(
    [...unmet].map(async ([address, [guest]]): Promise<Write[]> => {
      const known = guest.email && (await findByEmail(editor, guest.email));
      const id = known
        ? known.id
        : reservedId({ personId: creatorId }, address);
      personIds.set(address, id);
      return known ? [] : [create("person", id, { ...guest, creatorId })];
    }),
  );
  await editor.generate(writes.flat());
  return guests.flatMap((guest) => personIds.get(addressOf(guest)) ?? []);
}

/** The invitations that stand, other than the user's own, each with its person's address. */
export async function withAddresses<
  Invitation extends { personId: string; removed: boolean },
>(
  { editor, isMe }: Importer,
  invitations: Invitation[],
): Promise<(Invitation & { address: string })[]> {
  const others = invitations.filter(
    ({ personId, removed }) => !removed && !isMe(personId),
  );
  const people = await editor.getMany(
    "person",
    others.map(({ personId }) => personId),
  );
  return others.flatMap((invitation) => {
    const person = people.get(invitation.personId);
    return person ? [{ ...invitation, address: addressOf(person) }] : [];
  });
}

/** Whom the calendar has invited and which addresses it has dropped, or null if neither. */
export function guestChanges(
  seen: Seen,
  event: CleanEvent,
): { added: EventGuest[]; dropped: string[] } | null {
  if (!event.guestsKnown) return null;
  const [before, now] = [new Set(seen.addresses), new Set(event.addresses)];
  const added = event.guests.filter((guest) => !before.has(addressOf(guest)));
  const dropped = seen.addresses.filter((address) => !now.has(address));
  return added.length + dropped.length > 0 ? { added, dropped } : null;
}

/** What to remember of an event. Invitees who could not be read count as unchanged. */
export function seenOf(event: CleanEvent, earlier: Seen = event): Seen {
  const { addresses } = event.guestsKnown ? event : earlier;
  return { title: event.title, addresses };
}
