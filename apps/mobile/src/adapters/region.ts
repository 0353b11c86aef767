import { isTimeZone } from "@minutewell/domain/time/wallClock";
import type { Region } from "@minutewell/ports/region";
import { getCalendars, getLocales } from "expo-localization";

export function createRegion(): Region {
  return {
    current() {
      const [{ languageTag, currencyCode }] = getLocales();
      const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
      return {
        locale: languageTag,
        timeZone: timeZone && isTimeZone(timeZone) ? timeZone : "UTC",
        uses24HourClock: uses24hourClock,
        // The module counts Sunday as 1.
        firstWeekday: firstWeekday ? firstWeekday - 1 : 1,
        currency: currencyCode,
      };
    },
  };
}
