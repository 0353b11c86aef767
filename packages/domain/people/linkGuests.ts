import type { WorkingSet } from "../change/workingSet";

/**
 * Links guests to the member who has their address. Only the server runs it,
 * where the address of a person with a user is always the verified one.
 */
export async function linkGuests(records: WorkingSet): Promise<void> {
  const addresses = records
    .editsOf("person")
    .flatMap(({ after }) => after?.email ?? []);
  await Promise.all(
    [...new Set(addresses)].map(async (key) => {
      const people = await records.list("peopleWithEmail", { key });
      const userId = people.find((person) => person.userId)?.userId;
      for (const person of people) {
        if (userId && !person.userId) {
          await records.put("person", { ...person, userId });
        }
      }
    }),
  );
}
