import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { dateAt } from "@minutewell/domain/time/wallClock";

export type ListEntry = { key: string } & (
  | { kind: "day"; date: string }
  | { kind: "next"; meeting: Meeting }
  | { kind: "row"; meeting: Meeting; first: boolean; last: boolean }
) & {
    /** Follows another card of the same day. */
    spaced?: boolean;
  };

/** A heading for each day, then its meetings as one card, which the next meeting's own card splits. */
export function listEntries(
  meetings: readonly Meeting[],
  nextId: string | undefined,
  timeZone: string,
): ListEntry[] {
  const entries: ListEntry[] = [];
  let day: string | undefined;
  for (const meeting of meetings) {
    const date = dateAt(meeting.startAt, timeZone);
    if (date !== day) entries.push({ kind: "day", key: date, date });
    const previous = entries.at(-1);
    const entry = { key: meeting.id, meeting, spaced: date === day };
    day = date;

    if (meeting.id === nextId) {
      entries.push({ ...entry, kind: "next" });
    } else if (previous?.kind === "row") {
      previous.last = false;
      entries.push({
        ...entry,
        kind: "row",
        spaced: false,
        first: false,
        last: true,
      });
    } else {
      entries.push({ ...entry, kind: "row", first: true, last: true });
    }
  }
  return entries;
}
