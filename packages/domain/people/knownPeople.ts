import type { RecordReader } from "../record/recordReader";
import { foldText } from "../text/foldText";
import { identityOf } from "./identity";
import type { Person } from "./personSchema";

/** Years of meetings bring thousands of guests, and only a search needs them all. */
export type Guests = "all" | "some";

const SOME_GUESTS = 200;

/** Whom this user can pick, each once: members, then guests, by name. */
export async function readKnownPeople(
  reader: RecordReader,
  guests: Guests = "all",
): Promise<Person[]> {
  if (guests === "all") return inPickingOrder(await reader.list("people"));
  const [latest, members] = await Promise.all([
    reader.list("people", { descending: true, limit: SOME_GUESTS }),
    reader.list("membersEver"),
  ]);
  return inPickingOrder([...latest.reverse(), ...members]);
}

function inPickingOrder(people: Person[]): Person[] {
  const known = new Map<string, Person>();
  for (const person of people) {
    const identity = identityOf(person);
    if (!known.has(identity) || !person.creatorId) known.set(identity, person);
  }
  const { compare } = new Intl.Collator();
  return [...known.values()].sort(
    (a, b) => Number(!a.userId) - Number(!b.userId) || compare(a.name, b.name),
  );
}

/** Those whose name or address holds every typed word, beginnings of words first. */
export function matchPeople(
  people: readonly Person[],
  typed: string,
): Person[] {
  const words = foldText(typed).split(/\s+/).filter(Boolean);
  const atStart: Person[] = [];
  const inside: Person[] = [];
  for (const person of people) {
    const name = foldText(person.name);
    const text = ` ${name} ${person.email ?? ""}`;
    const begins = (word: string): boolean => text.includes(` ${word}`);
    if (words.every(begins)) atStart.push(person);
    else if (words.every((word) => begins(word) || name.includes(word))) {
      inside.push(person);
    }
  }
  return [...atStart, ...inside];
}
