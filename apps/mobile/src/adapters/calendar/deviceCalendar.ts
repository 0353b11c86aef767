import { DAY } from "@minutewell/domain/time/duration";
import type {
  CalendarInfo,
  DeviceCalendar,
} from "@minutewell/ports/deviceCalendar";
import { listEvents } from "expo-calendar";
// The package's root API is a stub in Expo Go.
import * as Calendar from "expo-calendar/legacy";
import { openSettings } from "expo-linking";
import { Platform } from "react-native";

import { toCalendarEvent } from "./toCalendarEvent";

// A Google calendar that the user has added has an address of its own.
const SECOND_CALENDAR = /@group\.calendar\.google\.com$/;

function toInfo(calendar: Calendar.Calendar): CalendarInfo {
  const { id, title, source, color, ownerAccount, accessLevel } = calendar;
  const account = source?.name ?? "";
  const isColleagues =
    ownerAccount?.includes("@") &&
    !SECOND_CALENDAR.test(ownerAccount) &&
    ownerAccount !== account &&
    accessLevel !== "owner";
  return {
    id,
    title: title || account,
    account,
    ownerEmail: isColleagues ? account : (ownerAccount ?? null),
    color: color ?? null,
    isOwn: calendar.allowsModifications && !isColleagues,
  };
}

// Android fails the whole call if one attendee has no name.
function readAttendees({
  id,
  startDate,
}: Calendar.Event): Promise<Calendar.Attendee[] | null> {
  return Calendar.getAttendeesForEventAsync(id, {
    instanceStartDate: startDate,
  }).catch(() => null);
}

// Android gives an event's status only through the root API, which fails in Expo Go.
async function readCancelledIds(
  ...range: Parameters<typeof listEvents>
): Promise<string[]> {
  if (Platform.OS !== "android") return [];
  const events = await listEvents(...range).catch(() => []);
  return events.flatMap(({ id, status }) => (status === "canceled" ? id : []));
}

export function createDeviceCalendar(): DeviceCalendar | null {
  return {
    async permission() {
      const { status, granted } = await Calendar.getCalendarPermissionsAsync();
      if (granted) return "granted";
      return status === "undetermined" ? "unasked" : "denied";
    },
    async askPermission() {
      await Calendar.requestCalendarPermissionsAsync();
    },
    openSettings,
    async calendars() {
      // Without the type, iOS wants access to reminders as well.
      const all = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
      // Android lists no events for a hidden calendar, which would look as if all were cancelled.
      return all
        .filter(
          ({ isVisible, isSynced }) =>
            (isVisible ?? true) && (isSynced ?? true),
        )
        .map(toInfo);
    },
    async events({ id, ownerEmail }, { from, before }) {
      // Android returns only the events that lie wholly inside the range.
      const [start, end] = [new Date(from - DAY), new Date(before + DAY)];
      const [events, cancelledIds] = await Promise.all([
        Calendar.getEventsAsync([id], start, end),
        readCancelledIds([id], start, end),
      ]);
      // Occurrences share their attendees until one is edited, and each look-up is slow.
      const known = new Map<string, ReturnType<typeof readAttendees>>();
      return Promise.all(
        events.map(async (event) => {
          const key = `${event.id} ${event.isDetached && event.startDate}`;
          const attendees = known.get(key) ?? readAttendees(event);
          known.set(key, attendees);
          const read = toCalendarEvent(event, await attendees, ownerEmail);
          return cancelledIds.includes(event.id)
            ? { ...read, status: "cancelled" }
            : read;
        }),
      );
    },
  };
}
