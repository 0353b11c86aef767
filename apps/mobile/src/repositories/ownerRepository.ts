import { mayOwn } from "@minutewell/domain/actionItem/mayOwn";
import {
  distinctPeople,
  identityOf,
  isFormerMember,
} from "@minutewell/domain/people/identity";
import { readInvitedIds } from "@minutewell/domain/people/invitedIds";
import {
  type Guests,
  readKnownPeople,
} from "@minutewell/domain/people/knownPeople";
import type { Person } from "@minutewell/domain/people/personSchema";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

const MOST_LIKELY = 10;

/** The user, the meeting's invitees, then whoever else owns one of its items. */
async function readInvolved(
  reader: RecordReader,
  meetingId: string,
  personId: string,
): Promise<Person[]> {
  const [invitedIds, items] = await Promise.all([
    readInvitedIds(reader, "participantsOfMeeting", meetingId),
    reader.list("itemsOfMeeting", { key: meetingId }),
  ]);
  const people = await reader.getMany("person", [
    personId,
    ...invitedIds,
    ...items.flatMap((item) => (item.removed ? [] : item.ownerId)),
  ]);
  return distinctPeople([...people.values()]);
}

export async function readLikelyOwners(
  reader: RecordReader,
  meetingId: string,
  personId: string,
): Promise<Person[]> {
  const likely: Person[] = [];
  for (const person of await readInvolved(reader, meetingId, personId)) {
    if (await mayOwn(reader, person, personId)) likely.push(person);
    if (likely.length === MOST_LIKELY) break;
  }
  return likely;
}

/** The meeting's people, then the company's members, then guests of other meetings. */
export async function readPossibleOwners(
  reader: RecordReader,
  meetingId: string,
  personId: string,
  guests?: Guests,
): Promise<Person[]> {
  const [involved, everyone] = await Promise.all([
    readInvolved(reader, meetingId, personId),
    readKnownPeople(reader, guests),
  ]);
  const left = new Set(everyone.filter(isFormerMember).map(identityOf));
  return distinctPeople([...involved, ...everyone]).filter(
    (person) => person.id === personId || !left.has(identityOf(person)),
  );
}
