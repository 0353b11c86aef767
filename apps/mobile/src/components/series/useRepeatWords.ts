import {
  dayOfMonth,
  type MonthlyPattern,
  monthlyPatternOf,
  type Repeat,
  weekdaysOf,
  weekOfMonth,
} from "@minutewell/domain/series/repeat";
import { addDays, weekdayOf } from "@minutewell/domain/time/calendarDate";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";

type RepeatWords = {
  /** The days of the week, in the order of the device's calendar. */
  week: { weekday: number; narrow: string; short: string; long: string }[];
  monthlyLabel(pattern: MonthlyPattern, date: string): string;
  /** The rule as seen from `date`; it names `firstDate` if that is later. */
  describe(repeat: Repeat, date: string, firstDate: string): string;
};

type MonthlyValues = { day: number; week: string; weekday: string };

export function useRepeatWords(): RepeatWords {
  const { t } = useTranslation("series");
  const { today, firstWeekday, dateWith, shortDate } = useFormats();

  const week = Array.from({ length: 7 }, (_, place) => {
    const date = addDays(today, firstWeekday + place - weekdayOf(today));
    return {
      weekday: weekdayOf(date),
      narrow: dateWith(date, { weekday: "narrow" }),
      short: dateWith(date, { weekday: "short" }),
      long: dateWith(date, { weekday: "long" }),
    };
  });

  function monthlyValues(date: string): MonthlyValues {
    return {
      day: dayOfMonth(date),
      week: t(`week.${Math.min(weekOfMonth(date), 4) as 1 | 2 | 3 | 4}`),
      weekday: dateWith(date, { weekday: "long" }),
    };
  }

  function pattern(repeat: Repeat, date: string): string {
    if (repeat.frequency === "monthly") {
      const monthly = monthlyPatternOf(repeat, date);
      const late = monthly === "date" && dayOfMonth(date) > 28;
      return t(`words.${late ? "lateDate" : monthly}`, monthlyValues(date));
    }
    const chosen = week.filter(({ weekday }) =>
      weekdaysOf(repeat, date).includes(weekday),
    );
    const days = chosen.map(({ short, long }) =>
      chosen.length > 1 ? short : long,
    );
    return t(`words.${repeat.frequency}`, { days: days.join(", ") });
  }

  return {
    week,
    monthlyLabel: (monthly, date) =>
      t(`monthly.${monthly}`, monthlyValues(date)),
    describe(repeat, date, firstDate) {
      const { end } = repeat;
      let rule = pattern(repeat, firstDate);
      if (firstDate > date) {
        rule = t("words.from", { rule, date: shortDate(firstDate) });
      }
      if (end.kind === "on") {
        return t("words.until", { rule, date: shortDate(end.date) });
      }
      return end.kind === "after"
        ? t("words.count", { rule, count: end.count })
        : rule;
    },
  };
}
