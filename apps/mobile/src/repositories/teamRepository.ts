import { readKnownPeople } from "@minutewell/domain/people/knownPeople";
import type { RecordReader } from "@minutewell/domain/record/recordReader";
import type { Team } from "@minutewell/protocol/account/companyEndpoints";

export type SyncedTeam = Omit<Team, "invitations">;

/** Null until the first sync has brought the company. */
export async function readTeam(
  reader: RecordReader,
  companyId: string,
): Promise<SyncedTeam | null> {
  const company = await reader.get("company", companyId);
  if (!company) return null;
  const memberIds = new Set(company.memberIds);
  const members = (await readKnownPeople(reader, "some")).flatMap(
    ({ userId: id, name, email }) =>
      id && email && memberIds.has(id) ? { id, name, email } : [],
  );
  return { company, members };
}
