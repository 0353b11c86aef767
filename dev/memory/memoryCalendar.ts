import {
  type CalendarEvent,
  startsIn,
} from "@minutewell/domain/calendar/calendarEvent";
import type {
  CalendarInfo,
  CalendarPermission,
  DeviceCalendar,
} from "@minutewell/ports/deviceCalendar";

/** What a phone holds, and what its user answers when asked for access. */
export type PhoneCalendars = {
  permission: CalendarPermission;
  answer: "granted" | "denied";
  calendars: (Partial<CalendarInfo> & {
    title: string;
    events: CalendarEvent[];
  })[];
};

/** In the system's settings, its user turns access on. */
export function createMemoryCalendar(
  initial: Partial<PhoneCalendars> = {},
  onPermission: (permission: CalendarPermission) => unknown = () => {},
): DeviceCalendar & { phone: PhoneCalendars } {
  const phone: PhoneCalendars = {
    permission: "unasked",
    answer: "granted",
    calendars: [],
    ...initial,
  };

  async function setPermission(permission: CalendarPermission): Promise<void> {
    phone.permission = permission;
    await onPermission(permission);
  }

  return {
    phone,
    permission: async () => phone.permission,
    async askPermission() {
      if (phone.permission === "unasked") await setPermission(phone.answer);
    },
    openSettings: () => setPermission("granted"),
    calendars: async () =>
      phone.calendars.map(({ events: _, ...calendar }) => ({
        id: calendar.title,
        account: "",
        ownerEmail: null,
        color: null,
        isOwn: true,
        ...calendar,
      })),
    events: async ({ title }, window) =>
      phone.calendars
        .filter((calendar) => calendar.title === title)
        .flatMap(({ events }) => events)
        .filter((event) => startsIn(window, event)),
  };
}
