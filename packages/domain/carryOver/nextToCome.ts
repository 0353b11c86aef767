import type { Meeting } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";
import { isClosed } from "./itemRoute";

/** Ended, deleted, cancelled or missed. */
export function isOver(meeting: Meeting, now: number): boolean {
  const { status, endAt } = meeting;
  return isClosed(meeting) || (status === "scheduled" && endAt <= now);
}

/** Whether this is the occurrence that what earlier ones left behind is waiting for. */
export async function isNextToCome(
  reader: RecordReader,
  meeting: Meeting,
  now: number,
): Promise<boolean> {
  if (!meeting.seriesId || isOver(meeting, now)) return false;
  const [previous] = await reader.list("unendedMeetingsOfSeries", {
    key: meeting.seriesId,
    after: meeting,
    descending: true,
    limit: 1,
  });
  return !previous || isOver(previous, now);
}
