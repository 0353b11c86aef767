import { addDays, weekdayOf } from "@minutewell/domain/time/calendarDate";
import { clsx } from "clsx";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useIsCramped } from "../../hooks/useIsCramped";
import { Dialog } from "./Dialog";
import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props = {
  title: string;
  value: string | null;
  /** The dialog closes itself after this. */
  onPick(date: string): void;
  onClose(): void;
  /** Shortcuts above the calendar. */
  children?: ReactNode;
};

const CELL = "min-h-11 w-[14.28%] items-center justify-center";

function firstOfMonth(date: string): string {
  return `${date.slice(0, 8)}01`;
}

// Our own grid: the picker libraries either draw nothing in a browser or need dayjs's time zone plug-in.
export function DateDialog({
  title,
  value,
  onPick,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { today, firstWeekday, dateWith, fullDate } = useFormats();
  const dayVariant = useIsCramped() ? "tag" : "strong";
  const [month, setMonth] = useState(firstOfMonth(value ?? today));
  const lead = (weekdayOf(month) - firstWeekday + 7) % 7;
  const days = Array.from({ length: 42 }, (_, n) => addDays(month, n - lead));

  return (
    <Dialog title={title} onClose={onClose}>
      {children}
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label={t("calendar.previousMonth")}
          onPress={() => setMonth(firstOfMonth(addDays(month, -1)))}
        />
        <Text
          aria-live="polite"
          variant="strong"
          className="flex-1 text-center"
        >
          {dateWith(month, {
            month: "long",
            year: "numeric",
            calendar: "gregory",
          })}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t("calendar.nextMonth")}
          onPress={() => setMonth(firstOfMonth(addDays(month, 31)))}
        />
      </View>
      <View className="-mx-4 -mt-3 flex-row flex-wrap">
        {days.slice(0, 7).map((day) => (
          <View key={`weekday ${day}`} aria-hidden className={CELL}>
            <Text variant="tag" tone="muted">
              {dateWith(day, { weekday: "narrow" })}
            </Text>
          </View>
        ))}
        {days.map((day) => (
          <Touchable
            key={day}
            aria-label={fullDate(day)}
            selected={day === value || undefined}
            aria-current={day === today ? "date" : undefined}
            className={clsx(
              CELL,
              "rounded-[14px]",
              day === value
                ? "bg-ink"
                : day === today
                  ? "bg-accent-tint"
                  : "bg-transparent",
            )}
            onPress={() => {
              onPick(day);
              onClose();
            }}
          >
            <Text
              tabular
              variant={firstOfMonth(day) === month ? dayVariant : "caption"}
              tone={
                day === value
                  ? "background"
                  : firstOfMonth(day) === month
                    ? "ink"
                    : "muted"
              }
            >
              {Number(day.slice(8))}
            </Text>
          </Touchable>
        ))}
      </View>
    </Dialog>
  );
}
