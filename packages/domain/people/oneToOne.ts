import type { RecordReader } from "../record/recordReader";

export type PeopleIndex = "participantsOfMeeting" | "inviteesOfSeries";

/** The ids of a meeting's or a series' two people. Empty unless it is a one-to-one. */
export async function readPair(
  reader: RecordReader,
  index: PeopleIndex,
  key: string,
): Promise<string[]> {
  const invited = await reader.list(index, { key });
  const ids = invited.flatMap(({ personId, removed }) =>
    removed ? [] : personId,
  );
  return ids.length === 2 ? ids : [];
}
