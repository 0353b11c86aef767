import { MINUTE } from "@minutewell/domain/time/duration";
import { dateAt } from "@minutewell/domain/time/wallClock";
import { createFormats } from "@minutewell/i18n/formats";
import { type ReactNode, useMemo } from "react";

import { FormatsContext } from "../../contexts/FormatsContext";
import { usePorts } from "../../contexts/PortsContext";
import { useTick } from "../../hooks/useTick";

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
