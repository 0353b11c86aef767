import type {
  CalendarInfo,
  CalendarPermission,
} from "@minutewell/ports/deviceCalendar";
import { skipToken, useQuery } from "@tanstack/react-query";

import { usePorts } from "../../contexts/PortsContext";
import { usePreference } from "../../hooks/usePreference";
import { useShowFailure } from "../../hooks/useShowFailure";

/** Begins the key of every query that reads the phone's calendars. */
export const CALENDAR_QUERIES = "deviceCalendar";

export type Calendars = {
  permission: CalendarPermission;
  all: (CalendarInfo & { chosen: boolean })[];
  choose(id: string, chosen: boolean): void;
  askPermission(): Promise<unknown>;
  openSettings(): Promise<unknown>;
};

/** Null where the device has no calendar, and until it has answered. */
export function useCalendars(): Calendars | null {
  const { calendar: device } = usePorts();
  const showFailure = useShowFailure();
  const [choices, setChoices] = usePreference<Record<string, boolean>>(
    "calendars",
    {},
  );
  const { data, refetch } = useQuery({
    queryKey: [CALENDAR_QUERIES, "access"],
    queryFn: device
      ? async () => {
          const permission = await device.permission();
          const all = permission === "granted" ? await device.calendars() : [];
          return { permission, all };
        }
      : skipToken,
    staleTime: Infinity,
  });
  if (!device || !data || !choices) return null;

  return {
    permission: data.permission,
    all: data.all.map((calendar) => ({
      ...calendar,
      chosen: choices[calendar.id] ?? calendar.isOwn,
    })),
    choose: (id, chosen) => setChoices({ ...choices, [id]: chosen }),
    askPermission: () =>
      device.askPermission().then(() => refetch(), showFailure),
    openSettings: () => device.openSettings().catch(showFailure),
  };
}
