import type {
  CalendarInfo,
  DeviceCalendar,
} from "@minutewell/ports/deviceCalendar";
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import {
  importDeviceCalendars,
  readDeviceCalendars,
} from "../../calendars/importDeviceCalendars";
import { useFormats } from "../../contexts/FormatsContext";
import { usePorts } from "../../contexts/PortsContext";
import { useRecords } from "../../hooks/useRecords";
import { useShowFailure } from "../../hooks/useShowFailure";
import { readImportOutline } from "../../repositories/calendarRepository";
import { useReadOnly } from "../../session/useSyncStatus";
import { useWorkspace } from "../../session/WorkspaceContext";
import { showError } from "../../toast/toast";
import { CALENDAR_QUERIES, useCalendars } from "./useCalendars";

/** Keeps the phone's events among the meetings for as long as it is rendered. */
export function CalendarKeeper(): ReactNode {
  const { calendar: device, foreground } = usePorts();
  const queryClient = useQueryClient();
  const calendars = useCalendars();

  useEffect(
    () =>
      foreground.onReturn(() =>
        queryClient.invalidateQueries({ queryKey: [CALENDAR_QUERIES] }),
      ),
    [foreground, queryClient],
  );

  if (!device || !calendars) return null;
  const chosen = calendars.all.filter((calendar) => calendar.chosen);
  return <Importer device={device} chosen={chosen} />;
}

type Props = { device: DeviceCalendar; chosen: CalendarInfo[] };

function Importer({ device, chosen }: Props): null {
  const { t } = useTranslation("calendars");
  const workspace = useWorkspace();
  const { clock, personId } = workspace;
  const { today, timeZone } = useFormats();
  const readOnly = useReadOnly();

  const { data: reading, error } = useQuery({
    queryKey: [CALENDAR_QUERIES, "events", chosen, today],
    queryFn: () => readDeviceCalendars(device, chosen, clock.now()),
    staleTime: Infinity,
    // An old reading would move meetings back.
    gcTime: 0,
  });
  const starts = (reading?.calendars ?? []).flatMap(({ events }) =>
    events.map(({ startAt }) => startAt),
  );
  const { data: outline } = useRecords(["importOutline", starts], (reader) =>
    readImportOutline(reader, personId, starts),
  );
  const { mutate: enqueue } = useMutation({
    mutationFn: (task: () => Promise<void>) => task(),
    onError: useShowFailure(),
    scope: { id: "importCalendars" },
  });

  useEffect(() => {
    if (!reading || !outline) return;
    let isLatest = true;
    const options = { timeZone, readOnly, untitled: t("untitled") };
    enqueue(async () => {
      if (isLatest) await importDeviceCalendars(workspace, reading, options);
    });
    return () => {
      isLatest = false;
    };
  }, [reading, outline, workspace, timeZone, readOnly, enqueue, t]);

  useEffect(() => {
    if (error) showError(t("unreadable"));
  }, [error, t]);
  return null;
}
