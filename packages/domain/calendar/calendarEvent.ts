import { DAY } from "../time/duration";

const DAYS_BACK = 7;
const DAYS_AHEAD = 30;

export const calendarSources = ["device", "google", "m365"] as const;

export type CalendarSource = (typeof calendarSources)[number];

export type CalendarPerson = {
  name: string | null;
  email: string | null;
  /** The calendar's owner, whose address there need not be their account's. */
  isSelf: boolean;
};

/** One event, or one occurrence, as any calendar reports it. The import cleans its text. */
export type CalendarEvent = {
  /** Stays the same when the event moves. Occurrences may share it. */
  id: string;
  /** Where an occurrence was before any move; null if `id` alone names it. */
  originalStartAt: number | null;
  /** Shared by the occurrences of a recurring event. */
  seriesId: string | null;
  title: string;
  startAt: number;
  endAt: number;
  allDay: boolean;
  status: "confirmed" | "declined" | "cancelled";
  organizer: CalendarPerson | null;
  /** People, not rooms. Null where they could not be read. */
  invitees: CalendarPerson[] | null;
};

/** Bounds on an event's start. */
export type CalendarWindow = { from: number; before: number };

export function importWindow(now: number): CalendarWindow {
  return { from: now - DAYS_BACK * DAY, before: now + DAYS_AHEAD * DAY };
}

export function startsIn(
  { from, before }: CalendarWindow,
  { startAt }: { startAt: number },
): boolean {
  return startAt >= from && startAt < before;
}
