import { MINUTE } from "@minutewell/domain/time/duration";
import { dateAt } from "@minutewell/domain/time/wallClock";
import { createFormats, type Formats } from "@minutewell/i18n/formats";
import type { RegionSettings } from "@minutewell/ports/region";
import { createContext, type ReactNode, useMemo } from "react";

import { useTick } from "../hooks/useTick";
import { usePorts } from "./PortsContext";
import { useRequiredContext } from "./useRequiredContext";

type DeviceFormats = Formats & RegionSettings & { today: string };

const FormatsContext = createContext<DeviceFormats | null>(null);

/** Looks again each minute, so that midnight and a new time zone reach open screens. */
export function FormatsProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { clock, region } = usePorts();
  const now = useTick(clock, MINUTE);
  const { locale, timeZone, uses24HourClock, firstWeekday, currency } =
    region.current();
  const today = dateAt(now, timeZone);

  const formats = useMemo(() => {
    const settings = { locale, timeZone, uses24HourClock, today };
    return { ...settings, firstWeekday, currency, ...createFormats(settings) };
  }, [locale, timeZone, uses24HourClock, firstWeekday, currency, today]);

  return <FormatsContext value={formats}>{children}</FormatsContext>;
}

export function useFormats(): DeviceFormats {
  return useRequiredContext(FormatsContext);
}
