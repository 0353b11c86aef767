import type { CompanyState } from "../access/companyState";
import type { FieldsOf } from "../record/entityRegistry";
import { handOver } from "./handOver";

type Team = Omit<FieldsOf<"company">, "memberIds"> & {
  /** Each address is verified. */
  members: { id: string; personId: string; name: string; email: string }[];
};

const UNSTAMPED = { updatedAt: 0, editTimes: {} };

/** Makes the company's record and its members' people match the accounts. */
export async function mirrorTeam(
  state: CompanyState,
  { members, ...company }: Team,
  now: number,
): Promise<void> {
  const { companyId, records } = state;
  const memberIds = members.map(({ id }) => id);
  const earlier = await records.get("company", companyId);
  for (const userId of earlier?.memberIds ?? []) {
    if (!memberIds.includes(userId)) await handOver(state, userId, now);
  }
  await records.put("company", {
    ...company,
    ...UNSTAMPED,
    id: companyId,
    memberIds,
  });

  const people = await records.list("people");
  for (const { id: userId, personId, name, email } of members) {
    const own = people.filter((person) => person.userId === userId);
    if (!own.some(({ id }) => id === personId)) {
      await records.put("person", {
        ...UNSTAMPED,
        id: personId,
        name,
        email,
        userId,
        creatorId: null,
      });
    }
    for (const person of own) {
      if (
        person.email !== email ||
        (!person.creatorId && person.name !== name)
      ) {
        await records.put("person", { ...person, name, email });
      }
    }
  }
}
