import type {
  CalendarEvent,
  CalendarWindow,
} from "@minutewell/domain/calendar/calendarEvent";

export type CalendarPermission = "granted" | "denied" | "unasked";

export type CalendarInfo = {
  id: string;
  title: string;
  /** The name of the account that it belongs to. */
  account: string;
  /** The address under which the user is invited, where the system tells. */
  ownerEmail: string | null;
  color: string | null;
  /** The user's own, not holidays, birthdays or a colleague's. It counts until they choose otherwise. */
  isOwn: boolean;
};

/** The phone's calendars, which the app only reads. */
export type DeviceCalendar = {
  permission(): Promise<CalendarPermission>;
  askPermission(): Promise<void>;
  openSettings(): Promise<void>;
  calendars(): Promise<CalendarInfo[]>;
  /** At least every event that starts in the window. */
  events(
    calendar: CalendarInfo,
    window: CalendarWindow,
  ): Promise<CalendarEvent[]>;
};
