import type { Person } from "@minutewell/domain/people/personSchema";

function firstWord({ name }: Person): string {
  return name.replace(/ .*/, "");
}

/** The first name, unless it is a title such as "Dr." or one of the others has it too. */
export function shortName(
  person: Person,
  others: readonly Person[] = [],
): string {
  const first = firstWord(person);
  const isShared = others.some(
    (other) => other !== person && firstWord(other) === first,
  );
  return isShared || first.endsWith(".") ? person.name : first;
}
