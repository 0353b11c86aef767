import { peopleOfRoom, type Room } from "../access/audience";
import type { Write } from "../change/change";
import type { RecordReader } from "../record/recordReader";
import { isReservedFor, reservedId } from "../record/reservedId";
import type { Importer } from "./calendarPass";
import type { CleanEvent } from "./cleanEvent";

// The user's own is among them, so only people who are invited together arrive at the same ids.
function addressesOf(
  { ownAddress }: Importer,
  { guests }: CleanEvent,
): string[] {
  const all = [ownAddress, ...guests.map(({ email }) => email)];
  return all.filter((address) => address !== null).sort();
}

function idOf(
  importer: Importer,
  event: CleanEvent,
  ...name: number[]
): string {
  const addresses = addressesOf(importer, event);
  const { personId } = importer.editor;
  const holder = importer.ownAddress ? { addresses } : { personId };
  return reservedId(holder, event.title, ...addresses, ...name);
}

/** Later attempts are for when another event has taken the first. */
export function eventMeetingId(
  importer: Importer,
  event: CleanEvent,
  attempt = 0,
): string {
  return idOf(importer, event, attempt, event.startAt);
}

export function eventSeriesId(
  importer: Importer,
  event: CleanEvent,
  attempt = 0,
): string {
  return idOf(importer, event, attempt);
}

/** Shows the server that the id of this new meeting or series is kept for the user. */
export function withEventAddresses(
  importer: Importer,
  event: CleanEvent,
  creation: Write,
): Write {
  if (!importer.ownAddress) return creation;
  return { ...creation, eventAddresses: addressesOf(importer, event) };
}

/** For creating it again. They are those of its first people, unless one has been corrected. */
export async function readEventAddresses(
  reader: RecordReader,
  { entity, id }: Room,
): Promise<string[] | undefined> {
  const invited = await reader.list(peopleOfRoom[entity], { key: id });
  const addresses: string[] = [];
  for (const { personId } of invited.sort((a, b) => a.order - b.order)) {
    const email = (await reader.get("person", personId))?.email;
    if (!email || addresses.includes(email)) continue;
    addresses.push(email);
    if (isReservedFor({ addresses }, id)) return addresses;
  }
  return undefined;
}
