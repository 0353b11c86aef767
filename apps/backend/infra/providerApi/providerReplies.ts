import type { CalendarEvent } from "@minutewell/domain/calendar/calendarEvent";
import { SECOND } from "@minutewell/domain/time/duration";

import {
  type CalendarReading,
  ProviderError,
  type ProviderFault,
} from "../../port/providerApi";

const faultOfStatus: Record<number, ProviderFault> = {
  400: "invalid",
  401: "denied",
  403: "denied",
  404: "gone",
  410: "gone",
};

export function refusalOf(
  { status, headers }: Pick<Response, "status" | "headers">,
  reason = "",
  fault = faultOfStatus[status] ?? "unavailable",
): ProviderError {
  const retryAfter = (Number(headers.get("Retry-After")) || 0) * SECOND;
  return new ProviderError(fault, `Status ${status} ${reason}`, retryAfter);
}

/** The providers' types make every field optional. A reply without this one is no answer. */
export function required<Value>(value: Value | null | undefined): Value {
  if (value) return value;
  throw new ProviderError("unavailable", "The reply is incomplete");
}

/** A time that could not be read is NaN. */
export type ListedEvent = CalendarEvent & { isPrivate: boolean };

function isPrivateAppointment(event: ListedEvent): boolean {
  const people = [event.organizer, ...(event.invitees ?? [])];
  return event.isPrivate && people.every((one) => !one || one.isSelf);
}

export function readingOf(listed: ListedEvent[]): CalendarReading {
  const isReadable = ({ id, startAt, endAt }: ListedEvent): boolean =>
    id !== "" && !Number.isNaN(startAt + endAt);
  return {
    events: listed.filter(
      (event) => isReadable(event) && !isPrivateAppointment(event),
    ),
    // A cancelled entry may be no more than an id; its absence says the same.
    complete: listed.every(
      (event) => isReadable(event) || event.status === "cancelled",
    ),
  };
}
