import { isCalledOff, type Meeting } from "../meeting/meetingSchema";
import type { IndexQuery, RecordReader } from "../record/recordReader";

const PAGE_SIZE = 5;

async function findMeeting(
  reader: RecordReader,
  index: "meetingsOfSeries" | "heldMeetingsOfSeries",
  query: IndexQuery,
  matches: (meeting: Meeting) => boolean,
): Promise<Meeting | null> {
  const page = await reader.list(index, { ...query, limit: PAGE_SIZE });
  const found = page.find(matches);
  if (found || page.length < PAGE_SIZE) return found ?? null;
  return findMeeting(reader, index, { ...query, after: page.at(-1) }, matches);
}

/** The occurrences on either side of this one, held or not. */
export async function readNeighbours(
  reader: RecordReader,
  meeting: Meeting,
): Promise<{ previous: Meeting | null; next: Meeting | null }> {
  const key = meeting.seriesId;
  if (!key) return { previous: null, next: null };
  const find = (descending: boolean): Promise<Meeting | null> =>
    findMeeting(
      reader,
      "meetingsOfSeries",
      { key, after: meeting, descending },
      (other) => !other.deleted && !isCalledOff(other),
    );
  return { previous: await find(true), next: await find(false) };
}

/** The latest earlier occurrence that has minutes. */
export async function readPreviousEnded(
  reader: RecordReader,
  { seriesId, startAt }: Meeting,
): Promise<Meeting | null> {
  if (!seriesId) return null;
  return findMeeting(
    reader,
    "heldMeetingsOfSeries",
    { key: seriesId, before: startAt, descending: true },
    ({ status }) => status === "ended",
  );
}

/** When the series next meets, seen from this occurrence: itself if it is still to come. */
export async function readNextMeeting(
  reader: RecordReader,
  { seriesId, startAt, status }: Meeting,
  now: number,
): Promise<Meeting | null> {
  if (!seriesId) return null;
  const [next] = await reader.list("unendedMeetingsOfSeries", {
    key: seriesId,
    from: Math.max(status === "scheduled" ? startAt : startAt + 1, now + 1),
    limit: 1,
  });
  return next ?? null;
}
