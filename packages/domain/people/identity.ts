import { groupBy } from "../groupBy";
import type { RecordReader } from "../record/recordReader";
import type { Person } from "./personSchema";

/** Equal for two people records that stand for the same human. */
export function identityOf({
  id,
  userId,
  email,
  name,
  editTimes,
}: Person): string {
  // A deleted account's people have no address, but lost their user at the same instant.
  const leftAt = editTimes.userId;
  return userId ?? email ?? (leftAt ? `${leftAt} ${name}` : id);
}

/** Someone's own person that has lost its user. A local user's looks the same. */
export function isFormerMember({ userId, creatorId }: Person): boolean {
  return !userId && !creatorId;
}

/** Whether this is a former member, or a guest who stands for one. */
export async function hasLeft(
  reader: RecordReader,
  person: Person,
): Promise<boolean> {
  if (!person.email || person.userId) return isFormerMember(person);
  const sameHuman = await reader.list("peopleWithEmail", { key: person.email });
  return sameHuman.some(isFormerMember);
}

/** Each human once, where they first appear. */
export function distinctPeople(people: readonly Person[]): Person[] {
  return [...groupBy(people, identityOf).values()].map(([first]) => first);
}

/** This person and all others linked to the same user: everyone who is "me". */
export async function readOwnPersonIds(
  reader: RecordReader,
  personId: string,
): Promise<string[]> {
  const userId = (await reader.get("person", personId))?.userId;
  if (!userId) return [personId];
  const people = await reader.list("peopleOfUser", { key: userId });
  return people.map((person) => person.id);
}

/** The ids of this person and of all others with their identity. */
export async function readSameHuman(
  reader: RecordReader,
  personId: string,
): Promise<string[]> {
  const person = await reader.get("person", personId);
  if (!person || person.userId) return readOwnPersonIds(reader, personId);
  const alike = await (person.email
    ? reader.list("peopleWithEmail", { key: person.email })
    : reader.list("peopleKnownByName", { key: person.name }));
  return alike.flatMap((each) =>
    identityOf(each) === identityOf(person) ? each.id : [],
  );
}
