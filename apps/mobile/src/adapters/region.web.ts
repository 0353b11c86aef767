import type { Region } from "@minutewell/ports/region";

type LocaleWithWeek = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

export function createRegion(): Region {
  return {
    current() {
      const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions();
      const week = (new Intl.Locale(locale) as LocaleWithWeek).getWeekInfo?.();
      return {
        locale,
        timeZone,
        uses24HourClock: null,
        // Intl counts Monday as 1 and Sunday as 7.
        firstWeekday: (week?.firstDay ?? 1) % 7,
        currency: null,
      };
    },
  };
}
