import {
  distinctPeople,
  isFormerMember,
} from "@minutewell/domain/people/identity";
import { readInvitedIds } from "@minutewell/domain/people/invitedIds";
import { readKnownPeople } from "@minutewell/domain/people/knownPeople";
import type { Person } from "@minutewell/domain/people/personSchema";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

// The server would pass a former member's item on to the meeting's creator.
function offered(people: Person[], personId: string): Person[] {
  return distinctPeople(people).filter(
    (person) => person.id === personId || !isFormerMember(person),
  );
}

/** The user, the meeting's invitees, then whoever else owns one of its items. */
export async function readLikelyOwners(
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
  return offered([...people.values()], personId);
}

/** The likely owners, then the company's members, then guests of other meetings. */
export async function readPossibleOwners(
  reader: RecordReader,
  meetingId: string,
  personId: string,
): Promise<Person[]> {
  const [likely, everyone] = await Promise.all([
    readLikelyOwners(reader, meetingId, personId),
    readKnownPeople(reader),
  ]);
  return offered([...likely, ...everyone], personId);
}
