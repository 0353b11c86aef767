import {
  type CalendarEvent,
  type CalendarWindow,
  importWindow,
} from "@minutewell/domain/calendar/calendarEvent";
import type {
  CalendarMemory,
  CalendarPass,
} from "@minutewell/domain/calendar/calendarPass";
import { importCalendar } from "@minutewell/domain/calendar/importCalendar";
import { HOUR } from "@minutewell/domain/time/duration";
import type {
  CalendarInfo,
  DeviceCalendar,
} from "@minutewell/ports/deviceCalendar";

import type { Workspace } from "../session/WorkspaceContext";

const MEMORY_KEY = "calendarMemory";

/** The events of each chosen calendar, by its id. */
type Reading = {
  window: CalendarWindow;
  calendars: { id: string; events: CalendarEvent[] }[];
};

type Options = Pick<CalendarPass, "timeZone" | "untitled"> & {
  readOnly: boolean;
};

export async function readDeviceCalendars(
  device: DeviceCalendar,
  chosen: CalendarInfo[],
  now: number,
): Promise<Reading> {
  // Within the hour, unchanged calendars give an equal reading, which is not imported again.
  const window = importWindow(now - (now % HOUR));
  const calendars = await Promise.all(
    chosen.map(async (calendar) => ({
      id: calendar.id,
      events: await device.events(calendar, window),
    })),
  );
  return { window, calendars };
}

/** Untouched events of calendars that are not in the reading disappear; their other meetings stay as they are. */
export async function importDeviceCalendars(
  { replica, keyValues }: Pick<Workspace, "replica" | "keyValues">,
  { window, calendars }: Reading,
  { readOnly, ...options }: Options,
): Promise<void> {
  const stored = (await keyValues.getItem(MEMORY_KEY)) ?? "{}";
  const memories: Record<string, CalendarMemory> = JSON.parse(stored);
  await replica.mirror(async (editor) => {
    for (const { id, events } of calendars) {
      memories[id] = await importCalendar(editor, {
        ...options,
        source: "device",
        window,
        events,
        complete: true,
        memory: memories[id] ?? null,
      });
    }
  });
  // While read-only, shared meetings have not followed their events, so that is still to do.
  const updated = JSON.stringify(memories);
  if (!readOnly && updated !== stored) {
    await keyValues.setItem(MEMORY_KEY, updated);
  }
}
