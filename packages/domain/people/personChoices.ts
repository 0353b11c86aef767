import { foldText } from "../text/foldText";
import type { AddressEntry } from "./parseAddressList";
import type { PersonChoice } from "./personCommands";
import type { Person } from "./personSchema";

/** Equal for two choices of the same person. */
export function choiceKey({ id, name, email }: PersonChoice): string {
  return email ?? id ?? name?.toLowerCase() ?? "";
}

/** Adds those who are not among the chosen yet. */
export function withChoices(
  chosen: readonly PersonChoice[],
  more: readonly PersonChoice[],
): PersonChoice[] {
  const all = [...chosen, ...more];
  return [...new Map(all.map((each) => [choiceKey(each), each])).values()];
}

/** Puts the known person in place of their address, or of a full name that only they have. */
export function recognise(
  entries: readonly AddressEntry[],
  known: readonly Person[],
): PersonChoice[] {
  const people = new Map<string, Person | null>();
  for (const person of known) {
    const name = foldText(person.name);
    people.set(name, people.has(name) ? null : person);
  }
  const byEmail = new Map(known.map((person) => [person.email, person]));
  return entries.map(
    (entry) =>
      (entry.email
        ? byEmail.get(entry.email)
        : people.get(foldText(entry.name ?? ""))) ?? entry,
  );
}
