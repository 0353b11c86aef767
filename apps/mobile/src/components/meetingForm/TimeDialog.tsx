import { timeOfDay } from "@minutewell/domain/time/parseTimeOfDay";
import { clsx } from "clsx";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useTextScale } from "../../hooks/useTextScale";
import { Dialog } from "../common/Dialog";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, step) => step * 5);

type Props = {
  /** `HH:mm`. */
  value: string | null;
  onPick(time: string): void;
  onClose(): void;
};

/** Any time in two taps: the hour, then the minutes. */
export function TimeDialog({ value, onPick, onClose }: Props): ReactNode {
  const { t } = useTranslation("meetings");
  const { twelveHours } = useFormats();
  const [hour = 9, minute = 0] = value?.split(":").map(Number) ?? [];
  const halves = twelveHours
    ? [
        { label: t("form.am"), hours: HOURS.slice(0, 12) },
        { label: t("form.pm"), hours: HOURS.slice(12) },
      ]
    : [{ label: t("form.hours"), hours: HOURS }];

  return (
    <Dialog title={t("form.pick.start")} onClose={onClose}>
      {halves.map(({ label, hours }) => (
        <NumberGrid
          key={label}
          label={label}
          numbers={hours}
          value={hour}
          format={(each) => (twelveHours ? String(each % 12 || 12) : pad(each))}
          onPick={(each) => onPick(timeOfDay(each, minute))}
        />
      ))}
      <NumberGrid
        label={t("form.minutes")}
        numbers={MINUTES}
        value={minute}
        format={(each) => `:${pad(each)}`}
        onPick={(each) => {
          onPick(timeOfDay(hour, each));
          onClose();
        }}
      />
    </Dialog>
  );
}

function pad(number: number): string {
  return String(number).padStart(2, "0");
}

type GridProps = {
  label: string;
  numbers: number[];
  value: number;
  format(number: number): string;
  onPick(number: number): void;
};

function NumberGrid({
  label,
  numbers,
  value,
  format,
  onPick,
}: GridProps): ReactNode {
  const minWidth = 32 * useTextScale();
  return (
    <View>
      <Text aria-hidden variant="label" tone="muted" className="pb-1.5">
        {label}
      </Text>
      <View
        role="radiogroup"
        aria-label={label}
        className="flex-row flex-wrap rounded-[14px] bg-sunken"
      >
        {numbers.map((number) => (
          <Touchable
            key={number}
            role="radio"
            selected={number === value}
            className={clsx(
              "min-h-11 grow basis-[16%] items-center justify-center rounded-[14px]",
              number === value ? "bg-ink" : "bg-transparent",
            )}
            style={{ minWidth }}
            onPress={() => onPick(number)}
          >
            <Text
              variant="strong"
              tone={number === value ? "background" : "ink"}
              tabular
            >
              {format(number)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
