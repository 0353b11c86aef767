import type { Meeting } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";
import { reservedId } from "../record/reservedId";
import { MINUTE } from "../time/duration";
import { dateAt, instantAt, isTimeZone } from "../time/wallClock";
import type { Recurrence } from "./recurrence";
import type { Series } from "./seriesSchema";

export type Schedule = Recurrence & { lengthMinutes: number };

/** False for a series whose occurrences a calendar supplies, or whose zone this runtime does not know. */
export function hasRule(series: Series): series is Series & Schedule {
  return (
    series.recurrenceRule !== null &&
    series.firstStart !== null &&
    isTimeZone(series.timeZone)
  );
}

export function occurrenceId(seriesId: string, slot: string): string {
  return reservedId({ roomId: seriesId }, slot);
}

export function timesOn(
  schedule: Schedule,
  slot: string,
): Pick<Meeting, "startAt" | "endAt"> {
  const { firstStart, timeZone, lengthMinutes } = schedule;
  const startAt = instantAt(slot + firstStart.slice(10), timeZone);
  return { startAt, endAt: startAt + lengthMinutes * MINUTE };
}

/** A meeting's place among the rule's dates, also where it has no slot. */
export function placeOf(meeting: Meeting, { timeZone }: Series): string {
  return meeting.slot ?? dateAt(meeting.startAt, timeZone);
}

export function isWaiting({ status, cancelled, deleted }: Meeting): boolean {
  return status === "scheduled" && !cancelled && !deleted;
}

/** The order of a series' indexes: by start, then by id. */
export function isLater(meeting: Meeting, than: Meeting): boolean {
  return meeting.startAt === than.startAt
    ? meeting.id > than.id
    : meeting.startAt > than.startAt;
}

/** Whether it still follows its series. A cancelled one does, since it may come back. */
export function isUnbegun({ status, deleted }: Meeting): boolean {
  return status === "scheduled" && !deleted;
}

export async function readUnbegun(
  reader: RecordReader,
  seriesId: string,
  from: number,
): Promise<Meeting[]> {
  const query = { key: seriesId, from };
  return (await reader.list("meetingsOfSeries", query)).filter(isUnbegun);
}
