import type {
  CalendarEvent,
  CalendarPerson,
} from "@minutewell/domain/calendar/calendarEvent";
import { DAY, MINUTE } from "@minutewell/domain/time/duration";

import type { PhoneCalendars } from "../memory/memoryCalendar";

/** "Ben Okafor" is ben@example.com. */
export function sampleInvitees(...names: string[]): CalendarPerson[] {
  return names.map((name) => ({
    name,
    email: `${name.split(" ")[0]?.toLowerCase()}@example.com`,
    isSelf: false,
  }));
}

export function sampleEvent(
  title: string,
  start: string | number,
  details: Partial<CalendarEvent> = {},
): CalendarEvent {
  const startAt = new Date(start).getTime();
  return {
    id: title,
    originalStartAt: null,
    seriesId: null,
    title,
    startAt,
    endAt: startAt + 30 * MINUTE,
    allDay: false,
    status: "confirmed",
    organizer: null,
    invitees: [],
    ...details,
  };
}

/** Occurrences as a phone reports them: all with the same id. */
export function weekly(first: CalendarEvent, count: number): CalendarEvent[] {
  return Array.from({ length: count }, (_, week) => {
    const shift = week * 7 * DAY;
    const startAt = first.startAt + shift;
    const times = { startAt, endAt: first.endAt + shift };
    return { ...first, ...times, seriesId: first.id, originalStartAt: startAt };
  });
}

/** Placed around the week of `now`, in the device's time zone. */
export function sampleCalendars(now: number): PhoneCalendars["calendars"] {
  function afterSunday(days: number, hour: number): number {
    const date = new Date(now);
    date.setDate(date.getDate() - date.getDay() + days);
    return date.setHours(hour, 0, 0, 0);
  }
  const team = sampleInvitees("Ana Ruiz", "Ben Okafor", "Cleo Lindqvist");

  return [
    {
      title: "Work",
      account: "Northwind",
      color: "#2563EB",
      events: [
        ...weekly(
          sampleEvent("Design critique", afterSunday(-3, 14), {
            invitees: team,
          }),
          7,
        ),
        sampleEvent("Contract renewal", afterSunday(9, 15), {
          invitees: sampleInvitees("Ana Ruiz", "Ben Okafor", "Priya Nair"),
        }),
        sampleEvent("Webinar", afterSunday(10, 17), { status: "declined" }),
        sampleEvent("Offsite", afterSunday(12, 0), { allDay: true }),
      ],
    },
    {
      title: "Home",
      account: "On this phone",
      color: "#0D9488",
      events: [sampleEvent("Dentist", afterSunday(8, 8))],
    },
    {
      title: "Football fixtures",
      account: "Subscribed",
      color: "#9333EA",
      isOwn: false,
      events: [sampleEvent("Rovers at home", afterSunday(13, 15))],
    },
  ];
}
