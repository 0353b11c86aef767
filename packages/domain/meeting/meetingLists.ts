import type { IndexQuery, RecordReader } from "../record/recordReader";
import { isUnlisted } from "./holdsWork";
import { type Meeting, meetingStatuses } from "./meetingSchema";

export type MeetingPage = { meetings: Meeting[]; hasMore: boolean };

/** A page of the status index, without the cancelled meetings that hold nothing. */
async function readListed(
  reader: RecordReader,
  query: IndexQuery & { limit: number },
): Promise<Meeting[]> {
  const page = await reader.list("meetingsWithStatus", query);
  const listed: Meeting[] = [];
  for (const meeting of page) {
    if (!(await isUnlisted(reader, meeting))) listed.push(meeting);
  }
  const limit = query.limit - listed.length;
  if (limit === 0 || page.length < query.limit) return listed;
  const after = page.at(-1);
  return [...listed, ...(await readListed(reader, { ...query, after, limit }))];
}

/** The first meetings of several ranges of the status index, as one list by start. */
async function readMerged(
  reader: RecordReader,
  ranges: (IndexQuery & { key: Meeting["status"] })[],
  { limit, descending }: { limit: number; descending?: boolean },
): Promise<MeetingPage> {
  const lists = await Promise.all(
    ranges.map((range) =>
      readListed(reader, {
        ...range,
        descending,
        limit: limit + 1,
      }),
    ),
  );
  const all = lists.flat();
  all.sort((a, b) => (a.startAt - b.startAt) * (descending ? -1 : 1));
  return { meetings: all.slice(0, limit), hasMore: all.length > limit };
}

/** Live meetings, and those from today on that have not begun. */
export function readUpcoming(
  reader: RecordReader,
  startOfToday: number,
  limit: number,
): Promise<MeetingPage> {
  return readMerged(
    reader,
    [{ key: "live" }, { key: "scheduled", from: startOfToday }],
    { limit },
  );
}

/** Ended meetings, and those from before today that were never held; the latest first. */
export function readPast(
  reader: RecordReader,
  startOfToday: number,
  limit: number,
): Promise<MeetingPage> {
  return readMerged(
    reader,
    [{ key: "ended" }, { key: "scheduled", before: startOfToday }],
    { limit, descending: true },
  );
}

/** Meetings that have begun or are due by this instant; the latest first. */
export function readUpTo(
  reader: RecordReader,
  instant: number,
  limit: number,
): Promise<MeetingPage> {
  return readMerged(
    reader,
    [
      { key: "ended" },
      { key: "live" },
      { key: "scheduled", before: instant + 1 },
    ],
    { limit, descending: true },
  );
}

/** Every meeting that starts within these bounds, the cancelled ones too. */
export async function readStartingIn(
  reader: RecordReader,
  bounds: { from: number; before: number },
): Promise<Meeting[]> {
  const lists = await Promise.all(
    meetingStatuses.map((key) =>
      reader.list("meetingsWithStatus", { key, ...bounds }),
    ),
  );
  return lists.flat();
}
