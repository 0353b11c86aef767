import { isUnlisted } from "../meeting/holdsWork";
import type { RecordReader } from "../record/recordReader";
import { type MeetingPassages, readPassages } from "./passages";
import { holdsTerms, type SearchQuery, searchable } from "./searchQuery";

/** What a query matches in these meetings, taken from the records as they are now. */
export async function readResults(
  reader: RecordReader,
  meetingIds: string[],
  { terms, kind }: SearchQuery,
): Promise<MeetingPassages[]> {
  const results = await Promise.all(
    meetingIds.map(async (meetingId) => {
      const { meeting, passages } = await readPassages(reader, meetingId);
      const unlisted = meeting && (await isUnlisted(reader, meeting));
      const matches = passages.filter(
        (passage) =>
          (!kind || passage.kind === kind) &&
          holdsTerms(searchable(passage.text), terms),
      );
      return { meetingId, meeting, passages: unlisted ? [] : matches };
    }),
  );
  return results.filter(({ passages }) => passages.length > 0);
}
