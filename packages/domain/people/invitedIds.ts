import type { RecordReader } from "../record/recordReader";

export type PeopleIndex = "participantsOfMeeting" | "inviteesOfSeries";

/** The ids of a meeting's or a series' people, without those who were removed. */
export async function readInvitedIds(
  reader: RecordReader,
  index: PeopleIndex,
  key: string,
): Promise<string[]> {
  const invited = await reader.list(index, { key });
  return invited.flatMap(({ personId, removed }) => (removed ? [] : personId));
}

/** The same, but empty unless it is a one-to-one. */
export async function readPair(
  reader: RecordReader,
  index: PeopleIndex,
  key: string,
): Promise<string[]> {
  const ids = await readInvitedIds(reader, index, key);
  return ids.length === 2 ? ids : [];
}
