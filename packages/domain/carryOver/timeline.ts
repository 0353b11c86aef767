import type { RecordEdit } from "../change/workingSet";
import { isCalledOff, type Meeting } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";
import { isWaiting } from "../series/occurrence";

/**
 * When the meetings of a series started and ended among the edits being settled.
 * One push from a device that was offline can hold weeks of them.
 */
export type Timeline = {
  /** When the meeting stopped waiting: zero if before these edits, Infinity if it has not. */
  begunAt(meeting: Meeting): number;
  /** When it stopped taking items, likewise. */
  closedAt(meeting: Meeting): number;
  /** The earliest occurrence after `meeting` that still took items at that time. */
  nextOpen(meeting: Meeting, at: number): Promise<Meeting | undefined>;
  /** The first occurrence after `meeting` to be started from that time on. */
  nextStarted(meeting: Meeting, at: number): Meeting | undefined;
};

export function createTimeline(
  reader: RecordReader,
  seriesId: string,
  edits: RecordEdit<Meeting>[],
): Timeline {
  const started: Meeting[] = [];
  const ended = new Map<string, Meeting>();
  for (const { before, after } of edits) {
    if (after?.seriesId !== seriesId || after.deleted) continue;
    // An upload creates meetings that were held long ago; only a start moves the timer.
    const uploaded = !before && !after.timerRevision;
    const was = before?.status ?? "scheduled";
    if (uploaded || after.status === was) continue;
    if (was === "scheduled") started.push(after);
    if (after.status === "ended") ended.set(after.id, after);
  }
  started.sort((a, b) => (a.startedAt ?? 0) - (b.startedAt ?? 0));
  const unendedAfter = new Map<string, Meeting[]>();

  function closedAt(meeting: Meeting): number {
    const { id, status, deleted } = meeting;
    if (status !== "ended" && !deleted && !isCalledOff(meeting))
      return Infinity;
    return ended.get(id)?.endedAt ?? 0;
  }

  // The server could not follow an item into a meeting that only this device has.
  async function readNextUnended(after: Meeting): Promise<Meeting[]> {
    const query = { key: seriesId, after, limit: 1 };
    const next = await reader.list("unendedMeetingsOfSeries", query);
    return next[0]?.deviceOnly ? readNextUnended(next[0]) : next;
  }

  return {
    begunAt: (meeting) =>
      isWaiting(meeting)
        ? Infinity
        : (started.find(({ id }) => id === meeting.id)?.startedAt ?? 0),
    closedAt,
    async nextOpen(meeting, at) {
      const unended =
        unendedAfter.get(meeting.id) ?? (await readNextUnended(meeting));
      unendedAfter.set(meeting.id, unended);
      return [...unended, ...ended.values()]
        .filter((other) => isLater(other, meeting) && closedAt(other) > at)
        .sort((a, b) => (isLater(a, b) ? 1 : -1))[0];
    },
    nextStarted: (meeting, at) =>
      started.find(
        (other) => isLater(other, meeting) && (other.startedAt ?? 0) >= at,
      ),
  };
}

/** The order of a series' indexes: by start, then by id. */
export function isLater(meeting: Meeting, than: Meeting): boolean {
  return meeting.startAt === than.startAt
    ? meeting.id > than.id
    : meeting.startAt > than.startAt;
}
