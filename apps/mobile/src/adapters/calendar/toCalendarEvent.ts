import type {
  CalendarEvent,
  CalendarPerson,
} from "@minutewell/domain/calendar/calendarEvent";
import type { Attendee, Event } from "expo-calendar/legacy";

// iOS gives a URL and says who the user is; Android gives an address.
type NativePerson = Partial<
  Pick<Attendee, "name" | "email" | "url" | "isCurrentUser">
>;

// Google gives rooms and shared calendars addresses, and does not always say what they are.
const NO_PERSON = /\.calendar\.google\.com$/;

// iOS may append the original start to the id of an edited occurrence.
const OCCURRENCE_SUFFIX = /\/RID=\d+$/;

function instantOf(date: string | Date): number {
  return new Date(date).getTime();
}

export function toCalendarEvent(
  event: Event,
  attendees: Attendee[] | null,
  ownerEmail: string | null,
): CalendarEvent {
  function toPerson(person: NativePerson): CalendarPerson {
    const email =
      person.email || person.url?.match(/^mailto:([^?]+)/i)?.[1] || null;
    const isOwner =
      !!email && email.toLowerCase() === ownerEmail?.toLowerCase();
    return {
      name: person.name || null,
      email,
      isSelf: person.isCurrentUser ?? isOwner,
    };
  }
  const isPerson = ({ email, isSelf }: CalendarPerson): boolean =>
    isSelf || !NO_PERSON.test(email ?? "");

  function statusOf(): CalendarEvent["status"] {
    // iOS spells it with two l's, and the package's types with one.
    if (/^cancell?ed$/.test(event.status)) return "cancelled";
    const own = attendees?.find((attendee) => toPerson(attendee).isSelf);
    return own?.status === "declined" ? "declined" : "confirmed";
  }

  const { originalId, originalStartDate, startDate, organizerEmail } = event;
  const id = (originalId || event.id).replace(OCCURRENCE_SUFFIX, "");
  const repeats = event.recurrenceRule || event.isDetached || originalId;
  const organizer = toPerson(event.organizer ?? { email: organizerEmail });
  return {
    id,
    seriesId: repeats ? id : null,
    originalStartAt: repeats ? instantOf(originalStartDate ?? startDate) : null,
    title: event.title ?? "",
    startAt: instantOf(startDate),
    endAt: instantOf(event.endDate || startDate),
    allDay: event.allDay,
    status: statusOf(),
    organizer:
      (event.organizer || organizerEmail) && isPerson(organizer)
        ? organizer
        : null,
    invitees:
      attendees
        ?.filter(({ type }) => type !== "room" && type !== "resource")
        .map(toPerson)
        .filter(isPerson) ?? null,
  };
}
