import type {
  DateTimeTimeZone,
  Event as GraphEvent,
  Recipient,
} from "@microsoft/microsoft-graph-types";
import type {
  CalendarEvent,
  CalendarPerson,
  CalendarWindow,
} from "@minutewell/domain/calendar/calendarEvent";

import type { CalendarReading, ConnectedAccount } from "../../port/providerApi";
import type { GraphClient } from "./graphClient";
import { type ListedEvent, readingOf } from "./providerReplies";

const FIELDS = [
  "iCalUId",
  "seriesMasterId",
  "subject",
  "start",
  "end",
  "isAllDay",
  "isCancelled",
  "isOrganizer",
  "responseStatus",
  "sensitivity",
  "organizer",
  "attendees",
  "hideAttendees",
] satisfies (keyof GraphEvent)[];

// Graph answers in UTC unless asked otherwise, and writes no offset.
function toInstant(time?: DateTimeTimeZone | null): number {
  return time?.timeZone === "UTC" ? Date.parse(`${time.dateTime}Z`) : NaN;
}

function statusOf(event: GraphEvent): CalendarEvent["status"] {
  if (event.isCancelled) return "cancelled";
  const answer = event.responseStatus?.response;
  return answer === "declined" ? answer : "confirmed";
}

function toEvent(
  event: GraphEvent,
  accountAddress: string | null,
): ListedEvent {
  const { organizer, attendees, isOrganizer } = event;
  const own = [accountAddress, isOrganizer && organizer?.emailAddress?.address];

  function toPerson({ emailAddress }: Recipient): CalendarPerson {
    const email = emailAddress?.address?.toLowerCase() ?? null;
    const isSelf = own.some((one) => one && one.toLowerCase() === email);
    return { name: emailAddress?.name ?? null, email, isSelf };
  }

  const people = (attendees ?? []).filter(({ type }) => type !== "resource");
  return {
    // Unlike Google's, it differs between occurrences.
    id: event.iCalUId ?? event.id ?? "",
    originalStartAt: null,
    seriesId: event.seriesMasterId ?? null,
    title: event.subject ?? "",
    startAt: toInstant(event.start),
    endAt: toInstant(event.end),
    allDay: event.isAllDay === true,
    status: statusOf(event),
    organizer: organizer ? toPerson(organizer) : null,
    invitees: event.hideAttendees ? null : people.map(toPerson),
    isPrivate: (event.sensitivity ?? "normal") !== "normal",
  };
}

export async function readGraphCalendar(
  graph: GraphClient,
  { address }: ConnectedAccount,
  { from, before }: CalendarWindow,
): Promise<CalendarReading> {
  const listed = await graph.list<GraphEvent>("calendarView", {
    startDateTime: new Date(from).toISOString(),
    endDateTime: new Date(before).toISOString(),
    $select: FIELDS.join(),
    $top: "250",
  });
  return readingOf(listed.map((event) => toEvent(event, address)));
}
