import { limits } from "../limits";
import { derivedId } from "../record/derivedId";
import { emailSchema } from "../record/fieldSchemas";
import { cleanLine } from "../text/cleanText";
import { HOUR, MINUTE } from "../time/duration";
import type { CalendarEvent } from "./calendarEvent";
import type { Importer, Seen } from "./calendarPass";

const LENGTH_IF_NONE = 30 * MINUTE;

export type EventGuest = { name: string; email: string | null };

/** An event within the limits of a meeting. `guests` and `addresses` leave the user out. */
export type CleanEvent = Seen & {
  key: string;
  seriesKey: string | null;
  startAt: number;
  endAt: number;
  guests: EventGuest[];
  guestsKnown: boolean;
  isOrganizer: boolean;
};

/** The meeting's externalEventId. */
export function eventKey({ id, originalStartAt }: CalendarEvent): string {
  const event = derivedId("event", id);
  return originalStartAt === null ? event : `${event}/${originalStartAt}`;
}

export function isMeeting(event: CalendarEvent): boolean {
  return (
    event.status === "confirmed" &&
    !event.allDay &&
    event.endAt - event.startAt <= limits.meetingHours * HOUR
  );
}

export function addressOf({ name, email }: EventGuest): string {
  return email ?? name;
}

function fitLine(text: string | null): string {
  const characters = [...cleanLine(text ?? "")];
  return characters.slice(0, limits.titleLength).join("").trim();
}

export function cleanEvent(
  { ownAddress, untitled }: Importer,
  key: string,
  event: CalendarEvent,
): CleanEvent {
  const { organizer, invitees, startAt, endAt, seriesId } = event;
  const byAddress = new Map<string, EventGuest>();
  for (const person of [organizer, ...(invitees ?? [])]) {
    if (!person || person.isSelf) continue;
    const email = emailSchema.safeParse(person.email).data ?? null;
    const name =
      fitLine(person.name) || byAddress.get(email ?? "")?.name || email;
    if (name && !(email && email === ownAddress)) {
      byAddress.set(email ?? name, { name, email });
    }
  }
  const room = limits.participantsPerMeeting - 1;
  const guests = [...byAddress.values()].slice(0, room);
  return {
    key,
    seriesKey: seriesId && derivedId("event", seriesId),
    title: fitLine(event.title) || untitled,
    startAt,
    endAt: endAt > startAt ? endAt : startAt + LENGTH_IF_NONE,
    guests,
    addresses: guests.map(addressOf),
    guestsKnown: invitees !== null,
    isOrganizer: organizer?.isSelf ?? false,
  };
}
