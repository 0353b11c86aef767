import { calendarDateSchema } from "../record/fieldSchemas";
import { cleanLine } from "../text/cleanText";
import { foldText } from "../text/foldText";
import { addDays, daysBetween, weekdayOf } from "./calendarDate";

type Context = { today: string; locale: string };

const NEAR_DAYS = ["yesterday", "today", "tomorrow"];
const FILLER = /^(?:st|nd|rd|th|er|of|de|on|the|this|next|[年月日])$/;
// A date without a year is the next such day, unless it has only just passed.
const DAYS_JUST_PASSED = 60;

const sampleDays = {
  month: Array.from({ length: 12 }, (_, month) => Date.UTC(2023, month, 1)),
  weekday: Array.from({ length: 7 }, (_, day) => Date.UTC(2023, 0, 1 + day)),
};

/** The one month or weekday, counted from 0, whose English or local name starts so. */
function findName(
  part: keyof typeof sampleDays,
  word: string,
  locale: string,
): number | undefined {
  for (const language of [locale, "en"]) {
    const format = new Intl.DateTimeFormat(language, {
      [part]: "long",
      calendar: "gregory",
      timeZone: "UTC",
    });
    const found = sampleDays[part].flatMap((day, index) =>
      foldText(format.format(day)).startsWith(word) ? index : [],
    );
    if (found.length === 1) return found[0];
  }
  return undefined;
}

function writesMonthFirst(locale: string): boolean {
  const sample = new Intl.DateTimeFormat(locale, { timeZone: "UTC" }).format(
    Date.UTC(2003, 10, 25),
  );
  return sample.indexOf("11") < sample.indexOf("25");
}

function dateOf(
  [day = "", month = "", year]: (string | undefined)[],
  today: string,
): string | null {
  const thisYear = Number(today.slice(0, 4));
  const years = year
    ? [year.length === 2 ? `20${year}` : year]
    : [thisYear - 1, thisYear, thisYear + 1];
  return (
    years
      .map(
        (each) => `${each}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`,
      )
      .filter((date) => calendarDateSchema.safeParse(date).success)
      .find((date) => year || daysBetween(date, today) <= DAYS_JUST_PASSED) ??
    null
  );
}

/**
 * Reads `tomorrow`, `fri`, `8 Feb`, `2027-02-08` or `8/2/27` as a calendar date;
 * otherwise null. The locale says whether the day or the month comes first.
 */
export function parseDate(
  typed: string,
  { today, locale }: Context,
): string | null {
  const text = foldText(cleanLine(typed)).replace(/\([^()]*\)$/, "");
  const numbers: string[] = text.match(/\d+/g) ?? [];
  const words = (text.match(/[^\d\s.,/-]+/g) ?? []).filter(
    (word) => !FILLER.test(word),
  );
  const word = words.at(-1);
  if (words.length > 2 || numbers.length > 3) return null;

  if (!word) {
    if (numbers[0]?.length === 4) return dateOf(numbers.reverse(), today);
    const [first, second, year] = numbers;
    return writesMonthFirst(locale)
      ? dateOf([second, first, year], today)
      : dateOf(numbers, today);
  }

  if (numbers.length > 0) {
    const month = findName("month", word, locale);
    if (month === undefined || numbers.length > 2) return null;
    const [day, year] = numbers[0]?.length === 4 ? numbers.reverse() : numbers;
    return dateOf([day, String(month + 1), year], today);
  }

  if (words.length > 1) return null;
  if (NEAR_DAYS.includes(word)) {
    return addDays(today, NEAR_DAYS.indexOf(word) - 1);
  }
  const weekday = findName("weekday", word, locale);
  if (weekday === undefined) return null;
  return addDays(today, (weekday - weekdayOf(today) + 7) % 7 || 7);
}
