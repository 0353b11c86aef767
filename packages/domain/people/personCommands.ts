import { create, update, type Write } from "../change/change";
import type { Editor } from "../change/editor";
import { emailSchema, nameSchema } from "../record/fieldSchemas";
import { RuleError } from "../ruleError";
import { readOwnPersonIds } from "./identity";
import type { AddressEntry } from "./parseAddressList";
import type { Person } from "./personSchema";

/** Someone picked from the suggestions, or else as they were typed. */
export type PersonChoice = AddressEntry & { id?: string };

/**
 * The person behind each choice. A bare name finds only the user's own guests
 * without an address, so a namesake never gets to see a meeting by accident.
 */
export async function findOrCreatePeople(
  editor: Editor,
  choices: readonly PersonChoice[],
): Promise<Person[]> {
  const hasBareNames = choices.some(({ id, email }) => !id && !email);
  const found = hasBareNames ? await readGuestsByName(editor) : new Map();
  const writes: Write[] = [];

  async function idOf(choice: AddressEntry): Promise<string> {
    const email = choice.email?.toLowerCase() || null;
    const name = choice.name ?? email ?? "";
    const key = email ?? nameKey(name);
    let id =
      found.get(key) ?? (email && (await findByEmail(editor, email))?.id);
    if (!id) {
      id = editor.newId();
      writes.push(
        create("person", id, { name, email, creatorId: editor.personId }),
      );
    }
    found.set(key, id);
    return id;
  }

  const ids: string[] = [];
  for (const choice of choices) ids.push(choice.id ?? (await idOf(choice)));
  await editor.change(writes);
  return Promise.all(ids.map((id) => editor.require("person", id)));
}

export async function findOrCreatePerson(
  editor: Editor,
  choice: PersonChoice,
): Promise<Person> {
  const [person] = await findOrCreatePeople(editor, [choice]);
  return person as Person;
}

/** Members keep their own details; a guest's are up to whoever added them. */
export function canCorrect(
  person: Person,
  isMe: (personId: string) => boolean,
): boolean {
  return !person.userId && isMe(person.creatorId ?? "");
}

export async function correctGuest(
  editor: Editor,
  personId: string,
  { name, email }: Pick<Person, "name" | "email">,
): Promise<void> {
  const guest = await editor.require("person", personId);
  const ownIds = await readOwnPersonIds(editor, editor.personId);
  if (!canCorrect(guest, (id) => ownIds.includes(id))) {
    throw new RuleError("notAllowed");
  }
  const moved = (emailSchema.safeParse(email).data ?? email) !== guest.email;
  await editor.change([
    update("person", personId, moved ? { name, email } : { name }),
  ]);
}

function nameKey(name: string): string {
  return (nameSchema.safeParse(name).data ?? name).toLowerCase();
}

export async function findByEmail(
  editor: Editor,
  email: string,
): Promise<Person | undefined> {
  const people = await editor.list("peopleWithEmail", { key: email });
  return people.find(({ creatorId }) => !creatorId) ?? people[0];
}

async function readGuestsByName(editor: Editor): Promise<Map<string, string>> {
  const ownIds = await readOwnPersonIds(editor, editor.personId);
  return new Map(
    (await editor.list("people"))
      .filter(
        (person) =>
          !person.email && canCorrect(person, (id) => ownIds.includes(id)),
      )
      .map(({ id, name }) => [nameKey(name), id]),
  );
}
