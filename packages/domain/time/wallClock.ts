import { DAY, MINUTE } from "./duration";

// Wall-clock time is `YYYY-MM-DDTHH:mm`. Only `Intl.DateTimeFormat#format` is
// used, because Hermes cannot run dayjs's time zone plug-in.

const formats = new Map<string, Intl.DateTimeFormat>();

function formatIn(timeZone: string): Intl.DateTimeFormat {
  // Intl takes a name in any case, and each spelling would keep a format of its own.
  const key = timeZone.toLowerCase();
  const format =
    formats.get(key) ??
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  formats.set(key, format);
  return format;
}

export function isTimeZone(name: string): boolean {
  try {
    formatIn(name);
    return true;
  } catch {
    return false;
  }
}

export function wallClockAt(instant: number, timeZone: string): string {
  const [day, month, year, hour, minute] = formatIn(timeZone)
    .format(instant)
    .split(/\D+/);
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export function dateAt(instant: number, timeZone: string): string {
  return wallClockAt(instant, timeZone).slice(0, 10);
}

function offsetAt(instant: number, timeZone: string): number {
  const wholeMinute = Math.floor(instant / MINUTE) * MINUTE;
  return Date.parse(`${wallClockAt(wholeMinute, timeZone)}:00Z`) - wholeMinute;
}

/** As in RFC 5545, a repeated time is its first pass, and a skipped one moves on by the gap. */
export function instantAt(wallClock: string, timeZone: string): number {
  const asUtc = Date.parse(`${wallClock}:00Z`);
  const byOldOffset = asUtc - offsetAt(asUtc - DAY, timeZone);
  if (wallClockAt(byOldOffset, timeZone) === wallClock) return byOldOffset;
  const byNewOffset = asUtc - offsetAt(asUtc + DAY, timeZone);
  return wallClockAt(byNewOffset, timeZone) === wallClock
    ? byNewOffset
    : byOldOffset;
}

export function startOfDate(date: string, timeZone: string): number {
  return instantAt(`${date}T00:00`, timeZone);
}
