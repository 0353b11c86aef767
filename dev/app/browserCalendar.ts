import type { DeviceCalendar } from "@minutewell/ports/deviceCalendar";

import {
  createMemoryCalendar,
  type PhoneCalendars,
} from "../memory/memoryCalendar";
import { sampleCalendars } from "./sampleCalendars";

const KEY = "standIn/calendar";

/**
 * Gives the browser a phone's calendars, which `setCalendar({ … })` in the
 * console changes. Unless `always`, only a browser that has stored some gets any.
 */
export function openBrowserCalendar({
  always,
}: {
  always: boolean;
}): DeviceCalendar | null {
  const stored = localStorage.getItem(KEY);
  if (!stored && !always) return null;
  const settings: Partial<PhoneCalendars> = JSON.parse(stored ?? "{}");
  const calendar = createMemoryCalendar(
    { calendars: sampleCalendars(Date.now()), ...settings },
    (permission) => setCalendar({ permission }),
  );

  function setCalendar(changes: Partial<PhoneCalendars>): void {
    Object.assign(calendar.phone, changes);
    localStorage.setItem(KEY, JSON.stringify(Object.assign(settings, changes)));
    // On a phone, the user would now return from another app.
    document.dispatchEvent(new Event("visibilitychange"));
  }

  Object.assign(globalThis, { setCalendar });
  return calendar;
}
