import {
  frequencies,
  monthlyPatternOf,
  monthlyPatternsFor,
  type Repeat,
  repeatEvery,
  weekdaysOf,
} from "@minutewell/domain/series/repeat";
import {
  checkRepeat,
  firstDateOfRepeat,
} from "@minutewell/domain/series/repeatRule";
import RepeatIcon from "lucide-react-native/icons/repeat";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Banner } from "../common/Banner";
import { Chip } from "../common/Chip";
import { ChipGroup } from "./ChipGroup";
import { RepeatEndFields } from "./RepeatEndFields";
import { useRepeatWords } from "./useRepeatWords";

type Props<Value> = {
  value: Value;
  /** The day of the meeting, in the series' time zone. */
  date: string;

  onChange(value: Value): void;
};

export function RepeatFields({
  value,
  date,
  onChange,
}: Props<Repeat | null>): ReactNode {
  const { t } = useTranslation("series");
  const { describe } = useRepeatWords();
  const error = (value && checkRepeat(value, date)) ?? undefined;

  return (
    <View className="gap-3">
      <ChipGroup label={t("repeat.label")}>
        <Chip
          role="radio"
          label={t("repeat.never")}
          selected={!value}
          onPress={() => onChange(null)}
        />
        {frequencies.map((frequency) => (
          <Chip
            key={frequency}
            role="radio"
            label={t(`repeat.${frequency}`)}
            selected={value?.frequency === frequency}
            onPress={() =>
              onChange(value ? { ...value, frequency } : repeatEvery(frequency))
            }
          />
        ))}
      </ChipGroup>
      {value && (
        <>
          <DayChips value={value} date={date} onChange={onChange} />
          <RepeatEndFields
            value={value.end}
            date={date}
            error={error}
            onChange={(end) => onChange({ ...value, end })}
          />
          {!error && (
            <Banner
              icon={RepeatIcon}
              message={describe(value, date, firstDateOfRepeat(value, date))}
            />
          )}
        </>
      )}
    </View>
  );
}

function DayChips({ value, date, onChange }: Props<Repeat>): ReactNode {
  const { t } = useTranslation("series");
  const { week, monthlyLabel } = useRepeatWords();
  const chosen = weekdaysOf(value, date);

  function toggle(weekday: number): void {
    const weekdays = chosen.includes(weekday)
      ? chosen.filter((other) => other !== weekday)
      : [...chosen, weekday].sort();
    onChange({ ...value, weekdays });
  }

  if (value.frequency === "daily" || value.frequency === "weekdays")
    return null;
  if (value.frequency === "monthly") {
    return (
      <ChipGroup label={t("repeat.on")}>
        {monthlyPatternsFor(date).map((monthly) => (
          <Chip
            key={monthly}
            role="radio"
            label={monthlyLabel(monthly, date)}
            selected={monthly === monthlyPatternOf(value, date)}
            onPress={() => onChange({ ...value, monthly })}
          />
        ))}
      </ChipGroup>
    );
  }
  return (
    <ChipGroup label={t("repeat.on")} role="group">
      {week.map(({ weekday, narrow, long }) => (
        <Chip
          key={weekday}
          role="checkbox"
          label={narrow}
          aria-label={long}
          selected={chosen.includes(weekday)}
          onPress={() => toggle(weekday)}
        />
      ))}
    </ChipGroup>
  );
}
