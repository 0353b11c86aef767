type FormatSettings = {
  locale: string;
  timeZone: string;
  uses24HourClock?: boolean | null;
  /** Dates in this date's year leave the year out. */
  today: string;
};

/** A calendar date, which is the same in every zone, or an instant. */
type DateOrInstant = string | number;

export type Formats = {
  /** 10:45 */
  time(instant: number): string;
  /** The same for `HH:mm`. */
  timeOfDay(time: string): string;
  /** Whether times are shown with AM and PM. */
  twelveHours: boolean;
  /** 8 Feb */
  shortDate(value: DateOrInstant): string;
  /** Mon 8 Feb */
  weekdayDate(value: DateOrInstant): string;
  /** Monday 8 February */
  longDate(value: DateOrInstant): string;
  /** Monday 8 February 2027 */
  fullDate(value: DateOrInstant): string;
  dateWith(value: DateOrInstant, options: Intl.DateTimeFormatOptions): string;
};

function clockOptions(
  uses24HourClock?: boolean | null,
): Intl.DateTimeFormatOptions {
  if (typeof uses24HourClock !== "boolean") return { timeStyle: "short" };
  // Beside a `timeStyle`, Hermes ignores the cycle on iOS and writes 00:30 as 24:30 on Android.
  return uses24HourClock
    ? { hour: "2-digit", minute: "2-digit", hourCycle: "h23" }
    : { hour: "numeric", minute: "2-digit", hourCycle: "h12" };
}

export function createFormats(settings: FormatSettings): Formats {
  const { locale, timeZone, uses24HourClock, today } = settings;
  const formats = new Map<string, Intl.DateTimeFormat>();

  function dateWith(
    value: DateOrInstant,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const zoned = {
      timeZone: typeof value === "string" ? "UTC" : timeZone,
      ...options,
    };
    const key = JSON.stringify(zoned);
    const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, zoned);
    formats.set(key, format);
    return format.format(new Date(value));
  }

  const year = { year: "numeric" } as const;
  const long = { weekday: "long", day: "numeric", month: "long" } as const;
  const short = { day: "numeric", month: "short" } as const;

  function nearDate(
    value: DateOrInstant,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const thisYear = dateWith(value, year) === dateWith(today, year);
    return dateWith(value, thisYear ? options : { ...options, ...year });
  }

  const clock = clockOptions(uses24HourClock);
  const timeOfDay = (time: string): string =>
    dateWith(`2000-01-01T${time}:00Z`, clock);

  return {
    time: (instant) => dateWith(instant, clock),
    timeOfDay,
    twelveHours: timeOfDay("23:00").includes("11"),
    shortDate: (value) => nearDate(value, short),
    weekdayDate: (value) => nearDate(value, { weekday: "short", ...short }),
    longDate: (value) => nearDate(value, long),
    fullDate: (value) => dateWith(value, { ...long, ...year }),
    dateWith,
  };
}
