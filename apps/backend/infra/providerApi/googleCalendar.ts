import { calendar, type calendar_v3 } from "@googleapis/calendar";
import type {
  CalendarEvent,
  CalendarPerson,
  CalendarWindow,
} from "@minutewell/domain/calendar/calendarEvent";

import type { CalendarReading, ConnectedAccount } from "../../port/providerApi";
import { type GoogleOptions, listFromGoogle } from "./googleClient";
import { type ListedEvent, readingOf } from "./providerReplies";

type GoogleEvent = calendar_v3.Schema$Event;

function toInstant(time?: calendar_v3.Schema$EventDateTime): number {
  return Date.parse(time?.dateTime ?? time?.date ?? "");
}

function toPerson(person: calendar_v3.Schema$EventAttendee): CalendarPerson {
  const { displayName = null, email = null, self } = person;
  return { name: displayName, email, isSelf: self === true };
}

function statusOf({ status, attendees }: GoogleEvent): CalendarEvent["status"] {
  if (status === "cancelled") return status;
  const answer = attendees?.find(({ self }) => self)?.responseStatus;
  return answer === "declined" ? answer : "confirmed";
}

function toEvent(event: GoogleEvent): ListedEvent {
  const { attendees = [], organizer, originalStartTime, start } = event;
  // A meeting shows its invitees to each other, which this event does not.
  const hidesGuests =
    event.attendeesOmitted || event.guestsCanSeeOtherGuests === false;
  const isByPerson =
    organizer && !organizer.email?.endsWith(".calendar.google.com");
  return {
    id: event.iCalUID ?? event.id ?? "",
    originalStartAt: toInstant(originalStartTime) || null,
    seriesId: event.recurringEventId ?? null,
    title: event.summary ?? "",
    startAt: toInstant(start),
    endAt: toInstant(event.end),
    allDay: !start?.dateTime,
    status: statusOf(event),
    organizer: isByPerson ? toPerson(organizer) : null,
    invitees: hidesGuests
      ? null
      : attendees.filter(({ resource }) => !resource).map(toPerson),
    isPrivate: ["private", "confidential"].includes(event.visibility ?? ""),
  };
}

export async function readGoogleCalendar(
  options: GoogleOptions,
  account: ConnectedAccount,
  { from, before }: CalendarWindow,
): Promise<CalendarReading> {
  const { events } = calendar({ ...options, version: "v3" });
  const query = {
    calendarId: "primary",
    timeMin: new Date(from).toISOString(),
    timeMax: new Date(before).toISOString(),
    singleEvents: true,
    // Not birthdays, focus time or working locations.
    eventTypes: ["default"],
    maxResults: 2_500,
  };
  const listed = await listFromGoogle<GoogleEvent>(
    account,
    (bearer, pageToken) => events.list({ ...query, pageToken }, bearer),
  );
  return readingOf(listed.map(toEvent));
}
